import { createFakeSqlite } from './fakeSqlite';

async function openWithTable() {
  const sqlite = createFakeSqlite();
  const connection = await sqlite.open();
  await connection.execAsync('CREATE TABLE item (name TEXT)');
  return { sqlite, connection };
}

test.each([
  ['positional', 'SELECT ? AS value', ['a'], 'a'],
  ['boolean', 'SELECT ? AS value', [true], 1],
])('binds %s parameters as expo-sqlite does', async (_kind, sql, parameters, expectedValue) => {
  const { connection } = await openWithTable();

  expect(await connection.getFirstAsync(sql, parameters)).toEqual({ value: expectedValue });
});

test('failAtWrite fails only the write with that number', async () => {
  const { sqlite, connection } = await openWithTable();
  sqlite.failAtWrite(2);

  await Promise.allSettled(
    ['a', 'b', 'c'].map((name) => connection.runAsync('INSERT INTO item VALUES (?)', [name])),
  );

  expect(await connection.getAllAsync('SELECT name FROM item')).toEqual([
    { name: 'a' },
    { name: 'c' },
  ]);
});
