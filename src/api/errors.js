import { DomainError } from '../domain/DomainError';
import { zProblem } from './generated/schemas';

/** The `code` of each DomainError that a request can reject with. */
export const API_ERRORS = {
  unreachable: 'library.unreachable',
  unavailable: 'library.unavailable',
  malformedResponse: 'library.malformedResponse',
  notFound: 'library.notFound',
  notOwner: 'library.notOwner',
  banned: 'library.banned',
  rateLimited: 'library.rateLimited',
  unknownPhotos: 'library.unknownPhotos',
  invalidDatasheet: 'library.invalidDatasheet',
  rejected: 'library.rejected',
};

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** Converts an AxiosError. The result omits the request, whose headers hold the install id. */
export function createApiError({ config, response, code }) {
  const message = `${config.method} ${config.url} failed: ${response?.status ?? code}`;
  if (!response) return new DomainError(API_ERRORS.unreachable, message);
  const [errorCode, details] = classifyResponse(response);
  return new DomainError(errorCode, message, details);
}

/** For `catch`: resolves to null when the record does not exist, and rethrows anything else. */
export function ignoreNotFound(error) {
  if (error.code === API_ERRORS.notFound) return null;
  throw error;
}

function classifyResponse({ status, headers, data }) {
  if (status === 429) {
    const seconds = Number(headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS;
    return [API_ERRORS.rateLimited, { count: Math.ceil(seconds / 60) }];
  }
  if (status >= 500) return [API_ERRORS.unavailable];

  // A proxy's or captive portal's 404 must not be taken to mean that a record was deleted.
  const { data: problem } = zProblem.safeParse(data);
  if (!problem) return [API_ERRORS.malformedResponse];

  if (status === 404) return [API_ERRORS.notFound];
  if (status === 403) return [problem.isBanned ? API_ERRORS.banned : API_ERRORS.notOwner];
  if (problem.unknownPhotoUrls) {
    return [API_ERRORS.unknownPhotos, { photoUrls: problem.unknownPhotoUrls }];
  }
  const hasInvalidDatasheet = problem.errors?.some(({ field }) => field === 'datasheetUrl');
  return [hasInvalidDatasheet ? API_ERRORS.invalidDatasheet : API_ERRORS.rejected];
}
