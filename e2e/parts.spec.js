import { expectNoAccessibilityViolations } from './support/accessibility';
import { getSystemDialog, openApp, returnToApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { addPart, getButton } from './support/inventory';
import { addPartPhoto } from './support/photos';

test('a fresh install opens on the empty Parts tab with no sign-in', async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('tab', { name: 'Parts' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('No parts yet')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('the list shows the total of a part in two bins', async ({ page }) => {
  await openApp(page);

  await addPart(page, { partNumber: 'R-100', stock: { A1: 5, B2: 3 } });

  await expect(getButton(page, /^R-100/).getByText('8', { exact: true })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a denied camera explains itself, and the part saves without a photo', async ({ page }) => {
  await openApp(page, { camera: 'denied' });
  await getButton(page, /^Manual/).click();

  await getButton(page, 'Camera').click();
  await expect(page.getByText("Tinkertray can't use the camera")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Open settings').click();
  await expect(getSystemDialog(page, 'System settings')).toBeVisible();
  await returnToApp(page);
  await page.getByLabel('Part number').fill('R-100');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'R-100' })).toBeVisible();
});

test('a photo is stored at 1600 px and is still there after a restart', async ({ page }) => {
  await openApp(page);
  await getButton(page, /^Manual/).click();
  await page.getByLabel('Part number').fill('R-100');

  await addPartPhoto(page, { width: 3200, height: 2400 });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'View photo')).toBeVisible();
  await openApp(page);
  await getButton(page, /^R-100/).click();
  await getButton(page, 'View photo').click();

  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('the chosen sort is remembered after a restart', async ({ page }) => {
  await openApp(page, { sample: '' });
  await getButton(page, 'Sort by').click();
  await page.getByRole('radio', { name: 'Descending' }).click();
  await page.getByRole('radio', { name: 'Quantity' }).click();

  await openApp(page);

  await expect(getButton(page, /on hand/).first()).toContainText('1,250');
});

test('a search by value finds the part however the value is written', async ({ page }) => {
  await openApp(page, { sample: '' });

  await page.getByRole('searchbox').fill('0.1uF');

  await expect(getButton(page, /on hand/)).toHaveText([/100 nF 50 V ceramic/]);
});

test('a run of stepper taps is one history entry, and Undo takes it back', async ({ page }) => {
  await openApp(page);
  await addPart(page, { partNumber: 'R-100', stock: { A1: 5 } });
  await getButton(page, /^R-100/).click();

  await getButton(page, 'Increase Quantity in A1').click({ clickCount: 4 });
  await expect(page.getByText('+4', { exact: true })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Undo').click();

  await expect(page.getByLabel('Quantity in A1', { exact: true })).toHaveValue('5');
  await expect(page.getByText('Undo, out of A1')).toBeVisible();
});

test('merging two parts leaves one with the stock of both', async ({ page }) => {
  await openApp(page);
  await addPart(page, { partNumber: 'NE555P', stock: { A1: 5 } });
  await addPart(page, { partNumber: '555 timer', stock: { B2: 3 } });
  await getButton(page, /^NE555P/).click();

  await getButton(page, 'More').click();
  await getButton(page, /^Merge with another part/).click();
  await getButton(page, /^555 timer/).click();
  await getButton(page, 'Merge').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'NE555P, 8 on hand, A1 +1')).toBeVisible();
  await expect(getButton(page, /on hand/)).toHaveCount(1);
});
