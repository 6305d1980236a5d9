import { keepPreviousData } from '@tanstack/react-query';

import { linkLinesToParts } from '../database/projects/projectLineRepository';
import {
  getProjectCounts,
  listProjects,
  listProjectsUsingPart,
} from '../database/projects/projectListRepository';
import {
  getProject,
  saveProject,
  setProjectOnShoppingList,
} from '../database/projects/projectRepository';
import { deleteProject, duplicateProject, getProjectWithMatches } from '../services/projects';
import { undoLineChanges } from '../services/undoLineChanges';
import { useLocalMutation, useLocalPagedQuery, useLocalQuery } from './useLocalData';
import { useUndoSnackbar } from './useStock';

export function useProjectList(searchText) {
  return useLocalPagedQuery(
    ['projects', searchText],
    (database, cursor) => listProjects(database, { searchText, cursor }),
    { placeholderData: keepPreviousData },
  );
}

/** Counting can read every line of every project, so it waits until the list has loaded. */
export function useProjectCounts({ enabled }) {
  return useLocalQuery(['projectCounts'], getProjectCounts, { enabled });
}

/** The query's `data` is null once the project is deleted. */
export function useProject(projectId) {
  return useLocalQuery(['project', projectId], (database) =>
    getProjectWithMatches(database, projectId),
  );
}

/** Has its own key, so that a form never starts from what another screen loaded earlier. */
export function useProjectToEdit(projectId) {
  return useLocalQuery(['projectToEdit', projectId], (database) => getProject(database, projectId));
}

export function useProjectsUsingPart(partId) {
  return useLocalQuery(['projectsUsingPart', partId], (database) =>
    listProjectsUsingPart(database, partId),
  );
}

export function useSaveProject() {
  return useLocalMutation(({ database }, project) => saveProject(database, project));
}

export function useDuplicateProject() {
  return useLocalMutation(duplicateProject);
}

export function useDeleteProject() {
  return useLocalMutation(deleteProject);
}

export function useSetProjectOnShoppingList() {
  return useLocalMutation(({ database }, change) => setProjectOnShoppingList(database, change), {
    allowsConcurrentWrites: true,
  });
}

export function useLinkLinesToParts() {
  return useLocalMutation(({ database }, links) => linkLinesToParts(database, links));
}

/** Returns `showUndoSnackbar(message, lineChanges)`. */
export function useLineUndoSnackbar() {
  return useUndoSnackbar(({ database }, lineChanges) => undoLineChanges(database, lineChanges));
}
