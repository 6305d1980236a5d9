import { expectNoAccessibilityViolations } from './support/accessibility';
import { getSystemDialog, openApp, returnToApp, scanPayload } from './support/actions';
import { expect, test } from './support/fixtures';
import { addPart, getButton, openBins, openScanner, openTab } from './support/inventory';
import { readQrCode } from './support/qrCode';

/** Starts a workshop with bins A1 and B2, prints their labels and ends on the Bins screen. */
async function printAndReadLabel(page, binName) {
  await openApp(page);
  await addPart(page, { partNumber: 'LM358P', stock: { A1: 3 } });
  await addPart(page, { partNumber: 'NE555P', stock: { B2: 8 } });
  await openBins(page);
  await getButton(page, 'Print labels').click();
  await expect(getButton(page, 'Print 2 labels')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Print 2 labels').click();

  const sheet = getSystemDialog(page, 'Printer').frameLocator('iframe');
  // The preview shrinks the page to the phone's width, where a module is a single pixel.
  await sheet.locator('html').evaluate((html) => html.style.setProperty('zoom', '1'));
  const payload = await readQrCode(sheet.locator('.label', { hasText: binName }));
  await returnToApp(page);
  await getButton(page, 'Back').click();
  return payload;
}

test('a printed label opens its bin after a rename', async ({ page }) => {
  const payload = await printAndReadLabel(page, 'B2');
  await getButton(page, 'More for B2').click();
  await getButton(page, 'Rename or add a note').click();
  await page.getByLabel('Name', { exact: true }).fill('Timers');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Parts');

  await openScanner(page);
  await scanPayload(page, payload);

  await expect(page.getByRole('heading', { name: 'Timers' })).toBeVisible();
  await expect(getButton(page, /on hand/)).toHaveText([/NE555P/]);
});

test('a printed label launches the app on its bin', async ({ page }) => {
  const link = await printAndReadLabel(page, 'A1');

  await page.goto(`/?${new URLSearchParams({ link })}`);

  await expect(page.getByRole('heading', { name: 'A1' })).toBeVisible({ timeout: 30_000 });
});
