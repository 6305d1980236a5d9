import { ensureBins } from '../../src/database/inventory/binRepository';
import { ensureCategories } from '../../src/database/inventory/categoryRepository';
import { getPart, savePart } from '../../src/database/inventory/partRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { createTestServices } from './createTestServices';

/** The BinChoice of the default bin, before it exists. */
export const DEFAULT_BIN = { id: null, name: 'Unsorted' };

/** The services of a fresh install, with the opened `database`. */
export async function openTestServices(overrides) {
  const services = createTestServices(overrides);
  return { ...services, database: await openDatabase(services) };
}

/** Creates the bin if it is missing. */
export async function getBinId(database, name) {
  return (await ensureBins(database, [name])).getId(name);
}

/** Creates the category if it is missing. */
export async function getCategoryId(database, name) {
  return (await ensureCategories(database, [name])).getId(name);
}

/** Takes `category` by name and `stock` as quantities by bin name. Returns the part's id. */
export async function createPart(database, { category, stock = {}, ...fields } = {}) {
  const bins = await ensureBins(database, Object.keys(stock));
  return savePart(database, {
    partNumber: fields.description ? '' : 'R-100',
    ...fields,
    categoryId: category ? await getCategoryId(database, category) : null,
    stock: Object.entries(stock).map(([name, quantity]) => ({ binId: bins.getId(name), quantity })),
  });
}

export async function getStockByBinName(database, partId) {
  const { stock } = await getPart(database, partId);
  return Object.fromEntries(stock.map((entry) => [entry.binName, entry.quantity]));
}
