import { splitIntoBatches } from '../domain/collections';
import { BATCH_SIZE, JSON_LIST } from './batch';
import { JOIN_CATEGORY } from './inventory/partRepository';

// One JSON value per batch crosses from SQLite to JavaScript much faster than one row per part.
const SELECT_BATCH = `
  SELECT json_group_array(json_object(
    'brand', brand, 'partNumber', part_number, 'description', description,
    'categoryName', category.name, 'datasheetUrl', datasheet_url, 'totalQuantity', total_quantity,
    'stock', (
      SELECT json_group_array(
        json_object('binName', bin.name, 'quantity', quantity) ORDER BY bin.sort_key
      ) FROM stock_entry JOIN bin ON bin.id = bin_id WHERE part_id = part.id
    )
  ) ORDER BY item.key) AS parts
  FROM json_each(?) AS item JOIN part ON part.rowid = item.value ${JOIN_CATEGORY}`;

/**
 * Calls `visitPart` with each part and its `stock`, `{ binName, quantity }[]`, in the order of
 * their titles.
 *
 * @param {string[] | undefined} partIds Undefined for all parts.
 */
export function forEachExportPart(database, partIds, visitPart) {
  return database.transaction(async (transaction) => {
    const { rowIds } = await transaction.getFirst(
      `SELECT json_group_array(rowid ORDER BY title_sort_key, rowid) AS rowIds FROM part
       WHERE ${partIds ? `id IN ${JSON_LIST}` : 'true'}`,
      partIds ? [JSON.stringify(partIds)] : [],
    );
    for (const batch of splitIntoBatches(JSON.parse(rowIds), BATCH_SIZE)) {
      const { parts } = await transaction.getFirst(SELECT_BATCH, [JSON.stringify(batch)]);
      JSON.parse(parts).forEach((part) => visitPart(part));
    }
  });
}
