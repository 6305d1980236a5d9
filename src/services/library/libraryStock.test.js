import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { matchCloudProjects } from './libraryStock';

const createCloudProject = (cloudId, quantities) => ({
  cloudId,
  parts: quantities.map((qty) => ({ brand: '', partNumber: 'R-100', description: '', qty })),
});

let database;

beforeEach(async () => {
  ({ database } = await openTestServices());
  await createPart(database, { partNumber: 'R-100', stock: { A1: 3, B2: 2 } });
});

test('two lines of 3 against a stock of 5 are one line that is short by 1', async () => {
  const { clock } = await matchCloudProjects(database, [createCloudProject('clock', [3, 3])]);

  expect(clock).toMatchObject([{ requiredQty: 6, onHandQuantity: 5, shortfall: 1 }]);
});

test('a repeated part that would exceed the quantity limit stays free text', async () => {
  const { clock } = await matchCloudProjects(database, [createCloudProject('clock', [999_999, 3])]);

  expect(clock).toMatchObject([
    { requiredQty: 999_999, partId: expect.any(String) },
    { requiredQty: 3, partId: null },
  ]);
});

test('a page of projects takes one query', async () => {
  const getAll = jest.spyOn(database, 'getAll');
  const page = Array.from({ length: 20 }, (_, index) => createCloudProject(`id${index}`, [1]));

  await matchCloudProjects(database, page);

  expect(getAll).toHaveBeenCalledTimes(1);
});
