import { createFakeApi } from '../../../dev/fakeApi';
import { createFakeKeyValueStorage } from '../../../dev/testing/fakeKeyValueStorage';
import { createProjectWithPhotos, startConnectedServices } from '../../../dev/testing/library';
import { getProject } from '../../database/projects/projectRepository';
import { startServices } from '../startServices';
import { getInstallId } from './installIdentity';
import { shareProject } from './shareProject';
import { removeCloudProject, unshareProject } from './unshareProject';

let fakeApi;
let services;
let projectId;

const runShare = () => shareProject(services, { projectId });
const runUnshare = () => unshareProject(services, projectId);
const loadProject = () => getProject(services.database, projectId);

async function shareWithLostReply() {
  fakeApi.failRequest({ path: '/projects' }, { isApplied: true });
  await runShare().catch(() => {});
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  projectId = await createProjectWithPhotos(services);
});

test('unsharing deletes the record and its photos', async () => {
  await runShare();

  await runUnshare();

  expect([fakeApi.listProjects(), fakeApi.listPhotoUrls()]).toEqual([[], []]);
});

test('an unshared project can be shared again with its photos', async () => {
  await runShare();
  await runUnshare();

  await runShare();

  expect(fakeApi.listProjects()[0].photoUrls).toHaveLength(2);
});

test('a failed unshare keeps the cloud id', async () => {
  await runShare();
  const { cloudId } = await loadProject();
  fakeApi.setOutage(true);

  await expect(runUnshare()).rejects.toMatchObject({ code: 'library.unreachable' });

  expect(await loadProject()).toMatchObject({ shareState: 'shared', cloudId });
});

test('unsharing a record that the server no longer has makes the project local', async () => {
  await runShare();
  fakeApi.deleteRecord((await loadProject()).cloudId);

  await runUnshare();

  expect(await loadProject()).toMatchObject({ shareState: 'local', cloudId: null });
});

test('unsharing removes a copy whose reply was lost, also beyond the first page', async () => {
  await shareWithLostReply();
  const installId = await getInstallId(services);
  for (let index = 0; index < 20; index += 1)
    fakeApi.seedProject({ title: 'Other' }, { installId });

  await runUnshare();

  expect(fakeApi.listProjects().map(({ title }) => title)).toEqual(Array(20).fill('Other'));
});

test('removing a record whose reply was lost makes its project local', async () => {
  await shareWithLostReply();

  await removeCloudProject(services, fakeApi.listProjects()[0]);

  expect((await loadProject()).shareState).toBe('local');
});

test.each([
  ['update', runShare],
  ['unshare', runUnshare],
])('another install cannot %s a share', async (_, changeShare) => {
  await runShare();
  services = await startServices({ ...services, secureStorage: createFakeKeyValueStorage() });

  await expect(changeShare()).rejects.toMatchObject({ code: 'library.notOwner' });
});
