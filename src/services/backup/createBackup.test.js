import { strFromU8, unzipSync } from 'fflate';

import {
  createBackupBytes,
  dumpInstall,
  inspectBytes,
  openSeededInstall,
  restoreBytes,
} from '../../../dev/testing/backup';
import { importCsv } from '../../../dev/testing/importCsv';
import { getBinId, getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { adjustStock } from '../../database/stock/stockOperations';
import { getInstallId } from '../library/installIdentity';
import { createBackup, shareBackup } from './createBackup';

test('the share sheet receives one dated zip file', async () => {
  const { services } = await openSeededInstall('A');

  await shareBackup(services, { preferences: {}, title: 'Save' });

  expect(services.shareSheet.sharedFiles).toMatchObject([
    {
      name: expect.stringMatching(/^tinkertray-backup-\d{4}-\d\d-\d\d-\d{4}\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

test('no file of a backup holds the install id', async () => {
  const { services } = await openSeededInstall('A');
  const installId = await getInstallId(services);

  const files = unzipSync(await createBackupBytes(services));

  expect(
    Object.values(files)
      .map((bytes) => strFromU8(bytes))
      .join(),
  ).not.toContain(installId);
});

test('an unreadable keychain does not stop a backup', async () => {
  const secureStorage = { getItem: () => Promise.reject(new Error('keychain is locked')) };
  const services = await openTestServices({ secureStorage });

  expect(Object.keys(unzipSync(await createBackupBytes(services)))).toEqual(['manifest.json']);
});

test('a missing photo file is counted and does not stop a backup', async () => {
  const { services, photoPath } = await openSeededInstall('A');
  await services.fileStore.deleteFile(photoPath);

  const { uri, missingPhotoCount } = await createBackup(services, { preferences: {} });

  expect(missingPhotoCount).toBe(1);
  expect(await inspectBytes(services, services.fileStore.readUri(uri))).toMatchObject({
    counts: { partCount: 2, photoCount: 2 },
    missingPhotoCount: 1,
  });
});

test('a stock change made while a backup runs is not partly in it', async () => {
  const { services, partId } = await openSeededInstall('A');
  const binId = await getBinId(services.database, 'A1');
  const expectedDump = await dumpInstall(services);
  const target = await openTestServices();

  const bytes = await createBackupBytes(services, {
    onProgress: () => adjustStock(services.database, { partId, binId, delta: 1 }),
  });
  await restoreBytes(target, bytes);

  expect((await getStockByBinName(services.database, partId)).A1).toBeGreaterThan(5);
  expect(await dumpInstall(target)).toEqual(expectedDump);
});

test('tables that span several files are restored whole and in order', async () => {
  const services = await openTestServices();
  const rows = Array.from({ length: 1_001 }, (_, index) => `P${index},Bin ${index % 250},${index}`);
  await importCsv(services, ['MPN,Bin,Qty', ...rows].join('\n'));
  const target = await openTestServices();

  await restoreBytes(target, await createBackupBytes(services));

  expect(await dumpInstall(target)).toEqual(await dumpInstall(services));
});

test('each photo is written out before the next one is read', async () => {
  const { services } = await openSeededInstall('A');
  const { readBytes, createCacheFile } = services.fileStore;
  const events = [];
  services.fileStore.readBytes = (path) => {
    events.push('read');
    return readBytes(path);
  };
  services.fileStore.createCacheFile = async (fileName) => ({
    ...(await createCacheFile(fileName)),
    write: async () => events.push('write'),
  });

  await createBackup(services, { preferences: {} });

  expect(events.join(' ')).toMatch(/(read write ){6}/);
});

test('progress rises to 1', async () => {
  const { services } = await openSeededInstall('A');
  const values = [];

  await createBackupBytes(services, { onProgress: (progress) => values.push(progress) });

  expect(values).toEqual([...new Set(values)].sort((first, second) => first - second));
  expect(values.at(-1)).toBe(1);
});

test('a disk that fills up leaves no partial file and shares nothing', async () => {
  const { services } = await openSeededInstall('A');
  const expectedUris = services.fileStore.listCacheUris();
  const onProgress = () => services.fileStore.setDiskFull(true);

  await expect(shareBackup(services, { preferences: {}, onProgress })).rejects.toThrow('ENOSPC');

  expect(services.fileStore.listCacheUris()).toEqual(expectedUris);
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('aborting the signal cancels a backup', async () => {
  const { services } = await openSeededInstall('A');
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createBackupBytes(services, options)).rejects.toMatchObject({
    code: 'backup.canceled',
  });
});
