import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import {
  createProjectWithPhotos,
  editProject,
  startConnectedServices,
} from '../../../dev/testing/library';
import { getPart, savePart } from '../../database/inventory/partRepository';
import { getProject } from '../../database/projects/projectRepository';
import { shareProject } from './shareProject';
import { getShareStatus } from './shareStatus';

let fakeApi;
let services;
let projectId;

const runShare = () => shareProject(services, { projectId });
const loadStatus = async () =>
  getShareStatus(services, await getProject(services.database, projectId));

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  projectId = await createProjectWithPhotos(services);
});

test('an edit makes the share out of date', async () => {
  await runShare();

  await editProject(services, projectId, { title: 'Brighter night light' });

  expect((await loadStatus()).isOutdated).toBe(true);
});

test('an edit made during the upload makes the share out of date', async () => {
  const request = fakeApi.holdRequest({});
  const sharing = runShare();
  await request.arrival;

  await editProject(services, projectId, { title: 'Brighter night light' });
  request.release();
  await sharing;

  expect((await loadStatus()).isOutdated).toBe(true);
});

test('a change of stock leaves the share up to date', async () => {
  const partId = await createPart(services.database, { stock: { A1: 5 } });
  await editProject(services, projectId, { lines: [{ partId, requiredQty: 3 }] });
  await runShare();

  await savePart(services.database, { ...(await getPart(services.database, partId)), stock: [] });

  expect((await loadStatus()).isOutdated).toBe(false);
});
