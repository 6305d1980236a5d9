import { parseSearchTerms } from '../../domain/inventory/partSearch';
import { createIndexOrder, createScanOrder } from './partOrder';
import { JOIN_CATEGORY, PART_SUMMARY_COLUMNS, USUAL_BIN_NAME } from './partRepository';

/**
 * @typedef {object} PartFilter
 * @property {string} [searchText]
 * @property {string} [categoryId]
 * @property {string} [binId]
 * @property {boolean} [isLowStock]
 */

export const PART_PAGE_SIZE = 50;

/** From this many parts on, a bin's page is found sooner in a sort index than by sorting the bin. */
const LARGE_BIN_PART_COUNT = 1000;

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
  const { condition, keys, segments } = await planQuery(database, filter, { field, isDescending });
  const items = [];

  for (let index = cursor?.segmentIndex ?? 0; index < segments.length; index += 1) {
    const rows = await selectSegmentRows(database, {
      condition: { ...condition, sql: `${condition.sql} AND ${segments[index]}` },
      binId: filter.binId ?? null,
      keys,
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

/** Walking a sort index reads every part when few match, so such filters sort their matches. */
async function planQuery(database, filter, sort) {
  const mayMatchFew = Boolean(filter.searchText?.trim() || filter.isLowStock);
  const isLargeBin = !mayMatchFew && filter.binId && (await hasManyParts(database, filter.binId));
  const sortsMatches = mayMatchFew || (filter.binId && !isLargeBin);
  const field = sort.field === 'category' && filter.categoryId ? 'partNumber' : sort.field;
  return {
    condition: createFilterCondition(filter, { isLargeBin }),
    ...(sortsMatches ? createScanOrder(field, sort.isDescending) : createIndexOrder(field)),
  };
}

async function hasManyParts(database, binId) {
  const entry = await database.getFirst(
    'SELECT 1 FROM stock_entry WHERE bin_id = ? LIMIT 1 OFFSET ?',
    [binId, LARGE_BIN_PART_COUNT - 1],
  );
  return entry !== null;
}

function selectSegmentRows(database, { condition, binId, keys, isDescending, afterKey, limit }) {
  const order = keys.map((key) => `${key} ${isDescending ? 'DESC' : 'ASC'}`);
  const afterCondition = afterKey
    ? `(${keys}) ${isDescending ? '<' : '>'} (${afterKey.map(() => '?')})`
    : 'true';

  return database.getAll(
    `SELECT ${PART_SUMMARY_COLUMNS}, json_array(${keys}) AS sortKey,
       (SELECT count(*) FROM stock_entry WHERE part_id = part.id) AS binCount,
       (SELECT quantity FROM stock_entry WHERE part_id = part.id AND bin_id = ?) AS binQuantity,
       ${USUAL_BIN_NAME} AS binName
     FROM part ${JOIN_CATEGORY}
     WHERE part.rowid IN (
       SELECT rowid FROM part WHERE ${condition.sql} AND ${afterCondition} ORDER BY ${order} LIMIT ?
     )
     ORDER BY ${order}`,
    [binId, ...condition.params, ...(afterKey ?? []), limit],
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

function createFilterCondition(filter, { isLargeBin = false } = {}) {
  const { searchText = '', categoryId, binId, isLowStock } = filter;
  const conditions = parseSearchTerms(searchText).map(createTermCondition);
  if (categoryId) conditions.push({ sql: 'category_id = ?', params: [categoryId] });
  if (isLowStock) conditions.push({ sql: 'total_quantity < minimum_quantity', params: [] });
  if (binId) {
    const sql = isLargeBin
      ? 'EXISTS (SELECT 1 FROM stock_entry WHERE part_id = part.id AND bin_id = ?)'
      : 'part.id IN (SELECT part_id FROM stock_entry WHERE bin_id = ?)';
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
