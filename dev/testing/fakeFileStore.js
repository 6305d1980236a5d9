import { Buffer, File } from 'node:buffer';

const DOCUMENTS_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

/** An in-memory file system. The methods after `openReader` exist for tests only. */
export function createFakeFileStore() {
  const bytesByUri = new Map();
  let cacheEntryCount = 0;
  let isDiskFull = false;
  let downloadBytes = async (url) => {
    throw new Error(`no download handler is set for url "${url}"`);
  };

  const getUri = (path) => DOCUMENTS_URI + path;
  const listUris = (prefix) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));

  function createCacheUri(fileName) {
    cacheEntryCount += 1;
    return `${CACHE_URI}${cacheEntryCount}/${fileName}`;
  }

  function readUri(uri) {
    if (!bytesByUri.has(uri)) {
      throw new Error(`file "${uri}" does not exist`);
    }
    return bytesByUri.get(uri).slice();
  }

  function assertDiskHasSpace(uri) {
    if (isDiskFull) {
      throw new Error(`ENOSPC: no space left on device, writing "${uri}"`);
    }
  }

  function writeUri(uri, content) {
    assertDiskHasSpace(uri);
    bytesByUri.set(uri, new Uint8Array(Buffer.from(content)));
    return uri;
  }

  return {
    getUri,
    async importFile(sourceUri, path) {
      writeUri(getUri(path), readUri(sourceUri));
    },
    readBytes: async (path) => readUri(getUri(path)),
    async writeBytes(path, bytes) {
      writeUri(getUri(path), bytes);
    },
    async deleteFile(path) {
      bytesByUri.delete(getUri(path));
    },
    async listFiles(directory) {
      const prefix = getUri(`${directory}/`);
      return listUris(prefix)
        .map((uri) => uri.slice(prefix.length))
        .filter((name) => !name.includes('/'));
    },
    hasFile: async (path) => bytesByUri.has(getUri(path)),
    getUploadPart: async (path) =>
      new File([readUri(getUri(path))], 'photo.jpg', { type: 'image/jpeg' }),
    async downloadToCache(url, { signal } = {}) {
      const bytes = await downloadBytes(url);
      if (signal?.aborted) {
        throw Object.assign(new Error(`download of "${url}" was aborted`), { name: 'AbortError' });
      }
      return writeUri(createCacheUri('download'), bytes);
    },
    async createCacheFile(fileName) {
      const uri = writeUri(createCacheUri(fileName), '');
      const chunks = [];
      return {
        uri,
        async write(bytes) {
          assertDiskHasSpace(uri);
          chunks.push(Buffer.from(bytes));
        },
        close: async () => writeUri(uri, Buffer.concat(chunks)),
        async discard() {
          bytesByUri.delete(uri);
        },
      };
    },
    async openReader(uri) {
      const bytes = readUri(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },

    /** Stores `content` (a string or bytes) as a picker would, and returns its URI. */
    addCacheFile(fileName, content) {
      const uri = createCacheUri(fileName);
      bytesByUri.set(uri, new Uint8Array(Buffer.from(content)));
      return uri;
    },
    readUri,
    listCacheUris: () => listUris(CACHE_URI),
    setDiskFull(value) {
      isDiskFull = value;
    },
    /** `handler(url)` resolves to the response's bytes, or rejects. */
    setDownloadHandler(handler) {
      downloadBytes = handler;
    },
  };
}
