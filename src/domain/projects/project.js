import { z } from 'zod';

import {
  MAX_PROJECT_DESCRIPTION_LENGTH,
  MAX_PROJECT_LINE_COUNT,
  MAX_PROJECT_PHOTO_COUNT,
  MAX_PROJECT_TITLE_LENGTH,
  MAX_QUANTITY,
  MAX_STEP_COUNT,
  MAX_STEP_TEXT_LENGTH,
} from '../../constants/limits';
import { DomainError } from '../DomainError';
import { createTextSchema, optionalStringSchema, partTextSchema } from '../validation';

const REQUIRED_QTY_RANGE_MESSAGE = `requiredQtyRange:${MAX_QUANTITY}`;

/** A required part: linked to the inventory by `partId`, or free text. */
export const projectLineSchema = z
  .object({
    id: optionalStringSchema,
    partId: optionalStringSchema,
    brand: partTextSchema,
    partNumber: partTextSchema,
    description: partTextSchema,
    requiredQty: z
      .int(REQUIRED_QTY_RANGE_MESSAGE)
      .min(1, REQUIRED_QTY_RANGE_MESSAGE)
      .max(MAX_QUANTITY, REQUIRED_QTY_RANGE_MESSAGE),
  })
  .refine((line) => line.partId !== null || line.partNumber !== '' || line.description !== '', {
    message: 'partIdentityRequired',
    path: ['description'],
  });

export const stepSchema = z.object({
  id: optionalStringSchema,
  text: createTextSchema(MAX_STEP_TEXT_LENGTH).default(''),
  photoPath: optionalStringSchema,
});

/** The content of a project. Omitted fields become blank. The first photo is the cover. */
export const projectSchema = z.object({
  title: createTextSchema(MAX_PROJECT_TITLE_LENGTH).min(1, 'titleRequired'),
  description: createTextSchema(MAX_PROJECT_DESCRIPTION_LENGTH).default(''),
  photoPaths: z
    .array(z.string())
    .max(MAX_PROJECT_PHOTO_COUNT, `tooManyPhotos:${MAX_PROJECT_PHOTO_COUNT}`)
    .default([]),
  steps: z.array(stepSchema).max(MAX_STEP_COUNT, `tooManySteps:${MAX_STEP_COUNT}`).default([]),
  lines: z
    .array(projectLineSchema)
    .max(MAX_PROJECT_LINE_COUNT, `tooManyLines:${MAX_PROJECT_LINE_COUNT}`)
    .default([]),
});

/**
 * Leaves one line per linked part: a repeated part raises its first line. Throws a DomainError
 * when the result exceeds a project's limits.
 */
export function mergeProjectLines(lines) {
  const linesByKey = new Map();
  lines.forEach((line, index) => {
    const key = line.partId ?? index;
    const firstLine = linesByKey.get(key);
    linesByKey.set(key, firstLine ? increaseLineQuantity(firstLine, line.requiredQty) : line);
  });
  if (linesByKey.size > MAX_PROJECT_LINE_COUNT) {
    throw new DomainError(
      'validation.tooManyLines',
      `line count must be at most ${MAX_PROJECT_LINE_COUNT}, got ${linesByKey.size}`,
      { limit: MAX_PROJECT_LINE_COUNT },
    );
  }
  return [...linesByKey.values()];
}

function increaseLineQuantity(line, addedQty) {
  const requiredQty = line.requiredQty + addedQty;
  if (requiredQty > MAX_QUANTITY) {
    throw new DomainError(
      'projects.lineTooLarge',
      `requiredQty must be 1..${MAX_QUANTITY}, got ${requiredQty}`,
      { limit: MAX_QUANTITY },
    );
  }
  return { ...line, requiredQty };
}

/** The paths of the project's own photos and of its steps' photos. */
export function getProjectPhotoPaths({ photoPaths, steps }) {
  return [...photoPaths, ...steps.map((step) => step.photoPath).filter(Boolean)];
}

/** A new line, shaped like those of a stored project. */
export function createFreeTextLine(description) {
  return {
    id: null,
    partId: null,
    part: null,
    brand: '',
    partNumber: '',
    description,
    requiredQty: 1,
    onHandQuantity: 0,
  };
}

/** A new line for an item of the parts list. */
export function createPartLine(part) {
  const { id: partId, brand, partNumber, description, totalQuantity } = part;
  return {
    ...createFreeTextLine(description),
    partId,
    part,
    brand,
    partNumber,
    onHandQuantity: totalQuantity,
  };
}
