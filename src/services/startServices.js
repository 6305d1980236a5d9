import { createLibraryApi } from '../api/libraryApi';
import { openDatabase } from '../database/openDatabase';
import { markInterruptedSharesFailed } from '../database/projects/shareRepository';
import { deleteUnreferencedUploads } from '../database/uploadedPhotoRepository';
import { getInstallId } from './library/installIdentity';
import { deleteOrphanedPhotos } from './photos';

/** Opens the database and repairs what a killed app left. Adds `database` and `api`. */
export async function startServices(services) {
  const database = await openDatabase(services);
  const api = createLibraryApi({
    baseUrl: services.config.apiUrl,
    adapter: services.apiAdapter,
    getInstallId: () => getInstallId(services),
  });
  const startedServices = { ...services, database, api };

  // A full disk fails these writes, and must not keep the app from starting.
  await Promise.allSettled([
    markInterruptedSharesFailed(database),
    deleteUnreferencedUploads(database),
  ]);

  // Orphaned files only cost space, so the start neither waits for this nor fails with it.
  // A restore does wait, since it may take an orphaned file back into use.
  startedServices.photoCleanup = deleteOrphanedPhotos(startedServices).catch(() => {});

  return startedServices;
}
