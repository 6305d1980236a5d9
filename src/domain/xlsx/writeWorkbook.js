import JSZip from 'jszip';

import { concatenateChunks } from '../collections';
import { CELL_STYLES, createPackageFiles, getSheetPath } from './packageFiles';
import { SPREADSHEET_NAMESPACE, XML_DECLARATION, escapeXml } from './xml';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ITEMS_PER_BATCH = 250;

function createStringTable() {
  const indexesByText = new Map();
  return {
    getIndex(text) {
      if (!indexesByText.has(text)) indexesByText.set(text, indexesByText.size);
      return indexesByText.get(text);
    },
    listTexts: () => [...indexesByText.keys()],
  };
}

// The native encoder is several times faster than the one that JSZip applies to a string.
const encodeText = (text) => new TextEncoder().encode(text);

/** The bytes of `head`, each item's XML and `tail`. No step handles the whole file as a string. */
async function encodeXmlFile({ head, items, createItemXml, tail }, yieldControl) {
  const chunks = [encodeText(XML_DECLARATION + head)];
  for (let start = 0; start < items.length; start += ITEMS_PER_BATCH) {
    const batch = items.slice(start, start + ITEMS_PER_BATCH);
    chunks.push(
      encodeText(batch.map((item, index) => createItemXml(item, start + index)).join('')),
    );
    await yieldControl();
  }
  return concatenateChunks([...chunks, encodeText(tail)]);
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

function describeSheetFile(sheet, strings) {
  const columns = sheet.columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const head = `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
<dimension ref="${getRange(sheet)}"/>
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${columns.join('')}</cols>
<sheetData>`;
  return {
    head,
    items: [sheet.columns.map((column) => column.title), ...sheet.rows],
    createItemXml: (row, index) => createRowXml(row, index + 1, strings),
    tail: `</sheetData>\n<autoFilter ref="${getRange(sheet)}"/>\n</worksheet>`,
  };
}

function describeStringsFile(strings) {
  return {
    head: `<sst xmlns="${SPREADSHEET_NAMESPACE}">`,
    items: strings.listTexts(),
    createItemXml: (text) => `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`,
    tail: '</sst>',
  };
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
  const addFile = (path, bytes) => zip.file(path, bytes, { createFolders: false });
  const outlines = sheets.map((sheet) => ({ name: sheet.name, range: getRange(sheet) }));
  createPackageFiles(outlines).forEach(([path, xml]) => addFile(path, encodeText(xml)));

  const strings = createStringTable();
  for (const [index, sheet] of sheets.entries()) {
    addFile(
      `xl/${getSheetPath(index)}`,
      await encodeXmlFile(describeSheetFile(sheet, strings), yieldControl),
    );
  }
  addFile('xl/sharedStrings.xml', await encodeXmlFile(describeStringsFile(strings), yieldControl));
  await streamZip(zip, write, yieldControl);
}
