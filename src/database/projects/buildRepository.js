import { groupBy } from '../../domain/collections';
import { USUAL_BIN_ORDER } from '../inventory/partRepository';
import { createProjectDeletedError } from '../missingRecordErrors';
import { undoOperation } from '../stock/stockOperations';
import { recordOperation } from '../stock/stockRepository';
import { getProject, setProjectOnShoppingList } from './projectRepository';

/** Like `getProject`, with the `stock` that `planBuild` needs on each line. */
export async function getProjectToBuild(database, projectId) {
  const [project, entries] = await Promise.all([
    getProject(database, projectId),
    database.getAll(
      `SELECT part_id AS partId, bin_id AS binId, bin.name AS binName, bin.note AS binNote, quantity
       FROM project_line JOIN stock_entry USING (part_id) JOIN bin ON bin.id = bin_id
       WHERE project_id = ? ORDER BY ${USUAL_BIN_ORDER}`,
      [projectId],
    ),
  ]);
  if (!project) return null;
  const stockByPartId = groupBy(entries, (entry) => entry.partId);
  const addStock = (line) => ({ ...line, stock: stockByPartId.get(line.partId) ?? [] });
  return { ...project, lines: project.lines.map(addStock) };
}

/**
 * Takes exactly the picks that the user saw, or refuses whole, and takes the project off the
 * shopping list. Returns the operation's id.
 *
 * @param {{ projectId: string, buildCount: number, picks: object[] }} options
 */
export function recordBuild(database, { projectId, buildCount, picks }) {
  return database.transaction(async (transaction) => {
    const project = await transaction.getFirst(
      'SELECT title, is_on_shopping_list AS isOnShoppingList FROM project WHERE id = ?',
      [projectId],
    );
    if (!project) throw createProjectDeletedError(projectId);

    const operationId = await recordOperation(transaction, {
      reason: 'build',
      label: project.title,
      changes: picks.map((pick) => ({
        partId: pick.part.id,
        binId: pick.binId,
        delta: -pick.quantity,
      })),
    });
    await transaction.run(
      `INSERT INTO project_build
         (operation_id, project_id, build_count, was_on_shopping_list, created_at)
       VALUES (?, ?, ?, ?, ?)`,
      [operationId, projectId, buildCount, project.isOnShoppingList, Date.now()],
    );
    await setProjectOnShoppingList(transaction, { projectId, isOnShoppingList: false });
    return operationId;
  });
}

/** Puts the parts back, and the project on the shopping list if the build took it off. */
export function undoBuild(database, operationId) {
  return database.transaction(async (transaction) => {
    await undoOperation(transaction, operationId);
    await transaction.run(
      `UPDATE project SET is_on_shopping_list = 1 WHERE id IN (
         SELECT project_id FROM project_build WHERE operation_id = ? AND was_on_shopping_list
       )`,
      [operationId],
    );
    await transaction.run('DELETE FROM project_build WHERE operation_id = ?', [operationId]);
  });
}

/**
 * The project's latest build that is not undone, or null.
 *
 * @returns {Promise<{ operationId, createdAt, takenQuantity, totalBuildCount } | null>}
 *   `totalBuildCount` is how many of the project were made in all of its builds.
 */
export function getLatestBuild(database, projectId) {
  return database.getFirst(
    `SELECT operation_id AS operationId, created_at AS createdAt,
       sum(build_count) OVER () AS totalBuildCount,
       (SELECT total(-delta) FROM stock_movement WHERE operation_id = build.operation_id)
         AS takenQuantity
     FROM project_build AS build WHERE project_id = ?
     ORDER BY created_at DESC, rowid DESC LIMIT 1`,
    [projectId],
  );
}
