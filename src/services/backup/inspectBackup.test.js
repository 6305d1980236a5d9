import { strToU8, zipSync } from 'fflate';

import {
  createBackupBytes,
  dumpInstall,
  editBackup,
  editBackupJson,
  inspectBytes,
  openSeededInstall,
  restoreBytes,
} from '../../../dev/testing/backup';
import { EXCLUDED_TABLES } from '../../database/backupRepository';
import { BACKUP_TABLES } from '../../domain/backup/tables';
import { inspectBackup } from './inspectBackup';

const PARTS_PATH = 'data/part/1.json';

function replaceText(bytes, text, replacement) {
  const buffer = Buffer.from(bytes);
  buffer.write(replacement, buffer.indexOf(text));
  return buffer;
}

const addFile = (path, content) => (bytes) =>
  editBackup(bytes, (files) => ({ ...files, [path]: content }));
const removeFile = (pattern) => (bytes) =>
  editBackup(bytes, (files) => {
    delete files[Object.keys(files).find((path) => pattern.test(path))];
  });
const editJson = (path, editValue) => (bytes) => editBackupJson(bytes, path, editValue);
const editManifest = (changes) =>
  editJson('manifest.json', (manifest) => Object.assign(manifest, changes));
const editFirstRow = (path, changes) => editJson(path, (rows) => Object.assign(rows[0], changes));

const REFUSED_FILES = [
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a CSV file', 'foreign', () => strToU8('MPN,Qty\nR-100,5\n'.repeat(10))],
  ['a zip file without a manifest', 'foreign', () => zipSync({ 'a.txt': strToU8('a') })],
  ["another app's manifest", 'foreign', editManifest({ format: 'other' })],
  ['a newer version', 'newer', editManifest({ version: 2, tables: 'changed' })],
  ['the first half of a backup', 'truncated', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['a backup without its last byte', 'truncated', (bytes) => bytes.slice(0, -1)],
  ['a changed byte in a photo', 'damaged', (bytes) => replaceText(bytes, 'A step photo', 'X')],
  ['a removed photo', 'damaged', removeFile(/\.jpg$/)],
  ['a removed data file', 'damaged', removeFile(/project_line/)],
  ['a removed row', 'damaged', editJson('data/stock_movement/1.json', (rows) => rows.pop())],
  ['a data file that is not JSON', 'damaged', addFile(PARTS_PATH, strToU8('[{'))],
  ['a field of the wrong type', 'damaged', editFirstRow(PARTS_PATH, { brand: 5 })],
  ['an unknown category', 'damaged', editFirstRow(PARTS_PATH, { categoryId: 'unknown' })],
  ['a negative quantity', 'damaged', editFirstRow('data/stock_entry/1.json', { quantity: -1 })],
  ['an entry of 33 MB', 'oversizedEntry', addFile(PARTS_PATH, new Uint8Array(33 * 1024 * 1024))],
  ['an entry in a parent directory', 'unsafePath', addFile('photos/../a.jpg', strToU8('a'))],
  ['a parent directory after a backslash', 'unsafePath', addFile('photos\\..\\a', strToU8('a'))],
  ['an entry with an absolute path', 'unsafePath', addFile('/photos/a.jpg', strToU8('a'))],
  ['a listed photo in another directory', 'unsafePath', editManifest({ photoFiles: [PARTS_PATH] })],
  [
    "a part's photo in another directory",
    'unsafePath',
    editFirstRow(PARTS_PATH, { photoPath: 'photos/../SQLite/a.jpg' }),
  ],
];

describe.each([
  ['inspecting', inspectBytes],
  ['restoring', restoreBytes],
])('%s', (_, readBytes) => {
  test.each(REFUSED_FILES)(
    '%s is refused as %s and changes nothing',
    async (_, code, editBytes) => {
      const bytes = editBytes(await createBackupBytes((await openSeededInstall('A')).services));
      const { services } = await openSeededInstall('B');
      const expectedDump = await dumpInstall(services);

      await expect(readBytes(services, bytes)).rejects.toMatchObject({ code: `backup.${code}` });

      expect(await dumpInstall(services)).toEqual(expectedDump);
    },
  );
});

test('inspecting says what a backup holds', async () => {
  const { services } = await openSeededInstall('A');

  expect(await inspectBytes(services, await createBackupBytes(services))).toEqual({
    createdAt: expect.any(Number),
    counts: { partCount: 2, binCount: 3, categoryCount: 1, projectCount: 1, photoCount: 3 },
    foreignShareCount: 0,
    missingPhotoCount: 0,
  });
});

test('inspecting a valid backup changes nothing', async () => {
  const bytes = await createBackupBytes((await openSeededInstall('A')).services);
  const { services } = await openSeededInstall('B');
  const expectedDump = await dumpInstall(services);

  await inspectBytes(services, bytes);

  expect(await dumpInstall(services)).toEqual(expectedDump);
});

test('a full disk is not reported as a damaged file', async () => {
  const { services } = await openSeededInstall('A');
  const bytes = await createBackupBytes(services);
  const deletionCount = BACKUP_TABLES.length + EXCLUDED_TABLES.length;
  services.sqlite.failAtWrite(deletionCount + 1);

  await expect(inspectBytes(services, bytes)).rejects.toThrow(/^database or disk is full$/);
});

test('a file that no longer exists is refused as unreadable', async () => {
  const { services } = await openSeededInstall('A');

  await expect(inspectBackup(services, { uri: 'file:///cache/gone.zip' })).rejects.toMatchObject({
    code: 'backup.unreadable',
  });
});
