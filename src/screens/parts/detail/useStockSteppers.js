import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshLocalData } from '../../../hooks/useLocalData';
import { useAdjustStock, useUndoSnackbar } from '../../../hooks/useStock';
import { hideSnackbar } from '../../../stores/snackbarStore';

/**
 * Saves each stepper change at once, as a delta, so rapid taps add up whatever their timing. The
 * returned `entries` show the tapped quantities until the saved ones are loaded.
 */
export function useStockSteppers(part) {
  const { t } = useTranslation();
  const { mutateAsync: adjustStock } = useAdjustStock();
  const refreshLocalData = useRefreshLocalData();
  const showUndoSnackbar = useUndoSnackbar();
  const [pendingQuantities, setPendingQuantities] = useState({});
  const changeCountRef = useRef(0);

  const entries = part.stock.map((entry) => ({
    ...entry,
    quantity: pendingQuantities[entry.binId] ?? entry.quantity,
  }));

  function announceRun({ operationId, delta }, bin) {
    if (delta === 0) return hideSnackbar();
    const message = t(delta > 0 ? 'stock.added' : 'stock.taken', {
      quantity: Math.abs(delta),
      bin,
    });
    return showUndoSnackbar(message, operationId);
  }

  async function changeQuantity({ binId, binName, quantity }, nextQuantity) {
    changeCountRef.current += 1;
    const changeCount = changeCountRef.current;
    const isLatestChange = () => changeCountRef.current === changeCount;
    setPendingQuantities((quantities) => ({ ...quantities, [binId]: nextQuantity }));

    // The mutation shows its own error, and the refresh below restores the saved quantity.
    const run = await adjustStock({ partId: part.id, binId, delta: nextQuantity - quantity }).catch(
      () => null,
    );
    if (!isLatestChange()) return;
    if (run) announceRun(run, binName);
    await refreshLocalData();
    if (isLatestChange()) setPendingQuantities({});
  }

  return { entries, changeQuantity };
}
