import { createFakeSqlite } from '../../dev/testing/fakeSqlite';
import { createDatabase } from './connection';

let database;

beforeEach(async () => {
  database = createDatabase(await createFakeSqlite().open());
  await database.execute('CREATE TABLE item (name TEXT)');
});

const insertItem = (target, name) => target.run('INSERT INTO item VALUES (?)', [name]);

function insertThenFail(name) {
  return database.transaction(async (transaction) => {
    await transaction.transaction((nestedTransaction) => insertItem(nestedTransaction, name));
    throw new Error('failure');
  });
}

test('a failed transaction rolls back the transactions nested in it', async () => {
  await expect(insertThenFail('a')).rejects.toThrow('failure');

  expect(await database.getAll('SELECT * FROM item')).toEqual([]);
});

test("a concurrent write survives another transaction's rollback", async () => {
  await Promise.allSettled([insertThenFail('a'), insertItem(database, 'b')]);

  expect(await database.getAll('SELECT * FROM item')).toEqual([{ name: 'b' }]);
});
