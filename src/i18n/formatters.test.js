import { getFormatters } from './formatters';
import { i18n, setLanguage } from './i18n';

function getFormattersFor(languageTag) {
  setLanguage(languageTag);
  return getFormatters(i18n);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 0, 30) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['en-US', '999,999'],
  ['de-DE', '999.999'],
  ['fr-FR', '999\u202f999'],
])('%s groups digits as %s', (languageTag, expectedText) => {
  expect(getFormattersFor(languageTag).formatNumber(999_999)).toBe(expectedText);
});

test.each([
  [1200, '+1.200'],
  [-2, '−2'],
])('a delta of %d is signed as %s', (delta, expectedText) => {
  expect(getFormattersFor('de-DE').formatDelta(delta)).toBe(expectedText);
});

test.each([
  ['en-US', 'Jan 4'],
  ['en-GB', '4 Jan'],
  ['de-DE', '4. Jan.'],
  ['fr-FR', '4 janv.'],
])('%s writes a date of this year as %s', (languageTag, expectedText) => {
  expect(getFormattersFor(languageTag).formatDate(new Date(2027, 0, 4))).toBe(expectedText);
});

test('a date of another year includes the year', () => {
  expect(getFormattersFor('en-GB').formatDate(new Date(2026, 11, 31))).toBe('31 Dec 2026');
});

test.each([
  ['en-US', /^2:05\sPM$/],
  ['de-DE', /^14:05$/],
  ['fr-CA', /^14\sh\s05$/],
])('%s writes a time as %s', (languageTag, expectedPattern) => {
  const { formatTime } = getFormattersFor(languageTag);

  expect(formatTime(new Date(2027, 0, 4, 14, 5))).toMatch(expectedPattern);
});

test.each([
  ['Heute', new Date(2027, 2, 1, 0, 0)],
  ['Gestern', new Date(2027, 1, 28, 23, 59)],
  ['27. Feb.', new Date(2027, 1, 27, 23, 59)],
])('a relative date counts calendar days: %s', (expectedText, date) => {
  expect(getFormattersFor('de-DE').formatRelativeDate(date)).toBe(expectedText);
});
