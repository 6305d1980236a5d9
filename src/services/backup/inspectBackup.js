import {
  getContentCounts,
  listPhotoPaths,
  runRolledBackTransaction,
} from '../../database/backupRepository';
import { replaceAllRows, withOpenBackup } from './readBackup';

/**
 * Validates a whole backup and changes nothing. Its rows are restored in a transaction that is
 * rolled back, so the database's own constraints judge them.
 *
 * @param {{ uri: string } & import('./progress').TaskOptions} options
 * @returns {Promise<{ createdAt: number, counts: object, foreignShareCount: number,
 *   missingPhotoCount: number }>} `counts` is as from `getContentCounts`.
 */
export function inspectBackup(services, options) {
  return withOpenBackup(services, options, async (context) => {
    const { backup, progress } = context;
    const { createdAt, photoFiles } = backup.manifest;
    for (const path of photoFiles) {
      await backup.readFile(path);
      await progress.completePhotoFile();
    }

    return runRolledBackTransaction(services.database, async (transaction) => {
      const { foreignShareCount } = await replaceAllRows(transaction, context);
      const includedPaths = new Set(photoFiles);
      const photoPaths = await listPhotoPaths(transaction);
      const photoCount = photoPaths.filter((path) => includedPaths.has(path)).length;
      return {
        createdAt,
        counts: { ...(await getContentCounts(transaction)), photoCount },
        foreignShareCount,
        missingPhotoCount: photoPaths.length - photoCount,
      };
    });
  });
}
