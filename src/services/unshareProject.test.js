import { createFakeApi } from '../../dev/fakeApi';
import { createFakeKeyValueStorage } from '../../dev/testing/fakeKeyValueStorage';
import { createPart } from '../../dev/testing/inventory';
import {
  createProjectWithPhotos,
  editProject,
  startConnectedServices,
} from '../../dev/testing/library';
import { getPart, savePart } from '../database/partRepository';
import { getProject } from '../database/projectRepository';
import { getInstallId } from './installIdentity';
import { getShareStatus, removeCloudProject, shareProject, unshareProject } from './shareProject';
import { startServices } from './startServices';

let fakeApi;
let services;
let projectId;

const share = () => shareProject(services, { projectId });
const unshare = () => unshareProject(services, projectId);
const loadProject = () => getProject(services.database, projectId);
const loadStatus = async () => getShareStatus(services, await loadProject());

async function shareWithLostReply() {
  fakeApi.failRequest({ path: '/projects' }, { isApplied: true });
  await share().catch(() => {});
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  projectId = await createProjectWithPhotos(services);
});

test('unsharing deletes the record and its photos', async () => {
  await share();

  await unshare();

  expect([fakeApi.listProjects(), fakeApi.listPhotoUrls()]).toEqual([[], []]);
});

test('an unshared project can be shared again with its photos', async () => {
  await share();
  await unshare();

  await share();

  expect(fakeApi.listProjects()[0].photoUrls).toHaveLength(2);
});

test('a failed unshare keeps the cloud id', async () => {
  await share();
  const { cloudId } = await loadProject();
  fakeApi.setOutage(true);

  await expect(unshare()).rejects.toMatchObject({ code: 'library.unreachable' });

  expect(await loadProject()).toMatchObject({ shareState: 'shared', cloudId });
});

test('unsharing a record that the server no longer has makes the project local', async () => {
  await share();
  fakeApi.forgetRecord((await loadProject()).cloudId);

  await unshare();

  expect(await loadProject()).toMatchObject({ shareState: 'local', cloudId: null });
});

test('unsharing removes a copy whose reply was lost, also beyond the first page', async () => {
  await shareWithLostReply();
  const installId = await getInstallId(services);
  for (let index = 0; index < 20; index += 1)
    fakeApi.seedProject({ title: 'Other' }, { installId });

  await unshare();

  expect(fakeApi.listProjects().map(({ title }) => title)).toEqual(Array(20).fill('Other'));
});

test('removing a record whose reply was lost makes its project local', async () => {
  await shareWithLostReply();

  await removeCloudProject(services, fakeApi.listProjects()[0]);

  expect((await loadProject()).shareState).toBe('local');
});

test.each([
  ['update', share],
  ['unshare', unshare],
])('another install cannot %s a share', async (_, changeShare) => {
  await share();
  services = await startServices({ ...services, secureStorage: createFakeKeyValueStorage() });

  await expect(changeShare()).rejects.toMatchObject({ code: 'library.notOwner' });
});

test('an edit makes the share out of date', async () => {
  await share();

  await editProject(services, projectId, { title: 'Brighter night light' });

  expect((await loadStatus()).isOutdated).toBe(true);
});

test('an edit made during the upload makes the share out of date', async () => {
  const request = fakeApi.holdRequest({});
  const sharing = share();
  await request.arrival;

  await editProject(services, projectId, { title: 'Brighter night light' });
  request.release();
  await sharing;

  expect((await loadStatus()).isOutdated).toBe(true);
});

test('a change of stock leaves the share up to date', async () => {
  const partId = await createPart(services.database, { stock: { A1: 5 } });
  await editProject(services, projectId, { lines: [{ partId, requiredQty: 3 }] });
  await share();

  await savePart(services.database, { ...(await getPart(services.database, partId)), stock: [] });

  expect((await loadStatus()).isOutdated).toBe(false);
});
