import { and, eq, gt, inArray, isNull, notExists, or, sql } from 'drizzle-orm';
import { photoReferences, photos } from '../database/schema.js';
import { createValidationError } from '../http/HttpError.js';
import { parsePhotoId } from './photoUrls.js';

// Earlier than any transaction's now(), so that no concurrent request can revive the photo.
const ALREADY_EXPIRED = new Date(0);

/** Clears the expiry of the owner's photos and returns their ids. Rejects any other URL. */
async function retainPhotos(transaction, ownerId, photoUrls) {
  const retainedRows = await transaction
    .update(photos)
    .set({ expiresAt: null })
    .where(
      and(
        inArray(photos.id, photoUrls.map(parsePhotoId).filter(Boolean)),
        eq(photos.ownerId, ownerId),
        or(isNull(photos.expiresAt), gt(photos.expiresAt, sql`now()`)),
      ),
    )
    .returning({ id: photos.id });

  const photoIds = retainedRows.map((row) => row.id);
  const unknownPhotoUrls = photoUrls.filter((url) => !photoIds.includes(parsePhotoId(url)));
  if (unknownPhotoUrls.length > 0) {
    throw createValidationError(
      [{ field: 'photoUrls', message: 'must refer to photos that this install uploaded' }],
      { unknownPhotoUrls },
    );
  }
  return photoIds;
}

async function expireUnreferencedPhotos(transaction, photoIds) {
  const references = transaction
    .select()
    .from(photoReferences)
    .where(eq(photoReferences.photoId, photos.id));
  const expiredRows = await transaction
    .update(photos)
    .set({ expiresAt: ALREADY_EXPIRED })
    .where(and(inArray(photos.id, photoIds), notExists(references)))
    .returning({ id: photos.id });
  return expiredRows.map((row) => row.id);
}

/**
 * Makes a record refer to exactly `photoUrls`. The caller holds the owner's lock.
 *
 * @returns {Promise<string[]>} ids of the photos that lost their last reference
 */
export async function replacePhotoReferences(transaction, { recordId, ownerId, photoUrls }) {
  const previousRows = await transaction
    .delete(photoReferences)
    .where(eq(photoReferences.recordId, recordId))
    .returning();

  if (photoUrls.length > 0) {
    const photoIds = await retainPhotos(transaction, ownerId, [...new Set(photoUrls)]);
    await transaction
      .insert(photoReferences)
      .values(photoIds.map((photoId) => ({ recordId, photoId })));
  }

  const previousPhotoIds = previousRows.map((row) => row.photoId);
  return previousPhotoIds.length > 0 ? expireUnreferencedPhotos(transaction, previousPhotoIds) : [];
}
