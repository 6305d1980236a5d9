import { expectNoAccessibilityViolations } from './support/accessibility';
import { getSystemDialog, openApp, returnToApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { addPart, getButton, getSheetButton, openTab } from './support/inventory';
import {
  addFreeTextLine,
  addLinkedLine,
  addStep,
  showSegment,
  startProject,
} from './support/projects';

const getText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Leaves the form of a project open that needs 10 of a part with 5 in A1 and 3 in B2. */
async function planShortProject(page) {
  await openApp(page);
  await addPart(page, { partNumber: 'R-100', stock: { A1: 5, B2: 3 } });
  await startProject(page, 'Lamp');
  await showSegment(page, /^Parts/);
  await addLinkedLine(page, { partNumber: 'R-100', quantity: 10 });
}

test('a short line opens a retailer search for its part with the affiliate tag', async ({
  page,
}) => {
  await planShortProject(page);
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^R-100/)).toContainText('Short 2');
  await expect(getText(page, 'Retailer links are affiliate links')).toBeVisible();

  await getButton(page, /^Find at retailer/).click();

  await expect(getSystemDialog(page, 'Browser')).toContainText('/s?k=R-100&tag=tinkertray-dev-20');
});

test('a short project is bought for, becomes ready, is built, and the build is undone', async ({
  page,
}) => {
  await planShortProject(page);
  await showSegment(page, /^Steps/);
  await addStep(page, 'Solder the resistors');
  await getButton(page, 'Save').click();

  await getButton(page, /^Find at retailer/).click();
  await returnToApp(page);
  await expect(page.getByRole('dialog', { name: 'Add to stock?' })).toContainText('A1');
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Add 2').click();
  await expect(page.getByText('1 of 1 part in stock')).toBeVisible();
  await expect(getText(page, 'Ready')).toBeVisible();

  await getButton(page, 'Build').click();
  await page.getByRole('checkbox', { name: '7 × R-100 from A1' }).click();
  await page.getByRole('checkbox', { name: '3 × R-100 from B2' }).click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Go to steps').click();
  await expect(getText(page, 'Solder the resistors')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Finish build').click();
  await getButton(page, 'Take parts').click();
  await expect(getButton(page, /^R-100/)).toContainText('Have 0, need 10');

  await getButton(page, 'Undo build').click();
  await getSheetButton(page, 'Undo build').click();
  await expect(getButton(page, /^R-100/)).toContainText('Have 10, need 10');
});

test('free text on the shopping list becomes a part in stock', async ({ page }) => {
  await openApp(page);
  await startProject(page, 'Synth');
  await showSegment(page, /^Parts/);
  await addFreeTextLine(page, '8 Ω speaker');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Shopping list/).click();
  await expect(page.getByText('1 × 8 Ω speaker')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await getButton(page, /^1 × 8 Ω speaker/).click();
  await getButton(page, 'Add 1').click();

  await expect(page.getByRole('heading', { name: 'Nothing to buy' })).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Parts');
  await expect(getButton(page, '8 Ω speaker, 1 on hand, Unsorted')).toBeVisible();
});

test('a short link becomes a part with its listing', async ({ page }) => {
  await openApp(page);
  await getButton(page, /^From retailer link/).click();
  await expectNoAccessibilityViolations(page);

  await page.getByLabel('Product link').fill('Look at these https://a.co/d/3xAmPl1');
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Description')).toHaveValue('ELEGOO Breadboard Jumper Wires Kit');
  await getButton(page, 'Save').click();
  await getButton(page, /^Retailer listing/).click();

  await expect(getSystemDialog(page, 'Browser')).toContainText(
    'https://www.amazon.com/dp/B01EV70C78?tag=tinkertray-dev-20',
  );
});
