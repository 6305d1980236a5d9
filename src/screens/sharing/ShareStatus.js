import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferProgress } from '../../components/cloud/TransferProgress';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDetachShare, useShareStatus, useUnshareProject } from '../../hooks/useSharing';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useShareAttempts } from '../../stores/shareAttemptStore';
import { showSnackbar } from '../../stores/snackbarStore';

/** Where a project's share stands, with Unshare. It shows nothing for a local project. */
export function ShareStatus({ project }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isOutdated, hasOtherOwner } = useShareStatus(project);
  const attempt = useShareAttempts((attempts) => attempts[project.id]);
  const detachShare = useDetachShare();

  if (project.shareState === 'local') return null;
  if (project.shareState === 'publishing') {
    return (
      <Card>
        <TransferProgress
          progress={attempt?.progress}
          label={t('sharing.status.publishing')}
          photoLabelKey="sharing.status.uploading"
        />
      </Card>
    );
  }
  if (hasOtherOwner) {
    return (
      <Banner
        icon="lock-closed-outline"
        title={t('library.errors.notOwner')}
        message={t('sharing.status.otherOwnerMessage')}
        action={{
          label: t('sharing.status.detach'),
          onPress: () => detachShare.mutate(project.id),
        }}
      />
    );
  }

  function describeStatus() {
    if (project.shareState === 'failed') {
      return {
        tone: 'error',
        icon: 'alert-circle-outline',
        title: t(project.cloudId ? 'sharing.status.updateFailed' : 'sharing.status.failed'),
        message: attempt?.error
          ? getErrorMessage(t, attempt.error)
          : t('sharing.status.interrupted'),
      };
    }
    const date = formatDate(project.sharedAt ?? project.updatedAt);
    if (!isOutdated) {
      return {
        tone: 'success',
        icon: 'cloud-done-outline',
        title: t('sharing.sharedOn', { date }),
      };
    }
    return {
      tone: 'warning',
      icon: 'cloud-upload-outline',
      title: t('sharing.status.outdated'),
      message: t('sharing.status.outdatedMessage', { date }),
    };
  }

  return <StatusBanner projectId={project.id} {...describeStatus()} />;
}

function StatusBanner({ projectId, ...bannerProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const unshare = useUnshareProject({
    onSuccess: () => showSnackbar(t('sharing.project.unshared')),
  });

  return (
    <>
      <Banner
        {...bannerProps}
        isActionBeside={!bannerProps.message}
        action={{
          label: t('sharing.project.unshare'),
          disabled: !isOnline,
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('sharing.project.unshareTitle')}
          message={t('sharing.project.unshareMessage')}
          confirmLabel={t('sharing.project.unshare')}
          isLoading={unshare.isPending}
          onConfirm={() => unshare.mutate(projectId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
