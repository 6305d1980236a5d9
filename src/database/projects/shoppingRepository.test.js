import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { calculateReadiness } from '../../domain/projects/shortfall';
import { listProjectLines } from './projectLineRepository';
import { saveProject } from './projectRepository';
import { getShoppingSummary, listShoppingItems } from './shoppingRepository';

let database;
beforeEach(async () => {
  ({ database } = await openTestServices());
});

const createProject = (lines, fields) => saveProject(database, { title: 'Lamp', lines, ...fields });
const listItems = async () => (await listShoppingItems(database)).items;

test('two projects that each need 4 of 5 are both ready, and the list asks for 3', async () => {
  const partId = await createPart(database, { stock: { A1: 5 } });
  const firstId = await createProject([{ partId, requiredQty: 4 }]);
  const secondId = await createProject([{ partId, requiredQty: 4 }]);

  expect(calculateReadiness(await listProjectLines(database, firstId)).shortfall).toBe(0);
  expect(calculateReadiness(await listProjectLines(database, secondId)).shortfall).toBe(0);
  expect(await listItems()).toMatchObject([{ partId, quantity: 3, projectCount: 2 }]);
});

test.each([
  { requiredQty: 10, minimumQuantity: 10, onHand: 8, expectedQuantities: [12] },
  { requiredQty: 4, minimumQuantity: 2, onHand: 5, expectedQuantities: [1] },
  { requiredQty: 3, minimumQuantity: 2, onHand: 5, expectedQuantities: [] },
  { requiredQty: 5, minimumQuantity: null, onHand: 5, expectedQuantities: [] },
])(
  'need $requiredQty, keep $minimumQuantity and have $onHand asks for $expectedQuantities',
  async ({ requiredQty, minimumQuantity, onHand, expectedQuantities }) => {
    const partId = await createPart(database, { minimumQuantity, stock: { A1: onHand } });
    await createProject([{ partId, requiredQty }]);

    expect((await listItems()).map((item) => item.quantity)).toEqual(expectedQuantities);
  },
);

test('a project that is off the list leaves only the minimum to buy', async () => {
  const partId = await createPart(database, { minimumQuantity: 20, stock: { A1: 5 } });
  const lines = [
    { partId, requiredQty: 50 },
    { description: 'Speaker', requiredQty: 1 },
  ];
  await createProject(lines, { isOnShoppingList: false });

  expect(await listItems()).toMatchObject([{ partId, quantity: 15, projectCount: 0 }]);
});

test('a part that is out but has no minimum is not listed', async () => {
  await createPart(database, { stock: { A1: 0 } });

  expect(await listItems()).toEqual([]);
});

test('free-text lines with equal brand and part number are grouped, whatever their case', async () => {
  await createProject([{ brand: 'Würth', partNumber: 'led-5', requiredQty: 2 }]);
  await createProject([{ brand: 'WÜRTH', partNumber: 'LED-5', requiredQty: 3 }]);

  expect(await listItems()).toMatchObject([
    { quantity: 5, projectCount: 2, lineIds: [expect.any(String), expect.any(String)] },
  ]);
});

test('free-text descriptions that differ in case stay apart', async () => {
  await createProject([
    { description: '1 MΩ', requiredQty: 1 },
    { description: '1 mΩ', requiredQty: 1 },
  ]);

  expect(await listItems()).toHaveLength(2);
});

describe('with every kind of item', () => {
  beforeEach(async () => {
    const lines = [];
    for (const number of [1, 2, 3]) {
      await createPart(database, { description: `Low ${number}`, minimumQuantity: 1 });
      const fields = { description: `Linked ${number}`, minimumQuantity: 1 };
      lines.push({ partId: await createPart(database, fields), requiredQty: 1 });
      lines.push({ description: `Text ${number}`, requiredQty: 1 });
    }
    await createProject(lines);
    await createProject(lines);
    await createProject([], { isOnShoppingList: false });
  });

  test.each([1, 2, 3, 9])('pages of %i hold each item once, in order', async (pageSize) => {
    const descriptions = [];
    let cursor = null;
    do {
      const page = await listShoppingItems(database, { cursor, pageSize });
      descriptions.push(...page.items.map((item) => item.description));
      cursor = page.nextCursor;
    } while (cursor);

    expect(descriptions.join()).toBe(
      'Linked 1,Linked 2,Linked 3,Text 1,Text 2,Text 3,Low 1,Low 2,Low 3',
    );
  });

  test('the summary counts items and projects', async () => {
    expect(await getShoppingSummary(database)).toEqual({
      itemCount: 9,
      projectCount: 3,
      listedProjectCount: 2,
    });
  });
});
