import { keepPreviousData } from '@tanstack/react-query';

import { getDeletionImpact } from '../database/inventory/partDeletionRepository';
import { getPart, listBrands, setPartsCategory } from '../database/inventory/partRepository';
import { deleteParts, mergeParts, savePartForm } from '../services/parts';
import { useLocalMutation, useLocalQuery } from './useLocalData';

const BRAND_SUGGESTION_COUNT = 5;

/** The query's `data` is null once the part is deleted. */
export function usePart(partId) {
  return useLocalQuery(['part', partId], (database) => getPart(database, partId));
}

/** Has its own key, so that a form never starts from what another screen loaded earlier. */
export function usePartToEdit(partId) {
  return useLocalQuery(['partToEdit', partId], (database) => getPart(database, partId));
}

export function useBrandSuggestions(prefix) {
  const { data: brands = [] } = useLocalQuery(
    ['brands', prefix],
    (database) => listBrands(database, { prefix, limit: BRAND_SUGGESTION_COUNT }),
    { placeholderData: keepPreviousData },
  );
  return prefix.trim() === '' || brands.includes(prefix) ? [] : brands;
}

/** Keyed by count, because a selection can hold every id and does not change under its sheet. */
export function useDeletionImpact(partIds) {
  return useLocalQuery(['deletionImpact', partIds.length], (database) =>
    getDeletionImpact(database, partIds),
  );
}

export function useSavePart() {
  return useLocalMutation(savePartForm);
}

export function useDeleteParts() {
  return useLocalMutation(deleteParts);
}

export function useMergeParts() {
  return useLocalMutation(mergeParts);
}

export function useSetPartsCategory() {
  return useLocalMutation(({ database }, change) => setPartsCategory(database, change));
}
