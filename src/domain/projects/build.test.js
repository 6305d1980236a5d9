import { calculateBuildableCount, planBuild } from './build';

/** `stock` is quantities by bin name, usual bin first. */
function createLine(partId, requiredQty, stock) {
  return {
    part: { id: partId },
    requiredQty,
    stock: Object.entries(stock).map(([name, quantity]) => ({
      binId: name,
      binName: name,
      quantity,
    })),
  };
}

function describePicks({ picks }) {
  return picks.map(({ binName, quantity, part }) => `${binName}: ${quantity} ${part.id}`);
}

test('the scarcest part decides how many can be built', () => {
  const lines = [
    { requiredQty: 2, onHandQuantity: 64 },
    { requiredQty: 3, onHandQuantity: 8 },
  ];

  expect(calculateBuildableCount(lines)).toBe(2);
});

test('picks are in the natural order of their bins', () => {
  const lines = [
    createLine('led', 1, { A10: 5 }),
    createLine('timer', 1, { A2: 5 }),
    createLine('knob', 1, { A10: 5 }),
  ];

  expect(describePicks(planBuild(lines, 1))).toEqual(['A2: 1 timer', 'A10: 1 led', 'A10: 1 knob']);
});

test('one bin that holds enough is preferred to two', () => {
  const plan = planBuild([createLine('timer', 4, { B2: 3, Unsorted: 9 })], 1);

  expect(describePicks(plan)).toEqual(['Unsorted: 4 timer']);
});

test('the usual bin is emptied before the next is opened', () => {
  const plan = planBuild([createLine('timer', 7, { B2: 5, A1: 3, C1: 1 })], 1);

  expect(describePicks(plan)).toEqual(['A1: 2 timer', 'B2: 5 timer']);
});

test('the build count multiplies the picks and the shortfall', () => {
  const plan = planBuild([createLine('timer', 4, { B2: 9 })], 3);

  expect(plan).toMatchObject({ picks: [{ quantity: 9 }], shortLines: [{ shortfall: 3 }] });
});

test('a free-text line is fully short', () => {
  const plan = planBuild([{ part: null, requiredQty: 2, stock: [] }], 1);

  expect(plan).toMatchObject({ picks: [], shortLines: [{ shortfall: 2 }] });
});
