import { requireOwnerId } from '../http/identity.js';
import { parseInput } from '../http/validation.js';
import { createRecordNotFoundError } from './recordStore.js';
import { idempotencyHeadersSchema, listQuerySchema, recordParamsSchema } from './schemas.js';

/** A malformed id names no record, so it is a 404 like any other unknown id. */
export function parseCloudId(request) {
  const result = recordParamsSchema.safeParse(request.params);
  if (!result.success) {
    throw createRecordNotFoundError();
  }
  return result.data.cloudId;
}

export function parseIdempotencyKey(request) {
  const headers = { 'Idempotency-Key': request.get('Idempotency-Key') };
  return parseInput(idempotencyHeadersSchema, headers)['Idempotency-Key'] ?? null;
}

/** An empty parameter counts as unset. */
export function parseListRequest(request) {
  const definedEntries = Object.entries(request.query).filter(([, value]) => value !== '');
  const { q, page, ownedOnly } = parseInput(listQuerySchema, Object.fromEntries(definedEntries));
  return { query: q, page, ownerId: ownedOnly === 'true' ? requireOwnerId(request) : null };
}
