import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TransferProgress } from '../../components/cloud/TransferProgress';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { TONES } from '../../components/feedback/tones';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDetachShare, useShareStatus, useUnshareProject } from '../../hooks/useSharing';
import { useTheme } from '../../hooks/useTheme';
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

  return <StatusRow projectId={project.id} {...describeStatus()} />;
}

function StatusRow({ projectId, tone, icon, title, message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const unshare = useUnshareProject({
    onSuccess: () => showSnackbar(t('sharing.project.unshared')),
  });
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.row, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
      </View>
      <Button
        variant="outline"
        label={t('sharing.project.unshare')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADII.field,
  },
  texts: { flex: 1, gap: 1, paddingVertical: 10 },
});
