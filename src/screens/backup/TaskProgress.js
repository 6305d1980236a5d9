import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ProgressState } from '../../components/feedback/ProgressState';
import { Footer } from '../../components/layout/Footer';
import { Header } from '../../components/layout/Header';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LeaveGuard } from '../../components/sheets/LeaveGuard';
import { Text } from '../../components/Text';

const ICONS = {
  backup: 'archive-outline',
  inspection: 'shield-checkmark-outline',
  restore: 'refresh-outline',
};

/** @param {{ kind: keyof ICONS, task: { progress: number, cancel: () => void } }} props */
export function TaskProgress({ kind, task }) {
  const { t } = useTranslation();
  // Once its progress is complete, a restore is committing and can no longer be stopped.
  const isCancelable = task.progress < 1;
  return (
    <>
      <Header title={t('backup.title')} />
      <ScrollContent contentStyle={styles.content}>
        <ProgressState
          icon={ICONS[kind]}
          title={t(`backup.progress.${kind}.title`)}
          message={t(`backup.progress.${kind}.message`)}
          progress={task.progress}
        />
        <Text aria-hidden variant="rowTitle" style={styles.percent}>
          {t('backup.progress.percent', { progress: task.progress })}
        </Text>
      </ScrollContent>
      <Footer>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={!isCancelable}
          onPress={task.cancel}
        />
      </Footer>
      {isCancelable && (
        <LeaveGuard
          isActive
          title={t('backup.progress.stop.title')}
          message={t('backup.progress.stop.message')}
          confirmLabel={t('backup.progress.stop.confirm')}
          cancelLabel={t('common.keepGoing')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  percent: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
