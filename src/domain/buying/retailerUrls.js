import { getPartName } from '../inventory/part';
import { parseRetailerLink } from './retailerLink';

/** What follows `amazon.` in the host of each store that can be searched. */
export const RETAILER_REGIONS = ['com', 'co.uk', 'de', 'ca'];

const DEFAULT_REGION = 'com';

/** ISO 3166 codes of the countries that a store other than the default one serves best. */
const COUNTRY_CODES_BY_REGION = {
  'co.uk': 'GB IE IM JE GG GI',
  de: 'DE AT CH LI LU BE NL FR IT ES PT DK SE NO FI PL CZ SK HU SI HR RO BG GR EE LV LT MT CY',
  ca: 'CA',
};

const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** @param {{ regionCode: string | null }[]} locales The phone's locales, preferred first. */
export function guessRetailerRegion(locales) {
  const countryCode = locales.find((locale) => locale.regionCode)?.regionCode;
  const isServedBy = (region) => COUNTRY_CODES_BY_REGION[region]?.split(' ').includes(countryCode);
  return RETAILER_REGIONS.find(isServedBy) ?? DEFAULT_REGION;
}

export function getRetailerHost(store) {
  return `amazon.${store}`;
}

/**
 * @param {{ brand: string, partNumber: string, description: string }} part
 * @param {{ affiliateTag: string, affiliateTagOverrides: object }} config
 */
export function createSearchUrl(part, region, config) {
  // encodeURIComponent throws on half of a surrogate pair, which truncated text can end in.
  const query = getPartName(part).replace(LONE_SURROGATE_PATTERN, '').trim();
  const searchUrl = `https://www.${getRetailerHost(region)}/s?k=${encodeURIComponent(query)}`;
  return `${searchUrl}&${createTagParameter(region, config)}`;
}

/** The part's stored listing, as `parseRetailerLink` returns it, or null. */
export function getListing(part) {
  return parseRetailerLink(part.retailerUrl ?? '');
}

/** The tag is that of the listing's own store, whatever the chosen region. */
export function createListingUrl(listing, config) {
  return `${listing.url}?${createTagParameter(listing.store, config)}`;
}

function createTagParameter(store, { affiliateTag, affiliateTagOverrides }) {
  return `tag=${encodeURIComponent(affiliateTagOverrides[store] || affiliateTag)}`;
}
