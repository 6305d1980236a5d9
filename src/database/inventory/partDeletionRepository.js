import { DomainError } from '../../domain/DomainError';
import { getPartTitle } from '../../domain/inventory/part';
import { JSON_LIST } from '../batch';

/** What deleting the parts would take with it. */
export async function getDeletionImpact(database, partIds) {
  const params = [JSON.stringify(partIds)];
  const { totalQuantity } = await database.getFirst(
    `SELECT total(total_quantity) AS totalQuantity FROM part WHERE id IN ${JSON_LIST}`,
    params,
  );
  const projects = await database.getAll(
    `SELECT title FROM project
     WHERE id IN (SELECT project_id FROM project_line WHERE part_id IN ${JSON_LIST})
     ORDER BY updated_at DESC`,
    params,
  );
  return { totalQuantity, projectTitles: projects.map((project) => project.title) };
}

/** Their project lines become free text. Returns their photo paths, to delete after the commit. */
export function deletePartRows(database, partIds) {
  return database.transaction(async (transaction) => {
    const params = [JSON.stringify(partIds)];
    const photos = await transaction.getAll(
      `SELECT photo_path AS path FROM part WHERE photo_path IS NOT NULL AND id IN ${JSON_LIST}`,
      params,
    );
    await transaction.run(`DELETE FROM part WHERE id IN ${JSON_LIST}`, params);
    return photos.map((photo) => photo.path);
  });
}

/**
 * Deletes the parts that an operation created, as part of its undo. Refuses with `conflictCode` if
 * one was edited, holds stock or is required by a project.
 */
export async function deleteCreatedParts(transaction, partIds, conflictCode) {
  const usedPart = await transaction.getFirst(
    `SELECT id, part_number AS partNumber, description FROM part WHERE id IN ${JSON_LIST} AND (
       updated_at <> created_at OR total_quantity > 0
       OR EXISTS (SELECT 1 FROM project_line WHERE part_id = part.id)
     ) LIMIT 1`,
    [JSON.stringify(partIds)],
  );
  if (usedPart) {
    throw new DomainError(conflictCode, `part ${usedPart.id} changed after its creation`, {
      name: getPartTitle(usedPart),
    });
  }
  await deletePartRows(transaction, partIds);
}
