import { createRequestSender } from './client';
import * as schemas from './generated/schemas';

/** @typedef {{ searchText?: string, page?: number, ownedOnly?: boolean, signal?: AbortSignal }} ListOptions */

const MEDIA_PATH_PATTERN = /^\/media\/[\w-]+\.\w+$/;

const getProjectPath = (cloudId) => `/projects/${encodeURIComponent(cloudId)}`;

function createListConfig(url, { searchText, page = 1, ownedOnly, signal }) {
  return { url, params: { q: searchText || undefined, page, ownedOnly }, signal };
}

function createPostConfig(url, data, idempotencyKey) {
  return { method: 'post', url, data, headers: { 'Idempotency-Key': idempotencyKey } };
}

/** One function per operation of the library server. `options` are `createRequestSender`'s. */
export function createLibraryApi(options) {
  const sendRequest = createRequestSender(options);

  return {
    /** @type {(options: ListOptions) => Promise<import('./generated/types').ProjectPage>} */
    listProjects: (listOptions) =>
      sendRequest(createListConfig('/projects', listOptions), schemas.zListProjectsResponse),

    /** @returns {Promise<import('./generated/types').CloudProject>} */
    getProject: (cloudId, { signal } = {}) =>
      sendRequest({ url: getProjectPath(cloudId), signal }, schemas.zGetProjectResponse),

    /** @param {import('./generated/types').ProjectInput} input */
    createProject: (input, idempotencyKey) =>
      sendRequest(
        createPostConfig('/projects', input, idempotencyKey),
        schemas.zCreateProjectResponse,
      ),

    /** @param {import('./generated/types').ProjectInput} input */
    updateProject: (cloudId, input) =>
      sendRequest(
        { method: 'put', url: getProjectPath(cloudId), data: input },
        schemas.zUpdateProjectResponse,
      ),

    deleteProject: (cloudId) =>
      sendRequest(
        { method: 'delete', url: getProjectPath(cloudId) },
        schemas.zDeleteProjectResponse,
      ),

    /** @type {(options: ListOptions) => Promise<import('./generated/types').PartPage>} */
    listParts: (listOptions) =>
      sendRequest(createListConfig('/parts', listOptions), schemas.zListPartsResponse),

    /** @param {import('./generated/types').PartInput} input */
    createPart: (input, idempotencyKey) =>
      sendRequest(createPostConfig('/parts', input, idempotencyKey), schemas.zCreatePartResponse),

    deletePart: (cloudId) =>
      sendRequest(
        { method: 'delete', url: `/parts/${encodeURIComponent(cloudId)}` },
        schemas.zDeletePartResponse,
      ),

    /** @param uploadPart A result of `fileStore.getUploadPart`. */
    uploadPhoto(uploadPart) {
      const data = new FormData();
      data.append('photo', uploadPart);
      return sendRequest({ method: 'post', url: '/media', data }, schemas.zUploadPhotoResponse);
    },

    /** @param {import('./generated/types').ReportInput} report */
    createReport: (report) =>
      sendRequest({ method: 'post', url: '/reports', data: report }, schemas.zCreateReportResponse),

    /** The address of a photo from a response, or null unless it is a photo on this server. */
    resolvePhotoUrl: (photoUrl) =>
      MEDIA_PATH_PATTERN.test(photoUrl ?? '') ? options.baseUrl + photoUrl : null,
  };
}
