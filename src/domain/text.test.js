import { createNameKey, createSortKey, normalizeSearchText } from './text';

test.each([
  ['Ösen', 'osen'],
  ['4.7 µF', '4.7 uf'],
  ['4.7 μF', '4.7 uf'],
  ['Straße', 'strasse'],
  ['M3 × 8', 'm3 x 8'],
  ['¼”', '1/4"'],
])('search text of %s is %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('name keys ignore case beyond ASCII and outer whitespace', () => {
  expect(createNameKey(' Ära ')).toBe('ära');
});

test('name keys treat composed and decomposed accents alike', () => {
  expect(createNameKey('A\u0308ra')).toBe('ära');
});

test('sort keys order numbers by value', () => {
  const names = ['A10', 'b1', 'A2', 'Ä3', 'A02b'];

  names.sort((left, right) => (createSortKey(left) < createSortKey(right) ? -1 : 1));

  expect(names).toEqual(['A2', 'A02b', 'Ä3', 'A10', 'b1']);
});
