import { DomainError } from '../domain/DomainError';
import { createDatabase } from './connection';
import { MIGRATIONS } from './migrations';

// Random ids scatter a bulk write over every index. With the default 2 MB cache, an import or
// export of 5,000 parts reads and writes the same pages many times. The cache fills on demand.
const PAGE_CACHE_KIB = 32 * 1024;
// Eight times the default, so a large commit needs few writes. It applies to a new file only.
const PAGE_SIZE_BYTES = 32 * 1024;
export const CONNECTION_SETTINGS = `PRAGMA page_size = ${PAGE_SIZE_BYTES};
  PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -${PAGE_CACHE_KIB}; PRAGMA temp_store = MEMORY`;

/**
 * Opens the device database and migrates it. A database from a newer app is left untouched.
 *
 * @returns {Promise<import('./connection').Database>}
 */
export async function openDatabase({ sqlite, crypto }) {
  const connection = await sqlite.open();
  const database = createDatabase(connection, () => crypto.createUuid());

  const { user_version: version } = await database.getFirst('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new DomainError(
      'startup.newerDatabase',
      `database version must be at most ${MIGRATIONS.length}, got ${version}`,
    );
  }

  await database.execute(CONNECTION_SETTINGS);
  if (version < MIGRATIONS.length) await applyMigrations(database, version);
  return database;
}

function applyMigrations(database, version) {
  return database.transaction(async (transaction) => {
    for (const migration of MIGRATIONS.slice(version)) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
