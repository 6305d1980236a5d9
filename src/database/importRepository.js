import { JSON_LIST } from './batch';

/**
 * @typedef {object} UndoData What an import created and filled in.
 * @property {string[]} partIds
 * @property {string[]} binIds
 * @property {string[]} categoryIds
 * @property {{ partId: string, previousFields: object, filledFields: object }[]} fills
 */

/** @param {{ operationId: string, contentHash: string, undoData: UndoData }} record */
export async function insertImportRecord(database, { operationId, contentHash, undoData }) {
  await database.run(
    'INSERT INTO import_record (operation_id, content_hash, undo_data, created_at) VALUES (?, ?, ?, ?)',
    [operationId, contentHash, JSON.stringify(undoData), Date.now()],
  );
}

/** @returns {Promise<{ operationId: string, createdAt: number } | null>} Not an undone one. */
export function findLatestImport(database, contentHash) {
  return database.getFirst(
    `SELECT operation_id AS operationId, import_record.created_at AS createdAt
     FROM import_record JOIN operation ON operation.id = operation_id
     WHERE content_hash = ? AND undone_at IS NULL ORDER BY import_record.rowid DESC LIMIT 1`,
    [contentHash],
  );
}

/** @returns {Promise<UndoData>} */
export async function getUndoData(database, operationId) {
  const record = await database.getFirst(
    'SELECT undo_data AS undoData FROM import_record WHERE operation_id = ?',
    [operationId],
  );
  return JSON.parse(record.undoData);
}

/** Finds one of these bins and categories that holds a part. Returns `{ name }` or null. */
export function findContainerInUse(database, { binIds, categoryIds }) {
  return database.getFirst(
    `SELECT name FROM bin
     WHERE id IN ${JSON_LIST} AND EXISTS (SELECT 1 FROM stock_entry WHERE bin_id = bin.id)
     UNION ALL SELECT name FROM category
     WHERE id IN ${JSON_LIST} AND EXISTS (SELECT 1 FROM part WHERE category_id = category.id)`,
    [JSON.stringify(binIds), JSON.stringify(categoryIds)],
  );
}

/** The bins and categories must be empty. */
export async function deleteContainers(database, { binIds, categoryIds }) {
  await database.run(`DELETE FROM bin WHERE id IN ${JSON_LIST}`, [JSON.stringify(binIds)]);
  await database.run(`DELETE FROM category WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(categoryIds),
  ]);
}
