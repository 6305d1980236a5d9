import { openApp } from '../support/actions';
import { openTab } from '../support/inventory';
import { showSegment } from '../support/projects';
import { closeSheet, fillSearch, pressButtons, scrollToEnd, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('projects empty', async ({ page, capture }) => {
  await openApp(page);
  await openTab(page, 'Projects');
  await capture('empty');
  await pressButtons(page, 'New project', 'Save');
  await capture('new-invalid');
  await page.getByLabel('Title').fill('Night light');
  await showSegment(page, /^Parts/);
  await capture('no-lines');
  await pressButtons(page, /^Type a part/);
  await capture('free-text-line');
  await closeSheet(page);
  await showSegment(page, /^Steps/);
  await capture('no-steps');
  await pressButtons(page, 'Save');
  await waitForText(page, 'No parts listed');
  await capture('detail');
});

test('projects', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Projects');
  await capture('list');
  await fillSearch(page, 'time machine');
  await waitForText(page, 'No projects match');
  await capture('no-match');
  await pressButtons(page, 'Show all projects', /^Stepped tone synth/);
  await capture('detail');
  await pressButtons(page, 'View photo 1 of 4');
  await capture('photo-viewer');
  await pressButtons(page, 'Close', 'More');
  await capture('menu');
  await pressButtons(page, 'Delete');
  await capture('delete');
  await pressButtons(page, 'Cancel', /^8 Ω speaker/);
  await capture('link-line');
  await closeSheet(page);
  await showSegment(page, /^Steps/);
  await scrollToEnd(page);
  await capture('steps');
});

test('project edit', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Projects');
  await pressButtons(page, /^Stepped tone synth/, 'Edit');
  await showSegment(page, 'Details');
  await capture('details');
  await pressButtons(page, /^Photo 2 of 4/);
  await capture('photo-menu');
  await closeSheet(page);
  await showSegment(page, /^Parts/);
  await capture('lines');
  await pressButtons(page, /^NE555P/);
  await capture('line');
  await closeSheet(page);
  await showSegment(page, /^Steps/);
  await capture('steps');
  await pressButtons(page, /^Step 2/);
  await capture('step');
});
