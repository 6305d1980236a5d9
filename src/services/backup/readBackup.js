import { deleteAllRows, insertBackupRows } from '../../database/backupRepository';
import { getSharesByProjectId } from '../../database/projects/shareRepository';
import { openBackup } from '../../domain/backup/openBackup';
import { isForeignShare, resolveShareState } from '../../domain/backup/shareState';
import { BACKUP_TABLES } from '../../domain/backup/tables';
import { createDamagedError } from '../../domain/backup/zipFormat';
import { sumBy } from '../../domain/collections';
import { DomainError } from '../../domain/DomainError';
import { getOwnerId } from '../library/installIdentity';
import { createProgressTracker } from './progress';

// What inspecting and restoring share, so that the inspection rehearses the restore exactly.

/**
 * Calls `work` with `{ backup, progress, ownerId }` while the file is open.
 *
 * @param {{ uri: string } & import('./progress').TaskOptions} options
 */
export async function withOpenBackup(services, { uri, ...options }, work) {
  const ownerId = await getOwnerId(services);
  const progress = createProgressTracker(options);
  const reader = await services.fileStore.openReader(uri).catch((error) => {
    throw new DomainError('backup.unreadable', `opening ${uri} failed: ${error.message}`);
  });
  try {
    const backup = await openBackup(reader, progress.yieldControl);
    const { tables, photoFiles } = backup.manifest;
    progress.setTotal({
      rowCount: sumBy(Object.values(tables), (table) => table.rowCount),
      photoFileCount: photoFiles.length,
    });
    return await work({ backup, progress, ownerId });
  } finally {
    reader.close();
  }
}

/**
 * Replaces all rows with the backup's. `renamedPhotoPaths` maps a path in the backup to the one
 * to store.
 *
 * @returns {Promise<{ foreignShareCount: number }>}
 */
export async function replaceAllRows(
  transaction,
  { backup, progress, ownerId, renamedPhotoPaths = new Map() },
) {
  const installs = { ownerId, backupOwnerId: backup.manifest.ownerId };
  const currentShares = await getSharesByProjectId(transaction);
  let foreignShareCount = 0;

  function convertRow(table, row) {
    if (table.name === 'project') {
      if (row.cloudId && isForeignShare(row, installs)) foreignShareCount += 1;
      return resolveShareState(row, installs, currentShares.get(row.id));
    }
    const photoPath = renamedPhotoPaths.get(row.photoPath);
    return photoPath ? { ...row, photoPath } : row;
  }

  await deleteAllRows(transaction);
  for (const table of BACKUP_TABLES) {
    await backup.forEachRowBatch(table, async (rows) => {
      const convertedRows = rows.map((row) => convertRow(table, row));
      await insertBackupRows(transaction, table, convertedRows).catch((error) => {
        // Any other error, such as a full disk, says nothing about the file.
        if (!/constraint failed/i.test(error.message)) throw error;
        throw createDamagedError(`${table.name} holds an invalid row: ${error.message}`);
      });
      await progress.completeRows(rows.length);
    });
  }
  return { foreignShareCount };
}
