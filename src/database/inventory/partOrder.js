// Two ways to the same order of parts. `keys` are SQL expressions that all sort in one direction,
// and `segments` are conditions whose parts follow each other.

/** Parts whose text is blank come last in both directions. */
const TEXT_COLUMNS = {
  brand: 'part.brand_sort_key',
  category: 'part.category_sort_key',
  description: 'part.description_sort_key',
};

const LEADING_COLUMNS = { ...TEXT_COLUMNS, quantity: 'part.total_quantity' };

function getColumns(field) {
  return [LEADING_COLUMNS[field], 'part.title_sort_key', 'part.rowid'].filter(Boolean);
}

/** An order that SQLite reads from an index, stopping at the end of the page. */
export function createIndexOrder(field) {
  const textColumn = TEXT_COLUMNS[field];
  const segments = textColumn ? [`${textColumn} > ''`, `${textColumn} = ''`] : ['true'];
  return { keys: getColumns(field), segments };
}

/** An order that makes SQLite find all matches, in one pass, and sort them. */
export function createScanOrder(field, isDescending) {
  const textColumn = TEXT_COLUMNS[field];
  // A unary plus keeps the query planner from using a column's index.
  const keys = getColumns(field).map((column) => `+${column}`);
  const blankKeys = textColumn && !isDescending ? [`${textColumn} = ''`] : [];
  return { keys: [...blankKeys, ...keys], segments: ['true'] };
}
