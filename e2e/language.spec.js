import { expectNoAccessibilityViolations } from './support/accessibility';
import { openApp } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ locale: 'de-DE' });

async function chooseFrench(page) {
  await page.getByRole('tab', { name: 'Optionen' }).click();
  await page.getByRole('button', { name: /^Sprache/ }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.getByRole('tab', { name: 'Réglages' }).waitFor();
}

test('a German phone opens the app in German', async ({ page }) => {
  await openApp(page);

  await expect(page.getByText('Noch keine Teile')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a chosen language is kept after a restart', async ({ page }) => {
  await openApp(page);
  await chooseFrench(page);

  await openApp(page);

  await expect(page.getByText('Aucune pièce')).toBeVisible();
});

test("Same as phone returns to the phone's language", async ({ page }) => {
  await openApp(page);
  await chooseFrench(page);

  await page.getByRole('button', { name: /^Langue/ }).click();
  await page.getByRole('radio', { name: 'Comme le téléphone' }).click();

  await expect(page.getByRole('tab', { name: 'Optionen' })).toBeVisible();
});
