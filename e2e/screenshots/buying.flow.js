import { openApp, returnToApp } from '../support/actions';
import { openTab } from '../support/inventory';
import { pressButtons, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('shopping', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Projects');
  await pressButtons(page, /^Shopping list/);
  await capture('list');
  await pressButtons(page, 'Find at retailer: NE555P');
  await returnToApp(page);
  await waitForText(page, 'Add to stock?');
  await capture('restock');
  await pressButtons(page, 'Not now', /^Projects to shop for/);
  await capture('projects');
});

test('build', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Projects');
  await pressButtons(page, /^Stepped tone synth/, 'Build');
  await page.getByRole('checkbox').first().click();
  await capture('pick-list');
  await pressButtons(page, 'Go to steps', 'Next');
  await capture('step');
  await pressButtons(page, 'Next', 'Next', 'Next', 'Next', 'Finish build');
  await capture('finish');
  await pressButtons(page, 'Take what there is');
  await waitForText(page, 'Undo build');
  await capture('built');
  await pressButtons(page, 'Undo build');
  await capture('undo');
});
