import { calculateNameFontSize, guessPaperName, PAPERS } from './labelLayout';

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('region %s prints on %s', (regionCode, expected) => {
  expect(guessPaperName(regionCode)).toBe(expected);
});

test.each([
  ['a short name gets the largest type', 'A1', 16],
  ['a name stays on one line while its type is large', 'Box 2', 10.5],
  ['a name wraps between words before it becomes small', 'Craft box', 8],
  ['a long word shrinks rather than splits', 'Breadboard kit', 5.5],
  ['a very long word splits rather than becoming tiny', 'Elektrolytkondensatorensortiment', 3.6],
])('%s', (_name, name, expectedSize) => {
  expect(calculateNameFontSize(name, PAPERS.a4)).toBe(expectedSize);
});
