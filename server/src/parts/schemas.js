import { z } from 'zod';
import { createTextSchema } from '../http/validation.js';
import { MAX_PART_FIELD_LENGTH, MAX_URL_LENGTH } from '../limits.js';
import { photoUrlSchema } from '../media/schemas.js';
import { createPageSchema, recordFields } from '../records/schemas.js';

const partFieldSchema = createTextSchema(MAX_PART_FIELD_LENGTH).default('');

/** An input with the fields that identify a part, plus `extraFields`. */
export function createPartInputSchema(extraFields) {
  return z
    .object({
      brand: partFieldSchema,
      partNumber: partFieldSchema,
      description: partFieldSchema,
      ...extraFields,
    })
    .refine((part) => part.partNumber !== '' || part.description !== '', {
      path: ['partNumber'],
      error: 'partNumber or description is required',
    });
}

const datasheetUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .refine((url) => /^https?:\/\//i.test(url) && URL.canParse(url), 'must be an http(s) URL')
  .meta({ description: 'An http(s) URL' });

export const partInputSchema = createPartInputSchema({
  category: partFieldSchema,
  datasheetUrl: datasheetUrlSchema.nullable().default(null),
  photoUrl: photoUrlSchema.nullable().default(null),
}).meta({ id: 'PartInput' });

export const cloudPartSchema = z
  .object({
    ...recordFields,
    brand: z.string(),
    partNumber: z.string(),
    category: z.string(),
    description: z.string(),
    datasheetUrl: z.string().nullable(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'CloudPart' });

export const partPageSchema = createPageSchema(cloudPartSchema).meta({ id: 'PartPage' });
