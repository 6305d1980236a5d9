import path from 'node:path';
import { expect } from 'vitest';
import { test } from './support/fixtures.js';

function ageUploads(storage, hours) {
  return storage.runQuery("update photos set expires_at = expires_at - $1 * interval '1 hour'", [
    hours,
  ]);
}

test('unsharing deletes the files of project and step photos', async ({ owner, storage }) => {
  const { cloudId } = await owner.createProject({
    photoUrls: [await owner.uploadPhoto()],
    steps: [{ order: 0, text: 'Solder', photoUrl: await owner.uploadPhoto() }],
  });

  await owner.delete(`/projects/${cloudId}`).expect(204);

  expect(await storage.listMediaFiles()).toEqual([]);
});

test('unsharing keeps a photo that another record uses', async ({ owner, storage }) => {
  const photoUrl = await owner.uploadPhoto();
  const { cloudId } = await owner.createProject({
    photoUrls: [photoUrl, await owner.uploadPhoto()],
  });
  const { thumbnailUrl } = await owner.createPart({ photoUrl });

  await owner.delete(`/projects/${cloudId}`).expect(204);

  expect((await storage.listMediaFiles()).sort()).toEqual([
    path.basename(thumbnailUrl),
    path.basename(photoUrl),
  ]);
});

test('concurrent deletions of its two records delete a photo', async ({ owner, storage }) => {
  const photoUrl = await owner.uploadPhoto();
  const project = await owner.createProject({ photoUrls: [photoUrl] });
  const part = await owner.createPart({ photoUrl });

  await Promise.all([
    owner.delete(`/projects/${project.cloudId}`).expect(204),
    owner.delete(`/parts/${part.cloudId}`).expect(204),
  ]);

  expect(await storage.listMediaFiles()).toEqual([]);
});

test('an update deletes only the photos that it drops', async ({ owner }) => {
  const [keptUrl, droppedUrl] = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  const { cloudId } = await owner.createProject({ photoUrls: [keptUrl, droppedUrl] });

  await owner.put(`/projects/${cloudId}`, { title: 'Clock', photoUrls: [keptUrl] }).expect(200);

  expect((await owner.get(keptUrl)).status).toBe(200);
  expect((await owner.get(droppedUrl)).status).toBe(404);
});

test('a refused update keeps the record and its photos', async ({ owner }) => {
  const photoUrl = await owner.uploadPhoto();
  const { cloudId } = await owner.createProject({ photoUrls: [photoUrl] });

  await owner
    .put(`/projects/${cloudId}`, { title: 'Clock', photoUrls: ['https://example.com/a.jpg'] })
    .expect(400);

  expect((await owner.get(`/projects/${cloudId}`)).body.photoUrls).toEqual([photoUrl]);
  expect((await owner.get(photoUrl)).status).toBe(200);
});

test('one photo may appear twice in a project', async ({ owner }) => {
  const photoUrl = await owner.uploadPhoto();

  const project = await owner.createProject({ photoUrls: [photoUrl, photoUrl] });

  expect(project.photoUrls).toEqual([photoUrl, photoUrl]);
});

test.for([
  [23, 2],
  [25, 0],
])(
  'sweeping an unused upload after %i hours leaves %i files',
  async ([hours, expectedFileCount], { server, storage, owner }) => {
    await owner.uploadPhoto();
    await ageUploads(storage, hours);

    await server.services.photoService.sweepExpiredPhotos();

    expect(await storage.listMediaFiles()).toHaveLength(expectedFileCount);
  },
);

test('the sweep keeps an old photo that a record uses', async ({ server, storage, owner }) => {
  const { photoUrl } = await owner.createPart({ photoUrl: await owner.uploadPhoto() });
  await ageUploads(storage, 25);

  await server.services.photoService.sweepExpiredPhotos();

  expect((await owner.get(photoUrl)).status).toBe(200);
});

test('an expired upload can no longer be attached', async ({ storage, owner }) => {
  const photoUrl = await owner.uploadPhoto();
  await ageUploads(storage, 25);

  const response = await owner.post('/parts', { partNumber: 'NE555P', photoUrl });

  expect(response.body.unknownPhotoUrls).toEqual([photoUrl]);
});
