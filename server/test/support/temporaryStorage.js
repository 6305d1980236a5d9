import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { migrateDatabase } from '../../src/database/migrate.js';

async function runQuery(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database on the PostgreSQL server of DATABASE_URL, and a media directory. */
export async function createTemporaryStorage({ shouldMigrate = true } = {}) {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) {
    throw new Error('DATABASE_URL must name a PostgreSQL role that may create databases');
  }
  const databaseName = `tinkertray_test_${randomUUID().slice(0, 8)}`;
  await runQuery(adminUrl, `create database ${databaseName}`);
  const databaseUrl = new URL(adminUrl);
  databaseUrl.pathname = databaseName;
  if (shouldMigrate) {
    await migrateDatabase(databaseUrl.href);
  }
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tinkertray-media-'));

  return {
    variables: { DATABASE_URL: databaseUrl.href, MEDIA_DIRECTORY: mediaDirectory },
    runQuery: (text, values) => runQuery(databaseUrl.href, text, values),
    async listMediaFiles() {
      const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    async deleteMediaFiles() {
      await rm(mediaDirectory, { recursive: true });
      await mkdir(mediaDirectory);
    },
    async destroy() {
      await runQuery(adminUrl, `drop database ${databaseName} with (force)`);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
