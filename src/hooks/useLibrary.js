import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreNotFound } from '../api/errors';
import { useServices } from '../context/ServicesContext';
import { findLocalProject } from '../database/projects/shareRepository';
import { splitIntoBatches } from '../domain/collections';
import { filterCloudProjects } from '../domain/library/cloudContent';
import { copyCloudPart } from '../services/library/cloudParts';
import { downloadProject } from '../services/library/downloadProject';
import { loadCachedPage, saveCachedPage } from '../services/library/libraryCache';
import { matchCloudParts, matchCloudProjects } from '../services/library/libraryStock';
import { useAbortSignal } from './useAbortSignal';
import {
  useCloudList,
  useCloudQuery,
  useRemoveFromCloudLists,
  useVisibleItems,
} from './useCloudData';
import { useDebouncedValue } from './useDebouncedValue';
import {
  INLINE_ERROR_OPTIONS,
  useLocalMutation,
  useLocalQueries,
  useLocalQuery,
  useTask,
} from './useLocalData';

const SEARCH_DELAY_MS = 250;
const PAGE_SIZE = 20;

function useDebouncedSearchText(typedText) {
  const searchText = typedText.trim();
  const debouncedText = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  return searchText === '' ? '' : debouncedText;
}

async function fetchProjectPage(services, options) {
  const page = await services.api.listProjects(options);
  if (options.searchText === '' && options.page === 1) await saveCachedPage(services, page);
  return page;
}

/**
 * A `useCloudList` of the library's projects. The cached page stands in until the first page
 * arrives, and is searched on the phone when the server cannot be.
 */
export function useLibraryProjects(typedText) {
  const services = useServices();
  const searchText = useDebouncedSearchText(typedText);
  const list = useCloudList(['projects'], fetchProjectPage, searchText);
  const { data: cachedPage, isPending: isCachePending } = useQuery({
    queryKey: ['libraryCache'],
    queryFn: () => loadCachedPage(services),
    enabled: list.items === undefined,
    networkMode: 'always',
    gcTime: 0,
  });
  const cachedItems = useVisibleItems(
    useMemo(
      () => (cachedPage ? filterCloudProjects(cachedPage.items, searchText) : undefined),
      [cachedPage, searchText],
    ),
  );

  if (list.items) return list;
  if (isCachePending) return { ...list, isOffline: false, isDegraded: false, error: null };

  const showsCache = cachedPage?.items.length > 0 && (list.isDegraded || searchText === '');
  return showsCache
    ? { ...list, items: cachedItems, updatedAt: cachedPage.savedAt, isCached: true }
    : list;
}

/** `data` is null when the project is no longer shared, and it then leaves the loaded lists. */
export function useLibraryProject(cloudId) {
  const removeFromCloudLists = useRemoveFromCloudLists();
  return useCloudQuery(['project', cloudId], async ({ api }, options) => {
    const project = await api.getProject(cloudId, options).catch(ignoreNotFound);
    if (!project) removeFromCloudLists(cloudId);
    return project;
  });
}

export function useCloudPartList(typedText) {
  const searchText = useDebouncedSearchText(typedText);
  return useCloudList(['parts'], ({ api }, options) => api.listParts(options), searchText);
}

/** One local query per page, so that loading a page does not compare the earlier ones again. */
function useMatchesByCloudId(name, records, matchRecords) {
  const queries = splitIntoBatches(records ?? [], PAGE_SIZE).map((page) => ({
    key: [name, page.map(({ cloudId, updatedAt }) => `${cloudId}:${updatedAt}`).join()],
    read: (database) => matchRecords(database, page),
  }));
  return useLocalQueries(queries, mergeResults);
}

function mergeResults(results) {
  return Object.assign({}, ...results.map((result) => result.data));
}

/** Each project's lines with have and need, by cloud id. */
export function useMatchedLines(cloudProjects) {
  return useMatchesByCloudId('matchedLines', cloudProjects, matchCloudProjects);
}

/** The inventory's part for each cloud part, by cloud id. */
export function useMatchedParts(cloudParts) {
  return useMatchesByCloudId('matchedParts', cloudParts, matchCloudParts);
}

export function useLocalProjectOf(cloudId) {
  return useLocalQuery(['localProjectOf', cloudId], (database) =>
    findLocalProject(database, cloudId),
  );
}

/** A mutation with `progress` and `cancel`. Leaving the screen cancels it too. */
export function useDownloadProject(cloudId) {
  const { t } = useTranslation();
  const { createSignal, abortSignal } = useAbortSignal();
  const [progress, setProgress] = useState(null);

  const download = useLocalMutation((services) => {
    setProgress(null);
    return downloadProject(services, {
      cloudId,
      fallbackTitle: t('library.untitled'),
      onProgress: setProgress,
      signal: createSignal(),
    });
  });
  return { ...download, progress, cancel: abortSignal };
}

export function useCopyCloudPart() {
  return useTask(copyCloudPart);
}

/** Takes a ReportInput, and the caller shows the error. A deleted record needs no report. */
export function useCreateReport() {
  return useTask(
    ({ api }, report) => api.createReport(report).catch(ignoreNotFound),
    INLINE_ERROR_OPTIONS,
  );
}

/** Maps a photo URL from a response to an address that may be loaded, or to null. */
export function usePhotoUrlResolver() {
  return useServices().api.resolvePhotoUrl;
}
