import { openApp } from '../support/actions';
import { openTab } from '../support/inventory';
import { closeSheet, fillSearch, pressButtons, waitForText } from './support/actions';
import { test } from './support/fixtures';

const PROJECT_LIST_URL = /\/projects(\?|$)/;

test('library', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Library');
  await waitForText(page, 'Desk weather station');
  await capture('grid');
  await fillSearch(page, 'time machine');
  await waitForText(page, 'No projects match');
  await capture('no-match');
  await pressButtons(page, 'Show everything', /^Desk weather station/);
  await waitForText(page, 'Your inventory never leaves');
  await capture('project');
  await pressButtons(page, 'More');
  await capture('menu');
  await pressButtons(page, /^Report this project/);
  await capture('report');
  await closeSheet(page);
  await pressButtons(page, 'More', /^Hide this author/);
  await page.context().setOffline(true);
  await waitForText(page, "You're offline");
  await capture('offline');
  await page.context().setOffline(false);
  await openTab(page, 'Settings');
  await pressButtons(page, /^Hidden authors/);
  await capture('hidden-authors');
  await pressButtons(page, 'Back');
  await openTab(page, 'Parts');
  await pressButtons(page, 'Add a part', /^From cloud/);
  await waitForText(page, 'In your parts');
  await capture('cloud-parts');
});

test('library unavailable', async ({ page, capture }) => {
  await openApp(page);
  await page.route(PROJECT_LIST_URL, () => {});
  await openTab(page, 'Library');
  await capture('loading');
  await page.route(PROJECT_LIST_URL, (route) => route.abort());
  await openApp(page);
  await openTab(page, 'Library');
  await waitForText(page, "Can't reach the library");
  await capture('unreachable');
  await page.route(PROJECT_LIST_URL, (route) =>
    route.fulfill({ json: { items: [], page: 1, hasNextPage: false } }),
  );
  await pressButtons(page, 'Try again');
  await waitForText(page, 'Nothing shared yet');
  await capture('empty');
  await page.context().setOffline(true);
  await openTab(page, 'Parts');
  await pressButtons(page, /^From cloud/);
  await capture('cloud-parts-offline');
});
