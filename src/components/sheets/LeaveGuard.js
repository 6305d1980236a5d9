import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/**
 * Asks before the screen is left while `isActive`, by button, gesture or Android's back. After a
 * save, call `ref.current.release()` and then navigate. Other props replace the sheet's texts.
 */
export function LeaveGuard({ ref, isActive, ...props }) {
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
    <DiscardSheet
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onClose={() => setPendingAction(null)}
      {...props}
    />
  );
}
