import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createBin,
  deleteBin,
  ensureBins,
  getBin,
  getUnsortedBin,
  listBins,
  updateBin,
} from '../database/inventory/binRepository';
import { useLocalMutation, useLocalQuery } from './useLocalData';

export function useBinList(searchText = '') {
  return useLocalQuery(['bins', searchText], (database) => listBins(database, { searchText }), {
    placeholderData: keepPreviousData,
  });
}

export function useBin(binId) {
  return useLocalQuery(['bin', binId], (database) => getBin(database, binId));
}

/** The default bin as a BinChoice, whether or not it exists yet. */
export function useUnsortedBin() {
  const { t } = useTranslation();
  const { data: bin } = useLocalQuery(['unsortedBin'], getUnsortedBin);
  return bin ?? { id: null, name: t('stock.unsorted') };
}

/** Creates a bin without an `id`, and returns it; updates one with. */
export function useSaveBin(options) {
  return useLocalMutation(
    ({ database }, bin) => (bin.id ? updateBin(database, bin) : createBin(database, bin)),
    options,
  );
}

/** Takes the names, and leaves bins that already exist as they are. */
export function useCreateBins() {
  return useLocalMutation(({ database }, names) => ensureBins(database, names));
}

export function useDeleteBin() {
  return useLocalMutation(({ database }, deletion) => deleteBin(database, deletion));
}
