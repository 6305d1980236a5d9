import { importCsv } from '../../../dev/testing/importCsv';
import { getBinId, getCategoryId, openTestServices } from '../../../dev/testing/inventory';
import { listParts } from './partListRepository';

const SORTS = ['partNumber', 'brand', 'category', 'description', 'quantity'].flatMap((field) => [
  { field, isDescending: false },
  { field, isDescending: true },
]);

let database;

// Every part matches "p" and is in the bin "Large"; the first 120 are also in the bin "Small".
beforeAll(async () => {
  const services = await openTestServices();
  const createRow = (binName) => (_, index) =>
    [
      `P${index}`,
      ['', 'Acme', 'Bel'][index % 3],
      ['', 'Chips'][index % 2],
      ['', 'red', 'blue', 'green', ''][index % 5],
      binName,
      index % 7,
    ].join();
  const rows = [
    'Part number,Brand,Category,Description,Bin,Quantity',
    ...Array.from({ length: 1010 }, createRow('Large')),
    ...Array.from({ length: 120 }, createRow('Small')),
  ];
  await importCsv(services, rows.join('\n'));
  ({ database } = services);
});

async function listAllParts(filter, sort) {
  const parts = [];
  let cursor = null;
  do {
    const page = await listParts(database, { filter, sort, cursor });
    parts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return parts;
}

const getPartNumbers = (parts) => parts.map((part) => part.partNumber);

describe.each(SORTS)('sorted by $field with isDescending $isDescending', (sort) => {
  async function expectOrderOfWholeList(filter, isIncluded) {
    const expectedParts = (await listAllParts({}, sort)).filter(isIncluded);
    expect(getPartNumbers(await listAllParts(filter, sort))).toEqual(getPartNumbers(expectedParts));
  }

  test('a search keeps the order of the whole list', async () => {
    await expectOrderOfWholeList({ searchText: 'p' }, () => true);
  });

  test('a category keeps the order of the whole list', async () => {
    const categoryId = await getCategoryId(database, 'Chips');

    await expectOrderOfWholeList({ categoryId }, (part) => part.categoryName === 'Chips');
  });

  test('a large bin keeps the order of the whole list', async () => {
    await expectOrderOfWholeList({ binId: await getBinId(database, 'Large') }, () => true);
  });

  test('a small bin keeps the order of the whole list', async () => {
    const binId = await getBinId(database, 'Small');

    await expectOrderOfWholeList({ binId }, (part) => part.binCount === 2);
  });
});
