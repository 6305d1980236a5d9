import { fireEvent, screen } from '@testing-library/react-native';

import { importCsv, listImportedParts } from '../../../dev/testing/importCsv';
import { openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  findButton,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../dev/testing/screenActions';

/** Opens the Import screen and picks a file, after importing `previousContent` if given. */
async function pickFile(content, { previousContent } = {}) {
  const services = await openTestServices();
  await renderApp({ services });
  await pressButton(/Import CSV/);
  if (previousContent) await importCsv(services, previousContent);
  services.documentPicker.setNextFile('order.csv', content);
  await pressButton('Choose file');
  return { services, listParts: () => listImportedParts(services.database) };
}

test('a double tap on Import adds stock once', async () => {
  const { listParts } = await pickFile('MPN,Qty\nR-100,5');
  await pressButton('Preview 1 row');
  const importButton = await screen.findByRole('button', { name: 'Import 1 row', disabled: false });

  fireEvent.press(importButton);
  fireEvent.press(importButton);

  expect(await screen.findByText('1 imported, 0 skipped')).toBeOnTheScreen();
  expect(await listParts()).toMatchObject([{ stock: [{ bin: 'Unsorted', quantity: 5 }] }]);
});

test('a refused file names the cause', async () => {
  await pickFile('PK\x03\x04');

  expect(await screen.findByText(/This is a workbook/)).toBeOnTheScreen();
});

test('a file that is not UTF-8 can be read as Windows-1252', async () => {
  await pickFile(new Uint8Array([78, 97, 109, 101, 10, 214, 115, 101, 110]));

  await pressButton('Read as Windows-1252');

  expect(await screen.findByText('Ösen')).toBeOnTheScreen();
});

test('a file with no recognizable header is mapped by hand', async () => {
  await pickFile('Nimi,Määrä\nRuuvi,4');

  await pressButton('Header row: Choose the header row');
  await pressRadio(/Row 1/);
  await pressButton('Quantity: Not in this file');
  await pressRadio(/Määrä/);

  expect(await findButton('Quantity: Määrä')).toBeOnTheScreen();
});

test('the answer to the number format question decides the quantity', async () => {
  const { listParts } = await pickFile('MPN,Qty\nR-100,1.000');

  await pressRadio(/1000 pieces/);
  await pressButton('Preview 1 row');
  await pressButton('Import 1 row');

  await screen.findByText('1 imported, 0 skipped');
  expect(await listParts()).toMatchObject([{ stock: [{ quantity: 1000 }] }]);
});

test('accepted possible matches add to the existing parts', async () => {
  const previousContent = 'Brand,MPN\nAcme,R-100';
  await pickFile('MPN,Qty\nR-100,5', { previousContent });
  await pressButton('Preview 1 row');

  await pressCheckbox(/Accept 1 possible match/);

  expect(await screen.findByText('Adds to Acme R-100')).toBeOnTheScreen();
});

test('a file that was imported before says so', async () => {
  const content = 'MPN,Qty\nR-100,5';
  await pickFile(content, { previousContent: content });

  await pressButton('Preview 1 row');

  expect(await screen.findByText(/You imported this file on/)).toBeOnTheScreen();
});

test('a failed import says that nothing was imported', async () => {
  const { services, listParts } = await pickFile('MPN,Qty\nR-100,5');
  await pressButton('Preview 1 row');
  services.sqlite.failAtWrite(5);

  await pressButton('Import 1 row');

  expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
  expect(await listParts()).toEqual([]);
});

test('leaving midway asks first', async () => {
  await pickFile('MPN,Qty\nR-100,5');
  await screen.findByText('Check the columns');

  await pressButton('Close');

  expect(await screen.findByText('Leave this import?')).toBeOnTheScreen();
});
