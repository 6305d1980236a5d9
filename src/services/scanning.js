import { getBin, getUnsortedBin, resolveBinId } from '../database/inventory/binRepository';
import { deleteCreatedParts } from '../database/inventory/partDeletionRepository';
import { getPart, loadPartIndex, savePart } from '../database/inventory/partRepository';
import { listUnsortedMovements } from '../database/stock/stockHistoryRepository';
import { undoOperation } from '../database/stock/stockOperations';
import { recordOperation } from '../database/stock/stockRepository';
import { DomainError } from '../domain/DomainError';
import { calculateUnsortedImportQuantity, matchBagLabel } from '../domain/scan/bagIntake';

/**
 * What the inventory knows about a bag.
 *
 * @returns The result of `matchBagLabel`, each of its `parts` with stock and `unsortedImportQuantity`.
 *   `lastBin` is null if that bin was deleted.
 */
export async function lookUpBag(database, { label, lastBinId }) {
  const partIndex = await loadPartIndex(database, [{ ...label, description: '' }]);
  const match = matchBagLabel(partIndex, label);
  const parts = await Promise.all(
    match.parts.map(async ({ id }) => ({
      ...(await getPart(database, id)),
      unsortedImportQuantity: calculateUnsortedImportQuantity(
        await listUnsortedMovements(database, id),
      ),
    })),
  );
  return { ...match, parts, lastBin: await getBin(database, lastBinId) };
}

export async function getLabeledBin(database, binId) {
  const bin = await getBin(database, binId);
  if (!bin) throw new DomainError('scan.binDeleted', `bin ${binId} does not exist`);
  return bin;
}

/**
 * Puts a bag's `quantity` in `bin`, a BinChoice. `movedQuantity` of it is taken out of Unsorted
 * rather than added. A null `partId` creates the part from `label`.
 *
 * @returns {Promise<{ operationId: string, binId: string, createdPartId: string | null }>}
 */
export function addBag(database, { label, partId, bin, quantity, movedQuantity = 0 }) {
  return database.transaction(async (transaction) => {
    const { brand, partNumber } = label;
    const createdPartId = partId ? null : await savePart(transaction, { brand, partNumber });
    const binId = await resolveBinId(transaction, bin);

    const changes = [{ partId: partId ?? createdPartId, binId, delta: quantity }];
    if (movedQuantity > 0) {
      const unsortedBin = await getUnsortedBin(transaction);
      changes.push({
        partId,
        binId: unsortedBin.id,
        delta: -movedQuantity,
        removesEmptyEntry: true,
      });
    }
    const operationId = await recordOperation(transaction, { reason: 'scan', changes });
    return { operationId, binId, createdPartId };
  });
}

/** Takes the result of `addBag`. Refuses whole if the part that it created is in use by now. */
export function undoBag(database, { operationId, createdPartId }) {
  return database.transaction(async (transaction) => {
    await undoOperation(transaction, operationId);
    if (createdPartId) await deleteCreatedParts(transaction, [createdPartId], 'scan.undoConflict');
  });
}
