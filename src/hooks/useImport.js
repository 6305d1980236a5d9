import { useState } from 'react';

import { createImportDraft } from '../domain/csv/importSettings';
import { importParts } from '../services/import/importParts';
import { importPartsList } from '../services/import/importPartsList';
import { planImport, readImportFile } from '../services/import/planImport';
import { undoImport } from '../services/import/undoImport';
import { undoLineChanges } from '../services/undoLineChanges';
import { INLINE_ERROR_OPTIONS, useLocalMutation, useTask } from './useLocalData';

/** Takes `{ uri, name, encoding? }` and resolves to an import draft. */
export function useReadImportFile({ isPartsList, ...options }) {
  return useTask(
    async (services, file) =>
      createImportDraft(await readImportFile(services, file), { isPartsList }),
    { ...INLINE_ERROR_OPTIONS, ...options },
  );
}

/** Takes an import draft and resolves to its plan. */
export function usePlanImport(options) {
  return useTask(({ database }, draft) => planImport(database, draft), options);
}

/**
 * Takes `{ plan, defaultBin }`, and imports into the project's parts list when there is a
 * `projectId`. The mutation also has `progress`, 0..1.
 */
export function useApplyImport(projectId) {
  const [progress, setProgress] = useState(0);
  const mutation = useLocalMutation(({ database }, { plan, defaultBin }) => {
    setProgress(0);
    return projectId
      ? importPartsList(database, { projectId, plan })
      : importParts(database, { plan, defaultBin, onProgress: setProgress });
  }, INLINE_ERROR_OPTIONS);
  return { ...mutation, progress };
}

/** Takes the result of `useApplyImport`. */
export function useUndoImport({ isPartsList }) {
  return useLocalMutation(
    ({ database }, result) =>
      isPartsList ? undoLineChanges(database, [result]) : undoImport(database, result.operationId),
    INLINE_ERROR_OPTIONS,
  );
}
