import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { ROUTES } from '../../../navigation/routes';

/** The ways to fill a project's empty `segment`, 'lines' or 'steps'. */
export function EmptySegment({ projectId, segment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard style={styles.card}>
      <ListRow
        hasChevron
        icon="add"
        title={t(`projects.detail.add.${segment}.label`)}
        subtitle={t(`projects.detail.add.${segment}.description`)}
        onPress={() => navigation.navigate(ROUTES.projectEdit, { projectId, segment })}
      />
      {segment === 'lines' && (
        <ListRow
          hasChevron
          icon="document-text-outline"
          title={t('projects.import.label')}
          subtitle={t('projects.import.description')}
          onPress={() => navigation.navigate(ROUTES.import, { projectId })}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 10 },
});
