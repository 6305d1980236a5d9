import {
  createPart,
  getBinId,
  getCategoryId,
  openTestServices,
} from '../../../dev/testing/inventory';
import { getPartFacets, listPartIds, listParts } from './partListRepository';

let database;

beforeEach(async () => {
  ({ database } = await openTestServices());
});

async function listPartNumbers(options) {
  const partNumbers = [];
  let cursor = null;
  do {
    const page = await listParts(database, { ...options, cursor });
    partNumbers.push(...page.items.map((part) => part.partNumber));
    cursor = page.nextCursor;
  } while (cursor);
  return partNumbers;
}

describe('with three parts', () => {
  let lowPartId;

  beforeEach(async () => {
    await createPart(database, {
      partNumber: 'P10',
      brand: 'acme',
      description: 'z',
      category: 'B',
      stock: { A1: 5, B2: 3 },
    });
    lowPartId = await createPart(database, {
      partNumber: 'P2',
      brand: 'Bel',
      description: 'y',
      category: 'A',
      stock: { A1: 1 },
      minimumQuantity: 2,
    });
    await createPart(database, { partNumber: 'P1', stock: { B2: 20 } });
  });

  test.each([
    ['partNumber', false, ['P1', 'P2', 'P10']],
    ['partNumber', true, ['P10', 'P2', 'P1']],
    ['brand', false, ['P10', 'P2', 'P1']],
    ['brand', true, ['P2', 'P10', 'P1']],
    ['category', false, ['P2', 'P10', 'P1']],
    ['category', true, ['P10', 'P2', 'P1']],
    ['description', false, ['P2', 'P10', 'P1']],
    ['description', true, ['P10', 'P2', 'P1']],
    ['quantity', false, ['P2', 'P10', 'P1']],
    ['quantity', true, ['P1', 'P10', 'P2']],
  ])(
    'sorting by %s with isDescending %s gives %j',
    async (field, isDescending, expectedPartNumbers) => {
      expect(await listPartNumbers({ sort: { field, isDescending } })).toEqual(expectedPartNumbers);
    },
  );

  test('a row has the total of all bins and names the fullest', async () => {
    const { items } = await listParts(database, { filter: { searchText: 'P10' } });

    expect(items).toMatchObject([{ totalQuantity: 8, binName: 'A1', binCount: 2 }]);
  });

  test('the category filter keeps that category', async () => {
    const categoryId = await getCategoryId(database, 'B');

    expect(await listPartNumbers({ filter: { categoryId } })).toEqual(['P10']);
  });

  test('the low stock filter keeps parts below their minimum', async () => {
    expect(await listPartIds(database, { isLowStock: true })).toEqual([lowPartId]);
  });

  test('the bin filter gives the quantities in that bin', async () => {
    const { items } = await listParts(database, {
      filter: { binId: await getBinId(database, 'B2') },
    });

    expect(items.map((part) => part.binQuantity)).toEqual([20, 3]);
  });

  test('facets count the parts that match the search', async () => {
    expect(await getPartFacets(database, { searchText: 'bel' })).toMatchObject({
      lowStockCount: 1,
      categories: [{ name: 'A', partCount: 1 }],
    });
  });
});

test.each([
  ['brand', false, ''],
  ['brand', true, 'p'],
  ['quantity', true, ''],
])(
  'paging by %s with isDescending %s and search "%s" gives each part once',
  async (field, isDescending, searchText) => {
    for (let index = 0; index < 130; index += 1) {
      await createPart(database, { partNumber: `P${index}`, brand: index % 2 ? 'Acme' : '' });
    }

    const partNumbers = await listPartNumbers({
      filter: { searchText },
      sort: { field, isDescending },
    });

    expect([partNumbers.length, new Set(partNumbers).size]).toEqual([130, 130]);
  },
);
