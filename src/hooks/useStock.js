import { useTranslation } from 'react-i18next';

import { listStockHistory } from '../database/stock/stockHistoryRepository';
import {
  adjustStock,
  movePartsToBin,
  moveStock,
  undoOperation,
} from '../database/stock/stockOperations';
import { addStock } from '../services/restock';
import { showSnackbar } from '../stores/snackbarStore';
import { useLocalMutation, useLocalPagedQuery, useTask } from './useLocalData';

const HISTORY_PAGE_SIZE = 50;

export function useStockHistory(partId) {
  return useLocalPagedQuery(['stockHistory', partId], async (database, cursor) => {
    const offset = cursor ?? 0;
    const items = await listStockHistory(database, { partId, limit: HISTORY_PAGE_SIZE, offset });
    return { items, nextCursor: items.length === HISTORY_PAGE_SIZE ? offset + items.length : null };
  });
}

const undoStockOperation = ({ database }, operationId) => undoOperation(database, operationId);

/**
 * Returns `showUndoSnackbar(message, operation)`. Undo still works after the caller unmounts.
 * `operation` is the operation's id, or whatever another `undo(services, operation)` takes.
 */
export function useUndoSnackbar(undo = undoStockOperation) {
  const { t } = useTranslation();
  const { mutate } = useLocalMutation(undo, { onSuccess: () => showSnackbar(t('stock.undone')) });
  return (message, operation) =>
    showSnackbar(message, { label: t('common.undo'), onPress: () => mutate(operation) });
}

/** One stepper tap. The caller refreshes local data once its taps are saved. */
export function useAdjustStock() {
  return useTask(({ database }, change) => adjustStock(database, change));
}

export function useAddStock() {
  return useLocalMutation(({ database }, addition) => addStock(database, addition));
}

export function useMoveStock() {
  return useLocalMutation(({ database }, move) => moveStock(database, move));
}

export function useMovePartsToBin() {
  return useLocalMutation(({ database }, move) => movePartsToBin(database, move));
}
