import { MAX_PAGE } from '../limits.js';

/** The columns that `serializeRecord` reads. */
export function pickRecordColumns({ id, ownerId, idempotencyKey, createdAt, updatedAt }) {
  return { id, ownerId, idempotencyKey, createdAt, updatedAt };
}

/** Adds the fields that every record has to `fields`, as `viewerId` may see them. */
export function serializeRecord(row, viewerId, fields) {
  const isOwner = row.ownerId === viewerId;
  return {
    cloudId: row.id,
    ownerId: row.ownerId,
    isOwner,
    idempotencyKey: isOwner && row.idempotencyKey ? row.idempotencyKey : undefined,
    createdAt: row.createdAt.getTime(),
    updatedAt: row.updatedAt.getTime(),
    ...fields,
  };
}

export function serializePage({ rows, hasNextPage }, page, serializeRow) {
  return { items: rows.map(serializeRow), page, hasNextPage: hasNextPage && page < MAX_PAGE };
}
