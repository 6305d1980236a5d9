import { z } from 'zod';
import { createTextSchema } from '../http/validation.js';
import { MAX_IDEMPOTENCY_KEY_LENGTH, MAX_PAGE, MAX_QUERY_LENGTH } from '../limits.js';

export const recordParamsSchema = z.object({ cloudId: z.guid() });

export const listQuerySchema = z.object({
  q: createTextSchema(MAX_QUERY_LENGTH)
    .default('')
    .meta({ description: 'Words that must all occur, ignoring case and accents' }),
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
  ownedOnly: z
    .enum(['true', 'false'])
    .default('false')
    .meta({ description: "Lists only this install's records; requires X-Install-Id" }),
});

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z
    .string()
    .min(1)
    .max(MAX_IDEMPOTENCY_KEY_LENGTH)
    .optional()
    .meta({ description: 'Requests with the same owner and key update one record' }),
});

// Response schemas carry no enums, maximums or formats, so that an installed app, which validates
// with them, accepts the responses of a newer server.
export const recordFields = {
  cloudId: z.string(),
  ownerId: z.string().meta({ description: "Hexadecimal SHA-256 digest of the owner's install id" }),
  isOwner: z.boolean(),
  idempotencyKey: z.string().optional().meta({ description: 'Sent to the owner only' }),
  createdAt: z.number().meta({ description: 'Milliseconds since the Unix epoch' }),
  updatedAt: z.number().meta({ description: 'Milliseconds since the Unix epoch' }),
};

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), page: z.number(), hasNextPage: z.boolean() });
}
