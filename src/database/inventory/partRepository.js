import { createMatchKey, createPartIndex } from '../../domain/inventory/matching';
import { getPartTitle, partSchema } from '../../domain/inventory/part';
import { createPartSearchFields } from '../../domain/inventory/partSearch';
import { createSortKey, normalizeSearchText } from '../../domain/text';
import { parseOrThrow } from '../../domain/validation';
import { getAllInBatches, insertRows, JSON_LIST, updateRows } from '../batch';
import { createPartDeletedError } from '../missingRecordErrors';
import { replacePartStock } from '../stock/stockOperations';

/** What a list row or thumbnail needs. Select from `part`, with `JOIN_CATEGORY`. */
export const PART_SUMMARY_COLUMNS = `part.id, part.brand, part.part_number AS partNumber,
  part.description, part.photo_path AS photoPath, part.total_quantity AS totalQuantity,
  part.minimum_quantity AS minimumQuantity, category.name AS categoryName,
  category.icon AS categoryIcon, category.color AS categoryColor`;

export const JOIN_CATEGORY = 'LEFT JOIN category ON category.id = part.category_id';

/** The order of a part's bins. The first is its usual bin: the fullest one that is not Unsorted. */
export const USUAL_BIN_ORDER = 'bin.is_unsorted, stock_entry.quantity DESC, bin.sort_key';

/** A column expression: the name of the part's usual bin, preferring one that holds stock. */
export const USUAL_BIN_NAME = `(
  SELECT bin.name FROM stock_entry JOIN bin ON bin.id = bin_id WHERE part_id = part.id
  ORDER BY stock_entry.quantity = 0, ${USUAL_BIN_ORDER} LIMIT 1)`;

const SELECT_PARTS = `SELECT ${PART_SUMMARY_COLUMNS}, part.category_id AS categoryId,
  datasheet_url AS datasheetUrl, retailer_product_id AS retailerProductId,
  retailer_url AS retailerUrl, source_cloud_id AS sourceCloudId,
  part.created_at AS createdAt, part.updated_at AS updatedAt
  FROM part ${JOIN_CATEGORY}`;

/**
 * @returns {Promise<object | null>} The part, with `stock` as
 *   `{ binId, binName, binNote, isUnsorted, quantity }[]` by bin name, and `usualBin` as
 *   `{ id, name } | null`.
 */
export async function getPart(database, partId) {
  const [part, stock] = await Promise.all([
    database.getFirst(`${SELECT_PARTS} WHERE part.id = ?`, [partId]),
    database.getAll(
      `SELECT bin_id AS binId, bin.name AS binName, bin.note AS binNote, quantity,
         bin.is_unsorted AS isUnsorted, row_number() OVER (ORDER BY ${USUAL_BIN_ORDER}) AS rank
       FROM stock_entry JOIN bin ON bin.id = bin_id WHERE part_id = ? ORDER BY bin.sort_key`,
      [partId],
    ),
  ]);
  if (!part) return null;
  const usualEntry = stock.find((entry) => entry.rank === 1);
  const usualBin = usualEntry ? { id: usualEntry.binId, name: usualEntry.binName } : null;
  return { ...part, stock, usualBin };
}

/** Parts without their stock rows, in no particular order. */
export function getParts(database, partIds) {
  return getAllInBatches(database, `${SELECT_PARTS} WHERE part.id IN ${JSON_LIST}`, partIds);
}

/** An index for `findMatchingPart` of just the parts that could match `candidates`. */
export async function loadPartIndex(database, candidates) {
  const parts = await getAllInBatches(
    database,
    `${SELECT_PARTS} WHERE match_key IN ${JSON_LIST} ORDER BY part.created_at, part.id`,
    [...new Set(candidates.map(createMatchKey))],
  );
  return createPartIndex(parts);
}

/** The id of the oldest part that was captured from this listing, or null. */
export async function findPartIdByProductId(database, productId) {
  const part = await database.getFirst(
    'SELECT id FROM part WHERE retailer_product_id = ? ORDER BY created_at LIMIT 1',
    [productId],
  );
  return part?.id ?? null;
}

/** Up to `limit` brands in use that start with `prefix`. */
export async function listBrands(database, { prefix, limit }) {
  const rows = await database.getAll(
    `SELECT brand FROM part WHERE brand_sort_key >= ? AND brand_sort_key < ? AND brand <> ''
     GROUP BY brand_sort_key LIMIT ?`,
    [createSortKey(prefix), `${createSortKey(prefix)}\uffff`, limit],
  );
  return rows.map((row) => row.brand);
}

/** @param {object[]} parts Results of `partSchema`, each with an `id`. Timestamps default to now. */
export async function insertParts(database, parts) {
  const categoriesById = await loadCategoryKeys(database, parts);
  const now = Date.now();
  await insertRows(database, 'part', parts, (part) => ({
    ...createPartRow(part, categoriesById),
    created_at: part.createdAt ?? now,
    updated_at: part.updatedAt ?? now,
  }));
}

/** @param {object[]} parts Results of `partSchema`, each with an `id`. Writes every field. */
export async function updateParts(database, parts) {
  const categoriesById = await loadCategoryKeys(database, parts);
  const now = Date.now();
  await updateRows(database, 'part', parts, (part) => ({
    ...createPartRow(part, categoriesById),
    updated_at: now,
  }));
}

/**
 * Validates and stores a part: a new one without `id`. `stock`, a list of `{ binId, quantity }`,
 * replaces its stock when given. Returns the part's id.
 */
export function savePart(database, { id, stock, ...fields }) {
  return database.transaction(async (transaction) => {
    const part = { ...parseOrThrow(partSchema, fields), id: id ?? transaction.createId() };
    if (!id) {
      await insertParts(transaction, [part]);
    } else if (await transaction.getFirst('SELECT 1 FROM part WHERE id = ?', [id])) {
      await updateParts(transaction, [part]);
    } else {
      throw createPartDeletedError(id);
    }
    if (stock) await replacePartStock(transaction, { partId: part.id, stock });
    return part.id;
  });
}

/** A null `categoryId` makes the parts uncategorised. */
export async function setPartsCategory(database, { partIds, categoryId }) {
  await database.run(
    `UPDATE part SET category_id = ?, updated_at = ?,
       category_sort_key = coalesce((SELECT sort_key FROM category WHERE id = ?), ''),
       category_search_text = coalesce((SELECT search_text FROM category WHERE id = ?), '')
     WHERE id IN ${JSON_LIST}`,
    [categoryId, Date.now(), categoryId, categoryId, JSON.stringify(partIds)],
  );
}

async function loadCategoryKeys(database, parts) {
  const categories = await getAllInBatches(
    database,
    `SELECT id, name FROM category WHERE id IN ${JSON_LIST}`,
    [...new Set(parts.map((part) => part.categoryId).filter(Boolean))],
  );
  return new Map(
    categories.map(({ id, name }) => [
      id,
      { sortKey: createSortKey(name), searchText: normalizeSearchText(name) },
    ]),
  );
}

function createPartRow(part, categoriesById) {
  const { searchText, identifierText, valueText } = createPartSearchFields(part);
  const category = categoriesById.get(part.categoryId);
  return {
    id: part.id,
    brand: part.brand,
    part_number: part.partNumber,
    description: part.description,
    category_id: part.categoryId,
    datasheet_url: part.datasheetUrl,
    photo_path: part.photoPath,
    minimum_quantity: part.minimumQuantity,
    retailer_product_id: part.retailerProductId,
    retailer_url: part.retailerUrl,
    source_cloud_id: part.sourceCloudId,
    search_text: searchText,
    identifier_text: identifierText,
    value_text: valueText,
    category_search_text: category?.searchText ?? '',
    title_sort_key: createSortKey(getPartTitle(part)),
    brand_sort_key: createSortKey(part.brand),
    category_sort_key: category?.sortKey ?? '',
    description_sort_key: createSortKey(part.description),
    match_key: createMatchKey(part),
  };
}
