import { findLatestImport } from '../../database/importRepository';
import { loadPartIndex } from '../../database/inventory/partRepository';
import { splitIntoBatches } from '../../domain/collections';
import { assertFileSize } from '../../domain/csv/decodeCsv';
import { createImportPlanner } from '../../domain/csv/importPlanner';
import { createRowParser } from '../../domain/csv/parseRow';
import { readCsv } from '../../domain/csv/readCsv';
import { createThrottledYield } from '../yieldToEventLoop';

const ROWS_PER_BATCH = 100;

async function readFileBytes(fileStore, uri) {
  const reader = await fileStore.openReader(uri);
  try {
    assertFileSize(reader.size);
    return await reader.read(0, reader.size);
  } finally {
    await reader.close();
  }
}

/**
 * Reads a picked file. Returns the result of `readCsv` with the file's `name` and `contentHash`.
 *
 * @param {{ uri: string, name: string, encoding?: string }} file
 */
export async function readImportFile({ fileStore, crypto }, { uri, name, encoding }) {
  const bytes = await readFileBytes(fileStore, uri);
  const content = await readCsv(bytes, { encoding, yieldControl: createThrottledYield() });
  return { ...content, name, contentHash: await crypto.digestSha256(bytes) };
}

async function forEachInBatches(items, visitItem) {
  const yieldControl = createThrottledYield();
  for (const batch of splitIntoBatches(items, ROWS_PER_BATCH)) {
    batch.forEach((item) => visitItem(item));
    await yieldControl();
  }
}

/**
 * Validates each row and matches it against the inventory. It writes nothing.
 *
 * @param {{ file: object, table: object, settings: object }} draft See `createImportDraft`.
 * @returns {Promise<import('../../domain/csv/importPlanner').ImportPlan & { fileName: string,
 *   contentHash: string, previousImport: { operationId: string, createdAt: number } | null }>}
 */
export async function planImport(database, { file, table, settings }) {
  const parseRow = createRowParser(table, settings);
  const parsedRows = [];
  await forEachInBatches(table.rows, (row) => parsedRows.push(parseRow(row)));

  const candidates = parsedRows.map((row) => row.part).filter(Boolean);
  const partIndex = await loadPartIndex(database, candidates);
  const { plan, addRow } = createImportPlanner({ ...settings, partIndex });
  await forEachInBatches(parsedRows, addRow);

  const { name: fileName, contentHash } = file;
  const previousImport = settings.isPartsList
    ? null
    : await findLatestImport(database, contentHash);
  return { ...plan, fileName, contentHash, previousImport };
}
