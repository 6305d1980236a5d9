import { addToPartIndex, findMatchingPart } from '../inventory/matching';
import { getFieldsToFill } from '../inventory/part';

/**
 * @typedef {object} ImportPlan
 * @property {PlannedRow[]} rows In file order.
 * @property {{ part: object, isNew: boolean, rows: PlannedRow[] }[]} items One per part. `part`
 *   has its blank fields filled from `rows`, and an `id` unless it is new.
 *
 * @typedef {import('./parseRow').ParsedRow & {
 *   status: 'new' | 'existing' | 'repeated' | 'skipped', target?: object,
 *   firstRowNumber?: number, possibleMatch?: object
 * }} PlannedRow `target` and `firstRowNumber` are those of the row's item. `possibleMatch` is set
 *   whether it is accepted or not.
 */

/**
 * Assigns rows to parts one at a time, so that a caller can pause between them. It adds the new
 * parts to `partIndex` and fills the blank fields of the parts there.
 *
 * @returns {{ plan: ImportPlan, addRow: (row: import('./parseRow').ParsedRow) => void }}
 */
export function createImportPlanner({ partIndex, acceptsPossibleMatches, isPartsList }) {
  const plan = { rows: [], items: [] };
  const itemsByPart = new Map();
  const partsBySignature = new Map();

  function findTarget(row) {
    if (partsBySignature.has(row.signature)) return { target: partsBySignature.get(row.signature) };

    const match = findMatchingPart(partIndex, row.part);
    if (match.kind === 'exact') {
      // Rows with no part number that differ in another cell are different parts.
      const isTaken = !row.part.partNumber && !isPartsList && itemsByPart.has(match.part);
      return isTaken ? {} : { target: match.part };
    }
    if (match.kind === 'possible' && match.parts.length === 1) {
      const [possibleMatch] = match.parts;
      return { possibleMatch, target: acceptsPossibleMatches ? possibleMatch : undefined };
    }
    return {};
  }

  function addItem(part, isNew) {
    const item = { part, isNew, rows: [] };
    plan.items.push(item);
    itemsByPart.set(part, item);
    if (isNew && part.partNumber) addToPartIndex(partIndex, part);
    return item;
  }

  function addRow(row) {
    if (row.problem) {
      plan.rows.push({ ...row, status: 'skipped' });
      return;
    }
    const { target, possibleMatch } = findTarget(row);
    const item = itemsByPart.get(target) ?? addItem(target ?? { ...row.part }, !target);
    if (target) {
      Object.assign(target, getFieldsToFill(target, row.part));
      target.categoryName ||= row.part.categoryName;
    }
    if (!row.part.partNumber) partsBySignature.set(row.signature, item.part);

    const matchedStatus = item.isNew ? 'repeated' : 'existing';
    const status = target ? matchedStatus : 'new';
    const firstRowNumber = (item.rows[0] ?? row).rowNumber;
    const plannedRow = { ...row, status, target: item.part, firstRowNumber, possibleMatch };
    item.rows.push(plannedRow);
    plan.rows.push(plannedRow);
  }

  return { plan, addRow };
}

/** @param {ImportPlan} plan */
export function summarizePlan({ rows, items }) {
  const skippedRows = rows.filter((row) => row.status === 'skipped');
  const newPartCount = items.filter((item) => item.isNew).length;
  return {
    importedCount: rows.length - skippedRows.length,
    skippedRows,
    newPartCount,
    existingPartCount: items.length - newPartCount,
    possibleMatchRows: rows.filter((row) => row.possibleMatch),
  };
}
