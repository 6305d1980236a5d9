import { openApp } from '../support/actions';
import { fillSearch, pressButtons } from './support/actions';
import { test } from './support/fixtures';

// German has the longest texts of the app's languages.
test.use({ locale: 'de-DE' });

test('german', async ({ page, capture }) => {
  const openTabAt = (index) => page.getByRole('tab').nth(index).click();

  await openApp(page);
  await capture('parts-empty');
  await openApp(page, { sample: '' });
  await capture('parts');
  await fillSearch(page, 'NE555P');
  await pressButtons(page, /^NE555P/);
  await capture('part');
  await pressButtons(page, 'Bearbeiten');
  await capture('part-edit');
  await pressButtons(page, 'Schließen', 'Zurück');
  await openTabAt(1);
  await capture('projects');
  await pressButtons(page, /^Einkaufsliste/);
  await capture('shopping');
  await pressButtons(page, 'Zurück', /^Stepped tone synth/);
  await capture('project');
  await pressButtons(page, 'Bearbeiten');
  await capture('project-edit');
  await pressButtons(page, 'Schließen', 'Zurück');
  await openTabAt(3);
  await capture('settings');
});
