import { createBin } from '../../src/database/inventory/binRepository';
import { ensureCategories } from '../../src/database/inventory/categoryRepository';
import { getInventoryCounts } from '../../src/database/inventory/partListRepository';
import { savePart } from '../../src/database/inventory/partRepository';
import { insertSampleProjects } from './insertProjects';
import { SAMPLE_BIN_NOTES, SAMPLE_DATASHEET_URLS, SAMPLE_PARTS } from './workshopParts';
import { SAMPLE_PROJECTS } from './workshopProjects';

const SAMPLE_WORKSHOP = {
  parts: SAMPLE_PARTS,
  binNotes: SAMPLE_BIN_NOTES,
  projects: SAMPLE_PROJECTS,
};

/** Fills an empty install with a believable workshop. `services` includes the opened `database`. */
export async function loadSampleWorkshop(services, workshop = SAMPLE_WORKSHOP) {
  const { partCount, binCount } = await getInventoryCounts(services.database);
  if (partCount > 0 || binCount > 0) return;
  await services.database.transaction((transaction) => insertSampleParts(transaction, workshop));
  await insertSampleProjects(services, workshop.projects);
}

async function insertSampleParts(database, { parts, binNotes }) {
  const categories = await ensureCategories(
    database,
    parts.map(([, , , category]) => category),
  );
  const binIds = {};
  for (const name of new Set(parts.flatMap(([, , , , stock]) => Object.keys(stock)))) {
    binIds[name] = (await createBin(database, { name, note: binNotes[name] })).id;
  }

  for (const [brand, partNumber, description, category, stock, minimumQuantity] of parts) {
    await savePart(database, {
      brand,
      partNumber,
      description,
      minimumQuantity,
      categoryId: categories.getId(category),
      datasheetUrl: SAMPLE_DATASHEET_URLS[partNumber],
      stock: Object.entries(stock).map(([name, quantity]) => ({ binId: binIds[name], quantity })),
    });
  }
}
