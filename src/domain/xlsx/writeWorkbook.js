import JSZip from 'jszip';

import { CELL_STYLES, createPackageFiles, getSheetPath } from './packageFiles';
import { SPREADSHEET_NAMESPACE, XML_DECLARATION, escapeXml } from './xml';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ROWS_PER_BATCH = 500;

function createStringTable() {
  const indexesByText = new Map();
  const elements = [];
  return {
    getIndex(text) {
      if (!indexesByText.has(text)) {
        indexesByText.set(text, elements.length);
        elements.push(`<si><t xml:space="preserve">${escapeXml(text)}</t></si>`);
      }
      return indexesByText.get(text);
    },
    toXml: () =>
      `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NAMESPACE}">${elements.join('')}</sst>`,
  };
}

function createRowXml(values, rowNumber, strings) {
  const style = rowNumber === 1 ? CELL_STYLES.header : CELL_STYLES.text;
  const cells = values.map((value, columnIndex) => {
    if (value === null || value === '') return '';
    const reference = COLUMN_LETTERS[columnIndex] + rowNumber;
    return typeof value === 'number'
      ? `<c r="${reference}"><v>${value}</v></c>`
      : `<c r="${reference}" s="${style}" t="s"><v>${strings.getIndex(value)}</v></c>`;
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

const getRange = ({ columns, rows }) =>
  `A1:${COLUMN_LETTERS[columns.length - 1]}${rows.length + 1}`;

async function createSheetXml(sheet, strings, yieldControl) {
  const rows = [sheet.columns.map((column) => column.title), ...sheet.rows];
  const batches = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    const batch = rows.slice(start, start + ROWS_PER_BATCH);
    batches.push(batch.map((row, index) => createRowXml(row, start + index + 1, strings)).join(''));
    await yieldControl();
  }
  const columns = sheet.columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
<dimension ref="${getRange(sheet)}"/>
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${columns.join('')}</cols>
<sheetData>${batches.join('')}</sheetData>
<autoFilter ref="${getRange(sheet)}"/>
</worksheet>`;
}

// generateAsync would compress in one stretch: React Native runs its setImmediate as a microtask.
function streamZip(zip, write, yieldControl) {
  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({
      type: 'uint8array',
      streamFiles: true,
      compression: 'DEFLATE',
      compressionOptions: { level: 1 },
    });
    // A paused stream still emits what it has buffered, so writes are chained to keep their order.
    let lastWrite = Promise.resolve();
    stream
      .on('data', (bytes) => {
        stream.pause();
        const currentWrite = lastWrite.then(() => write(bytes)).then(yieldControl);
        lastWrite = currentWrite;
        currentWrite.then(() => currentWrite === lastWrite && stream.resume(), reject);
      })
      .on('error', reject)
      .on('end', () => resolve(lastWrite))
      .resume();
  });
}

/**
 * Writes an .xlsx file whose sheets each have a bold, frozen, filterable header. A string is
 * always stored as text, never as a formula or a number.
 *
 * @param {{ name: string, columns: { title: string, width: number }[],
 *   rows: (string | number | null)[][] }[]} sheets At most 26 columns; `width` is in characters.
 * @param {{ write: (bytes: Uint8Array) => Promise<void>, yieldControl?: () => Promise<void> }} output
 *   `write` receives the file's bytes in order. `yieldControl` is awaited between batches.
 */
export async function writeWorkbook(sheets, { write, yieldControl = async () => {} }) {
  const zip = new JSZip();
  // The native encoder is several times faster than the one that JSZip applies to a string.
  const encoder = new TextEncoder();
  const addFile = (path, xml) => zip.file(path, encoder.encode(xml), { createFolders: false });
  const outlines = sheets.map((sheet) => ({ name: sheet.name, range: getRange(sheet) }));
  createPackageFiles(outlines).forEach(([path, xml]) => addFile(path, xml));

  const strings = createStringTable();
  for (const [index, sheet] of sheets.entries()) {
    addFile(`xl/${getSheetPath(index)}`, await createSheetXml(sheet, strings, yieldControl));
  }
  addFile('xl/sharedStrings.xml', strings.toXml());
  await streamZip(zip, write, yieldControl);
}
