import { createFakeApi } from '../../dev/fakeApi';
import { getErrorMessage } from '../i18n/errorMessage';
import { i18n } from '../i18n/i18n';
import { createLibraryApi } from './libraryApi';

const INSTALL_ID = '11111111-1111-4111-8111-111111111111';

let fakeApi;
let api;

beforeEach(() => {
  fakeApi = createFakeApi();
  api = createLibraryApi({
    baseUrl: 'https://api.tinkertray.test',
    adapter: fakeApi.adapter,
    getInstallId: async () => INSTALL_ID,
  });
});

afterEach(() => jest.useRealTimers());

const getListError = () => api.listProjects({}).catch((error) => error);

test('a request carries the install id', async () => {
  await api.listProjects({});

  expect(fakeApi.listRequests()[0].installId).toBe(INSTALL_ID);
});

test('an error does not contain the install id', async () => {
  fakeApi.setOutage(true);

  const error = await getListError();

  expect(JSON.stringify([error, error.message, error.cause])).not.toContain(INSTALL_ID);
});

test('a cloud id cannot change the path of a request', async () => {
  await api.getProject('../parts').catch(() => {});

  expect(fakeApi.listRequests()[0].path).toBe('/projects/..%2Fparts');
});

test.each([
  [9_999, undefined],
  [10_000, 'library.unreachable'],
])('a reply after %i ms gives the error code %s', async (latencyMs, expectedCode) => {
  jest.useFakeTimers();
  fakeApi.setLatency(latencyMs);

  const result = getListError();
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await result).code).toBe(expectedCode);
});

test.each([
  [{}, "Can't reach the library. Check your connection and try again."],
  [{ status: 403 }, 'Only the owner can change this'],
  [{ status: 404 }, 'This is no longer in the library.'],
  [{ status: 413 }, "The library couldn't accept this. Check its text and photos, then try again."],
  [{ status: 429, retryAfterSeconds: 5 }, "That's a lot at once. Try again in a minute."],
  [{ status: 429, retryAfterSeconds: 290 }, "That's a lot at once. Try again in 5 minutes."],
  [{ status: 503 }, 'The library is having trouble. Try again in a moment.'],
])('the failure %j reads "%s"', async (failure, expectedMessage) => {
  fakeApi.failRequest({}, failure);

  expect(getErrorMessage(i18n.t, await getListError())).toBe(expectedMessage);
});

test.each([['<html>Sign in</html>'], [''], [{ items: [{ title: 5 }], page: 1 }]])(
  'the body %j is a malformed response',
  async (body) => {
    fakeApi.corruptResponse({}, body);

    expect((await getListError()).code).toBe('library.malformedResponse');
  },
);

test('a 404 that is not from the library server is a malformed response', async () => {
  const adapter = async (config) => {
    const response = { status: 404, headers: {}, data: '<html>Not found</html>' };
    throw Object.assign(new Error('status 404'), { isAxiosError: true, config, response });
  };
  const proxiedApi = createLibraryApi({
    baseUrl: '',
    adapter,
    getInstallId: async () => INSTALL_ID,
  });

  await expect(proxiedApi.deleteProject('id')).rejects.toMatchObject({
    code: 'library.malformedResponse',
  });
});

test.each([
  ['/media/a-1.jpg', 'https://api.tinkertray.test/media/a-1.jpg'],
  ['https://other.test/media/a.jpg', null],
  ['//other.test/media/a.jpg', null],
  ['@other.test/media/a.jpg', null],
  ['/media/../projects', null],
  [null, null],
])('the photo URL %s resolves to %s', (photoUrl, expectedUrl) => {
  expect(api.resolvePhotoUrl(photoUrl)).toBe(expectedUrl);
});
