import { importCsv, listImportedParts, planCsv } from '../../../dev/testing/importCsv';
import { DEFAULT_BIN, openTestServices } from '../../../dev/testing/inventory';
import { createBin, listBins } from '../../database/inventory/binRepository';
import { listCategories } from '../../database/inventory/categoryRepository';
import { listPartIds } from '../../database/inventory/partListRepository';
import { getPart, savePart } from '../../database/inventory/partRepository';
import { adjustStock } from '../../database/stock/stockOperations';
import { importParts } from './importParts';
import { undoImport } from './undoImport';

// Fills the blank fields of the part in `saveResistor`, and creates a part, bins and a category.
const MIXED_CSV = `Brand,MPN,Description,Category,Bin,Qty
Acme,R-100,10k,Resistors,A1,3
Acme,C-200,100nF,Capacitors,B2,7
Acme,C-200,,,,2`;

let services;
let database;

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
});

async function saveResistor({ quantity = 5, ...fields } = {}) {
  const bin = await createBin(database, { name: 'A1' });
  const stock = [{ binId: bin.id, quantity }];
  const partId = await savePart(database, { brand: 'Acme', partNumber: 'R-100', stock, ...fields });
  return { partId, binId: bin.id };
}

async function getInventory() {
  return {
    parts: await listImportedParts(database),
    bins: (await listBins(database)).map((bin) => bin.name),
    categories: (await listCategories(database)).map((category) => category.name),
  };
}

/** Runs `operation` with its first, second, … write failing, until a run has no write to fail. */
async function getInventoriesAfterFailures(operation) {
  const inventories = [];
  for (let writeNumber = 1; ; writeNumber += 1) {
    services.sqlite.failAtWrite(writeNumber);
    const [result] = await Promise.allSettled([operation()]);
    if (result.status === 'fulfilled') return inventories;
    if (!result.reason.message.includes('disk is full')) throw result.reason;
    inventories.push(await getInventory());
  }
}

describe('importParts', () => {
  test('creates missing bins and categories once, whatever their case', async () => {
    await importCsv(services, 'MPN,Category,Bin,Qty\nX1,Ösen,a1,1\nX2,ösen,A1,2');

    expect(await getInventory()).toMatchObject({ bins: ['a1'], categories: ['Ösen'] });
  });

  test.each([
    ['a quantity and no bin goes to the default bin', ',5', [{ bin: 'Unsorted', quantity: 5 }]],
    ['a bin and no quantity keeps its bin', 'A1,', [{ bin: 'A1', quantity: 0 }]],
    ['neither is in no bin', ',', []],
  ])('a row with %s', async (_, cells, stock) => {
    await importCsv(services, `MPN,Bin,Qty\nX1,${cells}`);

    expect(await listImportedParts(database)).toMatchObject([{ stock }]);
  });

  test('keeps part numbers that look like numbers as text', async () => {
    await importCsv(services, 'MPN\n1E10\n0022232041000');

    const parts = await listImportedParts(database);
    expect(parts.map((part) => part.partNumber)).toEqual(['1E10', '0022232041000']);
  });

  test('a matching row adds its stock and fills blank fields only', async () => {
    await saveResistor({ description: 'Metal film' });

    await importCsv(
      services,
      'Brand,MPN,Description,Category,Bin,Qty\nacme,r-100,10k,Resistors,A1,3',
    );

    expect(await listImportedParts(database)).toEqual([
      {
        brand: 'Acme',
        partNumber: 'R-100',
        description: 'Metal film',
        category: 'Resistors',
        datasheetUrl: null,
        stock: [{ bin: 'A1', quantity: 8 }],
      },
    ]);
  });

  test('is refused whole when a bin would exceed the maximum', async () => {
    await saveResistor({ quantity: 999_998 });
    const expectedInventory = await getInventory();

    await expect(importCsv(services, MIXED_CSV)).rejects.toMatchObject({
      code: 'stock.aboveMaximum',
    });

    expect(await getInventory()).toEqual(expectedInventory);
  });

  test('applies one plan once', async () => {
    const { plan } = await planCsv(services, 'MPN,Qty\nX1,5');
    const applyPlan = () => importParts(database, { plan, defaultBin: DEFAULT_BIN });

    await Promise.allSettled([applyPlan(), applyPlan()]);

    expect(await listImportedParts(database)).toMatchObject([{ stock: [{ quantity: 5 }] }]);
  });

  test('adds the stock again when a file is knowingly imported twice', async () => {
    await importCsv(services, 'MPN,Qty\nX1,5');

    await importCsv(services, 'MPN,Qty\nX1,5');

    expect(await listImportedParts(database)).toMatchObject([{ stock: [{ quantity: 10 }] }]);
  });

  test('leaves nothing when any one write fails', async () => {
    await saveResistor();
    const expectedInventory = await getInventory();
    const newRows = Array.from({ length: 600 }, (_, index) => `Acme,N-${index},,,B2,1`);
    const { plan } = await planCsv(services, [MIXED_CSV, ...newRows].join('\n'));

    const inventories = await getInventoriesAfterFailures(() =>
      importParts(database, { plan, defaultBin: DEFAULT_BIN }),
    );

    expect(inventories.length).toBeGreaterThan(10);
    inventories.forEach((inventory) => expect(inventory).toEqual(expectedInventory));
  });
});

describe('undoImport', () => {
  test('removes the stock and what the import created and filled in', async () => {
    await saveResistor();
    const expectedInventory = await getInventory();
    const { operationId } = await importCsv(services, MIXED_CSV);

    await undoImport(database, operationId);

    expect(await getInventory()).toEqual(expectedInventory);
  });

  test('is refused when imported stock has been used', async () => {
    const { partId, binId } = await saveResistor();
    const { operationId } = await importCsv(services, MIXED_CSV);
    await adjustStock(database, { partId, binId, delta: -6 });

    await expect(undoImport(database, operationId)).rejects.toMatchObject({
      code: 'stock.belowZero',
    });
  });

  test('is refused whole when a created part has gained stock', async () => {
    const { binId } = await saveResistor();
    const { operationId } = await importCsv(services, MIXED_CSV);
    const [partId] = await listPartIds(database, { searchText: 'C-200' });
    await adjustStock(database, { partId, binId, delta: 1 });
    const expectedInventory = await getInventory();

    await expect(undoImport(database, operationId)).rejects.toMatchObject({
      code: 'import.undoConflict',
      details: { name: 'C-200' },
    });

    expect(await getInventory()).toEqual(expectedInventory);
  });

  test('is refused when a filled field has been edited', async () => {
    const { partId } = await saveResistor();
    const { operationId } = await importCsv(services, MIXED_CSV);
    await savePart(database, { ...(await getPart(database, partId)), description: '12k' });

    await expect(undoImport(database, operationId)).rejects.toMatchObject({
      details: { name: 'R-100' },
    });
  });

  test('is refused when a created bin holds another part', async () => {
    const { operationId } = await importCsv(services, 'MPN,Bin,Qty\nX1,B2,1');
    await importCsv(services, 'MPN,Bin,Qty\nX2,B2,1');

    await expect(undoImport(database, operationId)).rejects.toMatchObject({
      details: { name: 'B2' },
    });
  });

  test('changes nothing when any one write fails', async () => {
    await saveResistor();
    const { operationId } = await importCsv(services, MIXED_CSV);
    const expectedInventory = await getInventory();

    const inventories = await getInventoriesAfterFailures(() => undoImport(database, operationId));

    expect(inventories.length).toBeGreaterThan(5);
    inventories.forEach((inventory) => expect(inventory).toEqual(expectedInventory));
  });
});
