import { useEffect, useEffectEvent } from 'react';

import { useRestockTarget } from '../../hooks/useShopping';
import { useShowError } from '../../hooks/useShowError';
import { hideRestockSheet, useRestockStore } from '../../stores/restockStore';
import { RestockSheet } from './RestockSheet';

/** Shows the sheet that `showRestockSheet` asks for, over whichever screen is open. */
export function RestockHost() {
  const request = useRestockStore((state) => state.request);
  useEffect(() => hideRestockSheet, []);
  return request && <RestockLoader key={JSON.stringify(request)} {...request} />;
}

/** Waits for the part, so that the sheet opens with its usual bin in place. */
function RestockLoader({ purchase, isAfterVisit }) {
  const showError = useShowError();
  const { data: target, error } = useRestockTarget(purchase);
  const reportError = useEffectEvent(() => {
    hideRestockSheet();
    showError(error);
  });

  useEffect(() => {
    if (error) reportError();
  }, [error]);

  if (!target) return null;
  return (
    <RestockSheet
      purchase={purchase}
      target={target}
      isAfterVisit={isAfterVisit}
      onClose={hideRestockSheet}
    />
  );
}
