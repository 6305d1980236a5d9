import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { ROUTES } from '../../navigation/routes';
import { usePreferences } from '../../stores/preferencesStore';

export function LibrarySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hiddenCount = usePreferences((preferences) => preferences.hiddenAuthors.length);
  return (
    <Section title={t('common.tabs.library')}>
      <RowCard>
        <ListRow
          hasChevron
          icon="cloud-upload-outline"
          title={t('sharing.mine.title')}
          subtitle={t('sharing.mine.description')}
          onPress={() => navigation.navigate(ROUTES.myShared)}
        />
        <ListRow
          hasChevron
          icon="eye-off-outline"
          title={t('library.hidden.title')}
          subtitle={t('library.hidden.count', { count: hiddenCount })}
          onPress={() => navigation.navigate(ROUTES.hiddenAuthors)}
        />
      </RowCard>
    </Section>
  );
}
