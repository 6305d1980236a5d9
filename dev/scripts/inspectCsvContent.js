import { listPartIds } from '../../src/database/inventory/partListRepository';
import { summarizePlan } from '../../src/domain/csv/importPlanner';
import { findAmbiguousQuantity } from '../../src/domain/csv/importSettings';
import { i18n } from '../../src/i18n/i18n';
import { exportParts } from '../../src/services/exportParts';
import { importCsv, listImportedParts } from '../testing/importCsv';
import { openTestServices } from '../testing/inventory';

const { t } = i18n;

function describeMapping({ headers }, mapping) {
  return Object.fromEntries(
    Object.entries(mapping)
      .filter(([, indexes]) => indexes.length > 0)
      .map(([field, indexes]) => [field, indexes.map((index) => headers[index])]),
  );
}

// The app asks these questions on screen; here they take their preselected answers.
function listNotices({ table, settings }, possibleMatchRows) {
  const ambiguousCell = findAmbiguousQuantity(table, settings.mapping);
  return [
    ambiguousCell &&
      `Quantity "${ambiguousCell}" is ambiguous. It was read with "${settings.decimalSeparator}" as the decimal separator; --decimal sets the other.`,
    ...possibleMatchRows.map(
      (row) => `Row ${row.rowNumber} is a possible match of "${row.label}" and was kept apart.`,
    ),
  ].filter(Boolean);
}

/** Runs the app's import on `content` in an empty in-memory database, and describes the result. */
export async function inspectCsvContent(content, { searchText, includesWorkbook, ...options }) {
  const services = await openTestServices();
  const result = await importCsv(services, content, options);
  const { importedCount, skippedRows, possibleMatchRows } = summarizePlan(result.plan);
  const partIds = await listPartIds(services.database, { searchText });
  if (includesWorkbook) await exportParts(services, { t });

  return {
    report: {
      mapping: describeMapping(result.table, result.settings.mapping),
      importedCount,
      skippedCount: skippedRows.length,
      skippedRows: skippedRows.map(({ rowNumber, problem }) => ({
        rowNumber,
        reason: t(`import.rowProblems.${problem.name}`, problem.details),
      })),
      parts: await listImportedParts(services.database, partIds),
    },
    notices: listNotices(result, possibleMatchRows),
    workbookBytes: services.shareSheet.sharedFiles[0]?.bytes,
  };
}
