import { strToU8 } from 'fflate';

import {
  countBackupRows,
  forEachJsonRowBatch,
  listPhotoPaths,
} from '../../database/backupRepository';
import { createManifest, getDataFilePath, MANIFEST_PATH } from '../../domain/backup/manifest';
import { BACKUP_TABLES } from '../../domain/backup/tables';
import { createZipWriter } from '../../domain/backup/zipWriter';
import { formatLocalIsoDate } from '../../domain/dates';
import { getPhotoFilePaths } from '../../domain/photoPath';
import { writeCacheFile } from '../cacheFile';
import { getOwnerId } from '../library/installIdentity';
import { createProgressTracker } from './progress';

const ZIP_TYPE = { mimeType: 'application/zip', uti: 'public.zip-archive' };

/** The time keeps a backup made just before a restore from overwriting that day's earlier one. */
function createFileName(date) {
  const time = String(date.getHours() * 100 + date.getMinutes()).padStart(4, '0');
  return `tinkertray-backup-${formatLocalIsoDate(date)}-${time}.zip`;
}

function addTextEntry(zip, path, text) {
  return zip.addEntry(path, strToU8(text), { isCompressed: true });
}

async function writeTable(transaction, table, { zip, progress }) {
  const counts = { rowCount: 0, fileCount: 0 };
  await forEachJsonRowBatch(transaction, table, async (jsonRows) => {
    counts.rowCount += jsonRows.length;
    counts.fileCount += 1;
    const path = getDataFilePath(table.name, counts.fileCount);
    await addTextEntry(zip, path, `[\n${jsonRows.join(',\n')}\n]\n`);
    await progress.completeRows(jsonRows.length);
  });
  return counts;
}

/** One transaction keeps out other writes, so all tables show the same moment. */
function writeSnapshot(database, { zip, progress }) {
  return database.transaction(async (transaction) => {
    const photoPaths = await listPhotoPaths(transaction);
    progress.setTotal({
      rowCount: await countBackupRows(transaction),
      photoFileCount: photoPaths.flatMap(getPhotoFilePaths).length,
    });
    const tables = {};
    for (const table of BACKUP_TABLES) {
      tables[table.name] = await writeTable(transaction, table, { zip, progress });
    }
    return { tables, photoPaths };
  });
}

/** Returns the paths of the files that were written. A missing file is left out. */
async function writePhotoFiles(fileStore, photoPaths, { zip, progress }) {
  const writtenPaths = new Set();
  for (const path of photoPaths.flatMap(getPhotoFilePaths)) {
    if (await fileStore.hasFile(path)) {
      await zip.addEntry(path, await fileStore.readBytes(path), { isCompressed: false });
      writtenPaths.add(path);
    }
    await progress.completePhotoFile();
  }
  return writtenPaths;
}

/**
 * Writes everything but the install id to a zip file in the cache.
 *
 * @param {{ preferences: object } & import('./progress').TaskOptions} options
 * @returns {Promise<{ uri: string, createdAt: number, missingPhotoCount: number }>}
 */
export async function createBackup(services, { preferences, ...options }) {
  const { database, fileStore, config } = services;
  // A keychain that cannot be read must not stand between the user and a backup.
  const ownerId = await getOwnerId(services).catch(() => null);
  const createdAt = Date.now();
  const progress = createProgressTracker(options);
  return writeCacheFile(fileStore, createFileName(new Date(createdAt)), async (write) => {
    const zip = createZipWriter({ write, yieldControl: progress.yieldControl });
    const { tables, photoPaths } = await writeSnapshot(database, { zip, progress });
    const writtenPaths = await writePhotoFiles(fileStore, photoPaths, { zip, progress });
    const manifest = createManifest({
      createdAt,
      appVersion: config.appVersion,
      ownerId,
      tables,
      photoFiles: [...writtenPaths],
      preferences,
    });
    await addTextEntry(zip, MANIFEST_PATH, JSON.stringify(manifest, null, 2));
    await zip.finish();

    const missingPhotoCount = photoPaths.filter((path) => !writtenPaths.has(path)).length;
    return { createdAt, missingPhotoCount };
  });
}

/** Creates a backup and opens the share sheet with it. `title` names the sheet on Android. */
export async function shareBackup(services, { title, ...options }) {
  const backup = await createBackup(services, options);
  await services.shareSheet.shareFile(backup.uri, { ...ZIP_TYPE, title });
  return backup;
}
