import { File, Paths } from 'expo-file-system';

import { createFileStore } from './fileStore';

// expo-file-system ships an in-memory mock of its native module, which jest-expo installs.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

async function writeCacheFile(fileStore, chunks) {
  const cacheFile = await fileStore.createCacheFile('backup.zip');
  for (const chunk of chunks) {
    await cacheFile.write(new Uint8Array(chunk));
  }
  return cacheFile.close();
}

test('writeBytes creates missing parent directories', async () => {
  const fileStore = createFileStore();

  await fileStore.writeBytes('written/nested/a.jpg', new Uint8Array([1, 2]));

  expect([...(await fileStore.readBytes('written/nested/a.jpg'))]).toEqual([1, 2]);
});

test('importFile copies a picked file into the documents directory', async () => {
  const fileStore = createFileStore();
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write(new Uint8Array([7]));

  await fileStore.importFile(pickedFile.uri, 'imported/a.jpg');

  expect([...(await fileStore.readBytes('imported/a.jpg'))]).toEqual([7]);
});

test('deleting a missing file is not an error', async () => {
  await expect(createFileStore().deleteFile('missing/a.jpg')).resolves.toBeUndefined();
});

test('a missing directory lists as empty', async () => {
  expect(await createFileStore().listFiles('missing')).toEqual([]);
});

test('listFiles omits subdirectories', async () => {
  const fileStore = createFileStore();
  await fileStore.writeBytes('listed/a.jpg', new Uint8Array([1]));
  await fileStore.writeBytes('listed/nested/b.jpg', new Uint8Array([1]));

  expect(await fileStore.listFiles('listed')).toEqual(['a.jpg']);
});

test('a reader returns a range that spans two written chunks', async () => {
  const fileStore = createFileStore();
  const uri = await writeCacheFile(fileStore, [
    [1, 2],
    [3, 4],
  ]);

  const reader = await fileStore.openReader(uri);

  expect([...(await reader.read(1, 2))]).toEqual([2, 3]);
});

test('a cache file can be discarded after it is closed', async () => {
  const cacheFile = await createFileStore().createCacheFile('backup.zip');
  await cacheFile.close();

  await cacheFile.discard();

  expect(new File(cacheFile.uri).exists).toBe(false);
});

test('a second cache file with the same name leaves the first in place', async () => {
  const fileStore = createFileStore();
  const firstUri = await writeCacheFile(fileStore, [[1]]);

  await writeCacheFile(fileStore, [[2]]);

  expect([...(await new File(firstUri).bytes())]).toEqual([1]);
});

test('cache files of an earlier launch are removed', async () => {
  const staleUri = await writeCacheFile(createFileStore(), [[1]]);

  await writeCacheFile(createFileStore(), [[2]]);

  expect(new File(staleUri).exists).toBe(false);
});

test.each(['DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
  'files that an earlier launch left in %s are removed',
  (directoryName) => {
    const staleFile = new File(Paths.cache, directoryName, 'stale.jpg');
    staleFile.create({ intermediates: true });

    createFileStore();

    expect(staleFile.exists).toBe(false);
  },
);

test('an upload part has the shape that XMLHttpRequest streams from disk', async () => {
  const fileStore = createFileStore();

  expect(await fileStore.getUploadPart('photos/a.jpg')).toEqual({
    uri: fileStore.getUri('photos/a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
