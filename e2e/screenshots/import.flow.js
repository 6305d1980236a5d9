import { chooseFile, openApp } from '../support/actions';
import { getButton } from '../support/inventory';
import {
  closeSheet,
  pressButtons,
  scrollToEnd,
  setDatabaseFault,
  waitForText,
} from './support/actions';
import { test } from './support/fixtures';

const ORDER_CSV = `Manufacturer Part Number,Manufacturer,Description,Order Qty.
NE555P,Texas Instruments,IC OSC SINGLE TIMER 8DIP,10
BC547B,,TRANS NPN 45V 0.1A TO92,50
1N4007,onsemi,DIODE GEN PURP 1KV 1A DO41,1.000
,Vishay,,5`;

function chooseCsv(page, content) {
  const file = { name: 'spring-order.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFile(page, getButton(page, /^Choose (another )?file/), file);
}

test('import', async ({ page, capture }) => {
  await openApp(page, { sample: '' });
  await pressButtons(page, 'Add a part', /^Import CSV/);
  await capture('pick');
  await chooseCsv(page, '');
  await waitForText(page, "Can't read");
  await capture('unreadable');
  await chooseCsv(page, ORDER_CSV);
  await waitForText(page, 'Check the columns');
  await capture('columns');
  await pressButtons(page, /^Description/);
  await capture('column-picker');
  await closeSheet(page);
  await scrollToEnd(page);
  await capture('columns-end');
  await pressButtons(page, /^Preview/);
  await waitForText(page, 'Check the rows');
  await capture('preview');
  await setDatabaseFault(page, 'stall');
  await pressButtons(page, /^Import \d/);
  await capture('progress');
  await setDatabaseFault(page, null);
  await waitForText(page, 'Undo import');
  await capture('summary');
  await pressButtons(page, 'Undo import');
  await waitForText(page, 'Import undone');
  await capture('undone');
});
