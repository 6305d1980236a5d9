import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { PublishPartSheet } from '../../sharing/PublishPartSheet';
import { ActionTile } from './ActionTile';

export function PublishTile({ part }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('sharing.part.action');
  const note = t('library.needsConnection');
  return (
    <>
      <ActionTile
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        label={isOnline ? label : note}
        aria-label={isOnline ? label : `${label}, ${note}`}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PublishPartSheet part={part} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
