import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { saveProject } from '../../src/database/projects/projectRepository';
import { PHOTO_DIRECTORY } from '../../src/domain/photoPath';
import { createBackup } from '../../src/services/backup/createBackup';
import { inspectBackup } from '../../src/services/backup/inspectBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { importCsv } from './importCsv';
import { createPart, openTestServices } from './inventory';
import { createPhoto } from './photos';

/** An install with parts, an import, a project and three photos, all named after `name`. */
export async function openSeededInstall(name) {
  const services = await openTestServices();
  const photoPath = await createPhoto(services, `${name} part photo`);
  const partId = await createPart(services.database, {
    partNumber: `${name}-555`,
    category: `${name} timers`,
    photoPath,
    stock: { A1: 5, [`${name} drawer`]: 3 },
  });
  await importCsv(services, `MPN,Description,Qty\n${name}-R1,4.7 kΩ resistor,100`);
  const projectId = await saveProject(services.database, {
    title: `${name} synth`,
    photoPaths: [await createPhoto(services, `${name} cover photo`)],
    steps: [{ text: 'Solder', photoPath: await createPhoto(services, `${name} step photo`) }],
    lines: [
      { partId, requiredQty: 2 },
      { description: 'Speaker', requiredQty: 1 },
    ],
  });
  return { services, partId, projectId, photoPath };
}

export async function createBackupBytes(services, options) {
  const { uri } = await createBackup(services, { preferences: {}, ...options });
  return services.fileStore.readUri(uri);
}

export function inspectBytes(services, bytes) {
  return inspectBackup(services, { uri: services.fileStore.addCacheFile('backup.zip', bytes) });
}

export function restoreBytes(services, bytes, options) {
  const uri = services.fileStore.addCacheFile('backup.zip', bytes);
  return restoreBackup(services, { uri, savePreferences: async () => {}, ...options });
}

/** Unzips `bytes`, lets `editFiles` change or replace the files by path, and zips them again. */
export function editBackup(bytes, editFiles) {
  const files = unzipSync(bytes);
  return zipSync(editFiles(files) ?? files);
}

/** Like `editBackup`, for the parsed content of one JSON file. */
export function editBackupJson(bytes, path, editValue) {
  return editBackup(bytes, (files) => {
    const value = JSON.parse(strFromU8(files[path]));
    editValue(value);
    files[path] = strToU8(JSON.stringify(value));
  });
}

export async function listTableNames(database) {
  const tables = await database.getAll(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  return tables.map((table) => table.name);
}

/** Every column of every table in storage order, and every photo file's content. */
export async function dumpInstall({ database, fileStore }) {
  const tables = {};
  for (const name of await listTableNames(database)) {
    tables[name] = await database.getAll(`SELECT * FROM ${name} NOT INDEXED`);
  }
  const files = {};
  for (const name of await fileStore.listFiles(PHOTO_DIRECTORY)) {
    files[name] = strFromU8(await fileStore.readBytes(`${PHOTO_DIRECTORY}/${name}`), true);
  }
  return { tables, files };
}
