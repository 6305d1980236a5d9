import ExcelJS from 'exceljs';

import { longPress, openApp, receiveSharedFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { importCsvFile } from './support/importActions';
import { getButton } from './support/inventory';

test('exporting a selection gives a workbook with a header and the selected parts', async ({
  page,
}) => {
  await openApp(page);
  await importCsvFile(
    page,
    'Part number,Bin,Quantity\n0603,A1,1\nC-200,A1,2\nD-300,B2,3\nR-100,B2,4',
  );
  await getButton(page, 'Done').click();
  await longPress(getButton(page, /0603/));
  await page.getByRole('checkbox', { name: /R-100/ }).click();

  const file = await receiveSharedFile(page, getButton(page, 'Export'));

  const workbook = await new ExcelJS.Workbook().xlsx.load(file.buffer);
  const sheet = workbook.getWorksheet('Parts');
  expect(file.name).toMatch(/\.xlsx$/);
  expect(sheet.getColumn('B').values.slice(1)).toEqual(['Part number', '0603', 'R-100']);
  expect(sheet.getColumn('G').values.slice(1)).toEqual(['Quantity', 1, 4]);
});
