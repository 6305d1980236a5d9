import { expectNoAccessibilityViolations } from './support/accessibility';
import { getSystemDialog, openApp, scanPayload } from './support/actions';
import { expect, test } from './support/fixtures';
import { importCsvFile } from './support/importActions';
import { addPart, getButton, openScanner, pickBin } from './support/inventory';

const DIGIKEY_BAG = '[)><RS>06<GS>P296-1411-5-ND<GS>1PNE555P<GS>Q25<RS><EOT>';
const TME_BAG = 'QTY:10 PN:BC547B-DIO MFR:DIOTEC MPN:BC547B RoHS https://www.tme.eu/details/x';

test('one tap a bag restocks a known part and creates an unknown one', async ({ page }) => {
  await openApp(page);
  await addPart(page, { partNumber: 'NE555P', brand: 'TI', stock: { B2: 8 } });
  await openScanner(page);

  await scanPayload(page, DIGIKEY_BAG);
  await getButton(page, 'Add 25 to B2').click();
  await expect(page.getByText('1 bag added')).toBeVisible();
  await scanPayload(page, TME_BAG);
  await getButton(page, 'Add 10 to B2').click();
  await expect(page.getByText('2 bags added')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'NE555P, TI, 33 on hand, B2')).toBeVisible();
  await expect(getButton(page, 'BC547B, DIOTEC, 10 on hand, B2')).toBeVisible();
});

test('a bag of an imported order is moved out of Unsorted', async ({ page }) => {
  await openApp(page);
  await importCsvFile(page, 'Manufacturer,MPN,Qty\nTI,NE555P,25\n');
  await getButton(page, 'Done').click();
  await openScanner(page);

  await scanPayload(page, DIGIKEY_BAG);
  await expect(page.getByText(/25 from an imported order/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Choose a bin').click();
  await pickBin(page, 'B2');
  await getButton(page, 'Move 25 to B2').click();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'NE555P, TI, 25 on hand, B2')).toBeVisible();
});

test('undoing a scan removes the part that it created', async ({ page }) => {
  await openApp(page);
  await openScanner(page);
  await scanPayload(page, TME_BAG);
  await getButton(page, 'Add 10 to Unsorted').click();

  await getButton(page, 'Undo').click();
  await expect(page.getByText('Undone')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(page.getByText('No parts yet')).toBeVisible();
});

test('a denied camera leads to the system settings', async ({ page }) => {
  await openApp(page, { camera: 'denied' });
  await openScanner(page);
  await expect(page.getByText("Tinkertray can't use the camera")).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Open settings').click();

  await expect(getSystemDialog(page, 'System settings')).toBeVisible();
});
