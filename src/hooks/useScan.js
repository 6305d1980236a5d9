import { addBag, getLabeledBin, lookUpBag, undoBag } from '../services/scanning';
import { setPreferences, usePreferences } from '../stores/preferencesStore';
import { useLocalMutation, useLocalQuery, useTask } from './useLocalData';

/** `label` is `{ partNumber, brand }`. */
export function useBagLookup(label) {
  const lastBinId = usePreferences((preferences) => preferences.lastScanBinId);
  return useLocalQuery(['bagLookup', label], (database) =>
    lookUpBag(database, { label, lastBinId }),
  );
}

export function useFindLabeledBin(options) {
  return useTask(({ database }, binId) => getLabeledBin(database, binId), options);
}

export function useAddBag({ onSuccess }) {
  return useLocalMutation(({ database }, bag) => addBag(database, bag), {
    onSuccess(result, bag) {
      setPreferences({ lastScanBinId: result.binId });
      onSuccess(result, bag);
    },
  });
}

export function useUndoBag(options) {
  return useLocalMutation(({ database }, addedBag) => undoBag(database, addedBag), options);
}
