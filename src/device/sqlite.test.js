import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

test('a second start gets the handle of the first', async () => {
  const sqlite = createSqlite();

  const firstConnection = await sqlite.open();

  expect(await sqlite.open()).toBe(firstConnection);
});

test('a failed open is tried again', async () => {
  const sqlite = createSqlite();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(sqlite.open()).rejects.toThrow('unable to open database file');

  expect(await sqlite.open()).toEqual({});
});
