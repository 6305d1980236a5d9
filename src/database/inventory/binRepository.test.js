import {
  createPart,
  getBinId,
  getStockByBinName,
  openTestServices,
} from '../../../dev/testing/inventory';
import {
  createBin,
  deleteBin,
  ensureBins,
  listBins,
  resolveBinId,
  updateBin,
} from './binRepository';

let database;
let sqlite;

beforeEach(async () => {
  ({ database, sqlite } = await openTestServices());
});

const listBinNames = async () => (await listBins(database)).map((bin) => bin.name);

async function deleteBinByName(name, targetName) {
  const targetBinId = targetName ? await getBinId(database, targetName) : null;
  return deleteBin(database, { binId: await getBinId(database, name), targetBinId });
}

test.each([
  ['A1', 'a1'],
  ['Ära', ' ära '],
])('after %s the name "%s" already exists', async (name, duplicateName) => {
  await createBin(database, { name });

  await expect(createBin(database, { name: duplicateName })).rejects.toMatchObject({
    code: 'validation.alreadyExists',
  });
});

test('a bin can be renamed to another case of its own name', async () => {
  const { id } = await createBin(database, { name: 'a1' });

  await updateBin(database, { id, name: 'A1' });

  expect(await listBinNames()).toEqual(['A1']);
});

test('bins are listed in natural order', async () => {
  await ensureBins(database, ['A10', 'B1', 'A2']);

  expect(await listBinNames()).toEqual(['A2', 'A10', 'B1']);
});

test('ensuring bins creates only the missing names', async () => {
  await createBin(database, { name: 'a1' });

  await ensureBins(database, ['A1', 'A2', 'a2']);

  expect(await listBinNames()).toEqual(['a1', 'A2']);
});

test('the default bin is reused under another language', async () => {
  await resolveBinId(database, { id: null, name: 'Unsorted' });

  await resolveBinId(database, { id: null, name: 'Unsortiert' });

  expect(await listBinNames()).toEqual(['Unsorted']);
});

test('a renamed default bin is no longer the default', async () => {
  const id = await resolveBinId(database, { id: null, name: 'Unsorted' });
  await updateBin(database, { id, name: 'A1' });

  await resolveBinId(database, { id: null, name: 'Unsorted' });

  expect(await listBinNames()).toEqual(['A1', 'Unsorted']);
});

test('deleting a bin adds its stock to the target bin', async () => {
  const partId = await createPart(database, { stock: { A1: 5, B2: 3 } });

  await deleteBinByName('A1', 'B2');

  expect(await getStockByBinName(database, partId)).toEqual({ B2: 8 });
});

test('deleting a bin without a target discards its stock', async () => {
  const partId = await createPart(database, { stock: { A1: 5, B2: 3 } });

  await deleteBinByName('A1');

  expect(await getStockByBinName(database, partId)).toEqual({ B2: 3 });
});

test('a deletion that would overfill the target is refused whole', async () => {
  const partId = await createPart(database, { stock: { A1: 5, B2: 999_999 } });

  await expect(deleteBinByName('A1', 'B2')).rejects.toMatchObject({ code: 'stock.aboveMaximum' });

  expect(await getStockByBinName(database, partId)).toEqual({ A1: 5, B2: 999_999 });
});

test.each([1, 2, 3, 4, 5, 6])(
  'a failure at write %d of a deletion leaves the stock as before',
  async (writeNumber) => {
    const partId = await createPart(database, { stock: { A1: 5, B2: 3 } });
    sqlite.failAtWrite(writeNumber);

    await expect(deleteBinByName('A1', 'B2')).rejects.toThrow('disk is full');

    expect(await getStockByBinName(database, partId)).toEqual({ A1: 5, B2: 3 });
  },
);
