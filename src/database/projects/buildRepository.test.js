import {
  createPart,
  getBinId,
  getStockByBinName,
  openTestServices,
} from '../../../dev/testing/inventory';
import { planBuild } from '../../domain/projects/build';
import { deleteBin } from '../inventory/binRepository';
import { listStockHistory } from '../stock/stockHistoryRepository';
import { adjustStock } from '../stock/stockOperations';
import { getLatestBuild, getProjectToBuild, recordBuild, undoBuild } from './buildRepository';
import { getProject, saveProject, setProjectOnShoppingList } from './projectRepository';

const BUILD_WRITE_NUMBERS = [1, 2, 3, 4, 5, 6];
const UNDO_WRITE_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

let database;
let sqlite;
let partId;
let projectId;

beforeEach(async () => {
  ({ database, sqlite } = await openTestServices());
  partId = await createPart(database, { stock: { A1: 5, B2: 3 } });
  projectId = await saveProject(database, { title: 'Lamp', lines: [{ partId, requiredQty: 3 }] });
});

async function createBuildRequest(buildCount) {
  const { lines } = await getProjectToBuild(database, projectId);
  return { projectId, buildCount, picks: planBuild(lines, buildCount).picks };
}

async function buildProject(buildCount = 1) {
  return recordBuild(database, await createBuildRequest(buildCount));
}

async function getState() {
  return {
    stock: await getStockByBinName(database, partId),
    history: await listStockHistory(database, { partId, limit: 10 }),
    isOnShoppingList: (await getProject(database, projectId)).isOnShoppingList,
    latestBuild: await getLatestBuild(database, projectId),
  };
}

test('a build draws on two bins', async () => {
  await buildProject(2);

  expect((await getState()).stock).toEqual({ A1: 0, B2: 2 });
});

test('a build with a shortfall takes what there is', async () => {
  await buildProject(3);

  expect((await getState()).stock).toEqual({ A1: 0, B2: 0 });
});

test("a build appears in the part's history under the project's title", async () => {
  await buildProject();

  expect((await getState()).history[0]).toMatchObject({
    reason: 'build',
    label: 'Lamp',
    delta: -3,
  });
});

test('a built project leaves the shopping list', async () => {
  await buildProject();

  expect((await getState()).isOnShoppingList).toBe(false);
});

test('a build is refused whole when a bin no longer holds its pick', async () => {
  const request = await createBuildRequest(2);
  await adjustStock(database, { partId, binId: await getBinId(database, 'B2'), delta: -3 });

  await expect(recordBuild(database, request)).rejects.toMatchObject({ code: 'stock.belowZero' });

  expect(await getState()).toMatchObject({ stock: { A1: 5, B2: 0 }, latestBuild: null });
});

test('undo restores the stock and the shopping list', async () => {
  await undoBuild(database, await buildProject(2));

  expect(await getState()).toMatchObject({
    stock: { A1: 5, B2: 3 },
    isOnShoppingList: true,
    latestBuild: null,
  });
});

test('undo leaves a project off the shopping list if it was off before', async () => {
  await setProjectOnShoppingList(database, { projectId, isOnShoppingList: false });

  await undoBuild(database, await buildProject());

  expect((await getState()).isOnShoppingList).toBe(false);
});

test('undoing the second of two builds leaves the first as the latest', async () => {
  const operationId = await buildProject();

  await undoBuild(database, await buildProject());

  expect(await getState()).toMatchObject({
    isOnShoppingList: false,
    latestBuild: { operationId, takenQuantity: 3, totalBuildCount: 1 },
  });
});

test('undo is refused whole when a bin of the build was deleted', async () => {
  const operationId = await buildProject(2);
  await deleteBin(database, { binId: await getBinId(database, 'A1') });
  const expectedState = await getState();

  await expect(undoBuild(database, operationId)).rejects.toMatchObject({
    code: 'stock.binDeleted',
  });

  expect(await getState()).toEqual(expectedState);
});

test.each(BUILD_WRITE_NUMBERS)(
  'a failure at write %i of a build changes nothing',
  async (number) => {
    const expectedState = await getState();
    sqlite.failAtWrite(number);

    await expect(buildProject(2)).rejects.toThrow('disk is full');

    expect(await getState()).toEqual(expectedState);
  },
);

test('a build makes no write beyond those that are failed above', async () => {
  sqlite.failAtWrite(BUILD_WRITE_NUMBERS.length + 1);

  await expect(buildProject(2)).resolves.toEqual(expect.any(String));
});

test.each(UNDO_WRITE_NUMBERS)(
  'a failure at write %i of an undo changes nothing',
  async (number) => {
    const operationId = await buildProject(2);
    const expectedState = await getState();
    sqlite.failAtWrite(number);

    await expect(undoBuild(database, operationId)).rejects.toThrow('disk is full');

    expect(await getState()).toEqual(expectedState);
  },
);
