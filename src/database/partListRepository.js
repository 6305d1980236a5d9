import { parseSearchTerms } from '../domain/partSearch';
import { JOIN_CATEGORY, PART_SUMMARY_COLUMNS, USUAL_BIN_ORDER } from './partRepository';

/**
 * @typedef {object} PartFilter
 * @property {string} [searchText]
 * @property {string} [categoryId]
 * @property {string} [binId]
 * @property {boolean} [isLowStock]
 */

export const PART_PAGE_SIZE = 50;

/** Parts with a blank sort field come last in both directions, so they are a second segment. */
const SORTS = {
  partNumber: { columns: ['title_sort_key'], segments: ['true'] },
  brand: createTextSort('brand_sort_key'),
  category: createTextSort('category_sort_key'),
  description: createTextSort('description_sort_key'),
  quantity: { columns: ['total_quantity', 'title_sort_key'], segments: ['true'] },
};

function createTextSort(column) {
  return { columns: [column, 'title_sort_key'], segments: [`${column} > ''`, `${column} = ''`] };
}

/**
 * One page of the parts list.
 *
 * @param {{ filter?: PartFilter, sort?: { field: string, isDescending: boolean }, cursor?: object }} options
 * @returns {Promise<{ items: object[], nextCursor: object | null }>} An item is a part summary
 *   with `binName` (its usual bin) and `binCount`. Under a bin filter, `binQuantity` is what that
 *   bin holds.
 */
export async function listParts(database, { filter = {}, sort = {}, cursor = null } = {}) {
  const { field = 'partNumber', isDescending = false } = sort;
  const { columns, segments } = SORTS[field];
  const items = [];

  for (let index = cursor?.segmentIndex ?? 0; index < segments.length; index += 1) {
    const rows = await selectSegmentRows(database, {
      filter,
      segment: segments[index],
      columns,
      isDescending,
      afterKey: index === cursor?.segmentIndex ? cursor.key : null,
      limit: PART_PAGE_SIZE - items.length,
    });
    items.push(...rows);
    if (items.length === PART_PAGE_SIZE) {
      return { items, nextCursor: { segmentIndex: index, key: JSON.parse(rows.at(-1).sortKey) } };
    }
  }
  return { items, nextCursor: null };
}

function selectSegmentRows(database, { filter, segment, columns, isDescending, afterKey, limit }) {
  const condition = createFilterCondition(filter);
  const keyColumns = [...columns, 'rowid'].map((column) => `part.${column}`);
  const order = keyColumns.map((column) => `${column} ${isDescending ? 'DESC' : 'ASC'}`);
  const afterCondition = afterKey
    ? `(${keyColumns}) ${isDescending ? '<' : '>'} (${afterKey.map(() => '?')})`
    : 'true';
  // A search reads the table in order and sorts the matches. Walking a sort index instead would
  // read the table at random, which is several times slower when few parts match.
  const indexClause = filter.searchText?.trim() && !filter.binId ? 'NOT INDEXED' : '';

  return database.getAll(
    `SELECT ${PART_SUMMARY_COLUMNS}, json_array(${keyColumns}) AS sortKey,
       (SELECT count(*) FROM stock_entry WHERE part_id = part.id) AS binCount,
       (SELECT quantity FROM stock_entry WHERE part_id = part.id AND bin_id = ?) AS binQuantity,
       (SELECT bin.name FROM stock_entry JOIN bin ON bin.id = bin_id WHERE part_id = part.id
        ORDER BY stock_entry.quantity = 0, ${USUAL_BIN_ORDER} LIMIT 1) AS binName
     FROM part ${JOIN_CATEGORY}
     WHERE part.rowid IN (
       SELECT rowid FROM part ${indexClause}
       WHERE ${condition.sql} AND ${afterCondition} AND ${segment} ORDER BY ${order} LIMIT ?
     )
     ORDER BY ${order}`,
    [filter.binId ?? null, ...condition.params, ...(afterKey ?? []), limit],
  );
}

/** The ids of all parts that pass the filter, for Select all. */
export async function listPartIds(database, filter) {
  const { sql, params } = createFilterCondition(filter);
  const row = await database.getFirst(
    `SELECT json_group_array(id) AS ids FROM part WHERE ${sql}`,
    params,
  );
  return JSON.parse(row.ids);
}

/**
 * The counts on the filter chips, among the parts that match `searchText`.
 *
 * @returns {Promise<{ lowStockCount: number, categories: { id, name, partCount }[] }>}
 */
export async function getPartFacets(database, { searchText = '' }) {
  const { sql, params } = createFilterCondition({ searchText });
  const indexClause = params.length > 0 ? 'NOT INDEXED' : '';
  const [lowStock, categories] = await Promise.all([
    database.getFirst(
      `SELECT count(*) AS partCount FROM part WHERE total_quantity < minimum_quantity AND ${sql}`,
      params,
    ),
    database.getAll(
      `SELECT id, name, partCount FROM category JOIN (
         SELECT category_id, count(*) AS partCount FROM part ${indexClause}
         WHERE ${sql} GROUP BY category_id
       ) ON category_id = category.id ORDER BY sort_key`,
      params,
    ),
  ]);
  return { lowStockCount: lowStock.partCount, categories };
}

/** @returns {Promise<{ partCount: number, binCount: number, categoryCount: number }>} */
export function getInventoryCounts(database) {
  return database.getFirst(
    `SELECT (SELECT count(*) FROM part) AS partCount, (SELECT count(*) FROM bin) AS binCount,
       (SELECT count(*) FROM category) AS categoryCount`,
  );
}

function createFilterCondition({ searchText = '', categoryId, binId, isLowStock }) {
  const conditions = parseSearchTerms(searchText).map(createTermCondition);
  if (categoryId) conditions.push({ sql: 'category_id = ?', params: [categoryId] });
  if (isLowStock) conditions.push({ sql: 'total_quantity < minimum_quantity', params: [] });
  if (binId) {
    const sql = 'part.id IN (SELECT part_id FROM stock_entry WHERE bin_id = ?)';
    conditions.push({ sql, params: [binId] });
  }
  return {
    sql: conditions.map((condition) => `(${condition.sql})`).join(' AND ') || 'true',
    params: conditions.flatMap((condition) => condition.params),
  };
}

function createTermCondition({ word, valueTokens }) {
  if (!valueTokens) {
    return { sql: 'instr(search_text, ?) OR instr(category_search_text, ?)', params: [word, word] };
  }
  const valueConditions = valueTokens.map(() => 'instr(value_text, ?)');
  return {
    sql: [...valueConditions, 'instr(identifier_text, ?)'].join(' OR '),
    params: [...valueTokens, word],
  };
}
