import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import {
  getLatestBuild,
  getProjectToBuild,
  recordBuild,
  undoBuild,
} from '../database/projects/buildRepository';
import { showSnackbar } from '../stores/snackbarStore';
import { useLocalMutation, useLocalQuery } from './useLocalData';
import { useUndoSnackbar } from './useStock';

const undoBuildOperation = ({ database }, operationId) => undoBuild(database, operationId);

export function useProjectToBuild(projectId) {
  return useLocalQuery(['projectToBuild', projectId], (database) =>
    getProjectToBuild(database, projectId),
  );
}

export function useLatestBuild(projectId) {
  return useLocalQuery(['latestBuild', projectId], (database) =>
    getLatestBuild(database, projectId),
  );
}

/** Takes `{ buildCount, picks }`. Confirms in the snackbar, with Undo. */
export function useRecordBuild({ id: projectId, title }) {
  const { t } = useTranslation();
  const showUndoSnackbar = useUndoSnackbar(undoBuildOperation);
  return useLocalMutation(({ database }, build) => recordBuild(database, { projectId, ...build }), {
    onSuccess: (operationId, { buildCount }) =>
      showUndoSnackbar(t('build.built', { count: buildCount, title }), operationId),
  });
}

export function useUndoBuild() {
  const { t } = useTranslation();
  return useLocalMutation(undoBuildOperation, {
    onSuccess: () => showSnackbar(t('stock.undone')),
  });
}

/** Keeps the screen on while the caller is mounted. */
export function useKeepScreenAwake() {
  const { system } = useServices();
  useEffect(() => system.keepScreenAwake(), [system]);
}
