import { STATUS_CODES } from 'node:http';
import { isDatabaseUnavailable } from '../database/errors.js';
import { MAX_JSON_BYTES } from '../limits.js';
import { createValidationError, HttpError } from './HttpError.js';

function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'The database is unavailable');
  }
  if (error.type === 'entity.parse.failed') {
    return createValidationError([{ field: 'body', message: 'must be a valid JSON object' }]);
  }
  if (error.type === 'entity.too.large') {
    return new HttpError(413, `The request body exceeds ${MAX_JSON_BYTES} bytes`);
  }
  // Express's own client errors. Their messages may quote the request or a file path.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, STATUS_CODES[error.status]);
  }
  return new HttpError(500, 'An unexpected error occurred');
}

export function handleUnknownRoute(request) {
  throw new HttpError(404, `No ${request.method} route matches this path`);
}

/** Answers every failure with RFC 9457 problem details. */
export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }

  const { status, message, extensions } = convertToHttpError(error);
  if (status >= 500) {
    request.log.error({ error }, 'Request failed');
  }
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .type('application/problem+json')
    .json({
      type: 'about:blank',
      title: STATUS_CODES[status],
      status,
      detail: message,
      ...extensions,
    });
}
