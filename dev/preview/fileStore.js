import { createStore, del, entries, set } from 'idb-keyval';

const MISSING_FILE_URI = 'data:,';

async function fetchBlob(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`GET ${url} responded with status ${response.status}`);
  }
  return response.blob();
}

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/**
 * Keeps documents in IndexedDB and cache files in memory. `getUri` is synchronous, so every
 * document gets an object URL at start.
 */
export async function createFileStore() {
  const store = createStore('tinkertray-files', 'documents');
  const urisByPath = new Map(
    (await entries(store)).map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );
  const cacheChunksByUri = new Map();

  async function readUri(uri) {
    return cacheChunksByUri.has(uri) ? new Blob(cacheChunksByUri.get(uri)) : fetchBlob(uri);
  }

  async function readDocument(path) {
    if (!urisByPath.has(path)) {
      throw new Error(`file "${path}" does not exist`);
    }
    return readUri(urisByPath.get(path));
  }

  async function writeDocument(path, content) {
    const blob = new Blob([content], { type: path.endsWith('.jpg') ? 'image/jpeg' : '' });
    await set(path, blob, store);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    importFile: async (sourceUri, path) => writeDocument(path, await readUri(sourceUri)),
    readBytes: async (path) => readBlobBytes(await readDocument(path)),
    writeBytes: writeDocument,
    async deleteFile(path) {
      await del(path, store);
      urisByPath.delete(path);
    },
    async listFiles(directory) {
      return [...urisByPath.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/'));
    },
    hasFile: async (path) => urisByPath.has(path),
    getUploadPart: async (path) =>
      new File([await readDocument(path)], 'photo.jpg', { type: 'image/jpeg' }),
    downloadToCache: async (url, { signal } = {}) =>
      URL.createObjectURL(await fetchBlob(url, { signal })),
    async createCacheFile(fileName) {
      const uri = `cache://${crypto.randomUUID()}/${fileName}`;
      const chunks = [];
      cacheChunksByUri.set(uri, chunks);
      return {
        uri,
        async write(bytes) {
          chunks.push(new Blob([bytes]));
        },
        close: async () => uri,
        async discard() {
          cacheChunksByUri.delete(uri);
        },
      };
    },
    async openReader(uri) {
      const blob = await readUri(uri);
      return {
        size: blob.size,
        read: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
        close() {},
      };
    },
    /** For the other preview services: resolves any URI that this store issued to a Blob. */
    readUri,
  };
}
