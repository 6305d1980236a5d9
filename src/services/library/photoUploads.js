import { API_ERRORS } from '../../api/errors';
import {
  deleteUploadedPhotos,
  getUploadedPhotoUrls,
  saveUploadedPhoto,
} from '../../database/uploadedPhotoRepository';
import { DomainError } from '../../domain/DomainError';

/** @typedef {(progress: { completedCount: number, totalCount: number }) => void} OnProgress */

/**
 * Uploads those of `photoPaths` that the server lacks, then sends the record that shows them. When
 * the server has since deleted some, it uploads those again and sends the record once more.
 *
 * @param {{ photoPaths: string[], onProgress?: OnProgress }} options
 * @param {(getPhotoUrl: (photoPath: string) => string) => Promise<object>} sendRecord
 */
export async function sendWithPhotos(services, { photoPaths, onProgress }, sendRecord) {
  async function uploadAndSend() {
    const urlsByPath = await uploadMissingPhotos(services, [...new Set(photoPaths)], onProgress);
    return sendRecord((photoPath) => urlsByPath.get(photoPath));
  }

  try {
    return await uploadAndSend();
  } catch (error) {
    if (error.code !== API_ERRORS.unknownPhotos) throw error;
    await deleteUploadedPhotos(services.database, error.details.photoUrls);
    return uploadAndSend();
  }
}

async function uploadMissingPhotos({ api, database, fileStore }, photoPaths, onProgress) {
  const urlsByPath = await getUploadedPhotoUrls(database, photoPaths);
  const reportProgress = () =>
    onProgress?.({ completedCount: urlsByPath.size, totalCount: photoPaths.length });

  reportProgress();
  // One at a time, so that each has the whole connection and the whole timeout.
  for (const photoPath of photoPaths.filter((path) => !urlsByPath.has(path))) {
    // The phone reports an unreadable file as a network failure.
    if (!(await fileStore.hasFile(photoPath))) {
      throw new DomainError('sharing.photoMissing', `file ${photoPath} does not exist`);
    }
    const { url } = await api.uploadPhoto(await fileStore.getUploadPart(photoPath));
    await saveUploadedPhoto(database, { photoPath, url });
    urlsByPath.set(photoPath, url);
    reportProgress();
  }
  return urlsByPath;
}
