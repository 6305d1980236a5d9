import { openDatabase } from '../database/openDatabase';
import { deleteOrphanedPhotos } from './photos';

/** Opens the database and repairs what a killed app left. Returns `services` with `database`. */
export async function startServices(services) {
  const startedServices = { ...services, database: await openDatabase(services) };

  // Orphaned files only cost space, so the start neither waits for this nor fails with it.
  deleteOrphanedPhotos(startedServices).catch(() => {});

  return startedServices;
}
