import { expectNoAccessibilityViolations } from './support/accessibility';
import { openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { addPart, getButton, getSheetButton, openTab } from './support/inventory';
import {
  addProjectWithPhotos,
  createUniqueName,
  searchCloudList,
  searchLibrary,
  startFirstShare,
} from './support/library';
import { addPartPhoto } from './support/photos';

async function shareNewProject(page, project) {
  await addProjectWithPhotos(page, project);
  await startFirstShare(page);
  await expect(page.getByText(/^Shared on/)).toBeVisible();
}

test('offline, the Library shows a banner and Share is disabled', async ({ page }) => {
  await openApp(page);
  await addProjectWithPhotos(page, { title: 'Night light' });
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await openTab(page, 'Library');
  await expect(page.getByText("You're offline")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await openTab(page, 'Projects');
  await getButton(page, /^Night light/).click();

  await expect(getButton(page, 'Share')).toBeDisabled();
  await expect(page.getByText('Needs connection').filter({ visible: true })).toBeVisible();
});

test('a shared project with 2 photos appears in the Library on a second device', async ({
  page,
  secondPage,
}) => {
  const title = createUniqueName('Night light');
  await openApp(page);
  await shareNewProject(page, { title });
  await expectNoAccessibilityViolations(page);

  await openApp(secondPage);
  const card = await searchLibrary(secondPage, title);

  await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expectNoAccessibilityViolations(secondPage);
  await card.click();
  await expect(secondPage.getByText('1 / 2')).toBeVisible();
  await expectNoAccessibilityViolations(secondPage);
});

test('a download on a second device becomes a local project with matching parts linked', async ({
  page,
  secondPage,
}) => {
  const title = createUniqueName('Binary clock');
  await openApp(page);
  await addPart(page, { brand: 'Yageo', partNumber: 'R-100' });
  await addPart(page, { brand: 'TI', partNumber: 'NE555P' });
  const lines = [
    { partNumber: 'R-100', quantity: 4 },
    { partNumber: 'NE555P', quantity: 1 },
  ];
  await shareNewProject(page, { title, lines });
  await openApp(secondPage);
  await addPart(secondPage, { brand: 'YAGEO', partNumber: 'r-100', stock: { A1: 8 } });

  const card = await searchLibrary(secondPage, title);
  await expect(card).toContainText('You have 1 of 2');
  await card.click();
  await getButton(secondPage, 'Download').click();
  await expect(secondPage.getByText('Added to your projects')).toBeVisible();

  await openApp(secondPage);
  await secondPage.context().setOffline(true);
  await openTab(secondPage, 'Projects');
  await getButton(secondPage, new RegExp(`^${title}`)).click();
  await expect(getButton(secondPage, /^r-100/)).toContainText('Have 8, need 4 · in A1');
  await expect(getButton(secondPage, /^NE555P/)).toContainText('Have 0, need 1');
  const coverPhoto = getButton(secondPage, 'View photo 1 of 2').locator('img');
  await expect(coverPhoto).toHaveJSProperty('naturalWidth', 640);
});

test('a share whose reply was lost leaves one copy after a retry', async ({ page }) => {
  const title = createUniqueName('Drum machine');
  await openApp(page);
  await addProjectWithPhotos(page, { title });
  const dropReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/projects', dropReply, { times: 1 });
  await startFirstShare(page);

  await getButton(page, 'Retry share').click();
  await expectNoAccessibilityViolations(page);
  await getSheetButton(page, 'Share').click();
  await expect(page.getByText(/^Shared on/)).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, /^My Shared/).click();
  await expect(getButton(page, `Remove ${title}`)).toHaveCount(1);
  await expectNoAccessibilityViolations(page);
});

test('an unshared project is gone from the Library on a second device', async ({
  page,
  secondPage,
}) => {
  const title = createUniqueName('Weather station');
  await openApp(page);
  await shareNewProject(page, { title });

  await getButton(page, 'Unshare').click();
  await getSheetButton(page, 'Unshare').click();
  await expect(getButton(page, 'Share')).toBeVisible();

  await openApp(secondPage);
  await searchLibrary(secondPage, title);
  await expect(secondPage.getByText('No projects match')).toBeVisible();
});

test('a published part is copied from the cloud with its photo and no stock', async ({
  page,
  secondPage,
}) => {
  const partNumber = createUniqueName('LM386');
  await openApp(page);
  await addPart(page, { brand: 'TI', partNumber, stock: { A1: 5 } });
  await getButton(page, /^LM386/).click();
  await getButton(page, 'Edit').click();
  await addPartPhoto(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Publish to cloud').click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'I accept').click();
  await getButton(page, 'Publish').click();
  await expect(page.getByText(/^Published/)).toBeVisible();

  await openApp(secondPage);
  await getButton(secondPage, /^From cloud/).click();
  await searchCloudList(secondPage, 'Search shared parts', partNumber);
  const row = getButton(secondPage, new RegExp(`^${partNumber}`));
  await expect(row).toBeVisible();
  await expectNoAccessibilityViolations(secondPage);
  await row.click();

  await expect(secondPage.getByLabel('Part number')).toHaveValue(partNumber);
  await expect(secondPage.getByLabel('Quantity in Unsorted', { exact: true })).toHaveValue('0');
  await getButton(secondPage, 'Save').click();
  await expect(getButton(secondPage, 'View photo')).toBeVisible();
});
