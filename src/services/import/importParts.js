import { BATCH_SIZE } from '../../database/batch';
import { findLatestImport, insertImportRecord } from '../../database/importRepository';
import { ensureBins, getUnsortedBin, resolveBinId } from '../../database/inventory/binRepository';
import { ensureCategories } from '../../database/inventory/categoryRepository';
import { getParts, insertParts, updateParts } from '../../database/inventory/partRepository';
import { applyStockChanges, createOperation } from '../../database/stock/stockRepository';
import { splitIntoBatches } from '../../domain/collections';
import { DomainError } from '../../domain/DomainError';
import { getFieldsToFill } from '../../domain/inventory/part';

const getStock = (item) => item.rows.flatMap((row) => row.stock);

// The user confirmed the plan knowing of `previousImport` only, so one plan is never applied twice.
async function assertNotImportedSince(transaction, { contentHash, previousImport }) {
  const latestImport = await findLatestImport(transaction, contentHash);
  if (latestImport && latestImport.operationId !== previousImport?.operationId) {
    throw new DomainError('import.alreadyImported', `content ${contentHash} was imported since`);
  }
}

/** Like `ensureBins`, where the blank name stands for `defaultBin`. */
async function ensureImportBins(transaction, names, defaultBin) {
  const namedBins = names.filter(Boolean);
  if (!names.includes('')) return ensureBins(transaction, namedBins);

  const hasDefaultBin = Boolean(defaultBin.id ?? (await getUnsortedBin(transaction)));
  const bins = await ensureBins(
    transaction,
    hasDefaultBin ? namedBins : [...namedBins, defaultBin.name],
  );
  const defaultBinId = await resolveBinId(transaction, defaultBin);
  return { ...bins, getId: (name) => (name ? bins.getId(name) : defaultBinId) };
}

/** Copies the values of `sources` into the blank fields of the stored parts with the same ids. */
async function fillBlankFields(transaction, sources) {
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  const storedParts = await getParts(transaction, [...sourcesById.keys()]);
  const fills = storedParts
    .map((part) => ({ part, filledFields: getFieldsToFill(part, sourcesById.get(part.id)) }))
    .filter(({ filledFields }) => Object.keys(filledFields).length > 0);
  await updateParts(
    transaction,
    fills.map(({ part, filledFields }) => ({ ...part, ...filledFields })),
  );
  return fills.map(({ part, filledFields }) => ({
    partId: part.id,
    filledFields,
    previousFields: Object.fromEntries(Object.keys(filledFields).map((key) => [key, part[key]])),
  }));
}

async function importBatch(transaction, items, { operationId, bins, categories }) {
  const parts = items.map(({ part, isNew }) => ({
    ...part,
    id: isNew ? transaction.createId() : part.id,
    categoryId: part.categoryName ? categories.getId(part.categoryName) : null,
  }));
  const newParts = parts.filter((_, index) => items[index].isNew);
  await insertParts(transaction, newParts);
  const fills = await fillBlankFields(
    transaction,
    parts.filter((_, index) => !items[index].isNew),
  );
  const changes = items.flatMap((item, index) =>
    getStock(item).map(({ binName, quantity }) => ({
      partId: parts[index].id,
      binId: bins.getId(binName),
      delta: quantity,
    })),
  );
  await applyStockChanges(transaction, { operationId, changes });
  return { partIds: newParts.map((part) => part.id), fills };
}

/**
 * Applies a result of `planImport` to the inventory in one transaction.
 *
 * @param {{ plan: object, defaultBin: import('../../database/inventory/binRepository').BinChoice,
 *   onProgress?: (fraction: number) => void }} options
 * @returns {Promise<{ operationId: string, createdBinCount: number, createdCategoryCount: number }>}
 */
export function importParts(database, { plan, defaultBin, onProgress }) {
  return database.transaction(async (transaction) => {
    await assertNotImportedSince(transaction, plan);
    const operationId = await createOperation(transaction, {
      reason: 'import',
      label: plan.fileName,
    });
    const binNames = plan.items.flatMap(getStock).map((entry) => entry.binName);
    const bins = await ensureImportBins(transaction, binNames, defaultBin);
    const categoryNames = plan.items.map((item) => item.part.categoryName).filter(Boolean);
    const categories = await ensureCategories(transaction, categoryNames);

    const results = [];
    const batches = splitIntoBatches(plan.items, BATCH_SIZE);
    for (const batch of batches) {
      results.push(await importBatch(transaction, batch, { operationId, bins, categories }));
      onProgress?.(results.length / batches.length);
    }

    const undoData = {
      partIds: results.flatMap((result) => result.partIds),
      fills: results.flatMap((result) => result.fills),
      binIds: bins.createdIds,
      categoryIds: categories.createdIds,
    };
    await insertImportRecord(transaction, { operationId, contentHash: plan.contentHash, undoData });
    return {
      operationId,
      createdBinCount: bins.createdIds.length,
      createdCategoryCount: categories.createdIds.length,
    };
  });
}
