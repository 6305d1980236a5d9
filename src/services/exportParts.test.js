import ExcelJS from 'exceljs';
import Papa from 'papaparse';

import { importCsv, listImportedParts } from '../../dev/testing/importCsv';
import { openTestServices } from '../../dev/testing/inventory';
import { listPartIds } from '../database/inventory/partListRepository';
import { i18n, setLanguage } from '../i18n/i18n';
import { exportParts } from './exportParts';

const INVENTORY_CSV = `Brand,MPN,Category,Description,Datasheet,Bin,Qty
Acme,R-100,Resistors,10k,https://example.com/r.pdf,A10,3
Acme,R-100,,,,"A2, top (left)",5
,0603,,,,B2,0
,,,Felt,,,`;

const { t } = i18n;

async function createServices(content) {
  const services = await openTestServices();
  if (content) await importCsv(services, content);
  return services;
}

/** Returns each sheet's rows, as an independent reader sees them. */
async function exportSheets(services, options) {
  await exportParts(services, { t, ...options });
  const [{ bytes }] = services.shareSheet.sharedFiles;
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const readCells = (row) => Array.from(row.values.slice(1), (value) => value ?? '');
  return workbook.worksheets.map((sheet) => sheet.getRows(1, sheet.rowCount).map(readCells));
}

test('the first sheet has one row per part', async () => {
  const [partRows] = await exportSheets(await createServices(INVENTORY_CSV));

  expect(partRows).toEqual([
    ['Brand', 'Part number', 'Category', 'Description', 'Datasheet', 'Bins', 'Quantity'],
    ['', '0603', '', '', '', 'B2', 0],
    ['', '', '', 'Felt', '', '', 0],
    [
      'Acme',
      'R-100',
      'Resistors',
      '10k',
      'https://example.com/r.pdf',
      'A2, top (left) (5), A10 (3)',
      8,
    ],
  ]);
});

test('the second sheet has one row per part and bin', async () => {
  const [, stockRows] = await exportSheets(await createServices(INVENTORY_CSV));

  expect(stockRows.map((cells) => [cells[1], cells[5], cells[6]])).toEqual([
    ['Part number', 'Bin', 'Quantity'],
    ['0603', 'B2', 0],
    ['', '', 0],
    ['R-100', 'A2, top (left)', 5],
    ['R-100', 'A10', 3],
  ]);
});

test('a selection exports its parts only', async () => {
  const services = await createServices(INVENTORY_CSV);
  const partIds = await listPartIds(services.database, { searchText: 'felt' });

  const [partRows] = await exportSheets(services, { partIds });

  expect(partRows.map((cells) => cells[3])).toEqual(['Description', 'Felt']);
});

test('a formula, leading zeros and a line break stay text, without control characters', async () => {
  const services = await createServices(
    'Brand,MPN,Description\n=1+1,0022232041000,"red\ncl\x07ear"',
  );

  const [[, cells]] = await exportSheets(services);

  expect(cells.slice(0, 4)).toEqual(['=1+1', '0022232041000', '', 'red\nclear']);
});

test.each([0, 1])('sheet %d saved as CSV imports back to the same inventory', async (index) => {
  const services = await createServices(INVENTORY_CSV);
  const sheets = await exportSheets(services);

  const { database } = await createServices(Papa.unparse(sheets[index]));

  expect(await listImportedParts(database)).toEqual(await listImportedParts(services.database));
});

describe.each([
  ['de', 'Teilenummer'],
  ['fr', 'Réf. fabricant'],
])('in language %s', (language, expectedTitle) => {
  beforeEach(() => setLanguage(language));
  afterEach(() => setLanguage('en'));

  test('the column names are translated', async () => {
    const [[headerCells]] = await exportSheets(await createServices(INVENTORY_CSV));

    expect(headerCells[1]).toBe(expectedTitle);
  });

  test.each([0, 1])('sheet %d saved as CSV imports back to the same inventory', async (index) => {
    const services = await createServices(INVENTORY_CSV);
    const sheets = await exportSheets(services);

    const { database } = await createServices(Papa.unparse(sheets[index], { delimiter: ';' }));

    expect(await listImportedParts(database)).toEqual(await listImportedParts(services.database));
  });
});

test('an empty inventory is refused', async () => {
  await expect(exportParts(await createServices(), { t })).rejects.toMatchObject({
    code: 'export.noParts',
  });
});

test('a full disk is reported and nothing is shared', async () => {
  const services = await createServices(INVENTORY_CSV);
  services.fileStore.setDiskFull(true);

  await expect(exportParts(services, { t })).rejects.toMatchObject({ code: 'export.writeFailed' });

  expect(services.shareSheet.sharedFiles).toEqual([]);
});
