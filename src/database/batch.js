import { splitIntoBatches } from '../domain/collections';

/** Small enough that building one batch never blocks the JavaScript thread noticeably. */
export const BATCH_SIZE = 500;

/** SQL for `column IN ${JSON_LIST}`, whose one parameter is a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

// `json_each` renders its `value` as text at every use, and each `->>` would parse that again.
const WITH_ITEMS = 'WITH item AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))';

/**
 * Inserts many rows with one statement per batch, which is far faster than one per row.
 *
 * @param {object[]} items
 * @param {(item: object) => object} createRow Returns values by column name, the same columns for
 *   every item. Called batch by batch.
 * @param {string} [conflictClause] Such as `ON CONFLICT (id) DO NOTHING`.
 */
export async function insertRows(database, table, items, createRow, conflictClause = '') {
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    const rows = batch.map((item) => createRow(item));
    const columns = Object.keys(rows[0]);
    const values = columns.map((_, index) => `value ->> ${index}`);
    // SQLite needs a WHERE clause to tell ON CONFLICT from a join constraint.
    await database.run(
      `${WITH_ITEMS}
       INSERT INTO ${table} (${columns}) SELECT ${values} FROM item WHERE true ${conflictClause}`,
      [JSON.stringify(rows.map(Object.values))],
    );
  }
}

/** Like `insertRows`, for rows that exist. Each row has an `id` and the columns to set. */
export async function updateRows(database, table, items, createRow) {
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    const rows = batch.map((item) => createRow(item));
    const assignments = Object.keys(rows[0])
      .filter((column) => column !== 'id')
      .map((column) => `${column} = item.value ->> '${column}'`);
    await database.run(
      `${WITH_ITEMS}
       UPDATE ${table} SET ${assignments} FROM item WHERE ${table}.id = item.value ->> 'id'`,
      [JSON.stringify(rows)],
    );
  }
}

/** Runs a query whose one parameter is a JSON array, batch by batch, and joins the results. */
export async function getAllInBatches(database, sql, values) {
  const rows = [];
  for (const batch of splitIntoBatches(values, BATCH_SIZE)) {
    rows.push(...(await database.getAll(sql, [JSON.stringify(batch)])));
  }
  return rows;
}
