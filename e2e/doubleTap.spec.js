import { openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/inventory';
import { startProject } from './support/projects';

/** Taps near the right end, where a sheet's confirming button is. No time passes in between. */
async function tapTwice(page, locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.click(x + width * 0.8, y + height / 2);
  await page.mouse.click(x + width * 0.8, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await startProject(page, 'Night light');
  await getButton(page, 'Save').click();
});

test("a double tap on a menu's Delete does not confirm the deletion", async ({ page }) => {
  await getButton(page, 'More').click();

  await tapTwice(page, getButton(page, 'Delete'));

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Night light/)).toBeVisible();
});

test('a double tap on I accept does not confirm the share', async ({ page }) => {
  await getButton(page, 'Share').click();

  await tapTwice(page, getButton(page, 'I accept'));

  await expect(page.getByRole('heading', { name: 'Share to the library?' })).toBeVisible();
});
