import { listProjectLines, replaceProjectLines } from '../database/projects/projectLineRepository';
import { DomainError } from '../domain/DomainError';

/** Leaves out a linked line's texts and stock, which belong to its part. */
function serializeLines(lines) {
  return JSON.stringify(
    lines.map(({ id, requiredQty, partId, brand, partNumber, description }) => [
      id,
      requiredQty,
      partId ?? [brand, partNumber, description],
    ]),
  );
}

/**
 * Puts parts lists back as they were, or refuses whole if one was changed again since.
 *
 * @param {import('../database/projects/projectLineRepository').LineChange[]} lineChanges
 */
export function undoLineChanges(database, lineChanges) {
  return database.transaction(async (transaction) => {
    for (const { projectId, previousLines, lines } of lineChanges) {
      const currentLines = await listProjectLines(transaction, projectId);
      if (serializeLines(currentLines) !== serializeLines(lines)) {
        throw new DomainError('projects.undoConflict', `lines of project ${projectId} changed`);
      }
      await replaceProjectLines(transaction, { projectId, lines: previousLines });
    }
  });
}
