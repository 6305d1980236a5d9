import { createDescriptionReader, joinDescriptionCells } from './cells';

test.each([
  ['joins cells with spaces', ['10k', '', '0603'], '10k 0603'],
  ['omits a repeated cell', ['100nF', '100NF'], '100nF'],
  ['omits a cell that a later one contains', ['10k', 'RES 10k, 0603', '0603'], 'RES 10k, 0603'],
  ['keeps a cell that is only part of a word', ['10k', '110k'], '10k 110k'],
  ['omits a later cell that does not fit', ['10k', 'x'.repeat(30), '0603'], '10k 0603'],
])('a description %s', (_, cells, expectedDescription) => {
  expect(joinDescriptionCells(cells, 20)).toBe(expectedDescription);
});

test("a description omits the library of a footprint, and no other column's prefix", () => {
  const readDescription = createDescriptionReader(['Value', 'Footprint'], [0, 1]);

  expect(readDescription(['Ratio:10', 'Package_TO_SOT_SMD:SOT-23'])).toBe('Ratio:10 SOT-23');
});
