import { createTable, readCsv } from './readCsv';

async function readTable(content, options) {
  const file = await readCsv(Buffer.from(content), options);
  return createTable(file, file.headerIndex);
}

const getCells = (table) => table.rows.map((row) => row.cells);
const repeatRows = (rowCount) => `MPN,Qty\n${'"R-100, reel",5\n'.repeat(rowCount)}`;

test.each([
  ['commas', 'MPN,Qty\nR-100,5\n'],
  ['semicolons', 'MPN;Qty\nR-100;5\n'],
  ['tabs', 'MPN\tQty\nR-100\t5\n'],
  ['CRLF line ends', 'MPN,Qty\r\nR-100,5\r\n'],
  ['CR line ends', 'MPN,Qty\rR-100,5\r'],
  ['mixed line ends', 'Order\rMPN,Qty\r\nR-100,5\n'],
  ['a sep= line', 'sep=;\r\nMPN;Qty\r\nR-100;5'],
  ['a UTF-8 byte-order mark', '\uFEFFMPN,Qty\nR-100,5'],
  ['UTF-16', Buffer.from('\uFEFFMPN\tQty\r\nR-100\t5', 'utf16le')],
  ['big-endian UTF-16', Buffer.from('\uFEFFMPN\tQty\r\nR-100\t5', 'utf16le').swap16()],
  ['title lines', 'Spring order, week 2, draft\nName:;Bench\n\nMPN;Qty\nR-100;5'],
  ['blank rows', '\n,\nMPN,Qty\n\n , \nR-100,5\n,\n\n'],
  ['padded cells', 'MPN , Qty\n R-100\u00A0, 5 '],
  ['spaces before quoted cells', '"MPN", "Qty"\n"R-100", "5"'],
  ['a code fence', '```csv\nMPN,Qty\nR-100,5\n```'],
  ['cells wrapped as text formulas', 'MPN,Qty\n="R-100",5'],
])('a file with %s reads like a plain one', async (_, content) => {
  const table = await readTable(content);

  expect([table.headers, ...getCells(table)]).toEqual([
    ['MPN', 'Qty'],
    ['R-100', '5'],
  ]);
});

test('commas inside a quoted cell do not decide the delimiter', async () => {
  const table = await readTable('MPN;Description\nX1;"red, 5mm, clear"');

  expect(getCells(table)).toEqual([['X1', 'red, 5mm, clear']]);
});

test('a quoted line break stays in its cell', async () => {
  const table = await readTable('MPN,Description\r\nX1,"red\r\nclear"\r\nX2,blue');

  expect(getCells(table)).toEqual([
    ['X1', 'red\nclear'],
    ['X2', 'blue'],
  ]);
});

test('an unescaped inch mark stays in its cell', async () => {
  const table = await readTable('Description,Qty\n"Header 0.1" pitch","2"\n1/4" bolt,3');

  expect(getCells(table)).toEqual([
    ['Header 0.1" pitch', '2'],
    ['1/4" bolt', '3'],
  ]);
});

test.each(['~', '-', '-na-', 'N/A', 'null'])(
  'the placeholder %s is an empty cell',
  async (cell) => {
    const table = await readTable(`MPN,Brand\nX1,${cell}`);

    expect(getCells(table)).toEqual([['X1', '']]);
  },
);

test('row numbers count title lines and blank rows', async () => {
  const table = await readTable('Order 12\n\nMPN,Qty\nX1,1\n\nX2,2');

  expect(table.rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test('a KiCad list with both sections is read from its grouped section', async () => {
  const header = 'Item,Qty,Reference(s),Value';
  const table = await readTable(
    `Individual Components:\n${header}\n,,R1,10k\n,,R2,10k\nCollated Components:\n${header}\n1,2,R1 R2,10k`,
  );

  expect(getCells(table)).toEqual([['1', '2', 'R1 R2', '10k']]);
});

test.each([
  ['numbers', 'Acme,R-100,Box,5\nAcme,R-200,Box,3'],
  ['numbered names', 'Part 1,Bin 3,Drawer 2\nPart 2,Bin 4,Drawer 2'],
])('a file whose rows hold %s has no header', async (_, content) => {
  const file = await readCsv(Buffer.from(content));

  expect(file.headerIndex).toBeNull();
});

test('Windows-1252 bytes are refused with their line number', async () => {
  const bytes = Buffer.from('MPN,Description\nX1,Ösen', 'latin1');

  await expect(readCsv(bytes)).rejects.toMatchObject({
    code: 'import.notUtf8',
    details: { lineNumber: 2 },
  });
});

test('Windows-1252 bytes are read on request', async () => {
  const bytes = Buffer.from('MPN,Description\nX1,Ösen 5 \x80', 'latin1');

  const table = await readTable(bytes, { encoding: 'windows-1252' });

  expect(getCells(table)).toEqual([['X1', 'Ösen 5 €']]);
});

test.each([
  ['a workbook', [0x50, 0x4b, 3, 4, 20, 0], 'import.spreadsheetFile'],
  ['a PNG image', [0x89, 0x50, 0x4e, 0x47, 13, 10], 'import.imageFile'],
  ['a JPEG image', [0xff, 0xd8, 0xff, 0xe0], 'import.imageFile'],
  ['a PDF', '%PDF-1.7', 'import.pdfFile'],
  ['UTF-16 with no byte-order mark', Buffer.from('MPN,Qty', 'utf16le'), 'import.binaryFile'],
  ['an empty file', '', 'import.emptyFile'],
  ['a file of blank rows', ',,\n \n', 'import.emptyFile'],
  ['a header alone', 'MPN,Qty\n', 'import.noRows'],
  ['a file over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'import.fileTooLarge'],
  ['5,001 rows', repeatRows(5001), 'import.tooManyRows'],
  ['50,000 rows', repeatRows(50000), 'import.tooManyRows'],
])('%s is refused', async (_, content, code) => {
  await expect(readTable(content)).rejects.toMatchObject({ code });
});

test.each([
  ['the end of the file', 'MPN,Description\nX1,ok\nX2,"open\nX3,ok'],
  ['a later row', 'MPN,Description\nX1,ok\nX2,"open\nX3,"ok"\nX4,ok'],
])('a quote left open until %s is refused with its row number', async (_, content) => {
  await expect(readTable(content)).rejects.toMatchObject({
    code: 'import.unclosedQuote',
    details: { rowNumber: 3 },
  });
});

test('5,000 rows are read whole across chunk boundaries', async () => {
  const table = await readTable(repeatRows(5000));

  expect(getCells(table)).toEqual(Array(5000).fill(['R-100, reel', '5']));
});
