import { z } from 'zod';
import { createTextSchema } from '../http/validation.js';
import {
  MAX_PROJECT_DESCRIPTION_LENGTH,
  MAX_PROJECT_PARTS,
  MAX_PROJECT_PHOTOS,
  MAX_PROJECT_STEPS,
  MAX_QUANTITY,
  MAX_STEP_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits.js';
import { photoUrlSchema } from '../media/schemas.js';
import { createPartInputSchema } from '../parts/schemas.js';
import { createPageSchema, recordFields } from '../records/schemas.js';

const stepInputSchema = z
  .object({
    order: z.int().min(0).meta({ description: 'Steps are returned in ascending order' }),
    text: createTextSchema(MAX_STEP_TEXT_LENGTH),
    photoUrl: photoUrlSchema.nullable().default(null),
  })
  .meta({ id: 'StepInput' });

const projectPartInputSchema = createPartInputSchema({
  qty: z.int().min(1).max(MAX_QUANTITY),
}).meta({ id: 'ProjectPartInput' });

export const projectInputSchema = z
  .object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1),
    description: createTextSchema(MAX_PROJECT_DESCRIPTION_LENGTH).default(''),
    photoUrls: z.array(photoUrlSchema).max(MAX_PROJECT_PHOTOS).default([]),
    steps: z.array(stepInputSchema).max(MAX_PROJECT_STEPS).default([]),
    parts: z.array(projectPartInputSchema).max(MAX_PROJECT_PARTS).default([]),
  })
  .meta({ id: 'ProjectInput' });

const cloudStepSchema = z
  .object({ order: z.number(), text: z.string(), photoUrl: z.string().nullable() })
  .meta({ id: 'CloudStep' });

const cloudProjectPartSchema = z
  .object({ brand: z.string(), partNumber: z.string(), description: z.string(), qty: z.number() })
  .meta({ id: 'CloudProjectPart' });

export const cloudProjectSchema = z
  .object({
    ...recordFields,
    title: z.string(),
    description: z.string(),
    photoUrls: z.array(z.string()),
    steps: z.array(cloudStepSchema),
    parts: z.array(cloudProjectPartSchema),
  })
  .meta({ id: 'CloudProject' });

const cloudProjectSummarySchema = z
  .object({
    ...recordFields,
    title: z.string(),
    thumbnailUrl: z.string().nullable(),
    stepCount: z.number(),
    parts: z.array(cloudProjectPartSchema),
  })
  .meta({ id: 'CloudProjectSummary' });

export const projectPageSchema = createPageSchema(cloudProjectSummarySchema).meta({
  id: 'ProjectPage',
});
