import ExcelJS from 'exceljs';

import { writeWorkbook } from './writeWorkbook';

const COLUMNS = [
  { title: 'Name', width: 20 },
  { title: 'Count', width: 10 },
];

async function writeAndReadSheet(rows) {
  const chunks = [];
  await writeWorkbook([{ name: 'Parts', columns: COLUMNS, rows }], {
    write: async (bytes) => chunks.push(bytes),
  });
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.concat(chunks));
  return workbook.getWorksheet('Parts');
}

test.each(['=1+1', '0022232041000', '0603', '1E10', 'red\nclear', ' <b>&"µΩ🧵 ', '_x0041_'])(
  'the text %j is read back as typed',
  async (text) => {
    const sheet = await writeAndReadSheet([[text, 1]]);

    expect(sheet.getCell('A2').value).toBe(text);
  },
);

test('characters that XML forbids are dropped', async () => {
  const sheet = await writeAndReadSheet([['a\0b\x1Dc\uFFFFd\uD83De', 1]]);

  expect(sheet.getCell('A2').value).toBe('abcde');
});

test('a number is stored as a number', async () => {
  const sheet = await writeAndReadSheet([['', 0]]);

  expect(sheet.getCell('B2').value).toBe(0);
});

test('the header is bold, frozen and filterable', async () => {
  const sheet = await writeAndReadSheet([['Nut', 1]]);

  expect(sheet.getCell('A1').font.bold).toBe(true);
  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(sheet.autoFilter).toBe('A1:B2');
});

test('rows keep their order across batches', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [`Part ${index}`, index]);

  const sheet = await writeAndReadSheet(rows);

  expect(sheet.getRow(3001).values.slice(1)).toEqual(['Part 2999', 2999]);
});

test('a failed write rejects', async () => {
  const write = () => Promise.reject(new Error('disk full'));

  await expect(
    writeWorkbook([{ name: 'Parts', columns: COLUMNS, rows: [] }], { write }),
  ).rejects.toThrow('disk full');
});
