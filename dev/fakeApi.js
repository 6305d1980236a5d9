import { Buffer } from 'node:buffer';
import { URL } from 'node:url';
import { createAxiosAdapter } from './fakeApi/axiosAdapter';
import { createFaultInjector } from './fakeApi/faults';
import { createLibrary, serializeDetail } from './fakeApi/library';
import { createProblemResponse, ProblemError } from './fakeApi/problems';
import { createRouter, getOwnerId } from './fakeApi/routes';

const OTHER_INSTALL_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

/**
 * The library server in memory. Hand `adapter` to the app as `apiAdapter`, and `downloadPhoto` to
 * the fake file store's `setDownloadHandler`. dev/contract keeps it equal to the real server, and
 * fakeApi/faults.js documents the controls for slowness, outage and refusal.
 */
export function createFakeApi() {
  const library = createLibrary();
  const handleRequest = createRouter(library);
  const requests = [];

  const { sendRequest, controls } = createFaultInjector(async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof ProblemError) {
        return createProblemResponse(error);
      }
      throw error;
    }
  });

  function recordAndSendRequest(request, timeoutMs) {
    requests.push(request);
    return sendRequest(request, timeoutMs);
  }

  function seedRecord(kind, input, { installId = OTHER_INSTALL_ID, ...options } = {}) {
    const record = library.createRecord(kind, {
      ownerId: getOwnerId(installId),
      input,
      ...options,
    });
    return serializeDetail(record, null);
  }

  function listRecords(kind) {
    return library.listRecords(kind).map((record) => serializeDetail(record, record.ownerId));
  }

  return {
    adapter: createAxiosAdapter(recordAndSendRequest),
    ...controls,

    /** Resolves to a photo's bytes. It is a `GET /media/…` request, so the faults apply. */
    async downloadPhoto(url) {
      const path = new URL(url, 'https://api.test').pathname;
      const reply = await recordAndSendRequest({ method: 'GET', path, query: {} }, 0);
      if (reply.status !== 200) {
        throw new Error(`download of "${url}" failed: ${reply.status ?? reply.errorCode}`);
      }
      return reply.body;
    },

    // Each publishes as another install unless `options.installId` is given. A record's options
    // may also hold `idempotencyKey` and `createdAt`.
    seedProject: (input, options) => seedRecord('project', input, options),
    seedPart: (input, options) => seedRecord('part', input, options),
    seedPhoto(content = 'photo', { installId = OTHER_INSTALL_ID } = {}) {
      const bytes = new Uint8Array(Buffer.from(content));
      return library.photoStore.addPhoto(getOwnerId(installId), bytes);
    },

    /** Deletes a project or part with its photos, as a moderator would. */
    deleteRecord: library.deleteRecord,
    /** Deletes a photo, as the expiry of an unused upload would. */
    deletePhoto: library.photoStore.deletePhoto,

    // Records are listed newest first, as their owners see them.
    listProjects: () => listRecords('project'),
    listParts: () => listRecords('part'),
    listPhotoUrls: library.photoStore.listUrls,
    listReports: () => [...library.reports],
    /** Every request so far: `{ method, path, query, installId, idempotencyKey, body }`. */
    listRequests: () => [...requests],
  };
}
