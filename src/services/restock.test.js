import {
  createPart,
  DEFAULT_BIN,
  getStockByBinName,
  openTestServices,
} from '../../dev/testing/inventory';
import { getInventoryCounts } from '../database/inventory/partListRepository';
import { listProjectLines } from '../database/projects/projectLineRepository';
import { saveProject } from '../database/projects/projectRepository';
import { listShoppingItems } from '../database/projects/shoppingRepository';
import { findRestockTarget, restockPurchase, undoRestock } from './restock';

const TIMER_LINE = { brand: 'TI', partNumber: 'NE555P', description: 'Timer', requiredQty: 2 };

let services;
let database;
let projectIds;
let purchase;

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
  projectIds = [
    await saveProject(database, { title: 'Synth', lines: [TIMER_LINE] }),
    await saveProject(database, { title: 'Alarm', lines: [TIMER_LINE] }),
  ];
  [purchase] = (await listShoppingItems(database)).items;
});

const runRestock = (partId = null) =>
  restockPurchase(services, { purchase, partId, bin: DEFAULT_BIN, quantity: 4 });

async function listAllLines() {
  return (await Promise.all(projectIds.map((id) => listProjectLines(database, id)))).flat();
}

test('free text becomes a part with stock', async () => {
  const { createdPartId } = await runRestock();

  expect(await getStockByBinName(database, createdPartId)).toEqual({ Unsorted: 4 });
});

test('every line of the purchase is linked to the new part', async () => {
  const { createdPartId: partId } = await runRestock();

  expect(await listAllLines()).toMatchObject([
    { ...TIMER_LINE, partId, shortfall: 0 },
    { ...TIMER_LINE, partId, shortfall: 0 },
  ]);
});

test('a matching part is the target, with its usual bin', async () => {
  const partId = await createPart(database, {
    brand: 'ti',
    partNumber: 'ne555p',
    stock: { B2: 1 },
  });

  expect(await findRestockTarget(database, purchase)).toMatchObject({
    part: { id: partId, usualBin: { name: 'B2' } },
    possibleParts: [],
  });
});

test('a part with the same number and no brand is only a possible target', async () => {
  const partId = await createPart(database, { partNumber: 'NE555P' });

  expect(await findRestockTarget(database, purchase)).toMatchObject({
    part: null,
    possibleParts: [{ id: partId }],
  });
});

test('restocking an existing part links the lines to it', async () => {
  const partId = await createPart(database, { partNumber: 'NE555P' });

  await runRestock(partId);

  expect(await listAllLines()).toMatchObject([{ partId }, { partId }]);
});

test('undo deletes the created part and makes its lines free text again', async () => {
  const initialLines = await listAllLines();

  await undoRestock(services, await runRestock());

  expect(await listAllLines()).toEqual(initialLines);
  expect(await getInventoryCounts(database)).toMatchObject({ partCount: 0 });
});

test('undo keeps a part that existed before', async () => {
  const partId = await createPart(database, { partNumber: 'NE555P' });

  await undoRestock(services, await runRestock(partId));

  expect(await getStockByBinName(database, partId)).toEqual({});
});

test('undo unlinks the lines from a part that existed before', async () => {
  const partId = await createPart(database, { partNumber: 'NE555P' });

  await undoRestock(services, await runRestock(partId));

  expect(await listAllLines()).toMatchObject([
    { ...TIMER_LINE, partId: null },
    { ...TIMER_LINE, partId: null },
  ]);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
  'a failure at write %i leaves no part, bin or link',
  async (writeNumber) => {
    services.sqlite.failAtWrite(writeNumber);

    await expect(runRestock()).rejects.toThrow('disk is full');

    expect(await getInventoryCounts(database)).toMatchObject({ partCount: 0, binCount: 0 });
    expect(await listAllLines()).toMatchObject([{ partId: null }, { partId: null }]);
  },
);
