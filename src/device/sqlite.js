import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'tinkertray.db';

export const sqlite = {
  open: () => openDatabaseAsync(DATABASE_NAME),
};
