import fc from 'fast-check';

import { isAmbiguousQuantity, parseQuantity } from './parseQuantity';

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['0', 0],
    ['007', 7],
    ['100.0', 100],
    ['100.00000', 100],
    ['5,00', 5],
    ['10 pcs', 10],
    ['12 Stk.', 12],
    ['3 skeins', 3],
    ['2x', 2],
    ['x2', 2],
    ['~8', 8],
    ['ca. 50', 50],
    ['20+', 20],
    ['1 000', 1000],
    ['1\u202F000', 1000],
    ["1'000", 1000],
    ['1,000.00', 1000],
    ['1.000,00', 1000],
    ['1,000,000', 1000000],
  ])('%s is %d', (cell, quantity) => {
    expect(parseQuantity(cell, decimalSeparator)).toEqual({ quantity });
  });

  test.each([
    ['0.5', 'quantityFractional'],
    ['0,500', 'quantityFractional'],
    ['-3', 'quantityNegative'],
    ['24 (or 48)', 'quantityUnreadable'],
    ['10-20', 'quantityUnreadable'],
    ['10 20', 'quantityUnreadable'],
    ['5k', 'quantityUnreadable'],
    ['10 m', 'quantityUnreadable'],
    ['1.2E+03', 'quantityUnreadable'],
    ['lots', 'quantityUnreadable'],
  ])('%s is refused as %s', (cell, problem) => {
    expect(parseQuantity(cell, decimalSeparator)).toEqual({ problem });
  });
});

test.each([
  ['1,000', '.', 1000],
  ['1,000', ',', 1],
  ['1.000', '.', 1],
  ['1.000', ',', 1000],
])('%s with the decimal separator "%s" is %d', (cell, decimalSeparator, quantity) => {
  expect(parseQuantity(cell, decimalSeparator)).toEqual({ quantity });
});

const quantityLikeText = fc.string({ unit: fc.constantFrom(..."00159.,' x+-~pcs") });

test('any text gives a non-negative integer or a problem', () => {
  const property = fc.property(
    fc.oneof(quantityLikeText, fc.string({ unit: 'binary' })),
    (cell) => {
      const { quantity, problem } = parseQuantity(cell, '.');
      return problem !== undefined || (Number.isInteger(quantity) && quantity >= 0);
    },
  );

  expect(fc.check(property, { seed: 1, numRuns: 5000 }).counterexample).toBeNull();
});

test('the decimal separator matters only in a cell reported as ambiguous', () => {
  const property = fc.property(
    quantityLikeText,
    (cell) =>
      isAmbiguousQuantity(cell) ||
      parseQuantity(cell, '.').quantity === parseQuantity(cell, ',').quantity,
  );

  expect(fc.check(property, { seed: 1, numRuns: 5000 }).counterexample).toBeNull();
});

test('a very long cell is refused without being matched', () => {
  expect(parseQuantity('1 '.repeat(1000000), '.')).toEqual({ problem: 'quantityUnreadable' });
});
