import { sql } from 'drizzle-orm';

/**
 * Serializes an owner's writes until the transaction ends. Photos are shared only among one
 * owner's records, so under this lock their references cannot change concurrently.
 */
export async function lockOwner(transaction, ownerId) {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${ownerId}, 0))`);
}
