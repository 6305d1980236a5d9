import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { deleteTemporaryFiles, prepareTemporaryFile } from './temporaryFiles';

function getDocument(path) {
  return new File(Paths.document, path);
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

function createWriter(file) {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle() {
    if (isOpen) {
      isOpen = false;
      handle.close();
    }
  }

  return {
    uri: file.uri,
    write: async (bytes) => handle.writeBytes(bytes),
    async close() {
      closeHandle();
      return file.uri;
    },
    async discard() {
      closeHandle();
      deleteIfPresent(file);
    },
  };
}

function createReader(file) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/**
 * Paths are relative to the documents directory, whose absolute location changes when iOS updates
 * the app.
 */
export function createFileStore() {
  deleteTemporaryFiles();

  return {
    getUri: (path) => getDocument(path).uri,
    async importFile(sourceUri, path) {
      const file = getDocument(path);
      createParentDirectory(file);
      await new File(sourceUri).copy(file, { overwrite: true });
    },
    readBytes: async (path) => getDocument(path).bytes(),
    async writeBytes(path, bytes) {
      const file = getDocument(path);
      createParentDirectory(file);
      file.write(bytes);
    },
    deleteFile: async (path) => deleteIfPresent(getDocument(path)),
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    hasFile: async (path) => getDocument(path).exists,
    // React Native's XMLHttpRequest streams a form part of this shape from disk.
    async getUploadPart(path) {
      const { uri, name } = getDocument(path);
      return { uri, name, type: 'image/jpeg' };
    },
    async downloadToCache(url, { signal } = {}) {
      const file = await File.downloadFileAsync(url, prepareTemporaryFile('download'), { signal });
      return file.uri;
    },
    createCacheFile: async (fileName) => createWriter(prepareTemporaryFile(fileName)),
    openReader: async (uri) => createReader(new File(uri)),
  };
}
