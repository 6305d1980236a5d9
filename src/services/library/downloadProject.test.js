import { createFakeApi } from '../../../dev/fakeApi';
import { createPart } from '../../../dev/testing/inventory';
import { countRequests, startConnectedServices } from '../../../dev/testing/library';
import { readPhoto } from '../../../dev/testing/photos';
import { listProjects } from '../../database/projects/projectListRepository';
import { getProject } from '../../database/projects/projectRepository';
import { downloadProject } from './downloadProject';

const EMPTY_INSTALL = { projects: [], files: [] };

let fakeApi;
let services;
let cloudProject;

function runDownload(options) {
  const { cloudId } = cloudProject;
  return downloadProject(services, { cloudId, fallbackTitle: 'Untitled', ...options });
}

const downloadAndLoad = async () => getProject(services.database, await runDownload());

async function listStoredData() {
  return {
    projects: (await listProjects(services.database)).items,
    files: await services.fileStore.listFiles('photos'),
  };
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  services = await startConnectedServices(fakeApi);
  cloudProject = fakeApi.seedProject({
    title: 'Binary clock',
    photoUrls: [fakeApi.seedPhoto('front'), fakeApi.seedPhoto('back')],
    steps: [{ order: 0, text: 'Fit the timer', photoUrl: fakeApi.seedPhoto('step') }],
    parts: [
      { brand: 'TI', partNumber: 'NE555P', qty: 2 },
      { brand: 'Kingbright', partNumber: 'WP7113ID', qty: 6 },
    ],
  });
});

afterEach(() => jest.useRealTimers());

test('a download is a new local project that remembers its source', async () => {
  expect(await downloadAndLoad()).toMatchObject({
    title: 'Binary clock',
    shareState: 'local',
    cloudId: null,
    sourceCloudId: cloudProject.cloudId,
    steps: [{ text: 'Fit the timer' }],
  });
});

test('a download is left off the shopping list', async () => {
  expect((await downloadAndLoad()).isOnShoppingList).toBe(false);
});

test('a download copies every photo to the phone', async () => {
  const { photoPaths, steps } = await downloadAndLoad();

  const paths = [...photoPaths, steps[0].photoPath];
  const contents = await Promise.all(paths.map((path) => readPhoto(services, path)));
  expect(contents).toEqual(['front', 'back', 'step']);
});

test('a download links matching parts and keeps the rest as free text', async () => {
  const partId = await createPart(services.database, { brand: 'ti', partNumber: 'ne555p' });
  await createPart(services.database, { brand: '', partNumber: 'WP7113ID' });

  const { lines } = await downloadAndLoad();

  expect(lines).toMatchObject([
    { partId, requiredQty: 2 },
    { partId: null, brand: 'Kingbright', partNumber: 'WP7113ID', requiredQty: 6 },
  ]);
});

test('a download reports each photo', async () => {
  const reports = [];

  await runDownload({
    onProgress: (progress) => reports.push(`${progress.completedCount}/${progress.totalCount}`),
  });

  expect(reports).toEqual(['0/3', '1/3', '2/3', '3/3']);
});

test.each([0, 1, 2, 3])('an outage after %i requests leaves nothing', async (skipCount) => {
  fakeApi.failRequest({ skipCount });

  await expect(runDownload()).rejects.toMatchObject({ name: 'DomainError' });

  expect(await listStoredData()).toEqual(EMPTY_INSTALL);
});

test('a failure at any database write leaves nothing', async () => {
  const results = [];
  let isDownloaded = false;

  for (let writeNumber = 1; !isDownloaded; writeNumber += 1) {
    services.sqlite.failAtWrite(writeNumber);
    isDownloaded = await runDownload().then(Boolean, () => false);
    if (!isDownloaded) results.push(await listStoredData());
  }

  expect(results.length).toBeGreaterThanOrEqual(4);
  expect(results).toEqual(results.map(() => EMPTY_INSTALL));
});

test.each([1, 2, 3, 4, 5, 6])('a failure at file write %i leaves nothing', async (writeNumber) => {
  const { importFile } = services.fileStore;
  let writeCount = 0;
  services.fileStore.importFile = (...parameters) => {
    writeCount += 1;
    services.fileStore.setDiskFull(writeCount === writeNumber);
    return importFile(...parameters);
  };

  await expect(runDownload()).rejects.toMatchObject({ code: 'photos.saveFailed' });

  expect(await listStoredData()).toEqual(EMPTY_INSTALL);
});

test('a canceled download leaves nothing', async () => {
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 2 && controller.abort();

  await expect(runDownload({ signal: controller.signal, onProgress })).rejects.toMatchObject({
    code: 'library.downloadCanceled',
  });

  expect(await listStoredData()).toEqual(EMPTY_INSTALL);
});

test('a photo that takes 10 seconds fails the download', async () => {
  jest.useFakeTimers();
  services.fileStore.downloadToCache = (_, { signal }) =>
    new Promise((__, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

  const result = runDownload().catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await result).code).toBe('library.downloadFailed');
});

test('a photo on another server is not requested', async () => {
  const photoUrls = ['https://other.test/media/a.jpg'];
  fakeApi.corruptResponse({}, { ...cloudProject, photoUrls, steps: [] });

  await runDownload();

  expect(countRequests(fakeApi, 'GET /media')).toBe(0);
});

test('content beyond the local limits is downloaded within them', async () => {
  const part = { brand: '', partNumber: 'P'.repeat(300), description: '', qty: 0.5 };
  fakeApi.corruptResponse(
    {},
    {
      ...cloudProject,
      title: ' \0 ',
      description: 'd'.repeat(6_000),
      steps: Array(101).fill({ order: 0, text: 's'.repeat(3_000), photoUrl: null }),
      parts: [{ ...part, partNumber: ' ' }, ...Array(301).fill(part)],
    },
  );

  const project = await downloadAndLoad();

  expect(project).toMatchObject({
    title: 'Untitled',
    description: 'd'.repeat(5_000),
    steps: Array(100).fill({ text: 's'.repeat(2_000) }),
    lines: Array(300).fill({ partNumber: 'P'.repeat(200), requiredQty: 1 }),
  });
});
