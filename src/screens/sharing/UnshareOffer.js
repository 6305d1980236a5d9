import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '../../components/controls/OptionCard';
import { Banner } from '../../components/feedback/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareStatus, useUnshareProject } from '../../hooks/useSharing';

/** The state of an UnshareOffer. `unshareBefore(deleteProject)` deletes only once unsharing is done. */
export function useUnshareOffer(project) {
  const isOnline = useIsOnline();
  const { hasOtherOwner } = useShareStatus(project);
  const unshare = useUnshareProject();
  const [isSelected, setIsSelected] = useState(true);
  const isShown = project.shareState !== 'local' && !hasOtherOwner;
  const isAvailable = isOnline && project.shareState !== 'publishing';

  function unshareBefore(deleteProject) {
    if (isShown && isAvailable && isSelected) {
      unshare.mutate(project.id, { onSuccess: deleteProject });
    } else {
      deleteProject();
    }
  }

  return {
    isShown,
    isAvailable,
    isSelected,
    isPending: unshare.isPending,
    toggle: () => setIsSelected(!isSelected),
    unshareBefore,
  };
}

/** Offers to unshare a project that is about to be deleted. */
export function UnshareOffer({ offer }) {
  const { t } = useTranslation();
  if (!offer.isShown) return null;
  if (!offer.isAvailable) {
    return <Banner icon="cloud-outline" message={t('sharing.deletion.unavailable')} />;
  }
  return (
    <OptionCard
      role="checkbox"
      label={t('sharing.deletion.unshare')}
      description={t('sharing.deletion.description')}
      isSelected={offer.isSelected}
      onPress={offer.toggle}
    />
  );
}
