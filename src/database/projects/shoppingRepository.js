import {
  createFreeTextPurchase,
  createPartPurchase,
  groupFreeTextLines,
} from '../../domain/buying/shopping';
import { splitSearchWords } from '../../domain/text';
import { createWordCondition } from '../inventory/namedRecords';
import { JOIN_CATEGORY, PART_SUMMARY_COLUMNS } from '../inventory/partRepository';

/**
 * @typedef {object} ShoppingItem A Purchase, with why it is on the list.
 * @property {string} id
 * @property {object | null} part A part summary. Null for free text.
 * @property {number} requiredQty By all listed projects together. 0 when it is only running low.
 * @property {number} projectCount
 * @property {string | null} projectTitle Of one of those projects.
 */

const SHOPPING_PAGE_SIZE = 100;

const LISTED_LINES = `project JOIN project_line AS line
  ON line.project_id = project.id AND project.is_on_shopping_list`;

// CROSS JOIN fixes the join order, so that only the parts that projects need are read.
const PROJECT_PARTS = `(
    SELECT part_id, sum(required_qty) AS requiredQty, count(*) AS projectCount,
      min(title) AS projectTitle
    FROM ${LISTED_LINES} WHERE part_id IS NOT NULL GROUP BY part_id
  ) AS demand CROSS JOIN part ON part.id = demand.part_id
  AND total_quantity < requiredQty + coalesce(minimum_quantity, 0)`;

const IS_ONLY_RUNNING_LOW = `total_quantity < minimum_quantity
  AND part.id NOT IN (SELECT part_id FROM ${LISTED_LINES} WHERE part_id IS NOT NULL)`;

/** The list is these segments in turn. Each takes `{ limit, offset }`. */
const SEGMENT_READERS = [listProjectPartItems, listFreeTextItems, listLowStockItems];

/**
 * One page of the shopping list: what listed projects lack, then what is only running low.
 *
 * @returns {Promise<{ items: ShoppingItem[], nextCursor: object | null }>}
 */
export async function listShoppingItems(database, { cursor, pageSize = SHOPPING_PAGE_SIZE } = {}) {
  let items = [];
  for (let index = cursor?.segmentIndex ?? 0; index < SEGMENT_READERS.length; index += 1) {
    const offset = index === cursor?.segmentIndex ? cursor.offset : 0;
    const limit = pageSize - items.length;
    items = items.concat(await SEGMENT_READERS[index](database, { limit, offset }));
    if (items.length === pageSize) {
      return { items, nextCursor: { segmentIndex: index, offset: offset + limit } };
    }
  }
  return { items, nextCursor: null };
}

/** @returns {Promise<{ itemCount: number, projectCount: number, listedProjectCount: number }>} */
export async function getShoppingSummary(database) {
  const { partItemCount, ...projectCounts } = await database.getFirst(
    `SELECT (SELECT count(*) FROM ${PROJECT_PARTS})
         + (SELECT count(*) FROM part WHERE ${IS_ONLY_RUNNING_LOW}) AS partItemCount,
       count(*) AS projectCount, total(is_on_shopping_list) AS listedProjectCount
     FROM project`,
  );
  const freeTexts = await database.getAll(
    `SELECT DISTINCT brand, part_number AS partNumber, free_text AS description
     FROM ${LISTED_LINES} WHERE part_id IS NULL`,
  );
  return { itemCount: partItemCount + groupFreeTextLines(freeTexts).length, ...projectCounts };
}

/** @returns {Promise<{ id, title, isOnShoppingList, lineCount }[]>} Last edited first. */
export async function listShoppingProjects(database, { searchText = '' } = {}) {
  const words = splitSearchWords(searchText);
  const rows = await database.getAll(
    `SELECT id, title, is_on_shopping_list AS isOnShoppingList,
       (SELECT count(*) FROM project_line WHERE project_id = project.id) AS lineCount
     FROM project WHERE ${createWordCondition('search_text', words)} ORDER BY updated_at DESC`,
    words,
  );
  return rows.map((row) => ({ ...row, isOnShoppingList: Boolean(row.isOnShoppingList) }));
}

async function listProjectPartItems(database, { limit, offset }) {
  const rows = await database.getAll(
    `SELECT ${PART_SUMMARY_COLUMNS}, requiredQty, projectCount, projectTitle
     FROM ${PROJECT_PARTS} ${JOIN_CATEGORY}
     ORDER BY title_sort_key, part.rowid LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(createPartItem);
}

async function listLowStockItems(database, { limit, offset }) {
  const rows = await database.getAll(
    `SELECT ${PART_SUMMARY_COLUMNS} FROM part ${JOIN_CATEGORY} WHERE ${IS_ONLY_RUNNING_LOW}
     ORDER BY title_sort_key, part.rowid LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(createPartItem);
}

function createPartItem({ requiredQty = 0, projectCount = 0, projectTitle = null, ...part }) {
  const purchase = createPartPurchase(part, requiredQty);
  return { ...purchase, id: part.id, part, requiredQty, projectCount, projectTitle };
}

/** Grouped here, because SQLite ignores case in ASCII text only. */
async function listFreeTextItems(database, { limit, offset }) {
  const lines = await database.getAll(
    `SELECT line.id, brand, part_number AS partNumber, free_text AS description,
       required_qty AS requiredQty, project.id AS projectId, title AS projectTitle
     FROM ${LISTED_LINES} WHERE part_id IS NULL ORDER BY project.rowid, line.position`,
  );
  return groupFreeTextLines(lines)
    .slice(offset, offset + limit)
    .map(createFreeTextItem);
}

function createFreeTextItem(lines) {
  const purchase = createFreeTextPurchase(lines);
  return {
    ...purchase,
    id: lines[0].id,
    part: null,
    requiredQty: purchase.quantity,
    projectCount: new Set(lines.map((line) => line.projectId)).size,
    projectTitle: lines[0].projectTitle,
  };
}
