import { and, inArray, lte, sql } from 'drizzle-orm';
import { photos } from '../database/schema.js';
import { assertNotBanned } from '../moderation/bans.js';
import { encodePhoto } from './encodePhoto.js';
import { getPhotoFileName, getPhotoUrl, getThumbnailFileName } from './photoUrls.js';

const UPLOAD_EXPIRY = sql`now() + interval '1 day'`;
const DELETION_BATCH_SIZE = 200;

/**
 * A photo's row is inserted before its files and deleted after them. A crash therefore never
 * leaves a file that the sweep cannot find.
 */
export function createPhotoService({ database, mediaStorage, logger }) {
  async function uploadPhoto(ownerId, bytes) {
    await assertNotBanned(database.orm, ownerId);
    const { photo, thumbnail } = await encodePhoto(bytes);
    const [{ id }] = await database.orm
      .insert(photos)
      .values({ ownerId, expiresAt: UPLOAD_EXPIRY })
      .returning({ id: photos.id });
    await mediaStorage.saveFile(getPhotoFileName(id), photo);
    await mediaStorage.saveFile(getThumbnailFileName(id), thumbnail);
    return getPhotoUrl(id);
  }

  function deleteExpiredBatch(condition) {
    return database.runTransaction(async (transaction) => {
      const rows = await transaction
        .select({ id: photos.id })
        .from(photos)
        .where(and(lte(photos.expiresAt, sql`now()`), condition))
        .limit(DELETION_BATCH_SIZE)
        .for('update', { skipLocked: true });
      const photoIds = rows.map((row) => row.id);
      for (const photoId of photoIds) {
        await mediaStorage.deleteFile(getPhotoFileName(photoId));
        await mediaStorage.deleteFile(getThumbnailFileName(photoId));
      }
      await transaction.delete(photos).where(inArray(photos.id, photoIds));
      return photoIds.length;
    });
  }

  /** Never rejects: the record's change is committed, and the next sweep retries the deletion. */
  async function deleteReleasedPhotos(photoIds) {
    if (photoIds.length === 0) {
      return;
    }
    try {
      await deleteExpiredBatch(inArray(photos.id, photoIds));
    } catch (error) {
      logger.error({ error }, 'Deleting released photos failed');
    }
  }

  /** Deletes every expired photo and returns their count. Safe on several instances at once. */
  async function sweepExpiredPhotos() {
    let deletedCount = 0;
    let batchCount;
    do {
      batchCount = await deleteExpiredBatch();
      deletedCount += batchCount;
    } while (batchCount === DELETION_BATCH_SIZE);
    return deletedCount;
  }

  return { uploadPhoto, deleteReleasedPhotos, sweepExpiredPhotos };
}
