import { keepPreviousData } from '@tanstack/react-query';

import {
  getInventoryCounts,
  getPartFacets,
  listPartIds,
  listParts,
} from '../database/inventory/partListRepository';
import { useLocalPagedQuery, useLocalQuery, useTask } from './useLocalData';

export function usePartList({ filter, sort }) {
  return useLocalPagedQuery(
    ['parts', filter, sort],
    (database, cursor) => listParts(database, { filter, sort, cursor }),
    { placeholderData: keepPreviousData },
  );
}

export function usePartFacets(searchText, { enabled }) {
  return useLocalQuery(
    ['partFacets', searchText],
    (database) => getPartFacets(database, { searchText }),
    { placeholderData: keepPreviousData, enabled },
  );
}

export function useInventoryCounts() {
  return useLocalQuery(['inventoryCounts'], getInventoryCounts);
}

export function useListPartIds() {
  return useTask(({ database }, filter) => listPartIds(database, filter));
}
