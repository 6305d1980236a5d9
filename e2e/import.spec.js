import { expectNoAccessibilityViolations } from './support/accessibility';
import { openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseCsv, importCsvFile, previewCsv } from './support/importActions';
import { getButton, openBins } from './support/inventory';

const PARTS_CSV = `Brand,Part number,Description,Category,Bin,Quantity
Acme,R-100,10k 1%,Resistors,A1,5
Acme,C-200,100nF,Capacitors,B2,3
Acme,,,Resistors,A1,9
,,Felt,Textiles,B2,2`;

test.beforeEach(({ page }) => openApp(page));

test('an import skips the invalid row and creates the missing bins and categories', async ({
  page,
}) => {
  await importCsvFile(page, PARTS_CSV);

  await expect(page.getByText('3 imported, 1 skipped')).toBeVisible();
  await expect(page.getByText('Row 4')).toBeVisible();
  await expect(page.getByText('Skipped: No part number or description')).toBeVisible();

  await getButton(page, 'Done').click();
  await openBins(page);
  await expect(getButton(page, /^A1/)).toBeVisible();
  await expect(getButton(page, /^B2/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Categories/).click();
  await expect(getButton(page, /^Textiles/)).toBeVisible();
});

test('undoing an import leaves the inventory empty again', async ({ page }) => {
  await importCsvFile(page, PARTS_CSV);

  await getButton(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByText('No parts yet')).toBeVisible();
});

test('a double tap on Import adds stock once', async ({ page }) => {
  await getButton(page, /Import CSV/).click();
  await previewCsv(page, 'Part number,Quantity\nR-100,37');

  await getButton(page, 'Import 1 row').dblclick({ delay: 60 });
  await expect(page.getByText('1 imported, 0 skipped')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /R-100/)).toContainText('37');
});

test('every step of an import is accessible', async ({ page }) => {
  await getButton(page, /Import CSV/).click();
  await getButton(page, 'Choose file').waitFor();
  await expectNoAccessibilityViolations(page);

  await chooseCsv(page, `${PARTS_CSV}\n,X1,,,,1.000`);
  await getButton(page, 'Preview 5 rows').waitFor();
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Preview 5 rows').click();
  await getButton(page, 'Import 4 rows').waitFor();
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Import 4 rows').click();
  await getButton(page, 'Done').waitFor();
  await expectNoAccessibilityViolations(page);
});
