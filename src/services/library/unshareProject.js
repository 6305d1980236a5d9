import { ignoreNotFound } from '../../api/errors';
import { markLocal } from '../../database/projects/shareRepository';
import { createInProgressError, getOwnedProject } from './shareStatus';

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

async function findOwnedCloudId(api, projectId) {
  for (let page = 1; ; page += 1) {
    const { items, hasNextPage } = await api.listProjects({ ownedOnly: true, page });
    const cloudProject = items.find((item) => item.idempotencyKey === projectId);
    if (cloudProject || !hasNextPage) return cloudProject?.cloudId ?? null;
  }
}
