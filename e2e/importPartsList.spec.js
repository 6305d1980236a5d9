import { openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { importCsvFile, previewCsv } from './support/importActions';
import { getButton } from './support/inventory';
import { startProject } from './support/projects';

const KICAD_CSV = `"Source:","night_light.kicad_sch"
"Component Count:","5"

"Item","Qty","Reference(s)","Value","MPN","DNP"
"1","3","R1, R2, R3","10k","R-100",""
"2","","D1","LED warm white","",""
"3","1","J1","Debug header","","DNP"`;

test("a KiCad list becomes a project's parts list, linked to the inventory", async ({ page }) => {
  await openApp(page);
  await importCsvFile(page, 'Part number,Quantity\nR-100,2');
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await getButton(page, 'New project').first().click();
  await page.getByLabel('Title').fill('Night light');
  await getButton(page, 'Save').click();

  await getButton(page, /^Import parts list/).click();
  await previewCsv(page, KICAD_CSV);
  await getButton(page, 'Import 2 rows').click();
  await expect(page.getByText('2 imported, 1 skipped')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByText('LED warm white')).toBeVisible();
  await expect(page.getByText('Short 2').filter({ visible: true })).toBeVisible();
});

test('a second import of a parts list is announced, and can be undone', async ({ page }) => {
  await openApp(page);
  await startProject(page, 'Night light');
  await getButton(page, 'Save').click();
  await getButton(page, /^Import parts list/).click();
  await previewCsv(page, KICAD_CSV);
  await getButton(page, 'Import 2 rows').click();
  await getButton(page, 'Done').click();

  await getButton(page, /^More$/).click();
  await getButton(page, /^Import parts list/).click();
  await previewCsv(page, KICAD_CSV);
  await expect(page.getByText('This project already lists parts.')).toBeVisible();
  await getButton(page, 'Import 2 rows').click();
  await getButton(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByText('Short 4').filter({ visible: true })).toBeVisible();
});
