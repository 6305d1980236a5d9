import { chooseFile, openApp, receiveSharedFile } from '../support/actions';
import { getButton, openTab } from '../support/inventory';
import { closeSheet, pressButtons, setDatabaseFault, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('settings', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Settings');
  await capture('settings');
  await pressButtons(page, /^Retailer region/);
  await capture('region');
  await closeSheet(page);
  await pressButtons(page, /^Language/);
  await capture('language');
  await closeSheet(page);
  await pressButtons(page, /^About/);
  await capture('about');
  await pressButtons(page, /^Open-source licences/);
  await capture('licenses');
  await pressButtons(page, 'Back', 'Back', /^Categories/);
  await capture('categories');
  await pressButtons(page, 'New category');
  await capture('new-category');
});

test('bins', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Settings');
  await pressButtons(page, /^Bins/);
  await capture('list');
  await pressButtons(page, 'Add bins', /^New cabinet/);
  await capture('cabinet');
  await closeSheet(page);
  await pressButtons(page, 'More for A1', 'Rename or add a note');
  await capture('edit');
  await closeSheet(page);
  await pressButtons(page, 'More for A1', 'Delete');
  await capture('delete');
  await pressButtons(page, 'Cancel', 'Print labels');
  await capture('labels');
  await pressButtons(page, 'Back', /^B2/);
  await capture('contents');
});

test('backup', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Settings');
  await pressButtons(page, /^Back up and restore/);
  await capture('overview');
  const backup = await receiveSharedFile(page, getButton(page, 'Back up'));
  await waitForText(page, 'Backup made');
  await capture('created');
  const file = { ...backup, mimeType: 'application/zip' };
  await chooseFile(page, getButton(page, 'Restore'), {
    ...file,
    buffer: file.buffer.subarray(0, -100),
  });
  await waitForText(page, 'Not restored');
  await capture('damaged');
  await chooseFile(page, getButton(page, 'Restore'), file);
  await waitForText(page, 'Restore this backup?');
  await capture('review');
  await setDatabaseFault(page, 'stall');
  await pressButtons(page, 'Cancel', 'Back up');
  await capture('progress');
});

test('settings empty', async ({ page, capture }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  for (const title of ['Bins', 'Categories', 'Hidden authors']) {
    await pressButtons(page, new RegExp(`^${title}`));
    await capture(title.toLowerCase().replace(' ', '-'));
    await pressButtons(page, 'Back');
  }
});
