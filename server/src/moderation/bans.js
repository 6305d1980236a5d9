import { eq } from 'drizzle-orm';
import { bannedOwners } from '../database/schema.js';
import { HttpError } from '../http/HttpError.js';

/** @param executor the Drizzle instance or a transaction */
export async function assertNotBanned(executor, ownerId) {
  if ((await executor.$count(bannedOwners, eq(bannedOwners.ownerId, ownerId))) > 0) {
    throw new HttpError(403, 'This install is banned from publishing', { isBanned: true });
  }
}
