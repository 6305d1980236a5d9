import {
  createPart,
  DEFAULT_BIN,
  getBinId,
  getStockByBinName,
  openTestServices,
} from '../../dev/testing/inventory';
import { deleteBin, listBins } from '../database/inventory/binRepository';
import { deleteCategory } from '../database/inventory/categoryRepository';
import { getPart } from '../database/inventory/partRepository';
import { getProject, saveProject } from '../database/projects/projectRepository';
import { listStockHistory } from '../database/stock/stockHistoryRepository';
import { adjustStock } from '../database/stock/stockOperations';
import { createFormValues } from '../domain/inventory/partForm';
import { mergeParts, savePartForm } from './parts';

const FORM_VALUES = {
  id: null,
  brand: '',
  partNumber: 'R-100',
  description: '',
  category: null,
  stock: [],
};

let services;
let database;

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
});

describe('saving the form', () => {
  const saveForm = (changes, options) =>
    savePartForm(services, { values: { ...FORM_VALUES, ...changes }, ...options });

  test('puts stock without a chosen bin in Unsorted', async () => {
    const { partId } = await saveForm({ stock: [{ bin: DEFAULT_BIN, quantity: 4 }] });

    expect(await getStockByBinName(database, partId)).toEqual({ Unsorted: 4 });
  });

  test('creates no bin for the untouched default row', async () => {
    await saveForm({ stock: [{ bin: DEFAULT_BIN, quantity: 0 }] });

    expect(await listBins(database)).toEqual([]);
  });

  test('creates a category that is given by name', async () => {
    const { partId } = await saveForm({ category: { id: null, name: 'Resistors' } });

    expect((await getPart(database, partId)).categoryName).toBe('Resistors');
  });

  test('returns the matching part instead of saving a duplicate', async () => {
    const partId = await createPart(database, { partNumber: 'r-100' });

    expect(await saveForm({})).toMatchObject({ matchingPart: { id: partId } });
  });

  test('saves a duplicate when that is allowed', async () => {
    await createPart(database, { partNumber: 'R-100' });

    expect(await saveForm({}, { allowsDuplicate: true })).toEqual({ partId: expect.any(String) });
  });
});

describe('saving a form that was open while its part changed', () => {
  let partId;
  let initialValues;

  const saveEdits = (edits) =>
    savePartForm(services, { initialValues, values: { ...initialValues, ...edits } });
  const addOneTo = async (binName) =>
    adjustStock(database, { partId, binId: await getBinId(database, binName), delta: 1 });

  beforeEach(async () => {
    partId = await createPart(database, { category: 'Resistors', stock: { A1: 5, B2: 3 } });
    initialValues = createFormValues(await getPart(database, partId));
  });

  test('keeps the changed stock of the rows that were not edited', async () => {
    const [firstRow, secondRow] = initialValues.stock;
    await addOneTo('A1');
    await addOneTo('C3');

    await saveEdits({ stock: [firstRow, { ...secondRow, quantity: 9 }] });

    expect(await getStockByBinName(database, partId)).toEqual({ A1: 6, B2: 9, C3: 1 });
  });

  test('removes a row that was removed in the form', async () => {
    await addOneTo('B2');

    await saveEdits({ stock: [initialValues.stock[0]] });

    expect(await getStockByBinName(database, partId)).toEqual({ A1: 5 });
  });

  test('succeeds after one of its bins was deleted', async () => {
    const [binId, targetBinId] = initialValues.stock.map((row) => row.bin.id);
    await deleteBin(database, { binId, targetBinId });

    await saveEdits({ brand: 'Yageo' });

    expect(await getStockByBinName(database, partId)).toEqual({ B2: 8 });
  });

  test('succeeds after its category was deleted', async () => {
    await deleteCategory(database, initialValues.category.id);

    await saveEdits({ brand: 'Yageo' });

    expect(await getPart(database, partId)).toMatchObject({ brand: 'Yageo', categoryId: null });
  });
});

describe('merging', () => {
  let partIds;

  beforeEach(async () => {
    partIds = {
      targetPartId: await createPart(database, { partNumber: 'NE555P', stock: { A1: 5 } }),
      sourcePartId: await createPart(database, {
        partNumber: '555',
        brand: 'TI',
        stock: { A1: 1, B2: 2 },
      }),
    };
  });

  test('adds up the stock of both parts', async () => {
    await mergeParts(services, partIds);

    expect(await getStockByBinName(database, partIds.targetPartId)).toEqual({ A1: 6, B2: 2 });
  });

  test('keeps the history of both parts', async () => {
    await mergeParts(services, partIds);

    const history = await listStockHistory(database, { partId: partIds.targetPartId, limit: 10 });
    expect(history.map((entry) => entry.delta)).toEqual([2, 1, 5]);
  });

  test('fills blank fields and overwrites none', async () => {
    await mergeParts(services, partIds);

    expect(await getPart(database, partIds.targetPartId)).toMatchObject({
      brand: 'TI',
      partNumber: 'NE555P',
    });
  });

  test('removes the source part', async () => {
    await mergeParts(services, partIds);

    expect(await getPart(database, partIds.sourcePartId)).toBeNull();
  });

  test('joins the lines of a project that needs both parts', async () => {
    const lines = [
      { partId: partIds.targetPartId, requiredQty: 3 },
      { partId: partIds.sourcePartId, requiredQty: 4 },
    ];
    const projectId = await saveProject(database, { title: 'Synth', lines });

    await mergeParts(services, partIds);

    expect((await getProject(database, projectId)).lines).toMatchObject([
      { partId: partIds.targetPartId, requiredQty: 7 },
    ]);
  });

  test('is refused whole when a bin would hold too many', async () => {
    const sourcePartId = await createPart(database, { stock: { A1: 999_999 } });

    await expect(mergeParts(services, { ...partIds, sourcePartId })).rejects.toMatchObject({
      code: 'stock.aboveMaximum',
    });

    expect(await getStockByBinName(database, sourcePartId)).toEqual({ A1: 999_999 });
  });
});
