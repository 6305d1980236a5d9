import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/layout/Card';
import { TabHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { useInventoryCounts } from '../../hooks/usePartList';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { ROUTES } from '../../navigation/routes';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { RetailerRegionRow } from '../retailer/RetailerRegionRow';
import { AppearanceRow } from './AppearanceRow';
import { ExportRow } from './ExportRow';
import { LanguageRow } from './LanguageRow';
import { LibrarySection } from './LibrarySection';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: counts } = useInventoryCounts();

  return (
    <Screen>
      <TabHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />
      <ScrollContent bottomInset={useTabBarInset()}>
        <Section title={t('settings.workshop')}>
          <RowCard>
            <ListRow
              hasChevron
              icon="file-tray-stacked-outline"
              title={t('bins.title')}
              subtitle={counts && t('settings.binCount', { count: counts.binCount })}
              onPress={() => navigation.navigate(ROUTES.bins)}
            />
            <ListRow
              hasChevron
              icon="pricetags-outline"
              title={t('categories.title')}
              subtitle={counts && t('settings.categoryCount', { count: counts.categoryCount })}
              onPress={() => navigation.navigate(ROUTES.categories)}
            />
          </RowCard>
        </Section>
        <LibrarySection />
        <Section title={t('settings.data')}>
          <RowCard>
            <ExportRow partCount={counts?.partCount} />
            <BackupSettingsRow />
          </RowCard>
        </Section>
        <Section title={t('settings.preferences')}>
          <RowCard>
            <RetailerRegionRow />
            <AppearanceRow />
            <LanguageRow />
          </RowCard>
        </Section>
        <Section title={t('settings.app')}>
          <RowCard>
            <ListRow
              hasChevron
              icon="information-circle-outline"
              title={t('settings.about.title')}
              subtitle={t('settings.about.subtitle')}
              onPress={() => navigation.navigate(ROUTES.about)}
            />
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
