import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import {
  countRequests,
  createProjectWithPhotos,
  editProject,
  startConnectedServices,
} from '../../../dev/testing/library';
import { createPhoto } from '../../../dev/testing/photos';
import { getProject } from '../../database/projects/projectRepository';
import { deleteProject } from '../projects';
import { startServices } from '../startServices';
import { shareProject } from './shareProject';

let fakeApi;
let services;
let projectId;

const runShare = (options) => shareProject(services, { projectId, ...options });
const shareIgnoringFailure = () => runShare().catch(() => {});
const loadProject = () => getProject(services.database, projectId);

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  projectId = await createProjectWithPhotos(services);
});

test('a shared project keeps the cloud id and owner of its record', async () => {
  await runShare();

  const [{ cloudId, ownerId }] = fakeApi.listProjects();
  expect(await loadProject()).toMatchObject({
    shareState: 'shared',
    cloudId,
    cloudOwnerId: ownerId,
  });
});

test('a share sends the required parts without stock or bins', async () => {
  const partId = await createPart(services.database, { brand: 'Yageo', stock: { A1: 77 } });
  await editProject(services, projectId, { photoPaths: [], lines: [{ partId, requiredQty: 3 }] });

  await runShare();

  expect(fakeApi.listRequests().at(-1).body).toEqual({
    title: 'Night light',
    description: '',
    photoUrls: [],
    steps: [{ order: 0, text: 'Solder the LED', photoUrl: null }],
    parts: [{ brand: 'Yageo', partNumber: 'R-100', description: '', qty: 3 }],
  });
});

test('a share reports each uploaded photo', async () => {
  const reports = [];

  await runShare({
    onProgress: (progress) => reports.push(`${progress.completedCount}/${progress.totalCount}`),
  });

  expect(reports).toEqual(['0/2', '1/2', '2/2']);
});

describe.each([
  ['the first photo', 0],
  ['the second photo', 1],
  ['the record', 2],
])('an outage at %s', (_, skipCount) => {
  test('fails the share', async () => {
    fakeApi.failRequest({ skipCount });

    await expect(runShare()).rejects.toMatchObject({ code: 'library.unreachable' });

    expect((await loadProject()).shareState).toBe('failed');
  });

  test.each([
    ['request', false],
    ['reply', true],
  ])('that loses the %s leaves exactly one copy after a retry', async (__, isApplied) => {
    fakeApi.failRequest({ skipCount }, { isApplied });
    await shareIgnoringFailure();

    await runShare();

    expect(fakeApi.listProjects().map(({ photoUrls }) => photoUrls.length)).toEqual([2]);
  });

  test('makes the retry upload only the missing photos', async () => {
    fakeApi.failRequest({ skipCount });
    await shareIgnoringFailure();

    await runShare();

    expect(fakeApi.listPhotoUrls()).toHaveLength(2);
  });
});

test('a malformed reply leaves exactly one copy after a retry', async () => {
  fakeApi.corruptResponse({ path: '/projects' });
  await expect(runShare()).rejects.toMatchObject({ code: 'library.malformedResponse' });

  await runShare();

  expect(fakeApi.listProjects()).toHaveLength(1);
});

test('a 429 fails the share and says how long to wait', async () => {
  fakeApi.failRequest({ skipCount: 1 }, { status: 429, retryAfterSeconds: 120 });

  await expect(runShare()).rejects.toMatchObject({
    code: 'library.rateLimited',
    details: { count: 2 },
  });
});

test('a share that a killed app left publishing is failed at the next start', async () => {
  const request = fakeApi.holdRequest({ path: '/projects' }, { isApplied: true });
  runShare();
  await request.arrival;

  services = await startServices(services);

  expect((await loadProject()).shareState).toBe('failed');
});

test('a second share is refused while the first is running', async () => {
  const request = fakeApi.holdRequest({});
  runShare();
  await request.arrival;

  await expect(runShare()).rejects.toMatchObject({ code: 'sharing.inProgress' });

  expect((await loadProject()).shareState).toBe('publishing');
});

test('a project deleted during its first share does not stay in the library', async () => {
  const request = fakeApi.holdRequest({ path: '/projects' });
  const sharing = shareIgnoringFailure();
  await request.arrival;

  await deleteProject(services, projectId);
  request.release();
  await sharing;

  expect(fakeApi.listProjects()).toEqual([]);
});

test('a missing photo file is named as the cause', async () => {
  await services.fileStore.deleteFile((await loadProject()).photoPaths[1]);

  await expect(runShare()).rejects.toMatchObject({ code: 'sharing.photoMissing' });
});

test('an update uploads only the new photo', async () => {
  await runShare();
  const steps = [{ text: 'Test it', photoPath: await createPhoto(services, 'step') }];
  await editProject(services, projectId, { steps });

  await runShare();

  expect(countRequests(fakeApi, 'POST /media')).toBe(3);
});

test('a failed update keeps the cloud id', async () => {
  await runShare();
  const { cloudId } = await loadProject();
  fakeApi.setOutage(true);

  await shareIgnoringFailure();

  expect(await loadProject()).toMatchObject({ shareState: 'failed', cloudId });
});

test('an update of a record that the server no longer has shares the project again', async () => {
  await runShare();
  fakeApi.deleteRecord((await loadProject()).cloudId);

  await runShare();

  expect(fakeApi.listProjects()).toMatchObject([{ cloudId: (await loadProject()).cloudId }]);
});

test('an uploaded photo that the server no longer has is uploaded again', async () => {
  fakeApi.failRequest({ path: '/projects' });
  await shareIgnoringFailure();
  fakeApi.deletePhoto(fakeApi.listPhotoUrls()[0]);

  await runShare();

  expect(countRequests(fakeApi, 'POST /media')).toBe(3);
});
