import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Text } from '../../../components/Text';

/** The three ways to start a parts list. */
export function LineSources({ isBusy, onPick, onType, onImport }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Text color="onSurfaceVariant">{t('projects.line.introduction')}</Text>
      <RowCard>
        <ListRow
          hasChevron
          icon="hardware-chip-outline"
          title={t('projects.line.pick.label')}
          subtitle={t('projects.line.pick.description')}
          onPress={onPick}
        />
        <ListRow
          hasChevron
          icon="create-outline"
          title={t('projects.line.type.label')}
          subtitle={t('projects.line.type.description')}
          onPress={onType}
        />
        <ListRow
          hasChevron
          icon="document-text-outline"
          title={t('projects.import.label')}
          subtitle={t('projects.import.savesFirst')}
          disabled={isBusy}
          onPress={onImport}
        />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 14, paddingTop: 4 },
});
