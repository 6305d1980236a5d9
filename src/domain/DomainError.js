/**
 * An expected failure, such as a broken rule or bad input. The user sees the translation
 * `<area>.errors.<name>` of its `code`, interpolated with `details`.
 */
export class DomainError extends Error {
  /**
   * @param {string} code `<area>.<name>`
   * @param {string} message Technical description, never shown to the user.
   * @param {object} [details]
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
