import { keepPreviousData } from '@tanstack/react-query';

import {
  createCategory,
  deleteCategory,
  getCategory,
  listCategories,
  updateCategory,
} from '../database/inventory/categoryRepository';
import { useLocalMutation, useLocalQuery } from './useLocalData';

export function useCategoryList(searchText = '') {
  return useLocalQuery(
    ['categories', searchText],
    (database) => listCategories(database, { searchText }),
    { placeholderData: keepPreviousData },
  );
}

export function useCategory(categoryId) {
  return useLocalQuery(['category', categoryId], (database) => getCategory(database, categoryId));
}

/** Creates a category without an `id`, and returns it; updates one with. */
export function useSaveCategory(options) {
  return useLocalMutation(
    ({ database }, category) =>
      category.id ? updateCategory(database, category) : createCategory(database, category),
    options,
  );
}

export function useDeleteCategory() {
  return useLocalMutation(({ database }, categoryId) => deleteCategory(database, categoryId));
}
