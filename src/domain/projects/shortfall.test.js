import { calculateReadiness, calculateShortfall, sortShortLinesFirst } from './shortfall';

test.each([
  [10, 8, 2],
  [8, 8, 0],
  [1, 8, 0],
  [4, 0, 4],
])('needing %i with %i on hand is short %i', (requiredQty, onHandQuantity, expectedShortfall) => {
  expect(calculateShortfall(requiredQty, onHandQuantity)).toBe(expectedShortfall);
});

test("a project's shortfall is the sum over its lines", () => {
  const readiness = calculateReadiness([{ shortfall: 2 }, { shortfall: 0 }, { shortfall: 1 }]);

  expect(readiness).toEqual({ lineCount: 3, stockedLineCount: 1, shortfall: 3 });
});

test('a project with no parts has no shortfall', () => {
  expect(calculateReadiness([]).shortfall).toBe(0);
});

test('short lines come first and keep their order', () => {
  const lines = [
    { id: 'a', shortfall: 0 },
    { id: 'b', shortfall: 1 },
    { id: 'c', shortfall: 0 },
    { id: 'd', shortfall: 9 },
  ];

  expect(sortShortLinesFirst(lines).map((line) => line.id)).toEqual(['b', 'd', 'a', 'c']);
});
