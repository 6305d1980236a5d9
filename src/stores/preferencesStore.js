import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_PREFERENCES = {
  /** 'system', 'light' or 'dark'. */
  appearance: 'system',
  /** 'system' or a language code. */
  language: 'system',
  /** One of RETAILER_REGIONS, or null to follow the phone's locale. */
  retailerRegion: null,
  partSort: { field: 'partNumber', isDescending: false },
  lastScanBinId: null,
  /** 'a4', 'letter', or null for the one that the phone's region uses. */
  labelPaper: null,
  hasAcceptedRules: false,
  /** `{ ownerId, recordTitle, hiddenAt }[]`, latest first. */
  hiddenAuthors: [],
  /** When the latest backup was made, on this phone or on the one that it was restored from. */
  lastBackupAt: null,
};

export const usePreferences = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => ({})),
    skipHydration: true,
    merge: (storedPreferences) => ({ ...DEFAULT_PREFERENCES, ...storedPreferences }),
  }),
);

export function loadPreferences(keyValueStorage) {
  usePreferences.persist.setOptions({ storage: createJSONStorage(() => keyValueStorage) });
  return usePreferences.persist.rehydrate();
}

export function setPreferences(changes) {
  usePreferences.setState(changes);
}

/** Omitted preferences return to their defaults. Resolves once they are stored. */
export async function replacePreferences(preferences) {
  await usePreferences.setState({ ...DEFAULT_PREFERENCES, ...preferences }, true);
}
