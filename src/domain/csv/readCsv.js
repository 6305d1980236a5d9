import Papa from 'papaparse';

import { DomainError } from '../DomainError';
import { cleanCell } from './cells';
import { DEFAULT_ENCODING, decodeCsv } from './decodeCsv';
import { HEADER_SEARCH_ROW_COUNT, findHeader } from './findHeader';

export const MAX_ROW_COUNT = 5000;

// Without chunks, Papa Parse takes quadratic time on quoted cells under Hermes.
const CHUNK_SIZE = 8192;
const CHUNKS_PER_BATCH = 4;
const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATORS_ONLY = /^[,;|\s]*$/;
const DELIMITER_DECLARATION = /^"?sep=([,;\t|:])"?[,;\t ]*(?=\n)/i;

function createTooManyRowsError() {
  return new DomainError('import.tooManyRows', `file has more than ${MAX_ROW_COUNT} data rows`, {
    maxRowCount: MAX_ROW_COUNT,
  });
}

function toRows(records, firstRowNumber) {
  return records
    .map((record, index) => ({ rowNumber: firstRowNumber + index, cells: record.map(cleanCell) }))
    .filter((row) => row.cells.some(Boolean));
}

/** Returns the most frequent number of cells in a row, the larger one on a tie. */
function getUsualCellCount(rows) {
  const frequencies = new Map();
  for (const { cells } of rows) {
    frequencies.set(cells.length, (frequencies.get(cells.length) ?? 0) + 1);
  }
  const [mostFrequent] = [...frequencies].sort((a, b) => b[1] - a[1] || b[0] - a[0]);
  return mostFrequent?.[0] ?? 0;
}

// Papa Parse's own guess counts cells only, which title lines and "R1, R2, R3" cells mislead.
function detectDelimiter(text) {
  const sample = text.slice(0, CHUNK_SIZE);
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(sample, { delimiter, newline: '\n' });
    const rows = toRows(data.slice(0, HEADER_SEARCH_ROW_COUNT), 1);
    return { delimiter, score: findHeader(rows)?.score ?? 0, cellCount: getUsualCellCount(rows) };
  });
  return candidates.sort((a, b) => b.score - a.score || b.cellCount - a.cellCount)[0].delimiter;
}

// Papa Parse reads a quote as text when a space precedes it, as in the typed row `X1, "red, 5mm"`.
function removeSpacesBeforeQuotes(text, delimiter) {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *([${delimiter}]|$))`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

// A stray quote inside a quoted cell (0.1" pitch) is harmless. One that makes its cell swallow
// the following lines would lose rows silently.
function findUnclosedQuote({ data, errors }) {
  return errors.find(
    ({ code, row }) => code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
  );
}

function parseRows(text, delimiter, yieldControl) {
  return new Promise((resolve, reject) => {
    const rows = [];
    let nextRowNumber = 1;
    let chunkCount = 0;

    function handleChunk(chunk, parser) {
      const quoteError = findUnclosedQuote(chunk);
      if (quoteError) {
        const rowNumber = nextRowNumber + quoteError.row;
        const message = `row ${rowNumber} has an unterminated quoted cell`;
        reject(new DomainError('import.unclosedQuote', message, { rowNumber }));
        parser.abort();
        return;
      }
      rows.push(...toRows(chunk.data, nextRowNumber));
      nextRowNumber += chunk.data.length;
      chunkCount += 1;
      if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        reject(createTooManyRowsError());
        parser.abort();
      } else if (chunkCount % CHUNKS_PER_BATCH === 0) {
        parser.pause();
        yieldControl()
          .then(() => parser.resume())
          .catch(reject);
      }
    }

    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_SIZE,
      chunk: handleChunk,
      complete: () => resolve(rows),
    });
  });
}

/**
 * Reads a CSV file into its non-blank rows. `rowNumber` counts from 1 and includes blank rows, as
 * a spreadsheet does. `headerIndex` indexes `rows`, and is null when no header is recognized.
 *
 * @param {Uint8Array} bytes
 * @param {{ encoding?: string, yieldControl?: () => Promise<void> }} options `yieldControl` is
 *   awaited between batches.
 * @returns {Promise<{ delimiter: string, headerIndex: number | null,
 *   rows: { rowNumber: number, cells: string[] }[] }>}
 */
export async function readCsv(
  bytes,
  { encoding = DEFAULT_ENCODING, yieldControl = async () => {} } = {},
) {
  const decodedText = decodeCsv(bytes, encoding);
  const text = decodedText.replace(DELIMITER_DECLARATION, '');
  const delimiter = DELIMITER_DECLARATION.exec(decodedText)?.[1] ?? detectDelimiter(text);
  await yieldControl();
  const rows = await parseRows(removeSpacesBeforeQuotes(text, delimiter), delimiter, yieldControl);
  if (rows.every((row) => SEPARATORS_ONLY.test(row.cells.join('')))) {
    throw new DomainError('import.emptyFile', `file of ${bytes.length} bytes has no cells`);
  }
  return { delimiter, rows, headerIndex: findHeader(rows)?.index ?? null };
}

/**
 * Splits the result of `readCsv` at a header row. `headers` has one entry per column, '' for a
 * column with no name.
 */
export function createTable({ delimiter, rows }, headerIndex) {
  const header = rows[headerIndex];
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) {
    throw new DomainError('import.noRows', `no data row follows header row ${header.rowNumber}`);
  }
  if (dataRows.length > MAX_ROW_COUNT) throw createTooManyRowsError();

  const columnCount = Math.max(header.cells.length, getUsualCellCount(dataRows));
  return {
    delimiter,
    headerRowNumber: header.rowNumber,
    headers: Array.from({ length: columnCount }, (_, index) => header.cells[index] ?? ''),
    rows: dataRows,
  };
}
