import { createHash } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from './HttpError.js';

const installIdSchema = z.guid();

/**
 * Sets `request.ownerId` to the SHA-256 digest of a well-formed X-Install-Id, else to null.
 * The install id is a credential, so no other module reads it.
 */
export function identifyOwner(request, _response, next) {
  const installId = request.get('X-Install-Id');
  const isValid = installId !== undefined && installIdSchema.safeParse(installId).success;
  request.ownerId = isValid
    ? createHash('sha256').update(installId.toLowerCase()).digest('hex')
    : null;
  next();
}

export function requireOwnerId(request) {
  if (request.ownerId === null) {
    throw new HttpError(401, 'The X-Install-Id header must be a UUID');
  }
  return request.ownerId;
}
