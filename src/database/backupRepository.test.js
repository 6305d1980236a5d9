import { listTableNames } from '../../dev/testing/backup';
import { openTestServices } from '../../dev/testing/inventory';
import { BACKUP_TABLES } from '../domain/backup/tables';
import { DERIVED_COLUMNS, EXCLUDED_TABLES, getColumnName } from './backupRepository';

// When one of these fails after a schema change, see "Changing the schema" in docs/backup-format.md.

test('every table is backed up or declared as excluded', async () => {
  const { database } = await openTestServices();

  const declaredNames = [...BACKUP_TABLES.map((table) => table.name), ...EXCLUDED_TABLES];

  expect((await listTableNames(database)).sort()).toEqual(declaredNames.sort());
});

test.each(BACKUP_TABLES)(
  'every column of $name is backed up or declared as derived',
  async (table) => {
    const { database } = await openTestServices();

    const columns = await database.getAll('SELECT name FROM pragma_table_info(?)', [table.name]);

    const declaredNames = [
      ...table.fields.map(getColumnName),
      ...(DERIVED_COLUMNS[table.name] ?? []),
    ];
    expect(columns.map((column) => column.name).sort()).toEqual(declaredNames.sort());
  },
);
