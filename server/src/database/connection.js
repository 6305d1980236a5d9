import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { DatabaseAccessError, isDatabaseUnavailable } from './errors.js';

// Lets PostgreSQL's statement timeout fire first; the client's covers an unresponsive host.
const CLIENT_TIMEOUT_MARGIN_MS = 500;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Opens a lazy connection pool, which reconnects by itself after an outage. */
export function openDatabase({ url, poolSize, timeoutMs }, logger) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    query_timeout: timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool forwards the events of idle
  // clients only, so a client in a transaction needs its own listener.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ error }, 'Database connection lost'));
  });

  // Checks the client out here so that one whose connection failed is destroyed, not reused.
  async function runTransaction(callback) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseAccessError(error);
    });
    let shouldDestroyClient = false;
    try {
      return await drizzle(client).transaction(callback);
    } catch (error) {
      shouldDestroyClient = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  }

  return { pool, orm: drizzle(pool), runTransaction, close: () => pool.end() };
}
