import { createPartIndex } from '../inventory/matching';
import { calculateUnsortedImportQuantity, matchBagLabel, planBagIntake } from './bagIntake';

describe('matchBagLabel', () => {
  test.each([
    ['no part has the number', [], 'TI', null, false],
    ['one part has the number and brand', ['TI'], 'ti', 'TI', false],
    ['one part has the number, and the label no brand', ['TI'], '', 'TI', false],
    ['one part has the number and no brand', [''], 'TI', '', false],
    ['one part has the number and another brand', ['ST'], 'TI', null, false],
    ['the brand tells two parts apart', ['ST', 'TI'], 'TI', 'TI', false],
    ['two parts have the number, and the label no brand', ['ST', 'TI'], '', null, true],
    ['one of two parts lacks a brand, as the label does', ['', 'TI'], '', null, true],
  ])('when %s', (_name, partBrands, brand, partId, isAmbiguous) => {
    const partIndex = createPartIndex(
      partBrands.map((id) => ({ id, brand: id, partNumber: 'NE555P', description: '' })),
    );

    expect(matchBagLabel(partIndex, { brand, partNumber: 'ne555p' })).toMatchObject({
      partId,
      isAmbiguous,
    });
  });
});

test.each([
  [
    'imports add up',
    [
      ['import', 10],
      ['import', 5],
    ],
    15,
  ],
  ['stock that was scanned in is not waiting', [['scan', 10]], 0],
  [
    'stock that was moved out is no longer waiting',
    [
      ['import', 10],
      ['move', -4],
    ],
    6,
  ],
  [
    'what left before the import does not count',
    [
      ['edit', 8],
      ['move', -8],
      ['import', 5],
    ],
    5,
  ],
])('waiting stock: %s', (_name, entries, expected) => {
  const movements = entries.map(([reason, delta]) => ({ reason, delta }));

  expect(calculateUnsortedImportQuantity(movements)).toBe(expected);
});

describe('planBagIntake', () => {
  const unsortedBin = { id: 'unsorted', name: 'Unsorted' };
  const ownBin = { id: 'own', name: 'B2' };
  const lastBin = { id: 'last', name: 'C1' };
  const sortedPart = {
    id: 'part',
    stock: [{ isUnsorted: 0 }],
    usualBin: ownBin,
    unsortedImportQuantity: 0,
  };
  const importedPart = {
    id: 'part',
    stock: [{ isUnsorted: 1 }],
    usualBin: unsortedBin,
    unsortedImportQuantity: 10,
  };

  function createPlan({ part, quantity = 25, edits = {}, ...lookupFields }) {
    const lookup = { parts: part ? [part] : [], partId: part?.id ?? null, ...lookupFields };
    return planBagIntake({ label: { quantity }, lookup, edits, unsortedBin });
  }

  test.each([
    ["the part's own", { part: sortedPart, lastBin }, ownBin],
    ['the last one used for a new part', { lastBin }, lastBin],
    [
      'the last one used for a part that is in Unsorted only',
      { part: importedPart, lastBin },
      lastBin,
    ],
    ['Unsorted when none was used', {}, unsortedBin],
    ['left open when stock would move from Unsorted to itself', { part: importedPart }, null],
    ["the user's choice", { part: sortedPart, edits: { bin: lastBin } }, lastBin],
  ])('the bin is %s', (_name, options, expectedBin) => {
    expect(createPlan(options).bin).toBe(expectedBin);
  });

  test.each([
    [4, 4],
    [25, 10],
  ])('a bag of %i moves %i of the 10 that are waiting', (quantity, expected) => {
    expect(createPlan({ part: importedPart, quantity }).movedQuantity).toBe(expected);
  });

  test.each([null, 0, 1_000_000])('a label quantity of %s is not used', (quantity) => {
    expect(createPlan({ quantity }).quantity).toBe(1);
  });
});
