import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5000;

export function getAdminUrl() {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(url)) {
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:5432/postgres');
  }
  return new URL(url);
}

function describeConnectionFailure(error) {
  const address = getAdminUrl();
  address.password = address.password && '***';
  return (
    `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}).\n` +
    'Start it, or set another address: DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres'
  );
}

async function runAdminQuery(text, values) {
  const client = new Client({
    connectionString: getAdminUrl().href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw new Error(describeConnectionFailure(error));
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates a database on the PostgreSQL server of DATABASE_URL if missing, and returns its URL. */
export async function ensureDatabase(name) {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(`create database ${escapeIdentifier(name)}`);
  }
  const url = getAdminUrl();
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name) {
  await runAdminQuery(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
