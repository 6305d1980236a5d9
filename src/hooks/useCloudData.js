import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { uniqueBy } from '../domain/collections';
import { usePreferences } from '../stores/preferencesStore';
import { useIsOnline } from './useIsOnline';
import { useLocalMutation } from './useLocalData';

// The offline behaviour of every server query. It runs only on the focused screen of a phone with
// a connection, and after a failure it repeats until it succeeds.

const CLOUD_KEY = 'cloud';
const STALE_TIME_MS = 60_000;
const RECOVERY_INTERVAL_MS = 5_000;

function useCloudQueryOptions(key) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const options = {
    queryKey: [CLOUD_KEY, ...key],
    enabled: isOnline && isFocused,
    networkMode: 'always',
    staleTime: STALE_TIME_MS,
    gcTime: 0,
    retry: false,
    refetchInterval: ({ state }) => state.error !== null && RECOVERY_INTERVAL_MS,
  };
  return { options, isOnline };
}

/** A query without data clears its error at each attempt, which would make the message flicker. */
function useLatestError({ error, errorUpdatedAt, dataUpdatedAt, isFetching }) {
  const [latestError, setLatestError] = useState(null);
  if (error && error !== latestError) setLatestError(error);
  return isFetching && errorUpdatedAt > dataUpdatedAt ? latestError : error;
}

/** @param {(services: object, options: { signal: AbortSignal }) => Promise<unknown>} fetchData */
export function useCloudQuery(key, fetchData) {
  const services = useServices();
  const { options, isOnline } = useCloudQueryOptions(key);
  const query = useQuery({ ...options, queryFn: ({ signal }) => fetchData(services, { signal }) });
  return {
    data: query.data,
    error: useLatestError(query),
    isOffline: !isOnline,
    isFetching: query.isFetching,
    refetch: () => query.refetch(),
  };
}

/**
 * A paged list of cloud records. `items` is undefined until a page has loaded. Each `searchText`
 * has its own query, so a late reply to an earlier search cannot replace a newer one.
 *
 * @param {(services: object, options: { searchText, page, signal }) => Promise<object>} fetchPage
 */
export function useCloudList(key, fetchPage, searchText = '') {
  const services = useServices();
  const { options, isOnline } = useCloudQueryOptions([...key, searchText]);
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(services, { searchText, page: pageParam, signal }),
    initialPageParam: 1,
    getNextPageParam: ({ page, hasNextPage }) => (hasNextPage ? page + 1 : null),
    placeholderData: searchText === '' ? undefined : keepPreviousData,
    select: joinPages,
  });
  const error = useLatestError(query);
  const isDegraded = !isOnline || error !== null;
  const items = useVisibleItems(query.isPlaceholderData && isDegraded ? undefined : query.data);

  const { hasNextPage, isFetching, fetchNextPage } = query;
  const isEveryItemHidden = items?.length === 0 && hasNextPage;
  useEffect(() => {
    if (isEveryItemHidden && !isFetching && !isDegraded) fetchNextPage();
  }, [isEveryItemHidden, isFetching, isDegraded, fetchNextPage]);

  return {
    items: isEveryItemHidden ? undefined : items,
    searchText,
    updatedAt: query.dataUpdatedAt,
    error,
    isOffline: !isOnline,
    isDegraded,
    isFetching,
    isPreviousSearch: query.isPlaceholderData && !isDegraded,
    hasNextPage,
    // `fetchNextPage` ignores `enabled`, and would mark the earlier pages as fresh.
    fetchNextPage: () => options.enabled && fetchNextPage(),
    refetch: () => query.refetch(),
  };
}

/** A record published between two requests moves the page boundary, which repeats an item. */
function joinPages({ pages }) {
  return uniqueBy(
    pages.flatMap((page) => page.items),
    (item) => item.cloudId,
  );
}

/** Leaves out the records of hidden authors. */
export function useVisibleItems(items) {
  const hiddenAuthors = usePreferences((preferences) => preferences.hiddenAuthors);
  return useMemo(() => {
    const hiddenOwnerIds = new Set(hiddenAuthors.map((author) => author.ownerId));
    return items?.filter((item) => item.isOwner || !hiddenOwnerIds.has(item.ownerId));
  }, [items, hiddenAuthors]);
}

/** Like `useLocalMutation`, for a task that also changes the server's records. */
export function useCloudMutation(write, options) {
  const queryClient = useQueryClient();
  return useLocalMutation(write, {
    ...options,
    // Also after a failure, because the server may have acted before its reply was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [CLOUD_KEY] }),
  });
}

/** Takes a deleted record out of every loaded list, without waiting for the server. */
export function useRemoveFromCloudLists() {
  const queryClient = useQueryClient();
  return (cloudId) => {
    const lists = { queryKey: [CLOUD_KEY], predicate: ({ state }) => Boolean(state.data?.pages) };
    queryClient.setQueriesData(lists, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter((item) => item.cloudId !== cloudId),
      })),
    }));
    // Later pages have moved up by one.
    queryClient.invalidateQueries(lists);
  };
}
