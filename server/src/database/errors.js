import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only, as during a failover
  '28', // login refused
  '3D', // no such database, as during a restore
  '53', // insufficient resources
  '55000', // not accepting connections
  '57', // shutdown and statement timeout
];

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
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => error.cause.code.startsWith(prefix));
  }
  // PostgreSQL sent no reply: the connection was refused, lost or timed out.
  return true;
}
