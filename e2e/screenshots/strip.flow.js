import path from 'node:path';

import { openApp } from '../support/actions';
import { getButton, openTab } from '../support/inventory';
import { fillSearch, pressButtons, waitForText } from './support/actions';
import { DISPLAYS, setDisplay } from './support/display';
import { test } from './support/fixtures';

const STRIP_PATH = path.resolve(__dirname, '../../docs/screenshots/strip.png');

const STRIP_STYLE = `
  body { display: inline-flex; gap: 10px; margin: 0; }
  img { width: 170px; border: 1px solid #c8c8cc; border-radius: 20px; }
`;

test.use({ deviceScaleFactor: 2 });

test('strip for the README', async ({ page }) => {
  const images = [];
  async function addScreen(displayName = '390-light') {
    await setDisplay(page, DISPLAYS[displayName]);
    const screenshot = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
  }

  await openApp(page, { sample: '' });
  await waitForText(page, 'ATTINY85');
  await addScreen();
  await fillSearch(page, 'NE555P');
  await pressButtons(page, /^NE555P/);
  await waitForText(page, 'Used in');
  await addScreen();
  await pressButtons(page, 'Back');
  await openTab(page, 'Projects');
  await pressButtons(page, /^Stepped tone synth/);
  await waitForText(page, '7 of 9 parts in stock');
  await addScreen('390-dark');
  await pressButtons(page, 'Back', /^Shopping list/);
  await waitForText(page, 'Running low');
  await addScreen();
  await pressButtons(page, 'Back');
  await openTab(page, 'Library');
  await getButton(page, /^Desk weather station/)
    .locator('img')
    .waitFor();
  await addScreen();

  await page.goto('about:blank');
  await page.setViewportSize({ width: 1000, height: 400 });
  await page.setContent(`<style>${STRIP_STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: STRIP_PATH, omitBackground: true });
});
