import { resolveBinId } from '../database/inventory/binRepository';
import { ensureCategories } from '../database/inventory/categoryRepository';
import { deletePartRows } from '../database/inventory/partDeletionRepository';
import { mergePartRows } from '../database/inventory/partMergeRepository';
import { getPart, loadPartIndex, savePart } from '../database/inventory/partRepository';
import { findMatchingPart, getMatchedParts } from '../domain/inventory/matching';
import { applyFormEdits, createFormValues } from '../domain/inventory/partForm';
import { deleteUnusedPhotos } from './photos';

/**
 * Saves the part form in one transaction, creating its category or default bin if need be.
 *
 * @param {object} values The part's fields, with `category` as `{ id, name } | null` (a null id
 *   finds or creates it by name) and `stock` as `{ bin: BinChoice, quantity }[]`.
 * @param {object} [initialValues] What the form of an existing part started with.
 * @returns {Promise<{ partId: string } | { matchingPart: object }>} A new part that matches an
 *   existing one is saved only with `allowsDuplicate`.
 */
export function savePartForm({ database }, { values, initialValues, allowsDuplicate = false }) {
  return database.transaction(async (transaction) => {
    if (!values.id && !allowsDuplicate) {
      const match = findMatchingPart(await loadPartIndex(transaction, [values]), values);
      if (match.kind !== 'none') return { matchingPart: getMatchedParts(match)[0] };
    }

    const storedPart = values.id && (await getPart(transaction, values.id));
    const part = storedPart
      ? applyFormEdits(createFormValues(storedPart), { initialValues, values })
      : values;

    const stock = [];
    for (const { bin, quantity } of part.stock) {
      const isUntouchedDefaultRow = bin.id === null && quantity === 0;
      if (isUntouchedDefaultRow) continue;
      stock.push({ binId: await resolveBinId(transaction, bin), quantity });
    }
    const categoryId = await resolveCategoryId(transaction, part.category);
    return { partId: await savePart(transaction, { ...part, categoryId, stock }) };
  });
}

async function resolveCategoryId(transaction, category) {
  if (!category) return null;
  return category.id ?? (await ensureCategories(transaction, [category.name])).getId(category.name);
}

export async function deleteParts(services, partIds) {
  await deleteUnusedPhotos(services, await deletePartRows(services.database, partIds));
}

export async function mergeParts(services, { sourcePartId, targetPartId }) {
  const photoPaths = await mergePartRows(services.database, { sourcePartId, targetPartId });
  await deleteUnusedPhotos(services, photoPaths);
}
