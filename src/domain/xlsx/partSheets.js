import { formatBinList } from '../csv/binList';

// In characters.
const COLUMN_WIDTHS = {
  brand: 22,
  partNumber: 26,
  category: 18,
  description: 52,
  datasheet: 36,
  bins: 22,
  bin: 18,
  quantity: 12,
};
const PART_COLUMNS = ['brand', 'partNumber', 'category', 'description', 'datasheet'];

/**
 * Returns the export's two sheets for `writeWorkbook`, with no rows yet: one row per part, and
 * one per part and bin.
 */
export function createPartSheets(t) {
  const createSheet = (name, binColumn) => ({
    name: t(`export.sheets.${name}`),
    columns: [...PART_COLUMNS, binColumn, 'quantity'].map((column) => ({
      title: t(`parts.fields.${column}`),
      width: COLUMN_WIDTHS[column],
    })),
    rows: [],
  });
  return [createSheet('parts', 'bins'), createSheet('stock', 'bin')];
}

/** A part in no bin has a row on the second sheet too, so that either sheet imports back whole. */
export function appendPartRows([partSheet, stockSheet], part) {
  const { brand, partNumber, categoryName, description, datasheetUrl, stock } = part;
  const cells = [brand, partNumber, categoryName, description, datasheetUrl];
  partSheet.rows.push([...cells, formatBinList(stock), part.totalQuantity]);
  for (const { binName, quantity } of stock) stockSheet.rows.push([...cells, binName, quantity]);
  if (stock.length === 0) stockSheet.rows.push([...cells, null, 0]);
}
