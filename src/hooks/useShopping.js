import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  getShoppingSummary,
  listShoppingItems,
  listShoppingProjects,
} from '../database/projects/shoppingRepository';
import { findRestockTarget, restockPurchase, undoRestock } from '../services/restock';
import { shareShoppingList } from '../services/shareShoppingList';
import { useLocalMutation, useLocalPagedQuery, useLocalQuery, useTask } from './useLocalData';
import { useUndoSnackbar } from './useStock';

export function useShoppingSummary() {
  return useLocalQuery(['shoppingSummary'], getShoppingSummary);
}

export function useShoppingItems() {
  return useLocalPagedQuery(['shoppingItems'], (database, cursor) =>
    listShoppingItems(database, { cursor }),
  );
}

export function useShoppingProjects(searchText) {
  return useLocalQuery(
    ['shoppingProjects', searchText],
    (database) => listShoppingProjects(database, { searchText }),
    { placeholderData: keepPreviousData },
  );
}

export function useShareShoppingList() {
  const { t } = useTranslation();
  return useTask((services) => shareShoppingList(services, t));
}

export function useRestockTarget(purchase) {
  return useLocalQuery(['restockTarget', purchase], (database) =>
    findRestockTarget(database, purchase),
  );
}

/** Confirms in the snackbar, with Undo. */
export function useRestock() {
  const { t } = useTranslation();
  const showUndoSnackbar = useUndoSnackbar(undoRestock);
  return useLocalMutation(restockPurchase, {
    onSuccess: (result, { quantity, bin }) =>
      showUndoSnackbar(t('stock.added', { quantity, bin: bin.name }), result),
  });
}
