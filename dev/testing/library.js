import { getProject, saveProject } from '../../src/database/projects/projectRepository';
import { startServices } from '../../src/services/startServices';
import { createTestServices } from './createTestServices';
import { createPhoto } from './photos';

/** The started services of a fresh install that talks to `fakeApi`. */
export function startConnectedServices(fakeApi) {
  const services = createTestServices({ apiAdapter: fakeApi.adapter });
  services.fileStore.setDownloadHandler(fakeApi.downloadPhoto);
  return startServices(services);
}

/** Saves "Night light" with two photos, a step and a free-text line. Returns its id. */
export async function createProjectWithPhotos(services, fields) {
  return saveProject(services.database, {
    title: 'Night light',
    photoPaths: [await createPhoto(services, 'front'), await createPhoto(services, 'back')],
    steps: [{ text: 'Solder the LED' }],
    lines: [{ partNumber: 'WP7113ID', requiredQty: 2 }],
    ...fields,
  });
}

export async function editProject({ database }, projectId, changes) {
  await saveProject(database, { ...(await getProject(database, projectId)), ...changes });
}

/** The requests so far whose `METHOD /path` starts with `prefix`. */
export function countRequests(fakeApi, prefix) {
  return fakeApi.listRequests().filter(({ method, path }) => `${method} ${path}`.startsWith(prefix))
    .length;
}
