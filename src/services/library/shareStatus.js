import { API_ERRORS } from '../../api/errors';
import { createProjectDeletedError } from '../../database/missingRecordErrors';
import { getProject } from '../../database/projects/projectRepository';
import { DomainError } from '../../domain/DomainError';
import { createProjectInput } from '../../domain/library/publicContent';
import { getOwnerId } from './installIdentity';

/** What only this install can tell about a project's share. It needs no connection. */
export async function getShareStatus(services, project) {
  return {
    isOutdated:
      project.shareState === 'shared' &&
      project.sharedContentHash !== (await calculateContentHash(services, project)),
    hasOtherOwner: await hasOtherOwner(services, project),
  };
}

/** Refuses a project that is deleted, or shared by another install. */
export async function getOwnedProject(services, projectId) {
  const project = await getProject(services.database, projectId);
  if (!project) throw createProjectDeletedError(projectId);
  if (await hasOtherOwner(services, project)) {
    throw new DomainError(API_ERRORS.notOwner, `project ${projectId} has another cloudOwnerId`);
  }
  return project;
}

export function calculateContentHash({ crypto }, project) {
  const content = createProjectInput(project, (photoPath) => photoPath);
  return crypto.digestSha256(new TextEncoder().encode(JSON.stringify(content)));
}

export function createInProgressError(projectId) {
  return new DomainError('sharing.inProgress', `project ${projectId} is already publishing`);
}

async function hasOtherOwner(services, { cloudOwnerId }) {
  return cloudOwnerId !== null && cloudOwnerId !== (await getOwnerId(services));
}
