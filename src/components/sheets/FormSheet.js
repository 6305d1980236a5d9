import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { DiscardSheet } from './DiscardSheet';

/** A ConfirmSheet that, while `isDirty`, asks before anything but Cancel closes it. */
export function FormSheet({ isDirty, onClose, ...props }) {
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <>
      <ConfirmSheet
        {...props}
        onCancel={onClose}
        onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      />
      {isDiscarding && <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
