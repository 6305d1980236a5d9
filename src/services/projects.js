import { MAX_PROJECT_TITLE_LENGTH } from '../constants/limits';
import { loadPartIndex } from '../database/inventory/partRepository';
import { deleteProjectRow, getProject, saveProject } from '../database/projects/projectRepository';
import { findMatchingPart } from '../domain/inventory/matching';
import { truncateText } from '../domain/text';
import { deleteUnusedPhotos } from './photos';

/** `getProject`, with the result of `findMatchingPart` as the `match` of each free-text line. */
export async function getProjectWithMatches(database, projectId) {
  const project = await getProject(database, projectId);
  if (!project) return null;
  const freeTextLines = project.lines.filter((line) => !line.partId);
  const partIndex = await loadPartIndex(database, freeTextLines);
  const lines = project.lines.map((line) => ({
    ...line,
    match: line.partId ? null : findMatchingPart(partIndex, line),
  }));
  return { ...project, lines };
}

/** The copy is a new, unshared project that uses the same photo files. Returns its id. */
export function duplicateProject({ database }, { project, title }) {
  const { description, photoPaths, steps, lines } = project;
  const shortTitle = truncateText(title, MAX_PROJECT_TITLE_LENGTH);
  return saveProject(database, { title: shortTitle, description, photoPaths, steps, lines });
}

/** Deletes the project and the photo files that nothing else uses. Stock is unchanged. */
export async function deleteProject(services, projectId) {
  await deleteUnusedPhotos(services, await deleteProjectRow(services.database, projectId));
}
