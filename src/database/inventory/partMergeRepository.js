import { MAX_QUANTITY } from '../../constants/limits';
import { DomainError } from '../../domain/DomainError';
import { getFieldsToFill } from '../../domain/inventory/part';
import { createPartDeletedError } from '../missingRecordErrors';
import { transferStockAndHistory } from '../stock/stockRepository';
import { deletePartRows } from './partDeletionRepository';
import { getPart, updateParts } from './partRepository';

/**
 * Merges the source part into the target: its stock, history and project lines, and the fields that
 * the target leaves blank. Returns the source's photo paths, to delete after the commit if unused.
 */
export function mergePartRows(database, { sourcePartId, targetPartId }) {
  return database.transaction(async (transaction) => {
    const source = await getPart(transaction, sourcePartId);
    const target = await getPart(transaction, targetPartId);
    if (!source) throw createPartDeletedError(sourcePartId);
    if (!target) throw createPartDeletedError(targetPartId);

    await transferStockAndHistory(transaction, { sourcePartId, targetPartId });
    await transferProjectLines(transaction, { sourcePartId, targetPartId });
    await updateParts(transaction, [{ ...target, ...getFieldsToFill(target, source) }]);
    return deletePartRows(transaction, [sourcePartId]);
  });
}

/** A project that needs both parts ends up with one line for the sum. */
async function transferProjectLines(transaction, { sourcePartId, targetPartId }) {
  const linePairs = await transaction.getAll(
    `SELECT source.id AS sourceId, target.id AS targetId, project.title,
       source.required_qty + target.required_qty AS requiredQty
     FROM project_line AS source
     JOIN project_line AS target ON target.project_id = source.project_id AND target.part_id = ?
     JOIN project ON project.id = source.project_id
     WHERE source.part_id = ?`,
    [targetPartId, sourcePartId],
  );
  const now = Date.now();
  for (const { sourceId, targetId, title, requiredQty } of linePairs) {
    if (requiredQty > MAX_QUANTITY) {
      throw new DomainError(
        'parts.mergedLineTooLarge',
        `requiredQty must be 1..${MAX_QUANTITY}, got ${requiredQty}`,
        { project: title, limit: MAX_QUANTITY },
      );
    }
    await transaction.run('DELETE FROM project_line WHERE id = ?', [sourceId]);
    await transaction.run('UPDATE project_line SET required_qty = ?, updated_at = ? WHERE id = ?', [
      requiredQty,
      now,
      targetId,
    ]);
  }
  await transaction.run('UPDATE project_line SET part_id = ?, updated_at = ? WHERE part_id = ?', [
    targetPartId,
    now,
    sourcePartId,
  ]);
}
