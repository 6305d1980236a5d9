import { API_ERRORS, ignoreNotFound } from '../api/errors';
import { createProjectDeletedError } from '../database/missingRecordErrors';
import { getProject } from '../database/projectRepository';
import { markFailed, markLocal, markPublishing, markShared } from '../database/shareRepository';
import { DomainError } from '../domain/DomainError';
import { getProjectPhotoPaths } from '../domain/project';
import { createProjectInput } from '../domain/publicContent';
import { getOwnerId } from './installIdentity';
import { sendWithPhotos } from './photoUploads';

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

/** Deletes the cloud record and its photos. A failure leaves the project's share as it was. */
export async function unshareProject(services, projectId) {
  const { api, database } = services;
  const project = await getOwnedProject(services, projectId);
  if (project.shareState === 'publishing') throw createInProgressError(projectId);

  // A failed share may have created a record whose reply, and with it the cloud id, was lost.
  const listedCloudId =
    project.shareState === 'failed' ? await findOwnedCloudId(api, projectId) : null;
  const cloudId = listedCloudId ?? project.cloudId;
  if (cloudId) await api.deleteProject(cloudId).catch(ignoreNotFound);
  await markLocal(database, { projectId });
}

/** Removes one of this install's cloud projects, whether or not its local project still exists. */
export async function removeCloudProject({ api, database }, { cloudId, idempotencyKey }) {
  await api.deleteProject(cloudId).catch(ignoreNotFound);
  await markLocal(database, { projectId: idempotencyKey, cloudId });
}

/** What only this install can tell about a project's share. It needs no connection. */
export async function getShareStatus(services, project) {
  return {
    isOutdated:
      project.shareState === 'shared' &&
      project.sharedContentHash !== (await calculateContentHash(services, project)),
    hasOtherOwner: await hasOtherOwner(services, project),
  };
}

/** The project's id is the idempotency key, so no sequence of retries creates a second record. */
async function sendProject(api, { id, cloudId }, input) {
  const updatedProject = cloudId && (await api.updateProject(cloudId, input).catch(ignoreNotFound));
  return updatedProject || api.createProject(input, id);
}

async function findOwnedCloudId(api, projectId) {
  for (let page = 1; ; page += 1) {
    const { items, hasNextPage } = await api.listProjects({ ownedOnly: true, page });
    const cloudProject = items.find((item) => item.idempotencyKey === projectId);
    if (cloudProject || !hasNextPage) return cloudProject?.cloudId ?? null;
  }
}

async function getOwnedProject(services, projectId) {
  const project = await getProject(services.database, projectId);
  if (!project) throw createProjectDeletedError(projectId);
  if (await hasOtherOwner(services, project)) {
    throw new DomainError(API_ERRORS.notOwner, `project ${projectId} has another cloudOwnerId`);
  }
  return project;
}

async function hasOtherOwner(services, { cloudOwnerId }) {
  return cloudOwnerId !== null && cloudOwnerId !== (await getOwnerId(services));
}

function calculateContentHash({ crypto }, project) {
  const content = createProjectInput(project, (photoPath) => photoPath);
  return crypto.digestSha256(new TextEncoder().encode(JSON.stringify(content)));
}

function createInProgressError(projectId) {
  return new DomainError('sharing.inProgress', `project ${projectId} is already publishing`);
}
