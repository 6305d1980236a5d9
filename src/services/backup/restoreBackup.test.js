import { strToU8 } from 'fflate';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createBackupBytes,
  dumpInstall,
  editBackup,
  inspectBytes,
  openSeededInstall,
  restoreBytes,
} from '../../../dev/testing/backup';
import { listImportedParts } from '../../../dev/testing/importCsv';
import { getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { readPhoto } from '../../../dev/testing/photos';
import { listParts } from '../../database/inventory/partListRepository';
import { getPart } from '../../database/inventory/partRepository';
import { listProjects } from '../../database/projects/projectListRepository';
import { getProject } from '../../database/projects/projectRepository';
import { markLocal, markShared } from '../../database/projects/shareRepository';
import { undoImport } from '../import/undoImport';
import { getOwnerId } from '../library/installIdentity';
import { deleteProject } from '../projects';

const readFixture = (name) => readFileSync(path.join(__dirname, '../../../dev/fixtures', name));

test("a restore replaces the phone's rows and photos with the backup's", async () => {
  const source = await openSeededInstall('A');
  const { services } = await openSeededInstall('B');

  await restoreBytes(services, await createBackupBytes(source.services));

  expect(await dumpInstall(services)).toEqual(await dumpInstall(source.services));
});

test('a restore on the same phone keeps its photos', async () => {
  const { services } = await openSeededInstall('A');
  const expectedDump = await dumpInstall(services);

  await restoreBytes(services, await createBackupBytes(services));

  expect(await dumpInstall(services)).toEqual(expectedDump);
});

test('a photo whose file on the phone differs is restored under a new path', async () => {
  const { services, partId, photoPath } = await openSeededInstall('A');
  const bytes = await createBackupBytes(services);
  await services.fileStore.writeBytes(photoPath, strToU8('damaged'));

  await restoreBytes(services, bytes);

  const part = await getPart(services.database, partId);
  expect(await readPhoto(services, part.photoPath)).toBe('A part photo');
  expect(await services.fileStore.listFiles('photos')).toHaveLength(6);
});

test("a restore saves the backup's preferences and date", async () => {
  const { services } = await openSeededInstall('A');
  const bytes = await createBackupBytes(services, { preferences: { appearance: 'dark' } });
  const { createdAt } = await inspectBytes(services, bytes);
  const savePreferences = jest.fn();

  await restoreBytes(services, bytes, { savePreferences });

  expect(savePreferences.mock.calls).toEqual([[{ appearance: 'dark', lastBackupAt: createdAt }]]);
});

test('a restored import can be undone', async () => {
  const services = await openTestServices();
  await restoreBytes(services, await createBackupBytes((await openSeededInstall('A')).services));
  const { id } = await services.database.getFirst('SELECT operation_id AS id FROM import_record');

  await undoImport(services.database, id);

  expect(await listImportedParts(services.database)).toMatchObject([{ partNumber: 'A-555' }]);
});

test.each([
  ['a top directory', (filePath) => `Sicherung März/${filePath}`],
  ['a leading dot', (filePath) => `./${filePath}`],
  ['backslashes', (filePath) => filePath.replaceAll('/', '\\')],
])("a backup zipped again with %s and the desktop's own files restores", async (_, convertPath) => {
  const source = await openSeededInstall('A');
  const services = await openTestServices();
  const bytes = editBackup(await createBackupBytes(source.services), (files) => ({
    '__MACOSX/._manifest.json': strToU8('resource fork'),
    [convertPath('photos/Thumbs.db')]: strToU8('thumbnails'),
    ...Object.fromEntries(
      Object.entries(files)
        .reverse()
        .map(([filePath, content]) => [convertPath(filePath), content]),
    ),
  }));

  await restoreBytes(services, bytes);

  expect(await dumpInstall(services)).toEqual(await dumpInstall(source.services));
});

describe('shares', () => {
  async function backUpShare({ shareState, cloudId }) {
    const { services, projectId } = await openSeededInstall('A');
    await services.database.run(
      'UPDATE project SET share_state = ?, cloud_id = ?, cloud_owner_id = ?',
      [shareState, cloudId, cloudId && (await getOwnerId(services))],
    );
    return { services, projectId, bytes: await createBackupBytes(services) };
  }

  test.each([
    ['shared', 'cloud-1', 'shared'],
    ['publishing', 'cloud-1', 'failed'],
    ['failed', null, 'failed'],
  ])(
    '%s with cloud id %s is %s on the same install',
    async (shareState, cloudId, expectedState) => {
      const { services, projectId, bytes } = await backUpShare({ shareState, cloudId });

      await restoreBytes(services, bytes);

      expect(await getProject(services.database, projectId)).toMatchObject({
        shareState: expectedState,
        cloudId,
      });
    },
  );

  test.each([
    ['shared', 'cloud-1'],
    ['publishing', 'cloud-1'],
    ['failed', null],
  ])('%s with cloud id %s is local on another install', async (shareState, cloudId) => {
    const { projectId, bytes } = await backUpShare({ shareState, cloudId });
    const services = await openTestServices();

    await restoreBytes(services, bytes);

    expect(await getProject(services.database, projectId)).toMatchObject({
      shareState: 'local',
      cloudId: null,
      cloudOwnerId: null,
    });
  });

  test('a project that was shared after the backup stays shared', async () => {
    const { services, projectId, bytes } = await backUpShare({
      shareState: 'local',
      cloudId: null,
    });
    const ownerId = await getOwnerId(services);
    await markShared(services.database, {
      projectId,
      cloudId: 'cloud-2',
      ownerId,
      contentHash: 'a1',
    });

    await restoreBytes(services, bytes);

    expect(await getProject(services.database, projectId)).toMatchObject({
      shareState: 'shared',
      cloudId: 'cloud-2',
      sharedContentHash: 'a1',
    });
  });

  test('a project that was unshared after the backup stays local', async () => {
    const { services, projectId, bytes } = await backUpShare({
      shareState: 'shared',
      cloudId: 'cloud-1',
    });
    await markLocal(services.database, { projectId });

    await restoreBytes(services, bytes);

    expect((await getProject(services.database, projectId)).shareState).toBe('local');
  });

  test('a project that was deleted after the backup comes back with its share', async () => {
    const { services, projectId, bytes } = await backUpShare({
      shareState: 'shared',
      cloudId: 'cloud-1',
    });
    await deleteProject(services, projectId);

    await restoreBytes(services, bytes);

    expect((await getProject(services.database, projectId)).cloudId).toBe('cloud-1');
  });

  test('inspecting counts the shares that will become local', async () => {
    const { bytes } = await backUpShare({ shareState: 'shared', cloudId: 'cloud-1' });

    expect((await inspectBytes(await openTestServices(), bytes)).foreignShareCount).toBe(1);
  });
});

// Users hold files like these, so they are never regenerated.
test.each(['backup-v1.zip', 'backup-v1-rezipped.zip'])('%s restores', async (fileName) => {
  const services = await openTestServices();
  const { database } = services;

  await restoreBytes(services, readFixture(fileName));

  const { items: resistors } = await listParts(database, { filter: { searchText: '4k7' } });
  const { items: projects } = await listProjects(database);
  const project = await getProject(database, projects[0].id);
  expect(resistors).toMatchObject([{ partNumber: 'A-R1', totalQuantity: 100 }]);
  expect(project).toMatchObject({ title: 'A synth', steps: [{ text: 'Solder' }] });
  expect(await getStockByBinName(database, project.lines[0].partId)).toEqual({
    A1: 3,
    'A drawer': 3,
  });
  expect(await readPhoto(services, project.photoPaths[0])).toBe('A cover photo');
});
