import { z } from 'zod';

const USAGE = 'Usage: npm run moderate -- list | remove CLOUD_ID | dismiss CLOUD_ID | ban OWNER_ID';

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['remove', 'dismiss']), z.guid()]),
  z.tuple([z.literal('ban'), z.string().regex(/^[0-9a-f]{64}$/)]),
]);

/** User text reaches the operator's terminal, which would interpret control characters. */
function quoteUserText(text) {
  return `"${text.replace(/[\p{Cc}\p{Cf}]/gu, ' ')}"`;
}

function formatReportedRecord(record) {
  const { targetType, cloudId, ownerId, label, links, reportCount, reasons } = record;
  return [
    `${targetType} ${cloudId} ${quoteUserText(label)}`,
    `  owner: ${ownerId}`,
    ...links.map((link) => `  link: ${quoteUserText(link)}`),
    `  reports: ${reportCount}`,
    ...reasons.map((reason) => `  reason: ${quoteUserText(reason)}`),
  ].join('\n');
}

/** Runs one moderation command and returns the text to print. */
export async function runModerationCommand(moderationService, commandArguments) {
  const result = argumentsSchema.safeParse(commandArguments);
  if (!result.success) {
    throw new Error(USAGE);
  }

  const [command, id] = result.data;
  switch (command) {
    case 'list': {
      const records = await moderationService.listReportedRecords();
      return records.map(formatReportedRecord).join('\n\n') || 'No open reports.';
    }
    case 'remove':
      if (!(await moderationService.removeRecord(id))) {
        throw new Error(`No project or part has cloudId ${id}`);
      }
      return `Removed ${id}.`;
    case 'dismiss':
      return `Reports dismissed: ${await moderationService.dismissReports(id)}.`;
    case 'ban':
      return `Banned ${id}. Records removed: ${await moderationService.banOwner(id)}.`;
  }
}
