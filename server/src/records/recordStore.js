import { eq, getTableName, sql } from 'drizzle-orm';
import { reports } from '../database/schema.js';
import { HttpError } from '../http/HttpError.js';
import { replacePhotoReferences } from '../media/photoReferences.js';
import { assertNotBanned } from '../moderation/bans.js';
import { createPageFinder } from '../search/pageFinder.js';
import { lockOwner } from './ownerLock.js';

export function createRecordNotFoundError() {
  return new HttpError(404, 'No record has this cloudId');
}

/**
 * Storage for one kind of published record: ownership, idempotency, photo references and search.
 * A write takes `content`: `{ values, photoUrls }`, the row's columns and every photo it shows.
 */
export function createRecordStore({ database, photoService, table, listColumns }) {
  const recordQuery = database.orm
    .select()
    .from(table)
    .where(eq(table.id, sql.placeholder('cloudId')))
    .prepare(`${getTableName(table)}_by_id`);

  async function getRecord(cloudId) {
    const [row] = await recordQuery.execute({ cloudId });
    if (!row) {
      throw createRecordNotFoundError();
    }
    return row;
  }

  /** Locks a record against other writes until the transaction ends. Returns `{ ownerId }`. */
  async function lockRecord(transaction, cloudId) {
    const [row] = await transaction
      .select({ ownerId: table.ownerId })
      .from(table)
      .where(eq(table.id, cloudId))
      .for('update');
    if (!row) {
      throw createRecordNotFoundError();
    }
    return row;
  }

  async function assertOwnership(transaction, cloudId, ownerId) {
    const row = await lockRecord(transaction, cloudId);
    if (row.ownerId !== ownerId) {
      throw new HttpError(403, 'Only the owner can change this record');
    }
  }

  /** Runs `writeRow` and updates the row's photo references in one transaction. */
  async function commitWrite({ ownerId, photoUrls }, writeRow) {
    const result = await database.runTransaction(async (transaction) => {
      await lockOwner(transaction, ownerId);
      const [row] = await writeRow(transaction);
      const references = { recordId: row.id, ownerId, photoUrls };
      return { row, releasedPhotoIds: await replacePhotoReferences(transaction, references) };
    });
    await photoService.deleteReleasedPhotos(result.releasedPhotoIds);
    return result.row;
  }

  /** Inserts a record, or updates the one that the owner created with `idempotencyKey`. */
  function createRecord({ ownerId, idempotencyKey, content: { values, photoUrls } }) {
    return commitWrite({ ownerId, photoUrls }, async (transaction) => {
      await assertNotBanned(transaction, ownerId);
      return transaction
        .insert(table)
        .values({ ...values, ownerId, idempotencyKey })
        .onConflictDoUpdate({
          target: [table.ownerId, table.idempotencyKey],
          set: { ...values, updatedAt: sql`now()` },
        })
        .returning();
    });
  }

  function updateRecord({ cloudId, ownerId, content: { values, photoUrls } }) {
    return commitWrite({ ownerId, photoUrls }, async (transaction) => {
      await assertNotBanned(transaction, ownerId);
      await assertOwnership(transaction, cloudId, ownerId);
      return transaction
        .update(table)
        .set({ ...values, updatedAt: sql`now()` })
        .where(eq(table.id, cloudId))
        .returning();
    });
  }

  async function deleteRecord({ cloudId, ownerId }) {
    await commitWrite({ ownerId, photoUrls: [] }, async (transaction) => {
      await assertOwnership(transaction, cloudId, ownerId);
      await transaction.delete(reports).where(eq(reports.recordId, cloudId));
      return transaction.delete(table).where(eq(table.id, cloudId)).returning({ id: table.id });
    });
  }

  const findPage = createPageFinder(database.orm, table, listColumns);
  return { findPage, getRecord, lockRecord, createRecord, updateRecord, deleteRecord };
}
