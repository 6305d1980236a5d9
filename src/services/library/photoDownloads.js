import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { DomainError } from '../../domain/DomainError';
import { storePhoto } from '../photos';

/**
 * Copies a photo from the server into the photo store. The request carries no install id.
 *
 * @param {string} url A result of `api.resolvePhotoUrl`.
 * @returns {Promise<string>} The stored photo's path.
 */
export async function downloadPhoto(services, url, { signal } = {}) {
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  const timer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortDownload);
  const uri = await services.fileStore
    .downloadToCache(url, { signal: controller.signal })
    .catch((error) => {
      throw new DomainError('library.downloadFailed', `GET ${url} failed: ${error.message}`);
    })
    .finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortDownload);
    });
  return storePhoto(services, uri);
}
