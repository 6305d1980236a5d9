import { URL } from 'node:url';
import { z } from 'zod';
import { zPartInput, zProjectInput, zProjectPartInput } from '../../src/api/generated/schemas';
import { getThumbnailUrl } from './photoStore';

// OpenAPI does not express these rules, so the generated schemas lack them.
function requirePartIdentity(schema) {
  return schema.refine((part) => part.partNumber.trim() || part.description.trim(), {
    path: ['partNumber'],
    error: 'partNumber or description is required',
  });
}
const titleSchema = z.string().trim().pipe(zProjectInput.shape.title);
const datasheetUrlSchema = z
  .string()
  .max(2000)
  .refine((url) => /^https?:\/\//i.test(url) && URL.canParse(url))
  .nullable()
  .default(null);

function listProjectPhotoUrls({ photoUrls, steps }) {
  return [...photoUrls, ...steps.map((step) => step.photoUrl).filter(Boolean)];
}

const listPartFields = (part) => [part.brand, part.partNumber, part.description];
const serializePart = (part) => ({ ...part, thumbnailUrl: getThumbnailUrl(part.photoUrl) });

/** How the two kinds of record differ, keyed by a report's `targetType`. */
export const RECORD_KINDS = {
  project: {
    inputSchema: zProjectInput
      .extend({
        title: titleSchema,
        parts: z.array(requirePartIdentity(zProjectPartInput)).max(300).default([]),
      })
      .transform((project) => ({
        ...project,
        steps: project.steps.toSorted((first, second) => first.order - second.order),
      })),
    listPhotoUrls: listProjectPhotoUrls,
    listSearchFields: ({ title, description, parts }) => [
      title,
      description,
      ...parts.flatMap(listPartFields),
    ],
    serializeDetail: (project) => project,
    serializeSummary: (project) => ({
      title: project.title,
      thumbnailUrl: getThumbnailUrl(listProjectPhotoUrls(project)[0]),
      stepCount: project.steps.length,
      parts: project.parts,
    }),
  },
  part: {
    inputSchema: requirePartIdentity(zPartInput.extend({ datasheetUrl: datasheetUrlSchema })),
    listPhotoUrls: (part) => (part.photoUrl ? [part.photoUrl] : []),
    listSearchFields: (part) => [...listPartFields(part), part.category],
    serializeDetail: serializePart,
    serializeSummary: serializePart,
  },
};
