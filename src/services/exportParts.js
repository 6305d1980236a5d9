import { forEachExportPart } from '../database/exportRepository';
import { formatLocalIsoDate } from '../domain/dates';
import { DomainError } from '../domain/DomainError';
import { appendPartRows, createPartSheets } from '../domain/xlsx/partSheets';
import { writeWorkbook } from '../domain/xlsx/writeWorkbook';
import { writeCacheFile } from './cacheFile';
import { createThrottledYield } from './yieldToEventLoop';

const WORKBOOK_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  uti: 'org.openxmlformats.spreadsheetml.sheet',
};

/**
 * Writes the parts to an .xlsx file and opens the share sheet.
 *
 * @param {{ partIds?: string[], t: Function }} options Without `partIds`, all parts.
 */
export async function exportParts({ database, fileStore, shareSheet }, { partIds, t }) {
  const sheets = createPartSheets(t);
  await forEachExportPart(database, partIds, (part) => appendPartRows(sheets, part));
  if (sheets[0].rows.length === 0) throw new DomainError('export.noParts', 'no part to export');

  const fileName = `${t('export.fileName', { date: formatLocalIsoDate(new Date()) })}.xlsx`;
  const { uri } = await writeCacheFile(fileStore, fileName, (write) =>
    writeWorkbook(sheets, { write, yieldControl: createThrottledYield() }),
  ).catch((error) => {
    throw new DomainError('export.writeFailed', `writing ${fileName} failed: ${error.message}`);
  });
  await shareSheet.shareFile(uri, { ...WORKBOOK_TYPE, title: t('settings.export.title') });
}
