import { and, desc, eq, getTableName, like, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '../limits.js';
import { buildSearchPatterns } from './searchText.js';

// A query that matches at least one row in this many is answered from the newest rows alone.
const SCANNED_ROWS_PER_RESULT = 50;
const MAX_SCANNED_ROWS = 50_000;
// One row beyond the page tells whether a next page exists.
const ROW_LIMIT = PAGE_SIZE + 1;

/**
 * Returns `findPage({ query, page, ownerId })` for a record table, newest rows first.
 *
 * Left to itself the planner walks the ordering index for any search, which reads the whole table
 * when the words are rare. So a search scans a bounded number of the newest rows, which fills a
 * page for common words, and otherwise uses the trigram index, which is fast for rare ones.
 */
export function createPageFinder(orm, table, columns) {
  function preparePageQuery(name, condition) {
    return orm
      .select(columns)
      .from(table)
      .where(condition)
      .orderBy(desc(table.sequence))
      .limit(ROW_LIMIT)
      .offset(sql.placeholder('offset'))
      .prepare(`${getTableName(table)}_${name}`);
  }

  // LIKE ALL cannot use the trigram index, which keeps these plans on the ordering indexes.
  const matchesPatterns = sql`${table.searchText} like all (${sql.placeholder('patterns')})`;
  const maxSequence = sql`(select max(${table.sequence}) from ${table})`;
  const isRecent = sql`${table.sequence} > ${maxSequence} - ${sql.placeholder('scannedRows')}`;
  const isOwned = eq(table.ownerId, sql.placeholder('ownerId'));

  const allRowsQuery = preparePageQuery('all', undefined);
  const ownedRowsQuery = preparePageQuery('owned', and(isOwned, matchesPatterns));
  const recentRowsQuery = preparePageQuery('recent', and(isRecent, matchesPatterns));

  function searchTrigramIndex(patterns, offset) {
    const condition = and(...patterns.map((pattern) => like(table.searchText, pattern)));
    // OFFSET 0 is an optimization fence: the matches are collected before they are ordered.
    const pageSequences = sql`
      select sequence from (select sequence from ${table} where ${condition} offset 0) as matches
      order by sequence desc limit ${ROW_LIMIT} offset ${offset}`;
    return orm
      .select(columns)
      .from(table)
      .where(sql`${table.sequence} = any (array(${pageSequences}))`)
      .orderBy(desc(table.sequence));
  }

  async function findRows({ query, offset, ownerId }) {
    const patterns = buildSearchPatterns(query);
    if (ownerId) {
      return ownedRowsQuery.execute({ ownerId, patterns, offset });
    }
    if (patterns.length === 0) {
      return allRowsQuery.execute({ offset });
    }

    const scannedRows = Math.min((offset + ROW_LIMIT) * SCANNED_ROWS_PER_RESULT, MAX_SCANNED_ROWS);
    const recentRows = await recentRowsQuery.execute({ patterns, offset, scannedRows });
    return recentRows.length === ROW_LIMIT ? recentRows : searchTrigramIndex(patterns, offset);
  }

  return async function findPage({ query, page, ownerId }) {
    const rows = await findRows({ query, ownerId, offset: (page - 1) * PAGE_SIZE });
    return { rows: rows.slice(0, PAGE_SIZE), hasNextPage: rows.length > PAGE_SIZE };
  };
}
