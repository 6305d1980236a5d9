import { uniqueBy } from '../../domain/collections';
import { DomainError } from '../../domain/DomainError';
import { createNameKey, createSortKey, normalizeSearchText } from '../../domain/text';
import { nameSchema, parseOrThrow } from '../../domain/validation';
import { getAllInBatches, JSON_LIST } from '../batch';

// What bins and categories share: a name that is unique regardless of case.

export function createNameColumns(name) {
  return {
    name,
    name_key: createNameKey(name),
    sort_key: createSortKey(name),
    search_text: normalizeSearchText(name),
  };
}

/** Returns the trimmed name, or throws if it is invalid or another row of `table` has it. */
export async function parseUniqueName(database, table, { id = null, name }) {
  const parsedName = parseOrThrow(nameSchema, name);
  const duplicate = await database.getFirst(
    `SELECT id FROM ${table} WHERE name_key = ? AND id IS NOT ?`,
    [createNameKey(parsedName), id],
  );
  if (duplicate) {
    throw new DomainError('validation.alreadyExists', `${table} name "${parsedName}" is in use`);
  }
  return parsedName;
}

/**
 * Finds the rows of `table` with these names, and creates the missing ones with `insertRecords`.
 *
 * @returns {Promise<{ getId: (name: string) => string, createdIds: string[] }>}
 */
export function ensureNamedRecords(database, table, names, insertRecords) {
  return database.transaction(async (transaction) => {
    const uniqueNames = uniqueBy([...new Set(names)], createNameKey);
    const existingRows = await getAllInBatches(
      transaction,
      `SELECT id, name_key AS nameKey FROM ${table} WHERE name_key IN ${JSON_LIST}`,
      uniqueNames.map(createNameKey),
    );
    const idsByKey = new Map(existingRows.map((row) => [row.nameKey, row.id]));
    const newRecords = uniqueNames
      .filter((name) => !idsByKey.has(createNameKey(name)))
      .map((name) => ({ id: transaction.createId(), name: parseOrThrow(nameSchema, name) }));

    await insertRecords(transaction, newRecords);

    newRecords.forEach((record) => idsByKey.set(createNameKey(record.name), record.id));
    return {
      getId: (name) => idsByKey.get(createNameKey(name)),
      createdIds: newRecords.map((record) => record.id),
    };
  });
}

/** The SQL condition that `column` contains every word, with `words` as its parameters. */
export function createWordCondition(column, words) {
  return words.map(() => `instr(${column}, ?)`).join(' AND ') || 'true';
}
