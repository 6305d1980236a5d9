/** An expected failure. `extensions` become members of the problem details object. */
export class HttpError extends Error {
  constructor(status, detail, extensions = {}) {
    super(detail);
    this.name = 'HttpError';
    this.status = status;
    this.extensions = extensions;
  }
}

/** @param {{ field: string, message: string }[]} errors */
export function createValidationError(errors, extensions = {}) {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new HttpError(400, detail, { errors, ...extensions });
}
