import { getButton } from '../../support/inventory';

/** Presses the topmost buttons with these names, one after another. */
export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).last().click();
}

/** Unlike a locator's click, raw mouse input does not wait until the app takes touches again. */
function waitForTouchInput(page) {
  return page.getByTestId('double-tap-shield').waitFor({ state: 'detached' });
}

/** Closes the topmost sheet, as a tap outside it does. */
export async function closeSheet(page) {
  const sheetName = await page.getByRole('dialog').getAttribute('aria-label');
  await waitForTouchInput(page);
  await page.mouse.click(4, 4);
  await page.getByRole('dialog', { name: sheetName, exact: true }).waitFor({ state: 'hidden' });
}

export async function waitForText(page, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function fillSearch(page, text) {
  await page.getByRole('searchbox').last().fill(text);
}

/** Scrolls whatever is in the middle of the screen to its end. */
export async function scrollToEnd(page) {
  await waitForTouchInput(page);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 10_000);
}

/** @param {'stall' | 'error' | null} fault */
export function setDatabaseFault(page, fault) {
  return page.evaluate((value) => window.preview.setDatabaseFault(value), fault);
}
