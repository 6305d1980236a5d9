import { DomainError } from '../domain/DomainError';
import { createDatabase } from './connection';
import { MIGRATIONS } from './migrations';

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

  await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  if (version < MIGRATIONS.length) await applyMigrations(database, version);
  return database;
}

function applyMigrations(database, version) {
  return database.transaction(async (transaction) => {
    for (const migration of MIGRATIONS.slice(version)) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
