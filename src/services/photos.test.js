import { createPart, openTestServices } from '../../dev/testing/inventory';
import { deleteParts } from './parts';
import { deleteOrphanedPhotos, storePhoto } from './photos';

let services;

beforeEach(async () => {
  services = await openTestServices();
});

const storeTestPhoto = () =>
  storePhoto(services, services.fileStore.addCacheFile('a.jpg', 'pixels'));
const listPhotoFiles = () => services.fileStore.listFiles('photos');

test('a photo is resized to 1600 px and its thumbnail to 400 px', async () => {
  await storeTestPhoto();

  expect(services.imageProcessor.resizeRequests.map((request) => request.maxEdge)).toEqual([
    1600, 400,
  ]);
});

test('a disk that fills between photo and thumbnail leaves no file', async () => {
  const { importFile, setDiskFull } = services.fileStore;
  services.fileStore.importFile = (...args) => importFile(...args).then(() => setDiskFull(true));

  await expect(storeTestPhoto()).rejects.toMatchObject({ code: 'photos.saveFailed' });

  expect(await listPhotoFiles()).toEqual([]);
});

test('deleting a part deletes its photo and thumbnail', async () => {
  const partId = await createPart(services.database, { photoPath: await storeTestPhoto() });

  await deleteParts(services, [partId]);

  expect(await listPhotoFiles()).toEqual([]);
});

test('deleting a part keeps a photo that its duplicate uses', async () => {
  const photoPath = await storeTestPhoto();
  const partId = await createPart(services.database, { photoPath });
  await createPart(services.database, { photoPath });

  await deleteParts(services, [partId]);

  expect(await listPhotoFiles()).toHaveLength(2);
});

test('only orphaned photos are deleted at the start', async () => {
  const photoPath = await storeTestPhoto();
  await createPart(services.database, { photoPath });
  await storeTestPhoto();

  await deleteOrphanedPhotos(services);

  expect(await listPhotoFiles()).toEqual([
    photoPath.slice(7),
    photoPath.slice(7, -4) + '.thumbnail.jpg',
  ]);
});
