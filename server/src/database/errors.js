import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention
// (shutdown and statement timeout).
const UNAVAILABLE_SQLSTATE_CLASSES = ['08', '53', '57'];

/** A failed database call that did not go through Drizzle. */
export class DatabaseAccessError extends Error {
  constructor(cause) {
    super(`Database access failed: ${cause.message || cause.code}`, { cause });
    this.name = 'DatabaseAccessError';
  }
}

/** Tells an outage or overload, which a retry may outlast, from a defect in a query. */
export function isDatabaseUnavailable(error) {
  if (!(error instanceof DrizzleQueryError || error instanceof DatabaseAccessError)) {
    return false;
  }
  if (error.cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_CLASSES.includes(error.cause.code.slice(0, 2));
  }
  // PostgreSQL sent no reply: the connection was refused, lost or timed out.
  return true;
}
