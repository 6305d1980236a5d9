import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

function serializeError(error) {
  // A Drizzle error's message and stack contain the query parameters, which are user content.
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  return { type: source.name, code: source.code, message: source.message, stack: source.stack };
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
