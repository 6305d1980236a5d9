import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'tinkertray.db';

/**
 * Opens the database once. The app starts again after a failed start, and when Android recreates
 * its activity. A second handle would share the first one's native connection, which Android closes
 * as soon as either handle is garbage collected.
 */
export function createSqlite() {
  let connection = null;
  return {
    async open() {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
      return connection;
    },
  };
}
