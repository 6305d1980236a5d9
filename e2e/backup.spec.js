import { expectNoAccessibilityViolations } from './support/accessibility';
import { chooseFile, openApp, receiveSharedFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { addPart, getButton, openTab } from './support/inventory';
import { addPartPhoto } from './support/photos';

async function openBackupScreen(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Back up and restore/).click();
}

function pickBackup(page, { name, buffer }) {
  const file = { name, mimeType: 'application/zip', buffer };
  return chooseFile(page, getButton(page, 'Restore'), file);
}

async function addPhoto(page, partNumber) {
  await getButton(page, new RegExp(`^${partNumber}`)).click();
  await getButton(page, 'Edit').click();
  await addPartPhoto(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
}

test('a backup with a photo replaces the inventory of a second phone', async ({
  page,
  secondPage,
}) => {
  await openApp(page);
  await addPart(page, { partNumber: 'R-100', stock: { A1: 5, B2: 3 } });
  await addPhoto(page, 'R-100');
  await openBackupScreen(page);
  const backup = await receiveSharedFile(page, getButton(page, 'Back up'));
  await expect(page.getByText('Backup made')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await openApp(secondPage);
  await addPart(secondPage, { partNumber: 'C-200' });
  await openBackupScreen(secondPage);

  await pickBackup(secondPage, backup);
  await expect(secondPage.getByLabel('Photos: 0 now, 1 in the backup')).toBeVisible();
  await expectNoAccessibilityViolations(secondPage);
  await getButton(secondPage, 'Replace all').click();

  await expect(getButton(secondPage, /^R-100/)).toContainText('8');
  await expect(secondPage.getByText('C-200')).toHaveCount(0);
  await openApp(secondPage);
  await getButton(secondPage, /^R-100/).click();
  await getButton(secondPage, 'View photo').click();
  await expect(secondPage.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test("Settings still shows the last backup's date after a restart", async ({ page }) => {
  await openApp(page);
  await openBackupScreen(page);
  await receiveSharedFile(page, getButton(page, 'Back up'));
  await page.getByText('Backup made').waitFor();

  await openApp(page);
  await openTab(page, 'Settings');

  await expect(getButton(page, /^Back up and restore/)).toContainText('Last backup');
});

test('a truncated backup is refused and the inventory stays', async ({ page }) => {
  await openApp(page);
  await addPart(page, { partNumber: 'R-100' });
  await openBackupScreen(page);
  const backup = await receiveSharedFile(page, getButton(page, 'Back up'));

  await pickBackup(page, { ...backup, buffer: backup.buffer.subarray(0, -100) });

  await expect(page.getByText(/The end of this file is missing/)).toBeVisible();
  await expect(page.getByLabel('Parts: 1', { exact: true })).toBeVisible();
});
