import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { getContentCounts } from '../database/backupRepository';
import { shareBackup } from '../services/backup/createBackup';
import { inspectBackup } from '../services/backup/inspectBackup';
import { restoreBackup } from '../services/backup/restoreBackup';
import { replacePreferences, setPreferences, usePreferences } from '../stores/preferencesStore';
import { hideSnackbar, showSnackbar } from '../stores/snackbarStore';
import { useAbortSignal } from './useAbortSignal';
import { useLocalQuery, useResetLocalData, useTask } from './useLocalData';

export function useContentCounts() {
  return useLocalQuery(['contentCounts'], getContentCounts);
}

/**
 * A long task that keeps the screen awake and is canceled on unmount. `run` receives the
 * variables with `onProgress` and `signal`. The caller shows `error`, which a cancellation leaves
 * null.
 */
function useCancelableTask(run) {
  const { system, haptics } = useServices();
  const [progress, setProgress] = useState(0);
  const { createSignal, abortSignal } = useAbortSignal();
  const isCancellation = (error) => error?.code === 'backup.canceled';

  const task = useTask(
    async (services, variables) => {
      const signal = createSignal();
      const releaseWakeLock = system.keepScreenAwake();
      try {
        return await run(services, { ...variables, signal, onProgress: setProgress });
      } finally {
        releaseWakeLock();
      }
    },
    {
      onMutate: () => setProgress(0),
      onError: (error) => {
        if (!isCancellation(error)) haptics.playError();
      },
    },
  );

  return {
    ...task,
    error: isCancellation(task.error) ? null : task.error,
    progress,
    cancel: abortSignal,
  };
}

/** Opens the share sheet with a new backup, and records its date. */
export function useShareBackup() {
  const { t } = useTranslation();
  return useCancelableTask(async (services, options) => {
    const preferences = usePreferences.getState();
    const title = t('backup.shareTitle');
    const backup = await shareBackup(services, { ...options, preferences, title });
    setPreferences({ lastBackupAt: backup.createdAt });
    return backup;
  });
}

/** Takes a picked file. The result is that file with what `inspectBackup` says about it. */
export function useInspectBackup() {
  return useCancelableTask(async (services, { name, ...options }) => ({
    ...(await inspectBackup(services, options)),
    uri: options.uri,
    name,
  }));
}

/** Takes `{ uri }`. It reports success itself, since the user may have left the screen by then. */
export function useRestoreBackup() {
  const { i18n } = useTranslation();
  const resetLocalData = useResetLocalData();
  return useCancelableTask(async (services, options) => {
    // Its Undo would belong to the data that is being replaced.
    hideSnackbar();
    await restoreBackup(services, { ...options, savePreferences: replacePreferences });
    await resetLocalData();
    services.haptics.playSuccess();
    // The restore may have changed the language.
    showSnackbar(i18n.t('backup.restored'));
  });
}
