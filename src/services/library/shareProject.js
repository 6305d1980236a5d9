import { ignoreNotFound } from '../../api/errors';
import { createProjectDeletedError } from '../../database/missingRecordErrors';
import { markFailed, markPublishing, markShared } from '../../database/projects/shareRepository';
import { createProjectInput } from '../../domain/library/publicContent';
import { getProjectPhotoPaths } from '../../domain/projects/project';
import { sendWithPhotos } from './photoUploads';
import { calculateContentHash, createInProgressError, getOwnedProject } from './shareStatus';

/**
 * Shares a project, or updates or retries its share. It ends as `shared` or `failed`.
 *
 * @param {{ projectId: string, onProgress?: import('./photoUploads').OnProgress }} options
 */
export async function shareProject(services, { projectId, onProgress }) {
  const { api, database } = services;
  const project = await getOwnedProject(services, projectId);
  if (!(await markPublishing(database, projectId))) throw createInProgressError(projectId);

  try {
    const { cloudId, ownerId } = await sendWithPhotos(
      services,
      { photoPaths: getProjectPhotoPaths(project), onProgress },
      (getPhotoUrl) => sendProject(api, project, createProjectInput(project, getPhotoUrl)),
    );
    const contentHash = await calculateContentHash(services, project);
    const projectExists = await markShared(database, { projectId, cloudId, ownerId, contentHash });
    if (!projectExists) {
      // Deleted during its first upload, so the maker was never asked about keeping the share.
      if (!project.cloudId) await api.deleteProject(cloudId);
      throw createProjectDeletedError(projectId);
    }
  } catch (error) {
    await markFailed(database, projectId);
    throw error;
  }
}

/** The project's id is the idempotency key, so no sequence of retries creates a second record. */
async function sendProject(api, { id, cloudId }, input) {
  const updatedProject = cloudId && (await api.updateProject(cloudId, input).catch(ignoreNotFound));
  return updatedProject || api.createProject(input, id);
}
