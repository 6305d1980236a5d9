import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressState } from '../../components/feedback/ProgressState';
import { GUTTER } from '../../constants/theme';
import { summarizePlan } from '../../domain/csv/importPlanner';

export function ProgressStep({ plan, progress }) {
  const { t } = useTranslation();
  const title = t('import.progress.title', { count: summarizePlan(plan).importedCount });
  return (
    <View style={styles.content}>
      <ProgressState
        icon="download-outline"
        title={title}
        message={t('import.progress.message')}
        progress={progress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', paddingHorizontal: GUTTER, paddingBottom: 120 },
});
