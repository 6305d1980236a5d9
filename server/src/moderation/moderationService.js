import { count, desc, eq, sql } from 'drizzle-orm';
import { bannedOwners, parts, projects, reports } from '../database/schema.js';
import { lockOwner } from '../records/ownerLock.js';

/** What the operator can do from the command line. None of it is reachable over HTTP. */
export function createModerationService({ database, projectStore, partStore }) {
  const { orm } = database;
  const recordKinds = [
    { table: projects, store: projectStore },
    { table: parts, store: partStore },
  ];

  /** Reported records, the most reported first. */
  function listReportedRecords() {
    const partLabel = sql`concat_ws(' ', ${parts.brand}, ${parts.partNumber}, ${parts.description})`;
    return orm
      .select({
        targetType: reports.targetType,
        cloudId: reports.recordId,
        ownerId: sql`coalesce(${projects.ownerId}, ${parts.ownerId})`,
        label: sql`coalesce(${projects.title}, trim(${partLabel}))`,
        // No route returns a single part, so the operator needs its links here.
        links: sql`array_remove(array[${parts.photoUrl}, ${parts.datasheetUrl}], null)`,
        reportCount: count(),
        reasons: sql`array_agg(distinct ${reports.reason})`,
      })
      .from(reports)
      .leftJoin(projects, eq(projects.id, reports.recordId))
      .leftJoin(parts, eq(parts.id, reports.recordId))
      .groupBy(reports.targetType, reports.recordId, projects.id, parts.id)
      .orderBy(desc(count()), reports.recordId);
  }

  async function deleteRecordsWhere(buildCondition) {
    let deletedCount = 0;
    for (const { table, store } of recordKinds) {
      const records = await orm
        .select({ cloudId: table.id, ownerId: table.ownerId })
        .from(table)
        .where(buildCondition(table));
      for (const record of records) {
        await store.deleteRecord(record);
      }
      deletedCount += records.length;
    }
    return deletedCount;
  }

  /** Deletes a project or part with its photos and reports. Returns whether it existed. */
  async function removeRecord(cloudId) {
    return (await deleteRecordsWhere((table) => eq(table.id, cloudId))) > 0;
  }

  /** Deletes a record's reports and keeps the record. Returns their count. */
  async function dismissReports(cloudId) {
    const { rowCount } = await orm.delete(reports).where(eq(reports.recordId, cloudId));
    return rowCount;
  }

  /** Refuses the owner's future writes and deletes their records. Returns the record count. */
  async function banOwner(ownerId) {
    await database.runTransaction(async (transaction) => {
      // Waits for a write in progress, whose record the deletion below then finds.
      await lockOwner(transaction, ownerId);
      await transaction.insert(bannedOwners).values({ ownerId }).onConflictDoNothing();
    });
    return deleteRecordsWhere((table) => eq(table.ownerId, ownerId));
  }

  return { listReportedRecords, removeRecord, dismissReports, banOwner };
}
