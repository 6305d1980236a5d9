import { basename } from 'node:path';

import { createPart, openTestServices } from '../../dev/testing/inventory';
import { createPhoto } from '../../dev/testing/photos';
import { deleteParts } from './parts';
import { deleteOrphanedPhotos } from './photos';

let services;

beforeEach(async () => {
  services = await openTestServices();
});

const listPhotoFiles = () => services.fileStore.listFiles('photos');

test('a photo is resized to 1600 px and its thumbnail to 400 px', async () => {
  await createPhoto(services);

  expect(services.imageProcessor.resizeRequests.map((request) => request.maxEdge)).toEqual([
    1600, 400,
  ]);
});

test('a disk that fills between photo and thumbnail leaves no file', async () => {
  const { importFile, setDiskFull } = services.fileStore;
  services.fileStore.importFile = (...args) => importFile(...args).then(() => setDiskFull(true));

  await expect(createPhoto(services)).rejects.toMatchObject({ code: 'photos.saveFailed' });

  expect(await listPhotoFiles()).toEqual([]);
});

test('deleting a part deletes its photo and thumbnail', async () => {
  const partId = await createPart(services.database, { photoPath: await createPhoto(services) });

  await deleteParts(services, [partId]);

  expect(await listPhotoFiles()).toEqual([]);
});

test('deleting a part keeps a photo that its duplicate uses', async () => {
  const photoPath = await createPhoto(services);
  const partId = await createPart(services.database, { photoPath });
  await createPart(services.database, { photoPath });

  await deleteParts(services, [partId]);

  expect(await listPhotoFiles()).toHaveLength(2);
});

test('only orphaned photos are deleted at the start', async () => {
  const photoPath = await createPhoto(services);
  await createPart(services.database, { photoPath });
  await createPhoto(services);

  await deleteOrphanedPhotos(services);

  expect(await listPhotoFiles()).toEqual([
    basename(photoPath),
    basename(photoPath).replace('.jpg', '.thumbnail.jpg'),
  ]);
});
