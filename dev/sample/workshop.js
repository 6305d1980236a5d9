import { createBin } from '../../src/database/binRepository';
import { ensureCategories } from '../../src/database/categoryRepository';
import { getInventoryCounts } from '../../src/database/partListRepository';
import { savePart } from '../../src/database/partRepository';
import { insertSampleProjects } from './insertProjects';
import { SAMPLE_BIN_NOTES, SAMPLE_DATASHEET_URLS, SAMPLE_PARTS } from './workshopParts';

/** Fills an empty install with a believable workshop. `services` includes the opened `database`. */
export async function loadSampleWorkshop(services) {
  const { partCount, binCount } = await getInventoryCounts(services.database);
  if (partCount > 0 || binCount > 0) return;
  await services.database.transaction(insertSampleParts);
  await insertSampleProjects(services);
}

async function insertSampleParts(database) {
  const categories = await ensureCategories(
    database,
    SAMPLE_PARTS.map(([, , , category]) => category),
  );
  const binIds = {};
  for (const name of new Set(SAMPLE_PARTS.flatMap(([, , , , stock]) => Object.keys(stock)))) {
    binIds[name] = (await createBin(database, { name, note: SAMPLE_BIN_NOTES[name] })).id;
  }

  for (const [brand, partNumber, description, category, stock, minimumQuantity] of SAMPLE_PARTS) {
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
