import { useEffect } from 'react';

import { Screen } from '../../components/layout/Screen';
import { useInspectBackup, useRestoreBackup, useShareBackup } from '../../hooks/useBackup';
import { usePickFile } from '../../hooks/usePickFile';
import { ROUTES } from '../../navigation/routes';
import { BackupNotices } from './BackupNotices';
import { BackupOverview } from './BackupOverview';
import { RestoreReview } from './RestoreReview';
import { TaskProgress } from './TaskProgress';

export function BackupScreen({ navigation }) {
  const backup = useShareBackup();
  const picker = usePickFile();
  const inspection = useInspectBackup();
  const restore = useRestoreBackup();

  // New tabs start without the filters and selections that referred to the replaced records.
  useEffect(() => {
    if (restore.isSuccess) navigation.reset({ routes: [{ name: ROUTES.tabs }] });
  }, [navigation, restore.isSuccess]);

  function clearNotices() {
    backup.reset();
    restore.reset();
    if (inspection.isError) inspection.reset();
  }

  function startBackup() {
    clearNotices();
    backup.mutate();
  }

  function inspectFile(file) {
    if (!file) return;
    clearNotices();
    inspection.mutate({ uri: file.uri, name: file.name });
  }

  function startRestore() {
    clearNotices();
    restore.mutate({ uri: inspection.data.uri });
  }

  function closeReview() {
    restore.reset();
    inspection.reset();
  }

  function renderContent() {
    if (backup.isPending) return <TaskProgress kind="backup" task={backup} />;
    if (inspection.isPending) return <TaskProgress kind="inspection" task={inspection} />;
    if (restore.isPending) return <TaskProgress kind="restore" task={restore} />;
    if (restore.isSuccess) return null;

    const notices = (
      <BackupNotices backup={backup} restoreError={inspection.error ?? restore.error} />
    );
    return inspection.isSuccess ? (
      <RestoreReview
        file={inspection.data}
        notices={notices}
        onBackUp={backup.isSuccess ? undefined : startBackup}
        onConfirm={startRestore}
        onCancel={closeReview}
      />
    ) : (
      <BackupOverview
        notices={notices}
        isPicking={picker.isPending}
        onBackUp={startBackup}
        onPickFile={() => picker.mutate(undefined, { onSuccess: inspectFile })}
      />
    );
  }

  return <Screen>{renderContent()}</Screen>;
}
