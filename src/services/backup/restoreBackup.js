import {
  deletePendingPreferences,
  getPendingPreferences,
  insertPendingPreferences,
  listPhotoPaths,
} from '../../database/backupRepository';
import { calculateCrc } from '../../domain/backup/zipFormat';
import { groupBy } from '../../domain/collections';
import { createPhotoPath, getPhotoPathOfFile, getThumbnailPath } from '../../domain/photoPath';
import { deleteUnusedPhotos } from '../photos';
import { createThrottledYield } from '../yieldToEventLoop';
import { replaceAllRows, withOpenBackup } from './readBackup';

// The commit is the only step that changes what the user has. Before it, a restore only adds files
// that no row uses; after it, it only deletes such files. Whichever of them a killed app leaves
// behind is deleted at the next start.

/** Whether the phone holds one of the backup's files under the same path with other content. */
async function hasConflictingFile(fileStore, paths, { backup, progress }) {
  for (const path of paths) {
    if (!(await fileStore.hasFile(path))) continue;
    const crc = await calculateCrc(await fileStore.readBytes(path), progress.yieldControl);
    if (crc !== backup.getEntry(path).crc) return true;
  }
  return false;
}

/**
 * Writes the files that the phone lacks, and appends their paths to `addedPaths`. No file is
 * overwritten: a photo that conflicts with one gets a new path. Returns the new paths by old path.
 */
async function addPhotoFiles({ fileStore, crypto }, context, addedPaths) {
  const { backup, progress } = context;
  const renamedPhotoPaths = new Map();
  const pathsByPhoto = groupBy(backup.manifest.photoFiles, (path) =>
    getPhotoPathOfFile(path.split('/').pop()),
  );

  for (const [photoPath, paths] of pathsByPhoto) {
    if (await hasConflictingFile(fileStore, paths, context)) {
      renamedPhotoPaths.set(photoPath, createPhotoPath(crypto.createUuid()));
    }
    const targetPhotoPath = renamedPhotoPaths.get(photoPath) ?? photoPath;
    for (const path of paths) {
      const targetPath = path === photoPath ? targetPhotoPath : getThumbnailPath(targetPhotoPath);
      if (!(await fileStore.hasFile(targetPath))) {
        const bytes = await backup.readFile(path);
        addedPaths.push(targetPath);
        await fileStore.writeBytes(targetPath, bytes);
      }
      await progress.completePhotoFile();
    }
  }
  return renamedPhotoPaths;
}

async function deleteFiles(fileStore, paths) {
  const yieldControl = createThrottledYield();
  for (const path of paths) {
    // The error that ended the restore is the one to report.
    await fileStore.deleteFile(path).catch(() => {});
    await yieldControl();
  }
}

/** Returns the paths of the photos that the replaced rows used. */
async function commitBackup(services, context) {
  const { createdAt, preferences } = context.backup.manifest;
  const addedPaths = [];
  try {
    const renamedPhotoPaths = await addPhotoFiles(services, context, addedPaths);
    return await services.database.transaction(async (transaction) => {
      const replacedPhotoPaths = await listPhotoPaths(transaction);
      await replaceAllRows(transaction, { ...context, renamedPhotoPaths });
      await insertPendingPreferences(transaction, { ...preferences, lastBackupAt: createdAt });
      return replacedPhotoPaths;
    });
  } catch (error) {
    await deleteFiles(services.fileStore, addedPaths);
    throw error;
  }
}

/**
 * Hands a restore's preferences to `savePreferences`, unless that is already done. It never
 * rejects: the restore is committed, and the next start tries again.
 *
 * @param {(preferences: object) => Promise<void>} savePreferences
 */
export function applyPendingPreferences(database, savePreferences) {
  async function applyPreferences() {
    const preferences = await getPendingPreferences(database);
    if (!preferences) return;
    await savePreferences(preferences);
    await deletePendingPreferences(database);
  }
  return applyPreferences().catch(() => {});
}

/**
 * Replaces everything on the phone with the backup, or changes nothing.
 *
 * @param {{ uri: string, savePreferences: Function } & import('./progress').TaskOptions} options
 */
export function restoreBackup(services, { savePreferences, ...options }) {
  return withOpenBackup(services, options, async (context) => {
    await services.photoCleanup;
    const replacedPhotoPaths = await commitBackup(services, context);
    await applyPendingPreferences(services.database, savePreferences);
    await deleteUnusedPhotos(services, replacedPhotoPaths);
  });
}
