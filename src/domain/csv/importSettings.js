import { getColumnValues } from './cells';
import { getDefaultDecimalSeparator, isAmbiguousQuantity } from './parseQuantity';
import { suggestMapping } from './suggestMapping';

const PARTS_LIST_FIELDS = ['partNumber', 'brand', 'description', 'quantity'];

/** Returns `{ mapping, decimalSeparator }`. A project's parts list maps fewer fields. */
export function suggestSettings(table, { isPartsList = false } = {}) {
  const entries = Object.entries(suggestMapping(table)).filter(
    ([field]) => !isPartsList || PARTS_LIST_FIELDS.includes(field),
  );
  return {
    mapping: Object.fromEntries(entries),
    decimalSeparator: getDefaultDecimalSeparator(table.delimiter),
  };
}

export function hasIdentityColumn(mapping) {
  return mapping.partNumber.length > 0 || mapping.description.length > 0;
}

/** Returns the first quantity cell that depends on the decimal separator, or undefined. */
export function findAmbiguousQuantity(table, mapping) {
  return getColumnValues(table.rows, mapping.quantity[0]).find(isAmbiguousQuantity);
}

/** Tells whether some row brings stock but names no bin. */
export function needsDefaultBin(table, mapping) {
  if (!mapping.bin) return false;
  return table.rows.some(({ cells }) => cells[mapping.quantity[0]] && !cells[mapping.bin[0]]);
}
