import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { getErrorMessage } from '../../i18n/errorMessage';

/** Replaces the whole app after a failed start, or a crash when there is no `startupError`. */
export function FailureScreen({ startupError, onRetry }) {
  const { t } = useTranslation();
  const needsUpdate = startupError?.code === 'startup.newerDatabase';
  const startupTitle = t(needsUpdate ? 'startup.updateTitle' : 'startup.failedTitle');
  return (
    <Screen>
      <ScrollContent contentStyle={styles.content}>
        <EmptyState
          icon={needsUpdate ? 'arrow-up-circle-outline' : 'construct-outline'}
          title={startupError ? startupTitle : t('startup.crashTitle')}
          message={startupError ? getErrorMessage(t, startupError) : t('startup.crashMessage')}
          action={needsUpdate ? null : { label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
