import {
  createPart,
  getBinId,
  getStockByBinName,
  openTestServices,
} from '../../../dev/testing/inventory';
import { deleteBin, updateBin } from '../inventory/binRepository';
import { deletePartRows } from '../inventory/partDeletionRepository';
import { listStockHistory } from './stockHistoryRepository';
import {
  adjustStock,
  movePartsToBin,
  moveStock,
  replacePartStock,
  undoOperation,
} from './stockOperations';

let database;
let partId;
let binIds;

beforeEach(async () => {
  ({ database } = await openTestServices());
  partId = await createPart(database, { stock: { A1: 5 } });
  binIds = { A1: await getBinId(database, 'A1'), B2: await getBinId(database, 'B2') };
});

afterEach(() => jest.restoreAllMocks());

const getStock = () => getStockByBinName(database, partId);
const adjustA1 = (delta) => adjustStock(database, { partId, binId: binIds.A1, delta });
const moveToB2 = (quantity) =>
  moveStock(database, { partId, sourceBinId: binIds.A1, targetBinId: binIds.B2, quantity });

async function listHistory() {
  const entries = await listStockHistory(database, { partId, limit: 10 });
  return entries.map(({ reason, binName, delta }) => [reason, binName, delta]);
}

test('concurrent adjustments all count', async () => {
  await Promise.all(Array.from({ length: 20 }, () => adjustA1(1)));

  expect(await getStock()).toEqual({ A1: 25 });
});

test.each([
  [-6, 'stock.belowZero'],
  [999_995, 'stock.aboveMaximum'],
])('an adjustment of %d is refused with %s and not clamped', async (delta, code) => {
  await expect(adjustA1(delta)).rejects.toMatchObject({ code });

  expect(await getStock()).toEqual({ A1: 5 });
});

test('moving some stock splits it between the bins', async () => {
  await moveToB2(2);

  expect(await getStock()).toEqual({ A1: 3, B2: 2 });
});

test('moving all stock takes the part out of the source bin', async () => {
  await moveToB2(5);

  expect(await getStock()).toEqual({ B2: 5 });
});

test('moving parts to a bin gathers the stock of all their bins', async () => {
  const otherPartId = await createPart(database, { stock: { A1: 1, B2: 2, C3: 4 } });

  await movePartsToBin(database, { partIds: [otherPartId], targetBinId: binIds.B2 });

  expect(await getStockByBinName(database, otherPartId)).toEqual({ B2: 7 });
});

test('moving parts out of one bin leaves their other bins', async () => {
  const otherPartId = await createPart(database, { stock: { A1: 1, C3: 4 } });

  await movePartsToBin(database, {
    partIds: [otherPartId],
    sourceBinId: binIds.A1,
    targetBinId: binIds.B2,
  });

  expect(await getStockByBinName(database, otherPartId)).toEqual({ B2: 1, C3: 4 });
});

test('replacing the stock removes the bins that are not listed', async () => {
  await replacePartStock(database, { partId, stock: [{ binId: binIds.B2, quantity: 0 }] });

  expect(await getStock()).toEqual({ B2: 0 });
});

describe('history', () => {
  test('a run of stepper taps is one entry', async () => {
    await Promise.all([adjustA1(1), adjustA1(1), adjustA1(1)]);

    expect(await listHistory()).toEqual([
      ['adjust', 'A1', 3],
      ['edit', 'A1', 5],
    ]);
  });

  test('a tap a minute later is a new entry', async () => {
    await adjustA1(1);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await adjustA1(2);

    expect(await listHistory()).toEqual([
      ['adjust', 'A1', 2],
      ['adjust', 'A1', 1],
      ['edit', 'A1', 5],
    ]);
  });

  test('an entry shows the current name of its bin', async () => {
    await updateBin(database, { id: binIds.A1, name: 'Top' });

    expect(await listHistory()).toEqual([['edit', 'Top', 5]]);
  });

  test('entries outlive their bin', async () => {
    await deleteBin(database, { binId: binIds.A1 });

    expect(await listHistory()).toEqual([
      ['binDeletion', 'A1', -5],
      ['edit', 'A1', 5],
    ]);
  });
});

describe('undo', () => {
  test('reverses a whole run of taps', async () => {
    await adjustA1(1);
    const { operationId } = await adjustA1(1);

    await undoOperation(database, operationId);

    expect(await getStock()).toEqual({ A1: 5 });
  });

  test('of a move restores the bins as they were', async () => {
    await undoOperation(database, await moveToB2(5));

    expect(await getStock()).toEqual({ A1: 5 });
  });

  test('is refused the second time', async () => {
    const operationId = await moveToB2(1);
    await undoOperation(database, operationId);

    await expect(undoOperation(database, operationId)).rejects.toMatchObject({
      code: 'stock.alreadyUndone',
    });
  });

  test('is refused whole when the stock has been used since', async () => {
    const operationId = await moveToB2(2);
    await adjustStock(database, { partId, binId: binIds.B2, delta: -1 });

    await expect(undoOperation(database, operationId)).rejects.toMatchObject({
      code: 'stock.belowZero',
    });

    expect(await getStock()).toEqual({ A1: 3, B2: 1 });
  });

  test('is refused when its bin has been deleted', async () => {
    const operationId = await moveToB2(5);
    await deleteBin(database, { binId: binIds.A1 });

    await expect(undoOperation(database, operationId)).rejects.toMatchObject({
      code: 'stock.binDeleted',
    });
  });

  test('is refused when its part has been deleted', async () => {
    const operationId = await moveToB2(5);
    await deletePartRows(database, [partId]);

    await expect(undoOperation(database, operationId)).rejects.toMatchObject({
      code: 'stock.partDeleted',
    });
  });
});

test('undoing the move of a part with none on hand lists it in its old bin again', async () => {
  await adjustA1(-5);
  const operationId = await movePartsToBin(database, { partIds: [partId], targetBinId: binIds.B2 });

  await undoOperation(database, operationId);

  expect(await getStock()).toEqual({ A1: 0 });
});
