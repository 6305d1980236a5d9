import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { summarizePlan } from '../../domain/csv/importPlanner';

export function ProgressStep({ plan, progress }) {
  const { t } = useTranslation();
  const title = t('import.progress.title', { count: summarizePlan(plan).importedCount });
  return (
    <View style={styles.content}>
      <EmptyState icon="download-outline" title={title} message={t('import.progress.message')} />
      <ProgressBar progress={progress} label={title} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', paddingBottom: 120 },
  bar: { marginHorizontal: 48 },
});
