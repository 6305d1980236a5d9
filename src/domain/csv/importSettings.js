import { getColumnValues } from './cells';
import { getDefaultDecimalSeparator, isAmbiguousQuantity } from './parseQuantity';
import { createTable } from './readCsv';
import { suggestMapping } from './suggestMapping';

const PARTS_LIST_FIELDS = ['partNumber', 'brand', 'description', 'quantity'];

// A project's parts list maps fewer fields.
function suggestSettings(table, isPartsList) {
  const entries = Object.entries(suggestMapping(table, { isPartsList })).filter(
    ([field]) => !isPartsList || PARTS_LIST_FIELDS.includes(field),
  );
  return {
    mapping: Object.fromEntries(entries),
    decimalSeparator: getDefaultDecimalSeparator(table.delimiter),
    acceptsPossibleMatches: false,
    isPartsList,
  };
}

/**
 * What the mapping step edits. With a null `headerIndex` the draft has no `table` or `settings`.
 *
 * @param {object} file A result of `readCsv`.
 * @returns {{ file: object, headerIndex: number | null, table?: object, settings?: {
 *   mapping: Record<string, number[]>, decimalSeparator: '.' | ',',
 *   acceptsPossibleMatches: boolean, isPartsList: boolean } }}
 */
export function createImportDraft(file, { headerIndex = file.headerIndex, isPartsList = false }) {
  if (headerIndex === null) return { file, headerIndex };
  const table = createTable(file, headerIndex);
  return { file, headerIndex, table, settings: suggestSettings(table, isPartsList) };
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
