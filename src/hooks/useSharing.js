import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { markLocal } from '../database/projects/shareRepository';
import { publishPart, removeCloudPart } from '../services/library/cloudParts';
import { shareProject } from '../services/library/shareProject';
import { getShareStatus } from '../services/library/shareStatus';
import { removeCloudProject, unshareProject } from '../services/library/unshareProject';
import { setShareAttempt } from '../stores/shareAttemptStore';
import { showSnackbar } from '../stores/snackbarStore';
import { useCloudList, useCloudMutation, useRemoveFromCloudLists } from './useCloudData';
import { useLocalMutation, useLocalQuery, useRefreshLocalData } from './useLocalData';

const DEFAULT_SHARE_STATUS = { isOutdated: false, hasOtherOwner: false };

/** @returns {{ isOutdated: boolean, hasOtherOwner: boolean }} */
export function useShareStatus(project) {
  const services = useServices();
  const { data } = useLocalQuery(
    ['shareStatus', project],
    () => getShareStatus(services, project),
    { placeholderData: keepPreviousData },
  );
  return data ?? DEFAULT_SHARE_STATUS;
}

/** The share goes on when its screen closes, so it reports to the store and the snackbar. */
export function useShareProject({ id: projectId, title }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const refreshLocalData = useRefreshLocalData();

  function runShare(services) {
    let hasStarted = false;
    function onProgress(progress) {
      setShareAttempt(projectId, { progress });
      // The first report follows the change to `publishing`.
      if (!hasStarted) refreshLocalData();
      hasStarted = true;
    }
    return shareProject(services, { projectId, onProgress });
  }

  return useCloudMutation(runShare, {
    onSuccess() {
      haptics.playSuccess();
      showSnackbar(t('sharing.project.shared', { title }));
    },
    onError(error) {
      setShareAttempt(projectId, { error });
      haptics.playError();
      showSnackbar(t('sharing.project.failed', { title }));
    },
  });
}

export function useUnshareProject(options) {
  return useCloudMutation(unshareProject, options);
}

/** Ends a project's link to a share that another install owns. The share itself stays public. */
export function useDetachShare() {
  return useLocalMutation(({ database }, projectId) => markLocal(database, { projectId }));
}

export function usePublishPart(options) {
  return useCloudMutation(publishPart, options);
}

/** This install's records of `targetType`, 'project' or 'part'. */
export function useOwnedList(targetType) {
  return useCloudList(['owned', targetType], ({ api }, options) => {
    const listRecords = targetType === 'project' ? api.listProjects : api.listParts;
    return listRecords({ ...options, ownedOnly: true });
  });
}

export function useRemoveOwnedRecord(targetType) {
  const removeFromCloudLists = useRemoveFromCloudLists();
  return useCloudMutation(targetType === 'project' ? removeCloudProject : removeCloudPart, {
    onSuccess: (_, record) => removeFromCloudLists(record.cloudId),
  });
}
