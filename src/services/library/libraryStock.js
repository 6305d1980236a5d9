import { loadPartIndex } from '../../database/inventory/partRepository';
import { findMatchingPart } from '../../domain/inventory/matching';
import { createCloudLines, matchCloudLines } from '../../domain/library/cloudContent';

// Cloud records are compared with the inventory here, on the phone, with one query for a whole page.

/** @returns {Promise<Record<string, object[]>>} Each project's matched lines, by cloud id. */
export async function matchCloudProjects(database, cloudProjects) {
  const lineLists = cloudProjects.map((project) => createCloudLines(project.parts));
  const partIndex = await loadPartIndex(database, lineLists.flat());
  return Object.fromEntries(
    cloudProjects.map(({ cloudId }, index) => [
      cloudId,
      matchCloudLines(partIndex, lineLists[index]),
    ]),
  );
}

/** @returns {Promise<Record<string, object | null>>} The matching local part, by cloud id. */
export async function matchCloudParts(database, cloudParts) {
  const partIndex = await loadPartIndex(database, cloudParts);
  return Object.fromEntries(
    cloudParts.map((part) => [part.cloudId, findMatchingPart(partIndex, part).part ?? null]),
  );
}
