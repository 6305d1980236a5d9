import { openApp, scanPayload } from '../support/actions';
import { pressButtons, waitForText } from './support/actions';
import { test } from './support/fixtures';

const DIGIKEY_BAG = '[)><RS>06<GS>P296-1411-5-ND<GS>1PNE555P<GS>Q25<RS><EOT>';
const NEW_PART_BAG = 'QTY:10 PN:BC557B-DIO MFR:DIOTEC MPN:BC557B RoHS https://www.tme.eu/details/x';

test('scan', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await page.addStyleTag({ content: '.fake-scanner-controls { opacity: 0 }' });
  await pressButtons(page, 'Scan a bag or a bin');
  await capture('viewfinder');
  await scanPayload(page, DIGIKEY_BAG);
  await waitForText(page, 'Already in your parts');
  await capture('known-part');
  await pressButtons(page, /^Add 25/);
  await waitForText(page, '1 bag added');
  await scanPayload(page, NEW_PART_BAG);
  await waitForText(page, 'New part');
  await capture('new-part');
  await pressButtons(page, 'Skip this code');
  await scanPayload(page, '4006381333931');
  await capture('unknown-code');
});

test('scan denied', async ({ page, capture }) => {
  await openApp(page, { camera: 'denied' });
  await pressButtons(page, 'Scan a bag or a bin');
  await capture('denied');
});
