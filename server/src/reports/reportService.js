import { reports } from '../database/schema.js';
import { assertNotBanned } from '../moderation/bans.js';

export function createReportService({ database, projectStore, partStore }) {
  const storesByTargetType = { project: projectStore, part: partStore };

  /** Keeps one report per install and record; a repeated report replaces the reason. */
  async function createReport(reporterId, { targetType, cloudId, reason }) {
    await assertNotBanned(database.orm, reporterId);
    const record = await storesByTargetType[targetType].getRecord(cloudId);
    await database.orm
      .insert(reports)
      .values({ recordId: record.id, reporterId, targetType, reason })
      .onConflictDoUpdate({ target: [reports.recordId, reports.reporterId], set: { reason } });
  }

  return { createReport };
}
