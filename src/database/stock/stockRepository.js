import { MAX_QUANTITY } from '../../constants/limits';
import { groupBy, splitIntoBatches, sumBy } from '../../domain/collections';
import { DomainError } from '../../domain/DomainError';
import { getPartTitle } from '../../domain/inventory/part';
import { BATCH_SIZE, insertRows } from '../batch';
import { createPartDeletedError } from '../missingRecordErrors';

// Every quantity change goes through this module, so each stock entry equals the sum of its
// movements.

/**
 * @typedef {object} StockChange
 * @property {string} partId
 * @property {string} binId
 * @property {number} delta A delta of 0 lists the part in the bin with none on hand.
 * @property {boolean} [removesEmptyEntry] Takes the part out of the bin if none is left.
 */

/**
 * @param {{ reason: string, label?: string }} operation `reason` is one of adjust, edit, restock,
 *   move, import, scan, build, binDeletion and undo.
 * @returns {Promise<string>} The operation's id.
 */
export async function createOperation(database, { reason, label = null }) {
  const operationId = database.createId();
  await database.run('INSERT INTO operation (id, reason, label, created_at) VALUES (?, ?, ?, ?)', [
    operationId,
    reason,
    label,
    Date.now(),
  ]);
  return operationId;
}

/**
 * Applies all changes, or none if one would take a quantity out of range.
 *
 * @param {{ operationId: string, changes: StockChange[] }} options
 */
export function applyStockChanges(database, { operationId, changes }) {
  return database.transaction(async (transaction) => {
    for (const batch of splitIntoBatches(combineChanges(changes), BATCH_SIZE)) {
      await applyBatch(transaction, operationId, batch);
    }
  });
}

/** Applies `changes` as a new operation and returns its id, for undo. */
export function recordOperation(database, { reason, label, changes }) {
  return database.transaction(async (transaction) => {
    const operationId = await createOperation(transaction, { reason, label });
    await applyStockChanges(transaction, { operationId, changes });
    return operationId;
  });
}

function combineChanges(changes) {
  const groups = groupBy(changes, (change) => change.partId + change.binId);
  return [...groups.values()].map((group) => ({
    partId: group[0].partId,
    binId: group[0].binId,
    delta: sumBy(group, (change) => change.delta),
    removesEmptyEntry: group.some((change) => change.removesEmptyEntry),
  }));
}

async function applyBatch(transaction, operationId, changes) {
  const entries = await calculateEntries(transaction, changes);
  await assertValidEntries(transaction, entries);

  const now = Date.now();
  const isRemoved = (entry) => entry.removesEmptyEntry && entry.quantity === 0;
  await insertRows(
    transaction,
    'stock_entry',
    entries.filter((entry) => !isRemoved(entry)),
    (entry) => ({
      id: transaction.createId(),
      part_id: entry.partId,
      bin_id: entry.binId,
      quantity: entry.quantity,
      created_at: now,
      updated_at: now,
    }),
    'ON CONFLICT DO UPDATE SET quantity = excluded.quantity, updated_at = excluded.updated_at',
  );
  await deleteEntries(transaction, entries.filter(isRemoved));

  // Listing or unlisting a part with none on hand is a movement too, so that undo reverses it.
  const movements = entries.filter(
    (entry) => entry.delta !== 0 || entry.previousQuantity === null || isRemoved(entry),
  );
  await insertRows(transaction, 'stock_movement', movements, (entry) => ({
    operation_id: operationId,
    part_id: entry.partId,
    bin_id: entry.binId,
    bin_name: entry.binName,
    delta: entry.delta,
    is_new_entry: entry.previousQuantity === null ? 1 : 0,
    created_at: now,
  }));
  await transaction.run('UPDATE operation SET movement_count = movement_count + ? WHERE id = ?', [
    movements.length,
    operationId,
  ]);
}

async function calculateEntries(transaction, changes) {
  const rows = await transaction.getAll(
    `SELECT bin.name AS binName, stock_entry.quantity AS previousQuantity
     FROM json_each(?) AS item
     LEFT JOIN bin ON bin.id = item.value ->> 1
     LEFT JOIN stock_entry ON part_id = item.value ->> 0 AND bin_id = bin.id
     ORDER BY item.key`,
    [JSON.stringify(changes.map((change) => [change.partId, change.binId]))],
  );
  return changes.map((change, index) => ({
    ...change,
    ...rows[index],
    quantity: (rows[index].previousQuantity ?? 0) + change.delta,
  }));
}

async function assertValidEntries(transaction, entries) {
  const invalidEntry = entries.find(
    ({ binName, quantity }) => binName === null || quantity < 0 || quantity > MAX_QUANTITY,
  );
  if (invalidEntry) throw await createStockError(transaction, invalidEntry);
}

async function createStockError(transaction, entry) {
  const { partId, binId, binName, quantity, previousQuantity } = entry;
  if (binName === null) return new DomainError('stock.binDeleted', `bin ${binId} does not exist`);

  const part = await transaction.getFirst(
    'SELECT part_number AS partNumber, description FROM part WHERE id = ?',
    [partId],
  );
  if (!part) return createPartDeletedError(partId);

  return new DomainError(
    quantity < 0 ? 'stock.belowZero' : 'stock.aboveMaximum',
    `quantity must be 0..${MAX_QUANTITY}, got ${quantity}`,
    {
      part: getPartTitle(part),
      bin: binName,
      quantity: previousQuantity ?? 0,
      limit: MAX_QUANTITY,
    },
  );
}

async function deleteEntries(transaction, entries) {
  if (entries.length === 0) return;
  await transaction.run(
    `DELETE FROM stock_entry
     WHERE (part_id, bin_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(entries.map((entry) => [entry.partId, entry.binId]))],
  );
}

/** Hands a part's stock and its history to another part. The quantities of a shared bin add up. */
export function transferStockAndHistory(database, { sourcePartId, targetPartId }) {
  return database.transaction(async (transaction) => {
    const changes = await transaction.getAll(
      'SELECT ? AS partId, bin_id AS binId, quantity AS delta FROM stock_entry WHERE part_id = ?',
      [targetPartId, sourcePartId],
    );
    const entries = await calculateEntries(transaction, changes);
    await assertValidEntries(transaction, entries);

    await transaction.run(
      `INSERT INTO stock_entry (part_id, bin_id, quantity, id, created_at, updated_at)
       SELECT ?, bin_id, quantity, id, created_at, ? FROM stock_entry WHERE part_id = ?
       ON CONFLICT DO UPDATE
       SET quantity = quantity + excluded.quantity, updated_at = excluded.updated_at`,
      [targetPartId, Date.now(), sourcePartId],
    );
    await transaction.run('DELETE FROM stock_entry WHERE part_id = ?', [sourcePartId]);
    await transaction.run('UPDATE stock_movement SET part_id = ? WHERE part_id = ?', [
      targetPartId,
      sourcePartId,
    ]);
  });
}
