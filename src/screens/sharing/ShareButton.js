import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareProject, useShareStatus } from '../../hooks/useSharing';
import { ShareProjectSheet } from './ShareProjectSheet';

const ACTIONS = {
  local: { icon: 'share-outline', labelKey: 'sharing.project.share' },
  publishing: { labelKey: 'sharing.badge.publishing' },
  shared: { labelKey: 'sharing.project.update' },
  failed: { labelKey: 'sharing.project.retry' },
};

/** Share, Update share or Retry, whichever the project's state allows. */
export function ShareButton({ project }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasOtherOwner } = useShareStatus(project);
  const share = useShareProject(project);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, labelKey } = ACTIONS[project.shareState];

  function startShare() {
    setIsSheetOpen(false);
    share.mutate();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={icon}
        label={t(labelKey)}
        isLoading={share.isPending || project.shareState === 'publishing'}
        disabled={!isOnline || hasOtherOwner}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <ShareProjectSheet
          project={project}
          onConfirm={startShare}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
