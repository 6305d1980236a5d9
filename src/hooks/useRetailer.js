import { useServices } from '../context/ServicesContext';
import {
  createListingUrl,
  createSearchUrl,
  guessRetailerRegion,
} from '../domain/buying/retailerUrls';
import { lookUpRetailerLink } from '../services/lookUpRetailerLink';
import { usePreferences } from '../stores/preferencesStore';
import { showRestockSheet } from '../stores/restockStore';
import { INLINE_ERROR_OPTIONS, useTask } from './useLocalData';

/** The region that the user chose, or else the one that the phone's locale suggests. */
export function useRetailerRegion() {
  const { locale } = useServices();
  const chosenRegion = usePreferences((preferences) => preferences.retailerRegion);
  return chosenRegion ?? guessRetailerRegion(locale.getLocales());
}

/**
 * Opens the retailer, and offers "Add to stock?" on return. The functions return no promise, so
 * their button stays usable even if the browser never reports the return.
 */
export function useRetailerVisit() {
  const { config } = useServices();
  const region = useRetailerRegion();
  const { mutate: visitRetailer } = useTask(async ({ browser }, { url, purchase }) => {
    await browser.openUrl(url);
    showRestockSheet(purchase, { isAfterVisit: true });
  });
  return {
    openSearch: (purchase) =>
      visitRetailer({ url: createSearchUrl(purchase, region, config), purchase }),
    openListing: (purchase, listing) =>
      visitRetailer({ url: createListingUrl(listing, config), purchase }),
  };
}

/** The caller shows the error. */
export function useRetailerLinkLookup() {
  return useTask(lookUpRetailerLink, INLINE_ERROR_OPTIONS);
}

export function useReadClipboard() {
  return useTask(({ clipboard }) => clipboard.getText());
}
