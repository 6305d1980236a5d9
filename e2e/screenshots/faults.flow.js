import { openApp } from '../support/actions';
import { openTab } from '../support/inventory';
import { fillSearch, pressButtons, setDatabaseFault, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('database faults', async ({ page, capture }) => {
  await page.goto('/?databaseFault=error');
  await waitForText(page, 'Try again');
  await capture('startup-failure');
  await openApp(page, { sample: '' });
  await waitForText(page, 'NE555P');
  await setDatabaseFault(page, 'stall');
  await pressButtons(page, /^A000005/);
  await capture('part-loading');
  await setDatabaseFault(page, 'error');
  await waitForText(page, "This didn't load");
  await capture('part-error');
  await pressButtons(page, 'Back');
  await fillSearch(page, '555');
  await waitForText(page, "This didn't load");
  await capture('parts-error');
  await setDatabaseFault(page, 'stall');
  await openTab(page, 'Projects');
  await capture('projects-loading');
  await setDatabaseFault(page, 'error');
  await waitForText(page, "This didn't load");
  await capture('projects-error');
});
