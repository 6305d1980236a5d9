import { STATUS_CODES } from 'node:http';

/** A refusal that the adapter turns into an RFC 9457 response. */
export class ProblemError extends Error {
  constructor(status, detail, extensions = {}) {
    super(detail);
    this.status = status;
    this.extensions = extensions;
  }
}

export function createValidationError(field, message, extensions = {}) {
  const errors = [{ field, message }];
  return new ProblemError(400, `${field}: ${message}`, { errors, ...extensions });
}

export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createValidationError(issue.path.join('.') || 'body', issue.message);
  }
  return result.data;
}

export function createProblemResponse({ status, message, extensions, retryAfterSeconds = 60 }) {
  const title = STATUS_CODES[status];
  return {
    status,
    headers: {
      'content-type': 'application/problem+json',
      ...(status === 429 && { 'retry-after': String(retryAfterSeconds) }),
    },
    body: { type: 'about:blank', title, status, detail: message ?? title, ...extensions },
  };
}
