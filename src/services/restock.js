import { resolveBinId } from '../database/inventory/binRepository';
import { deletePartRows } from '../database/inventory/partDeletionRepository';
import { getPart, loadPartIndex, savePart } from '../database/inventory/partRepository';
import { linkProjectLines } from '../database/projects/projectLineRepository';
import { undoOperation } from '../database/stock/stockOperations';
import { recordOperation } from '../database/stock/stockRepository';
import { findMatchingPart, getMatchedParts } from '../domain/inventory/matching';
import { undoLineChanges } from './undoLineChanges';

/**
 * The inventory part that a Purchase is for.
 *
 * @returns {Promise<{ part: object | null, possibleParts: object[] }>} Results of `getPart`.
 *   Without a `part`, the user confirms one of `possibleParts` or creates a new one.
 */
export async function findRestockTarget(database, purchase) {
  if (purchase.partId) return { part: await getPart(database, purchase.partId), possibleParts: [] };

  const match = findMatchingPart(await loadPartIndex(database, [purchase]), purchase);
  const parts = await Promise.all(getMatchedParts(match).map(({ id }) => getPart(database, id)));
  return match.kind === 'exact'
    ? { part: parts[0], possibleParts: [] }
    : { part: null, possibleParts: parts };
}

/** `bin` is a BinChoice. Returns the operation's id. */
export function addStock(database, { partId, bin, quantity }) {
  return database.transaction(async (transaction) => {
    const changes = [{ partId, binId: await resolveBinId(transaction, bin), delta: quantity }];
    return recordOperation(transaction, { reason: 'restock', changes });
  });
}

/**
 * Adds a Purchase to stock and links its lines, in one transaction.
 *
 * @param {{ purchase: object, partId: string | null, bin: object, quantity: number }} options A
 *   null `partId` creates the part. `bin` is a BinChoice.
 * @returns {Promise<{ operationId, createdPartId: string | null, lineChanges }>} For `undoRestock`.
 */
export function restockPurchase({ database }, { purchase, partId, bin, quantity }) {
  return database.transaction(async (transaction) => {
    const { brand, partNumber, description, lineIds } = purchase;
    const targetId = partId ?? (await savePart(transaction, { brand, partNumber, description }));
    const lineChanges = await linkProjectLines(transaction, { lineIds, partId: targetId });

    const operationId = await addStock(transaction, { partId: targetId, bin, quantity });
    return { operationId, createdPartId: partId ? null : targetId, lineChanges };
  });
}

/** Also makes the linked lines free text again, and deletes the part that the restock created. */
export function undoRestock({ database }, { operationId, createdPartId, lineChanges }) {
  return database.transaction(async (transaction) => {
    await undoOperation(transaction, operationId);
    await undoLineChanges(transaction, lineChanges);
    const part = createdPartId && (await getPart(transaction, createdPartId));
    const isUntouched = part?.totalQuantity === 0 && part.updatedAt === part.createdAt;
    if (isUntouched) await deletePartRows(transaction, [part.id]);
  });
}
