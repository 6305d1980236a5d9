import { importCsv, listImportedParts } from '../../dev/testing/importCsv';
import { createPart, DEFAULT_BIN, openTestServices } from '../../dev/testing/inventory';
import { createBin, deleteBin } from '../database/inventory/binRepository';
import { listStockHistory } from '../database/stock/stockHistoryRepository';
import { addBag, lookUpBag, undoBag } from './scanning';

const label = { brand: 'TI', partNumber: 'NE555P' };

let services;
let database;
let bin;

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
  bin = await createBin(database, { name: 'B2' });
});

const createLabeledPart = (quantity) => createPart(database, { ...label, stock: { B2: quantity } });
const addNewPart = (options) =>
  addBag(database, { label, partId: null, bin, quantity: 25, ...options });
const findPart = async () => (await lookUpBag(database, { label, lastBinId: null })).parts[0];
const listStock = async () => (await listImportedParts(database)).flatMap((part) => part.stock);

async function importOrder() {
  await importCsv(services, 'Manufacturer,MPN,Qty\nTI,NE555P,10\n');
  return (await findPart()).id;
}

describe('addBag', () => {
  test('creates an unknown part with the brand, number and quantity of its label', async () => {
    await addNewPart();

    expect(await listImportedParts(database)).toMatchObject([
      { brand: 'TI', partNumber: 'NE555P', stock: [{ bin: 'B2', quantity: 25 }] },
    ]);
  });

  test('records a restock in the history as a scan', async () => {
    const partId = await createLabeledPart(8);

    await addBag(database, { label, partId, bin, quantity: 25 });

    expect(await listStockHistory(database, { partId, limit: 1 })).toMatchObject([
      { reason: 'scan', binName: 'B2', delta: 25 },
    ]);
  });

  test('moves waiting stock and adds only the rest', async () => {
    const partId = await importOrder();

    await addBag(database, { label, partId, bin, quantity: 25, movedQuantity: 10 });

    expect(await listStock()).toEqual([{ bin: 'B2', quantity: 25 }]);
  });

  test('refuses a bag that would overfill the bin', async () => {
    const partId = await createLabeledPart(999_990);

    await expect(addBag(database, { label, partId, bin, quantity: 25 })).rejects.toMatchObject({
      code: 'stock.aboveMaximum',
    });
  });

  test.each([1, 2, 3, 4, 5])('creates no part when write %i fails', async (writeNumber) => {
    services.sqlite.failAtWrite(writeNumber);

    await expect(addNewPart()).rejects.toThrow('disk is full');

    expect(await listImportedParts(database)).toEqual([]);
  });
});

describe('lookUpBag', () => {
  test('reports imported stock in Unsorted as waiting', async () => {
    await importOrder();

    expect((await findPart()).unsortedImportQuantity).toBe(10);
  });

  test('does not report a bag that was scanned into Unsorted as waiting', async () => {
    await addNewPart({ bin: DEFAULT_BIN });

    expect((await findPart()).unsortedImportQuantity).toBe(0);
  });

  test('reports stock as waiting again after its move is undone', async () => {
    const partId = await importOrder();
    const bag = await addBag(database, { label, partId, bin, quantity: 10, movedQuantity: 10 });

    await undoBag(database, bag);

    expect((await findPart()).unsortedImportQuantity).toBe(10);
  });

  test('offers no last bin once it is deleted', async () => {
    await deleteBin(database, { binId: bin.id });

    expect((await lookUpBag(database, { label, lastBinId: bin.id })).lastBin).toBeNull();
  });
});

describe('undoBag', () => {
  test('keeps a part that existed before the scan', async () => {
    const bag = await addBag(database, {
      label,
      partId: await createLabeledPart(8),
      bin,
      quantity: 25,
    });

    await undoBag(database, bag);

    expect(await listStock()).toEqual([{ bin: 'B2', quantity: 8 }]);
  });

  test('removes the part that the scan created', async () => {
    await undoBag(database, await addNewPart());

    expect(await listImportedParts(database)).toEqual([]);
  });

  test('refuses whole when the created part has gained other stock', async () => {
    const bag = await addNewPart();
    await addBag(database, { label, partId: bag.createdPartId, bin, quantity: 5 });

    await expect(undoBag(database, bag)).rejects.toMatchObject({ code: 'scan.undoConflict' });

    expect(await listStock()).toEqual([{ bin: 'B2', quantity: 30 }]);
  });
});
