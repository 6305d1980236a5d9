import { projects } from '../database/schema.js';
import { getThumbnailUrl } from '../media/photoUrls.js';
import { pickRecordColumns, serializeRecord } from '../records/serializers.js';
import { buildSearchText } from '../search/searchText.js';

export const projectListColumns = {
  ...pickRecordColumns(projects),
  title: projects.title,
  thumbnailUrl: projects.thumbnailUrl,
  stepCount: projects.stepCount,
  parts: projects.parts,
};

/** Converts a validated ProjectInput to the record store's `content`. */
export function buildProjectContent(input) {
  const steps = input.steps.toSorted((first, second) => first.order - second.order);
  const photoUrls = [...input.photoUrls, ...steps.map((step) => step.photoUrl).filter(Boolean)];
  const partFields = input.parts.flatMap((part) => [part.brand, part.partNumber, part.description]);
  const values = {
    ...input,
    steps,
    stepCount: steps.length,
    thumbnailUrl: getThumbnailUrl(photoUrls[0]),
    searchText: buildSearchText([input.title, input.description, ...partFields]),
  };
  return { values, photoUrls };
}

export function serializeProject(row, viewerId) {
  return serializeRecord(row, viewerId, {
    title: row.title,
    description: row.description,
    photoUrls: row.photoUrls,
    steps: row.steps,
    parts: row.parts,
  });
}

export function serializeProjectSummary(row, viewerId) {
  return serializeRecord(row, viewerId, {
    title: row.title,
    thumbnailUrl: row.thumbnailUrl,
    stepCount: row.stepCount,
    parts: row.parts,
  });
}
