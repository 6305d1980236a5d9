import { suggestCategoryAppearance } from '../../domain/inventory/categoryAppearance';
import { splitSearchWords } from '../../domain/text';
import { insertRows, updateRows } from '../batch';
import {
  createNameColumns,
  createWordCondition,
  ensureNamedRecords,
  parseUniqueName,
} from './namedRecords';

/** @returns {Promise<{ id, name, icon, color, partCount }[]>} In natural order. */
export function listCategories(database, { searchText = '' } = {}) {
  const words = splitSearchWords(searchText);
  return database.getAll(
    `SELECT id, name, icon, color,
       (SELECT count(*) FROM part WHERE category_id = category.id) AS partCount
     FROM category WHERE ${createWordCondition('search_text', words)} ORDER BY sort_key`,
    words,
  );
}

export function getCategory(database, categoryId) {
  return database.getFirst('SELECT id, name, icon, color FROM category WHERE id = ?', [categoryId]);
}

/** @param {{ id, name, icon?, color?, createdAt?, updatedAt? }[]} categories Already validated. */
export function insertCategories(database, categories) {
  const now = Date.now();
  return insertRows(database, 'category', categories, (category) => {
    const suggestion = suggestCategoryAppearance(category.name);
    return {
      id: category.id,
      ...createNameColumns(category.name),
      icon: category.icon ?? suggestion.icon,
      color: category.color ?? suggestion.color,
      created_at: category.createdAt ?? now,
      updated_at: category.updatedAt ?? now,
    };
  });
}

/** An omitted `icon` or `color` is suggested by the name. Returns the new category. */
export function createCategory(database, { name, icon, color }) {
  return database.transaction(async (transaction) => {
    const id = transaction.createId();
    const uniqueName = await parseUniqueName(transaction, 'category', { name });
    await insertCategories(transaction, [{ id, name: uniqueName, icon, color }]);
    return getCategory(transaction, id);
  });
}

export function updateCategory(database, { id, name, icon, color }) {
  return database.transaction(async (transaction) => {
    const uniqueName = await parseUniqueName(transaction, 'category', { id, name });
    const row = { id, ...createNameColumns(uniqueName), icon, color, updated_at: Date.now() };
    await updateRows(transaction, 'category', [row], (item) => item);
  });
}

/** Its parts become uncategorised. */
export async function deleteCategory(database, categoryId) {
  await database.run('DELETE FROM category WHERE id = ?', [categoryId]);
}

/** Finds categories by name and creates the missing ones; see `ensureNamedRecords`. */
export function ensureCategories(database, names) {
  return ensureNamedRecords(database, 'category', names, insertCategories);
}
