import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createBin, getBin, getUnsortedBin, listBins } from '../database/binRepository';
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

export function useCreateBin(options) {
  return useLocalMutation(({ database }, bin) => createBin(database, bin), options);
}
