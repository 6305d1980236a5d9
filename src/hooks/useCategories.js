import { keepPreviousData } from '@tanstack/react-query';

import { createCategory, getCategory, listCategories } from '../database/categoryRepository';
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

export function useCreateCategory(options) {
  return useLocalMutation(({ database }, category) => createCategory(database, category), options);
}
