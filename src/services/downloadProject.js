import { loadPartIndex } from '../database/partRepository';
import { saveProject } from '../database/projectRepository';
import { matchCloudLines, normalizeCloudProject } from '../domain/cloudContent';
import { DomainError } from '../domain/DomainError';
import { downloadPhoto } from './photoDownloads';
import { deleteUnusedPhotos } from './photos';

/**
 * Copies a cloud project and its photos into a new local project, all or nothing.
 *
 * @param {object} options
 * @param {string} options.cloudId
 * @param {string} options.fallbackTitle
 * @param {import('./photoUploads').OnProgress} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<string>} The new project's id.
 */
export async function downloadProject(services, { cloudId, fallbackTitle, onProgress, signal }) {
  const { api, database } = services;
  // Read again, because an update since the screen opened may have deleted photos.
  const cloudProject = await api.getProject(cloudId);
  const { photoUrls, steps, lines, ...texts } = normalizeCloudProject(cloudProject, fallbackTitle);
  const allUrls = [...new Set([...photoUrls, ...steps.map((step) => step.photoUrl)])];
  const serverUrls = allUrls.filter((url) => api.resolvePhotoUrl(url));
  const pathsByUrl = new Map();

  function reportProgressOrAbort() {
    if (signal?.aborted) {
      throw new DomainError('library.downloadCanceled', `download of ${cloudId} was aborted`);
    }
    onProgress?.({ completedCount: pathsByUrl.size, totalCount: serverUrls.length });
  }

  try {
    reportProgressOrAbort();
    for (const url of serverUrls) {
      pathsByUrl.set(url, await downloadPhoto(services, api.resolvePhotoUrl(url)));
      reportProgressOrAbort();
    }
    return await database.transaction(async (transaction) =>
      saveProject(transaction, {
        ...texts,
        sourceCloudId: cloudId,
        photoPaths: photoUrls.map((url) => pathsByUrl.get(url)).filter(Boolean),
        steps: steps.map(({ text, photoUrl }) => ({ text, photoPath: pathsByUrl.get(photoUrl) })),
        lines: matchCloudLines(await loadPartIndex(transaction, lines), lines),
      }),
    );
  } catch (error) {
    await deleteUnusedPhotos(services, [...pathsByUrl.values()]);
    throw error;
  }
}
