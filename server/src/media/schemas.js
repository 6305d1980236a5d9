import { z } from 'zod';
import { createTextSchema } from '../http/validation.js';
import { MAX_URL_LENGTH } from '../limits.js';

export const photoUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .min(1)
  .meta({ description: 'A URL that POST /media returned to the same install' });

export const photoUploadSchema = z.object({
  photo: z.string().meta({ format: 'binary', description: 'A JPEG, PNG or WebP image' }),
});

export const uploadedPhotoSchema = z
  .object({ url: z.string().meta({ description: 'A path on this server' }) })
  .meta({ id: 'UploadedPhoto' });
