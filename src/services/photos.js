import { MAX_PHOTO_EDGE, MAX_THUMBNAIL_EDGE } from '../constants/limits';
import { findUnusedPhotoPaths } from '../database/photoRepository';
import { DomainError } from '../domain/DomainError';
import {
  createPhotoPath,
  getPhotoFilePaths,
  getPhotoPathOfFile,
  getThumbnailPath,
  PHOTO_DIRECTORY,
} from '../domain/photoPath';
import { createThrottledYield } from './yieldToEventLoop';

const JPEG_QUALITY = 0.8;

/**
 * Stores an image as an upright JPEG without metadata, with a thumbnail.
 *
 * @returns {Promise<string>} The photo's path, relative to the file store.
 */
export async function storePhoto({ imageProcessor, fileStore, crypto }, sourceUri) {
  const photoPath = createPhotoPath(crypto.createUuid());
  const resizeImage = (uri, maxEdge) =>
    imageProcessor.resizeToJpeg(uri, { maxEdge, quality: JPEG_QUALITY });
  try {
    const photoUri = await resizeImage(sourceUri, MAX_PHOTO_EDGE);
    const thumbnailUri = await resizeImage(photoUri, MAX_THUMBNAIL_EDGE);
    await fileStore.importFile(photoUri, photoPath);
    await fileStore.importFile(thumbnailUri, getThumbnailPath(photoPath));
    return photoPath;
  } catch (error) {
    await deletePhotoFiles(fileStore, photoPath);
    throw new DomainError('photos.saveFailed', `storing ${photoPath} failed: ${error.message}`);
  }
}

/**
 * Deletes the files of those photos that no row uses. Call it after the commit. It never rejects:
 * the user's change is already saved, and `deleteOrphanedPhotos` retries at the next start.
 *
 * @param {(string | null)[]} photoPaths
 */
export async function deleteUnusedPhotos({ database, fileStore }, photoPaths) {
  const uniquePaths = [...new Set(photoPaths.filter(Boolean))];
  const unusedPaths = await findUnusedPhotoPaths(database, uniquePaths).catch(() => []);
  const yieldControl = createThrottledYield();
  for (const photoPath of unusedPaths) {
    await deletePhotoFiles(fileStore, photoPath);
    await yieldControl();
  }
}

/** Deletes what a killed app left behind. Only safe at the start, when no form holds a draft. */
export async function deleteOrphanedPhotos(services) {
  const fileNames = await services.fileStore.listFiles(PHOTO_DIRECTORY);
  await deleteUnusedPhotos(services, fileNames.map(getPhotoPathOfFile));
}

async function deletePhotoFiles(fileStore, photoPath) {
  await Promise.allSettled(getPhotoFilePaths(photoPath).map((path) => fileStore.deleteFile(path)));
}
