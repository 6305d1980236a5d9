import { expectNoAccessibilityViolations } from './support/accessibility';
import { openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { addPart, getButton, openBins, pickBin } from './support/inventory';

async function submitNewBin(page, name) {
  await getButton(page, 'Add bins').first().click();
  await getButton(page, /^New bin/).click();
  await page.getByLabel('Name').fill(name);
  await getButton(page, 'Save').click();
}

test('a bin name that differs only in case already exists', async ({ page }) => {
  await openApp(page);
  await openBins(page);
  await submitNewBin(page, 'A1');
  await expect(getButton(page, /^A1/)).toBeVisible();

  await submitNewBin(page, 'a1');

  await expect(page.getByText('Already exists')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a cabinet adds the bins A1 to F8 at once', async ({ page }) => {
  await openApp(page);
  await openBins(page);

  await getButton(page, 'Add bins').first().click();
  await getButton(page, /^New cabinet/).click();
  await getButton(page, 'Add 48 bins').click();
  await page.getByRole('searchbox').fill('f8');

  await expect(getButton(page, 'F8 Empty')).toBeVisible();
});

test('deleting a bin with move to B2 adds its stock to B2', async ({ page }) => {
  await openApp(page);
  await addPart(page, { partNumber: 'R-100', stock: { A1: 5, B2: 3 } });
  await openBins(page);

  await getButton(page, 'More for A1').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('It holds 5 pieces of 1 part.')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Bin: Choose').click();
  await pickBin(page, 'B2');
  await getButton(page, 'Delete bin').click();

  await expect(page.getByText('Deleted bin A1')).toBeVisible();
  await expect(getButton(page, 'More for A1')).toHaveCount(0);
  await getButton(page, /^B2/).click();
  await expect(page.getByText('8 here')).toBeVisible();
});
