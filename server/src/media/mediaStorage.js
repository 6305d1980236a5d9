import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files under `rootDirectory`, spread over 256 subdirectories by their first two characters. */
export function createMediaStorage(rootDirectory) {
  function getRelativePath(fileName) {
    return path.join(fileName.slice(0, 2), fileName);
  }

  async function saveFile(fileName, bytes) {
    const filePath = path.join(rootDirectory, getRelativePath(fileName));
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, bytes, { flush: true });
  }

  async function deleteFile(fileName) {
    await rm(path.join(rootDirectory, getRelativePath(fileName)), { force: true });
  }

  return { rootDirectory, getRelativePath, saveFile, deleteFile };
}
