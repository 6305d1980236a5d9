import { deleteProjectRow } from '../database/projectRepository';
import { deleteUnusedPhotos } from './photos';

/** Deletes the project and the photo files that nothing else uses. Stock is unchanged. */
export async function deleteProject(services, projectId) {
  await deleteUnusedPhotos(services, await deleteProjectRow(services.database, projectId));
}
