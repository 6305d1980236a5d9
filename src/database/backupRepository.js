import { BACKUP_TABLES } from '../domain/backup/tables';
import { insertRows } from './batch';
import { insertBins } from './inventory/binRepository';
import { insertCategories } from './inventory/categoryRepository';
import { insertParts } from './inventory/partRepository';
import { createProjectSearchText } from './projects/projectRepository';

/** Tables that belong to one install. A backup leaves them out, and a restore empties them. */
export const EXCLUDED_TABLES = ['uploaded_photo', 'pending_preferences'];

/** Columns that a restore computes again, through the inserters below or a trigger. */
export const DERIVED_COLUMNS = {
  category: ['name_key', 'sort_key', 'search_text'],
  bin: ['name_key', 'sort_key', 'search_text'],
  part: [
    'search_text',
    'category_search_text',
    'value_text',
    'identifier_text',
    'title_sort_key',
    'brand_sort_key',
    'category_sort_key',
    'description_sort_key',
    'match_key',
    'total_quantity',
  ],
  project: ['search_text'],
};

const INSERTERS = {
  category: insertCategories,
  bin: insertBins,
  part: insertParts,
};

const DERIVED_VALUE_CREATORS = {
  project: (project) => ({ search_text: createProjectSearchText(project) }),
};

/** Other tables are read in rowid order, which lists use to break ties and a restore keeps. */
const KEY_COLUMNS = { stock_entry: ['part_id', 'bin_id'] };

export function getColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** @returns {Promise<{ partCount, binCount, categoryCount, projectCount, photoCount }>} */
export function getContentCounts(database) {
  return database.getFirst(
    `SELECT (SELECT count(*) FROM part) AS partCount, (SELECT count(*) FROM bin) AS binCount,
       (SELECT count(*) FROM category) AS categoryCount,
       (SELECT count(*) FROM project) AS projectCount,
       (SELECT count(DISTINCT photo_path) FROM photo_reference) AS photoCount`,
  );
}

export async function countBackupRows(database) {
  const counts = BACKUP_TABLES.map((table) => `(SELECT count(*) FROM ${table.name})`);
  const { rowCount } = await database.getFirst(`SELECT ${counts.join(' + ')} AS rowCount`);
  return rowCount;
}

export async function listPhotoPaths(database) {
  const { paths } = await database.getFirst(
    'SELECT json_group_array(DISTINCT photo_path) AS paths FROM photo_reference',
  );
  return JSON.parse(paths);
}

/** Awaits `visitRows` with up to `table.rowsPerFile` rows at a time, each as JSON text. */
export async function forEachJsonRowBatch(database, table, visitRows) {
  const keyColumns = KEY_COLUMNS[table.name] ?? ['rowid'];
  const jsonFields = table.fields.map((field) => `'${field}', ${getColumnName(field)}`);
  const selectRows = (condition, params) =>
    database.getAll(
      `SELECT json_object(${jsonFields}) AS json, json_array(${keyColumns}) AS key
       FROM ${table.name} WHERE ${condition} ORDER BY ${keyColumns} LIMIT ${table.rowsPerFile}`,
      params,
    );
  const isAfterKey = `(${keyColumns}) > (${keyColumns.map(() => '?')})`;

  let rows = await selectRows('true', []);
  while (rows.length > 0) {
    await visitRows(rows.map((row) => row.json));
    rows = await selectRows(isAfterKey, JSON.parse(rows.at(-1).key));
  }
}

export async function deleteAllRows(database) {
  const referencingTablesFirst = BACKUP_TABLES.map((table) => table.name).reverse();
  for (const tableName of [...EXCLUDED_TABLES, ...referencingTablesFirst]) {
    await database.run(`DELETE FROM ${tableName}`);
  }
}

/** @param {object[]} rows Results of `table.rowsSchema`. */
export function insertBackupRows(database, table, rows) {
  if (INSERTERS[table.name]) return INSERTERS[table.name](database, rows);

  const columnNames = table.fields.map(getColumnName);
  return insertRows(database, table.name, rows, (row) => {
    const values = DERIVED_VALUE_CREATORS[table.name]?.(row) ?? {};
    table.fields.forEach((field, index) => {
      values[columnNames[index]] = row[field];
    });
    return values;
  });
}

/** Runs `work` in a transaction that is always rolled back, and returns its result. */
export async function runRolledBackTransaction(database, work) {
  const rollbackSignal = new Error('trial transaction completed');
  let result;
  try {
    await database.transaction(async (transaction) => {
      result = await work(transaction);
      throw rollbackSignal;
    });
  } catch (error) {
    if (error !== rollbackSignal) throw error;
  }
  return result;
}

export async function insertPendingPreferences(database, preferences) {
  await database.run('INSERT INTO pending_preferences (json) VALUES (?)', [
    JSON.stringify(preferences),
  ]);
}

export async function getPendingPreferences(database) {
  const row = await database.getFirst('SELECT json FROM pending_preferences');
  return row && JSON.parse(row.json);
}

export async function deletePendingPreferences(database) {
  await database.run('DELETE FROM pending_preferences');
}
