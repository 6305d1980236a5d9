import { readFile } from 'node:fs/promises';

// Milliseconds. React Native's long press fires after 500.
const LONG_PRESS_DURATION = 800;
const APP_START_TIMEOUT = 90_000;

/** Opens the preview and waits for the tab bar. `query` is, for example, `{ camera: 'denied' }`. */
export async function openApp(page, query = {}) {
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.getByRole('tab').first().waitFor({ timeout: APP_START_TIMEOUT });
}

/** Clicks `trigger` and answers the picker with `files`: paths or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, trigger, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(files);
}

/** Clicks `trigger` and returns the file that the app hands to the share sheet. */
export async function receiveSharedFile(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function longPress(locator) {
  await locator.click({ delay: LONG_PRESS_DURATION });
}

export async function scanPayload(page, payload) {
  const field = page.getByLabel('Barcode payload');
  await field.fill(payload);
  await field.press('Enter');
}

/** @param {'Browser' | 'Mail' | 'Printer' | 'Share sheet' | 'System settings'} title */
export function getSystemDialog(page, title) {
  return page.getByRole('dialog', { name: title, exact: true });
}

export async function returnToApp(page) {
  await page.getByRole('button', { name: 'Return to app' }).click();
}
