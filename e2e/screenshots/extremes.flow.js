import { openApp } from '../support/actions';
import { openTab } from '../support/inventory';
import { closeSheet, pressButtons, scrollToEnd, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('extreme parts', async ({ page, capture }) => {
  await openApp(page, { sample: 'extreme' });
  await waitForText(page, 'RC0402');
  await capture('list');
  await pressButtons(page, /^STM32/);
  await capture('detail');
  await scrollToEnd(page);
  await capture('detail-end');
  await pressButtons(page, 'Move stock');
  await capture('move-stock');
  await closeSheet(page);
  await pressButtons(page, 'Edit');
  await scrollToEnd(page);
  await capture('edit');
  await pressButtons(page, 'Close', 'Back');
  await openTab(page, 'Settings');
  await pressButtons(page, /^Bins/, /^More for Antistatic/, 'Delete');
  await capture('delete-bin');
  await pressButtons(page, 'Cancel', /^Antistatic/);
  await capture('bin');
});

test('extreme projects', async ({ page, capture }) => {
  await openApp(page, { sample: 'extreme' });
  await openTab(page, 'Projects');
  await capture('list');
  await pressButtons(page, /^Shopping list/);
  await capture('shopping');
  await pressButtons(page, 'Back', /^Solar/);
  await capture('detail');
  await scrollToEnd(page);
  await capture('lines');
  await pressButtons(page, 'Build');
  await capture('pick-list');
});
