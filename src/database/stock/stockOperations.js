import { DomainError } from '../../domain/DomainError';
import { getAllInBatches, JSON_LIST } from '../batch';
import { applyStockChanges, createOperation, recordOperation } from './stockRepository';

/** Stepper taps at most this far apart are one operation: one history entry and one undo. */
const STEPPER_RUN_TIMEOUT_MS = 10_000;

const SELECT_ENTRIES = 'SELECT part_id AS partId, bin_id AS binId, quantity FROM stock_entry';

/** @returns {Promise<{ operationId: string, delta: number }>} The whole run of taps so far. */
export function adjustStock(database, { partId, binId, delta }) {
  return database.transaction(async (transaction) => {
    const operationId =
      (await findOpenStepperRun(transaction, partId, binId)) ??
      (await createOperation(transaction, { reason: 'adjust' }));
    await applyStockChanges(transaction, { operationId, changes: [{ partId, binId, delta }] });
    return transaction.getFirst(
      `SELECT operation_id AS operationId, sum(delta) AS delta
       FROM stock_movement WHERE operation_id = ?`,
      [operationId],
    );
  });
}

async function findOpenStepperRun(transaction, partId, binId) {
  const run = await transaction.getFirst(
    `SELECT operation.id
     FROM (SELECT * FROM stock_movement WHERE part_id = ? ORDER BY id DESC LIMIT 1) AS latest
     JOIN operation ON operation.id = latest.operation_id
     WHERE reason = 'adjust' AND bin_id = ? AND latest.created_at >= ?`,
    [partId, binId, Date.now() - STEPPER_RUN_TIMEOUT_MS],
  );
  return run?.id;
}

/** Returns the operation's id. */
export function moveStock(database, { partId, sourceBinId, targetBinId, quantity }) {
  const changes = createMoveChanges({ partId, binId: sourceBinId, quantity }, targetBinId);
  return recordOperation(database, { reason: 'move', changes });
}

/**
 * Gathers the parts' stock in one bin: all of it, or only what `sourceBinId` holds. A part in no
 * bin is listed there with none on hand. Returns the operation's id.
 */
export function movePartsToBin(database, { partIds, targetBinId, sourceBinId = null }) {
  return database.transaction(async (transaction) => {
    const entries = await getAllInBatches(
      transaction,
      `${SELECT_ENTRIES} WHERE part_id IN ${JSON_LIST}`,
      partIds,
    );
    const changes = [
      ...entries
        .filter(({ binId }) => binId !== targetBinId && binId === (sourceBinId ?? binId))
        .flatMap((entry) => createMoveChanges(entry, targetBinId)),
      ...partIds.map((partId) => ({ partId, binId: targetBinId, delta: 0 })),
    ];
    return recordOperation(transaction, { reason: 'move', changes });
  });
}

/** Moves everything in a bin to `targetBinId`, or discards it when that is null. */
export function emptyBin(database, { binId, targetBinId }) {
  return database.transaction(async (transaction) => {
    const entries = await transaction.getAll(`${SELECT_ENTRIES} WHERE bin_id = ?`, [binId]);
    if (entries.length === 0) return;
    const changes = entries.flatMap((entry) =>
      targetBinId ? createMoveChanges(entry, targetBinId) : [createRemovalChange(entry)],
    );
    await recordOperation(transaction, { reason: 'binDeletion', changes });
  });
}

/** Makes `stock`, a list of `{ binId, quantity }`, the part's whole stock. */
export function replacePartStock(database, { partId, stock }) {
  return database.transaction(async (transaction) => {
    const entries = await transaction.getAll(`${SELECT_ENTRIES} WHERE part_id = ?`, [partId]);
    const previousQuantities = new Map(entries.map((entry) => [entry.binId, entry.quantity]));
    const changes = [
      ...entries
        .filter((entry) => !stock.some(({ binId }) => binId === entry.binId))
        .map(createRemovalChange),
      ...stock
        .filter(({ binId, quantity }) => previousQuantities.get(binId) !== quantity)
        .map(({ binId, quantity }) => ({
          partId,
          binId,
          delta: quantity - (previousQuantities.get(binId) ?? 0),
        })),
    ];
    if (changes.length > 0) await recordOperation(transaction, { reason: 'edit', changes });
  });
}

/** Appends the opposite movements, or refuses whole if a later change stands in the way. */
export function undoOperation(database, operationId) {
  return database.transaction(async (transaction) => {
    const operation = await transaction.getFirst(
      `SELECT label, undone_at AS undoneAt, movement_count AS movementCount
       FROM operation WHERE id = ?`,
      [operationId],
    );
    if (operation?.undoneAt !== null) {
      throw new DomainError('stock.alreadyUndone', `operation ${operationId} is undone or unknown`);
    }
    const changes = await transaction.getAll(
      `SELECT part_id AS partId, bin_id AS binId, -delta AS delta, is_new_entry AS removesEmptyEntry
       FROM stock_movement WHERE operation_id = ?`,
      [operationId],
    );
    if (changes.length < operation.movementCount) {
      throw new DomainError('stock.partDeleted', `a part of operation ${operationId} was deleted`);
    }

    await recordOperation(transaction, { reason: 'undo', label: operation.label, changes });
    await transaction.run('UPDATE operation SET undone_at = ? WHERE id = ?', [
      Date.now(),
      operationId,
    ]);
  });
}

function createRemovalChange({ partId, binId, quantity }) {
  return { partId, binId, delta: -quantity, removesEmptyEntry: true };
}

function createMoveChanges(entry, targetBinId) {
  const addition = { partId: entry.partId, binId: targetBinId, delta: entry.quantity };
  return [createRemovalChange(entry), addition];
}
