import { utf8toString } from '@exodus/bytes/utf8.js';

import { DomainError } from '../DomainError';
import {
  assertPhotoFilePath,
  createUnsafePathError,
  getDataFilePath,
  MANIFEST_PATH,
  parseManifest,
  parseOrThrowDamaged,
} from './manifest';
import { readZipDirectory } from './zipDirectory';
import { readZipEntry } from './zipEntry';
import { createDamagedError } from './zipFormat';

/** An absolute path, a drive letter, or a `..` segment. */
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/**
 * Returns the entries by their path relative to the manifest. A desktop tool that zips an unzipped
 * backup may add a top directory, backslashes and files of its own, which are never read.
 */
function indexEntries(entries) {
  const paths = entries.map((entry) => entry.path.replaceAll('\\', '/'));
  const escapingPath = paths.find((path) => ESCAPING_PATH_PATTERN.test(path));
  if (escapingPath) throw createUnsafePathError(escapingPath);

  const manifestPaths = paths.filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPaths.length !== 1) {
    throw new DomainError('backup.foreign', `expected 1 manifest, got ${manifestPaths.length}`);
  }
  const rootPath = manifestPaths[0].slice(0, -MANIFEST_PATH.length);

  const entriesByPath = new Map();
  paths.forEach((path, index) => {
    if (path.startsWith(rootPath)) entriesByPath.set(path.slice(rootPath.length), entries[index]);
  });
  return entriesByPath;
}

/**
 * Reads a backup's directory and manifest. Every other file is validated when it is read.
 *
 * @param {import('./zipDirectory').Reader} reader
 * @param {() => Promise<void>} yieldControl Awaited between slices of work.
 */
export async function openBackup(reader, yieldControl) {
  const entriesByPath = indexEntries(await readZipDirectory(reader, yieldControl));

  /** @returns {import('./zipDirectory').ZipEntry} */
  function getEntry(path) {
    if (!entriesByPath.has(path)) throw createDamagedError(`${path} is missing`);
    return entriesByPath.get(path);
  }

  const readFile = (path) => readZipEntry(reader, getEntry(path), yieldControl);

  async function readJsonFile(path) {
    const bytes = await readFile(path);
    try {
      return JSON.parse(utf8toString(bytes));
    } catch (error) {
      throw createDamagedError(`${path} is not JSON: ${error.message}`);
    }
  }

  const manifest = parseManifest(await readJsonFile(MANIFEST_PATH));

  /** Awaits `visitRows` with the rows of each of the table's files, in order. */
  async function forEachRowBatch(table, visitRows) {
    // A backup from before a table was added does not list it.
    const { rowCount = 0, fileCount = 0 } = manifest.tables[table.name] ?? {};
    let readRowCount = 0;
    for (let fileNumber = 1; fileNumber <= fileCount; fileNumber += 1) {
      const path = getDataFilePath(table.name, fileNumber);
      const rows = parseOrThrowDamaged(table.rowsSchema, await readJsonFile(path), path);
      for (const { photoPath = null } of rows) {
        if (photoPath !== null) assertPhotoFilePath(photoPath);
      }
      readRowCount += rows.length;
      await yieldControl();
      await visitRows(rows);
    }
    if (readRowCount !== rowCount) {
      throw createDamagedError(`${table.name} must have ${rowCount} rows, got ${readRowCount}`);
    }
  }

  return { manifest, getEntry, readFile, forEachRowBatch };
}
