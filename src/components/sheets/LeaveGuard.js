import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the screen is left while `isActive`, by button, gesture or Android's back. After a
 * save, call `ref.current.release()` and then navigate. Other props replace the sheet's texts.
 */
export function LeaveGuard({ ref, isActive, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  useImperativeHandle(ref, () => ({
    release: () => {
      isReleasedRef.current = true;
    },
  }));

  usePreventRemove(isActive, ({ data }) => {
    if (isReleasedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onClose={() => setPendingAction(null)}
      {...props}
    />
  );
}
