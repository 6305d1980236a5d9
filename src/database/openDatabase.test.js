import { createTestServices } from '../../dev/testing/createTestServices';
import { createPart, getStockByBinName, openTestServices } from '../../dev/testing/inventory';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';

test('reopening a database keeps its data', async () => {
  const services = await openTestServices();
  const partId = await createPart(services.database, { stock: { A1: 5 } });

  const database = await openDatabase(services);

  expect(await getStockByBinName(database, partId)).toEqual({ A1: 5 });
});

test('a database from a newer version is refused and left untouched', async () => {
  const services = createTestServices();
  const connection = await services.sqlite.open();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(openDatabase(services)).rejects.toMatchObject({ code: 'startup.newerDatabase' });

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
});

test.each(MIGRATIONS.map((_, index) => index))(
  'a failure after migration %d leaves the database as before',
  async (index) => {
    const services = createTestServices();
    const connection = await services.sqlite.open();
    async function execAsync(sql) {
      await connection.execAsync(sql);
      if (sql === MIGRATIONS[index]) throw new Error('database or disk is full');
    }
    const sqlite = { open: async () => ({ ...connection, execAsync }) };

    await expect(openDatabase({ ...services, sqlite })).rejects.toThrow('disk is full');

    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
  },
);
