import { addProjectLines } from '../../database/projects/projectLineRepository';
import { sumBy } from '../../domain/collections';

/**
 * Appends a result of `planImport` to a project's parts list: a linked line for each matched
 * part, and free text for the rest. It changes no part and no stock.
 */
export function importPartsList(database, { projectId, plan }) {
  const lines = plan.items.map(({ part, isNew, rows }) => ({
    partId: isNew ? null : part.id,
    brand: part.brand,
    partNumber: part.partNumber,
    description: part.description,
    requiredQty: sumBy(rows, (row) => row.quantity),
  }));
  return addProjectLines(database, { projectId, lines });
}
