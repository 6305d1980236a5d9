import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { useShowError } from './useShowError';

// Stock, projects and the shopping list all depend on each other, so any local write marks every
// local query stale. Only the focused screen refetches; the others do when they regain focus.

const LOCAL_KEY = 'local';

/** For a task whose caller shows `error` itself, in place of the snackbar. */
export const INLINE_ERROR_OPTIONS = { onError: undefined };

function useLocalQueryOptions(key, options) {
  return createLocalQueryOptions(key, useIsFocused(), options);
}

function createLocalQueryOptions(key, isFocused, { enabled = true, ...options } = {}) {
  return {
    queryKey: [LOCAL_KEY, ...key],
    enabled: enabled && isFocused,
    networkMode: 'always',
    staleTime: Infinity,
    // A screen that opens never starts from an old result.
    gcTime: 0,
    retry: false,
    ...options,
  };
}

/** @param {(database: object) => Promise<unknown>} read */
export function useLocalQuery(key, read, options) {
  const { database } = useServices();
  return useQuery({ ...useLocalQueryOptions(key, options), queryFn: () => read(database) });
}

/** A varying number of `{ key, read }` queries. Returns `combine` of their results. */
export function useLocalQueries(queries, combine) {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useQueries({
    queries: queries.map(({ key, read }) => ({
      ...createLocalQueryOptions(key, isFocused),
      queryFn: () => read(database),
    })),
    combine,
  });
}

/**
 * @param {(database: object, cursor: unknown) => Promise<{ items: object[], nextCursor: unknown }>} readPage
 * @returns The query, whose `data` is the items of all loaded pages.
 */
export function useLocalPagedQuery(key, readPage, options) {
  const { database } = useServices();
  return useInfiniteQuery({
    ...useLocalQueryOptions(key, options),
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  });
}

function joinPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Resolves when the focused screen shows the current data. */
export function useRefreshLocalData() {
  const queryClient = useQueryClient();
  return async () => {
    // Invalidating alone would keep a first load that started before the write.
    await queryClient.cancelQueries({ queryKey: [LOCAL_KEY] });
    await queryClient.invalidateQueries({ queryKey: [LOCAL_KEY] });
  };
}

/** Like `useRefreshLocalData`, and no screen shows its old result in the meantime. */
export function useResetLocalData() {
  const queryClient = useQueryClient();
  return () => queryClient.resetQueries({ queryKey: [LOCAL_KEY] });
}

/**
 * A task that writes no local data. A failure shows in the snackbar unless `options.onError`
 * replaces that.
 *
 * @param {(services: object, variables: any) => Promise<unknown>} run
 */
export function useTask(run, options) {
  const services = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: (variables) => run(services, variables),
    networkMode: 'always',
    gcTime: 0,
    onError: (error) => showError(error),
    ...options,
  });
}

/**
 * Like `useTask`, for a task that writes. Local queries are refreshed afterwards.
 *
 * `mutate` is ignored while a write is running, unless `allowsConcurrentWrites`: a second tap can
 * arrive before the render that marks its button as busy.
 */
export function useLocalMutation(write, { allowsConcurrentWrites = false, ...options } = {}) {
  const refreshLocalData = useRefreshLocalData();
  const isWritingRef = useRef(false);
  const task = useTask(write, {
    ...options,
    onSettled: (...results) => {
      isWritingRef.current = false;
      // Not awaited, so a screen that deleted its record can leave before the record is reloaded.
      refreshLocalData();
      return options.onSettled?.(...results);
    },
  });

  function mutate(variables, callbacks) {
    if (isWritingRef.current && !allowsConcurrentWrites) return;
    isWritingRef.current = true;
    task.mutate(variables, callbacks);
  }

  return { ...task, mutate };
}
