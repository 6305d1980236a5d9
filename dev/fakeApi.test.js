import axios from 'axios';
import { createFakeApi } from './fakeApi';

const INSTALL_ID = '11111111-1111-4111-8111-111111111111';

let api;
let client;

beforeEach(() => {
  api = createFakeApi();
  client = axios.create({
    adapter: api.adapter,
    baseURL: 'https://api.test',
    headers: { 'X-Install-Id': INSTALL_ID },
    timeout: 10_000,
  });
});

afterEach(() => {
  jest.useRealTimers();
});

const postProject = (title = 'Clock') => client.post('/projects', { title });
const listTitles = () => api.listProjects().map((project) => project.title);

test('an outage fails requests without a response', async () => {
  api.setOutage(true);

  await expect(client.get('/health')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('latency beyond the timeout fails the request as a timeout', async () => {
  jest.useFakeTimers();
  api.setLatency(15_000);

  const failure = client.get('/health').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toMatchObject({ code: 'ECONNABORTED' });
});

test('failRequest fails only the selected request', async () => {
  api.failRequest({ method: 'POST', path: '/projects', skipCount: 1 });

  await Promise.allSettled(['First', 'Second', 'Third'].map(postProject));

  expect(listTitles()).toEqual(['Third', 'First']);
});

test('a request that fails after being applied leaves its record', async () => {
  api.failRequest({}, { isApplied: true });

  await expect(postProject()).rejects.toMatchObject({ code: 'ERR_NETWORK' });

  expect(listTitles()).toEqual(['Clock']);
});

test('a 429 carries Retry-After', async () => {
  api.failRequest({}, { status: 429, retryAfterSeconds: 90 });

  const error = await postProject().catch((rejection) => rejection);

  expect(error.response.headers['retry-after']).toBe('90');
});

test('a held request is applied only when released', async () => {
  const hold = api.holdRequest({ method: 'POST' });
  const response = postProject();
  await hold.arrival;
  expect(listTitles()).toEqual([]);

  hold.release();
  await response;

  expect(listTitles()).toEqual(['Clock']);
});

test('aborting a held request cancels it', async () => {
  const controller = new AbortController();
  const hold = api.holdRequest({ query: { q: 'old' } });
  const response = client.get('/projects', { params: { q: 'old' }, signal: controller.signal });
  await hold.arrival;

  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

test('corruptResponse replaces the body', async () => {
  api.corruptResponse({ path: '/projects' }, { items: 7 });

  expect((await client.get('/projects')).data).toEqual({ items: 7 });
});

test('a deleted record is not found', async () => {
  const { cloudId } = api.seedProject({ title: 'Clock' });

  api.deleteRecord(cloudId);

  await expect(client.get(`/projects/${cloudId}`)).rejects.toMatchObject({ status: 404 });
});

test('a deleted photo cannot be downloaded', async () => {
  const url = api.seedPhoto();

  api.deletePhoto(url);

  await expect(api.downloadPhoto(`https://api.test${url}`)).rejects.toThrow('404');
});
