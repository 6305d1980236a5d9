import { createPart, getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { deletePartRows } from '../inventory/partDeletionRepository';
import { addProjectLines, linkProjectLines, listProjectLines } from './projectLineRepository';
import { saveProject } from './projectRepository';

let database;
let partId;

const createProject = (lines) => saveProject(database, { title: 'Lamp', lines });

beforeEach(async () => {
  ({ database } = await openTestServices());
  partId = await createPart(database, {
    brand: 'Yageo',
    partNumber: 'R-100',
    description: '100 Ω',
    stock: { A1: 2, B2: 3 },
  });
});

test('a linked line counts the stock of all bins and names the fullest', async () => {
  const projectId = await createProject([{ partId, requiredQty: 7 }]);

  expect(await listProjectLines(database, projectId)).toMatchObject([
    { partNumber: 'R-100', onHandQuantity: 5, shortfall: 2, binName: 'B2', binCount: 2 },
  ]);
});

test('a free-text line is fully short, even when a matching part exists', async () => {
  const projectId = await createProject([{ brand: 'Yageo', partNumber: 'R-100', requiredQty: 4 }]);

  expect(await listProjectLines(database, projectId)).toMatchObject([
    { part: null, onHandQuantity: 0, shortfall: 4, binName: null },
  ]);
});

test('the same part added twice with 3 against a stock of 5 is one line, short 1', async () => {
  const projectId = await createProject([{ partId, requiredQty: 3 }]);

  await addProjectLines(database, { projectId, lines: [{ partId, requiredQty: 3 }] });

  expect(await listProjectLines(database, projectId)).toMatchObject([
    { requiredQty: 6, shortfall: 1 },
  ]);
});

test('adding lines changes no stock', async () => {
  const projectId = await createProject([]);

  await addProjectLines(database, { projectId, lines: [{ partId, requiredQty: 3 }] });

  expect(await getStockByBinName(database, partId)).toEqual({ A1: 2, B2: 3 });
});

test('raising a line past 999,999 refuses every added line', async () => {
  const projectId = await createProject([{ partId, requiredQty: 999_999 }]);
  const lines = [
    { description: 'Speaker', requiredQty: 1 },
    { partId, requiredQty: 1 },
  ];

  await expect(addProjectLines(database, { projectId, lines })).rejects.toMatchObject({
    code: 'projects.lineTooLarge',
  });
  expect(await listProjectLines(database, projectId)).toMatchObject([{ requiredQty: 999_999 }]);
});

test('adding a 301st line is refused', async () => {
  const line = { description: 'Bead', requiredQty: 1 };
  const projectId = await createProject(Array.from({ length: 300 }, () => line));

  await expect(addProjectLines(database, { projectId, lines: [line] })).rejects.toMatchObject({
    code: 'validation.tooManyLines',
  });
});

test('linking a line to a part that the project already needs leaves one line', async () => {
  const projectId = await createProject([
    { description: 'Resistor', requiredQty: 1 },
    { partId, requiredQty: 3 },
  ]);
  const [freeTextLine] = await listProjectLines(database, projectId);

  await linkProjectLines(database, { lineIds: [freeTextLine.id], partId });

  expect(await listProjectLines(database, projectId)).toMatchObject([{ partId, requiredQty: 4 }]);
});

test('lines of several projects are linked together', async () => {
  const lampId = await createProject([{ description: 'Resistor', requiredQty: 1 }]);
  const clockId = await createProject([{ description: 'Resistor', requiredQty: 2 }]);
  const [lampLine] = await listProjectLines(database, lampId);
  const [clockLine] = await listProjectLines(database, clockId);

  await linkProjectLines(database, { lineIds: [lampLine.id, clockLine.id], partId });

  expect(await listProjectLines(database, lampId)).toMatchObject([{ partId, requiredQty: 1 }]);
  expect(await listProjectLines(database, clockId)).toMatchObject([{ partId, requiredQty: 2 }]);
});

test("a deleted part's line keeps its texts and quantity as free text", async () => {
  const projectId = await createProject([{ partId, requiredQty: 3 }]);

  await deletePartRows(database, [partId]);

  expect(await listProjectLines(database, projectId)).toMatchObject([
    {
      partId: null,
      brand: 'Yageo',
      partNumber: 'R-100',
      description: '100 Ω',
      requiredQty: 3,
      shortfall: 3,
    },
  ]);
});
