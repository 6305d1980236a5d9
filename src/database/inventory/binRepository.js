import { binSchema } from '../../domain/inventory/bin';
import { splitSearchWords } from '../../domain/text';
import { parseOrThrow } from '../../domain/validation';
import { insertRows } from '../batch';
import { emptyBin } from '../stock/stockOperations';
import {
  createNameColumns,
  createWordCondition,
  ensureNamedRecords,
  parseUniqueName,
} from './namedRecords';

/**
 * @typedef {{ id: string | null, name: string }} BinChoice A null `id` stands for the default
 *   bin, which is created under `name` when stock first arrives in it.
 */

/** @returns {Promise<{ id, name, note, isUnsorted, partCount }[]>} In natural order. */
export function listBins(database, { searchText = '' } = {}) {
  const words = splitSearchWords(searchText);
  return database.getAll(
    `SELECT id, name, note, is_unsorted AS isUnsorted,
       (SELECT count(*) FROM stock_entry WHERE bin_id = bin.id) AS partCount
     FROM bin WHERE ${createWordCondition('search_text', words)} ORDER BY sort_key`,
    words,
  );
}

/** @returns {Promise<{ id, name, note, partCount, totalQuantity } | null>} */
export function getBin(database, binId) {
  return database.getFirst(
    `SELECT bin.id, name, note, count(part_id) AS partCount, total(quantity) AS totalQuantity
     FROM bin LEFT JOIN stock_entry ON bin_id = bin.id WHERE bin.id = ? GROUP BY bin.id`,
    [binId],
  );
}

/** @param {{ id, name, note?, isUnsorted?, createdAt?, updatedAt? }[]} bins Already validated. */
export function insertBins(database, bins) {
  const now = Date.now();
  return insertRows(database, 'bin', bins, (bin) => ({
    id: bin.id,
    ...createNameColumns(bin.name),
    note: bin.note || null,
    is_unsorted: bin.isUnsorted ? 1 : 0,
    created_at: bin.createdAt ?? now,
    updated_at: bin.updatedAt ?? now,
  }));
}

/** Returns the new bin. */
export function createBin(database, { name, note }) {
  return database.transaction(async (transaction) => {
    const bin = {
      id: transaction.createId(),
      name: await parseUniqueName(transaction, 'bin', { name }),
      note: parseOrThrow(binSchema.shape.note, note),
    };
    await insertBins(transaction, [bin]);
    return bin;
  });
}

/** Renaming the default bin makes it an ordinary one. */
export function updateBin(database, { id, name, note }) {
  return database.transaction(async (transaction) => {
    const columns = createNameColumns(await parseUniqueName(transaction, 'bin', { id, name }));
    await transaction.run(
      `UPDATE bin SET is_unsorted = is_unsorted AND name_key = ?,
         name = ?, name_key = ?, sort_key = ?, search_text = ?, note = ?, updated_at = ?
       WHERE id = ?`,
      [
        columns.name_key,
        columns.name,
        columns.name_key,
        columns.sort_key,
        columns.search_text,
        parseOrThrow(binSchema.shape.note, note),
        Date.now(),
        id,
      ],
    );
  });
}

/** Moves the bin's stock to `targetBinId`, or discards it when that is null. */
export function deleteBin(database, { binId, targetBinId = null }) {
  return database.transaction(async (transaction) => {
    await emptyBin(transaction, { binId, targetBinId });
    await transaction.run('DELETE FROM bin WHERE id = ?', [binId]);
  });
}

/** Finds bins by name and creates the missing ones; see `ensureNamedRecords`. */
export function ensureBins(database, names) {
  return ensureNamedRecords(database, 'bin', names, insertBins);
}

/** @returns {Promise<{ id, name } | null>} Null until stock first arrives in the default bin. */
export function getUnsortedBin(database) {
  return database.getFirst('SELECT id, name FROM bin WHERE is_unsorted');
}

/**
 * @param {BinChoice} bin
 * @returns {Promise<string>} The id of a bin that exists.
 */
export function resolveBinId(database, bin) {
  return database.transaction(async (transaction) => {
    const existingId = bin.id ?? (await getUnsortedBin(transaction))?.id;
    if (existingId) return existingId;

    const binId = (await ensureBins(transaction, [bin.name])).getId(bin.name);
    await transaction.run('UPDATE bin SET is_unsorted = 1 WHERE id = ?', [binId]);
    return binId;
  });
}
