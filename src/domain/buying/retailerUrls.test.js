import { createListingUrl, createSearchUrl, getListing, guessRetailerRegion } from './retailerUrls';

const CONFIG = { affiliateTag: 'tray-20', affiliateTagOverrides: { de: 'tray-21' } };
const TIMER = { brand: 'Texas Instruments', partNumber: 'NE555P', description: 'Timer' };

test('a search holds the brand, the part number and the tag', () => {
  expect(createSearchUrl(TIMER, 'co.uk', CONFIG)).toBe(
    'https://www.amazon.co.uk/s?k=Texas%20Instruments%20NE555P&tag=tray-20',
  );
});

test('a search uses the description when there is no part number', () => {
  const part = { brand: '', partNumber: '', description: 'Nuts & bolts #4' };

  expect(createSearchUrl(part, 'com', CONFIG)).toBe(
    'https://www.amazon.com/s?k=Nuts%20%26%20bolts%20%234&tag=tray-20',
  );
});

test('a search drops half of a surrogate pair and keeps a whole one', () => {
  const part = { brand: '', partNumber: '', description: '💡\ud83d' };

  expect(createSearchUrl(part, 'com', CONFIG)).toContain('k=%F0%9F%92%A1&');
});

test("a region's own tag overrides the default", () => {
  expect(createSearchUrl(TIMER, 'de', CONFIG)).toContain('&tag=tray-21');
});

test('a listing carries the tag of its own store', () => {
  const listing = getListing({ retailerUrl: 'https://www.amazon.de/dp/B01EV70C78' });

  expect(createListingUrl(listing, CONFIG)).toBe('https://www.amazon.de/dp/B01EV70C78?tag=tray-21');
});

test.each([
  ['GB', 'co.uk'],
  ['AT', 'de'],
  ['FR', 'de'],
  ['CA', 'ca'],
  ['US', 'com'],
  ['NZ', 'com'],
  [null, 'com'],
])('a phone in %s starts with amazon.%s', (regionCode, expectedRegion) => {
  expect(guessRetailerRegion([{ regionCode }])).toBe(expectedRegion);
});
