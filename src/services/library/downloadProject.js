import { loadPartIndex } from '../../database/inventory/partRepository';
import { saveProject } from '../../database/projects/projectRepository';
import { DomainError } from '../../domain/DomainError';
import { matchCloudLines, normalizeCloudProject } from '../../domain/library/cloudContent';
import { deleteUnusedPhotos } from '../photos';
import { downloadPhoto } from './photoDownloads';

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
  const pathsByUrl = new Map();
  try {
    // Read again, because an update since the screen opened may have deleted photos.
    const cloudProject = await services.api.getProject(cloudId, { signal });
    const content = normalizeCloudProject(cloudProject, fallbackTitle);
    const urls = listServerPhotoUrls(services.api, content);

    for (const url of urls) {
      assertNotAborted(signal);
      onProgress?.({ completedCount: pathsByUrl.size, totalCount: urls.length });
      const absoluteUrl = services.api.resolvePhotoUrl(url);
      pathsByUrl.set(url, await downloadPhoto(services, absoluteUrl, { signal }));
    }
    assertNotAborted(signal);
    onProgress?.({ completedCount: urls.length, totalCount: urls.length });

    return await saveDownload(services.database, { cloudId, content, pathsByUrl });
  } catch (error) {
    await deleteUnusedPhotos(services, [...pathsByUrl.values()]);
    // An abort also surfaces as the failure of the request that was running.
    assertNotAborted(signal);
    throw error;
  }
}

function listServerPhotoUrls(api, { photoUrls, steps }) {
  const urls = new Set([...photoUrls, ...steps.map((step) => step.photoUrl)]);
  return [...urls].filter((url) => api.resolvePhotoUrl(url));
}

function assertNotAborted(signal) {
  if (signal?.aborted) throw new DomainError('library.downloadCanceled', 'signal is aborted');
}

function saveDownload(database, { cloudId, content, pathsByUrl }) {
  const { title, description, photoUrls, steps, lines } = content;
  return database.transaction(async (transaction) =>
    saveProject(transaction, {
      title,
      description,
      sourceCloudId: cloudId,
      isOnShoppingList: false,
      photoPaths: photoUrls.map((url) => pathsByUrl.get(url)).filter(Boolean),
      steps: steps.map(({ text, photoUrl }) => ({ text, photoPath: pathsByUrl.get(photoUrl) })),
      lines: matchCloudLines(await loadPartIndex(transaction, lines), lines),
    }),
  );
}
