import { reports } from '../database/schema.js';
import { assertNotBanned } from '../moderation/bans.js';

export function createReportService({ database, projectStore, partStore }) {
  const storesByTargetType = { project: projectStore, part: partStore };

  /** Keeps one report per install and record; a repeated report replaces the reason. */
  function createReport(reporterId, { targetType, cloudId, reason }) {
    return database.runTransaction(async (transaction) => {
      await assertNotBanned(transaction, reporterId);
      // Without the lock, a concurrent deletion of the record would leave this report behind.
      await storesByTargetType[targetType].lockRecord(transaction, cloudId);
      await transaction
        .insert(reports)
        .values({ recordId: cloudId, reporterId, targetType, reason })
        .onConflictDoUpdate({ target: [reports.recordId, reports.reporterId], set: { reason } });
    });
  }

  return { createReport };
}
