import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { getErrorMessage } from '../../i18n/errorMessage';

/** The outcome of the latest backup or restore. It stays until the next one starts. */
export function BackupNotices({ backup, restoreError }) {
  const { t } = useTranslation();
  const error = backup.error ?? restoreError;

  if (error) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={t(backup.error ? 'backup.notices.backupFailed' : 'backup.notices.restoreFailed')}
        message={getErrorMessage(t, error)}
      />
    );
  }
  if (!backup.isSuccess) return null;

  const { missingPhotoCount } = backup.data;
  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={t('backup.notices.created')}
        message={t('backup.notices.keepElsewhere')}
      />
      {missingPhotoCount > 0 && (
        <Banner
          icon="image-outline"
          message={t('backup.notices.missingPhotos', { count: missingPhotoCount })}
        />
      )}
    </>
  );
}
