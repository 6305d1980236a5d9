import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { importCsv, listImportedParts } from '../../../dev/testing/importCsv';
import { renderApp } from '../../../dev/testing/renderApp';
import { openDatabase } from '../../database/openDatabase';

const findButton = (name) => screen.findByRole('button', { name });

/** Opens the Import screen and picks a file, after importing `previousContent` if given. */
async function pickFile(content, { previousContent } = {}) {
  const services = createTestServices();
  const database = await openDatabase(services);
  const { user } = await renderApp({ services });
  const pressButton = async (name) => user.press(await findButton(name));
  await pressButton(/Import CSV/);
  if (previousContent) await importCsv({ ...services, database }, previousContent);
  services.documentPicker.setNextFile('order.csv', content);
  await pressButton('Choose file');
  return { services, user, pressButton, listParts: () => listImportedParts(database) };
}

test('a double tap on Import adds stock once', async () => {
  const { pressButton, listParts } = await pickFile('MPN,Qty\nR-100,5');
  await pressButton('Preview 1 row');
  const importButton = await findButton('Import 1 row');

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
  const { pressButton } = await pickFile(
    new Uint8Array([78, 97, 109, 101, 10, 214, 115, 101, 110]),
  );

  await pressButton('Read as Windows-1252');

  expect(await screen.findByText('Ösen')).toBeOnTheScreen();
});

test('a file with no recognizable header is mapped by hand', async () => {
  const { user, pressButton } = await pickFile('Nimi,Määrä\nRuuvi,4');

  await pressButton('Header row: Choose the header row');
  await user.press(await screen.findByRole('radio', { name: /Row 1/ }));
  await pressButton('Quantity: Not in this file');
  await user.press(await screen.findByRole('radio', { name: /Määrä/ }));

  expect(await findButton('Quantity: Määrä')).toBeOnTheScreen();
});

test('the answer to the number format question decides the quantity', async () => {
  const { user, pressButton, listParts } = await pickFile('MPN,Qty\nR-100,1.000');

  await user.press(await screen.findByRole('radio', { name: /1000 pieces/ }));
  await pressButton('Preview 1 row');
  await pressButton('Import 1 row');

  await screen.findByText('1 imported, 0 skipped');
  expect(await listParts()).toMatchObject([{ stock: [{ quantity: 1000 }] }]);
});

test('accepted possible matches add to the existing parts', async () => {
  const previousContent = 'Brand,MPN\nAcme,R-100';
  const { user, pressButton } = await pickFile('MPN,Qty\nR-100,5', { previousContent });
  await pressButton('Preview 1 row');

  await user.press(await screen.findByRole('checkbox', { name: /Accept 1 possible match/ }));

  expect(await screen.findByText('Adds to Acme R-100')).toBeOnTheScreen();
});

test('a file that was imported before says so', async () => {
  const content = 'MPN,Qty\nR-100,5';
  const { pressButton } = await pickFile(content, { previousContent: content });

  await pressButton('Preview 1 row');

  expect(await screen.findByText(/You imported this file on/)).toBeOnTheScreen();
});

test('a failed import says that nothing was imported', async () => {
  const { services, pressButton, listParts } = await pickFile('MPN,Qty\nR-100,5');
  await pressButton('Preview 1 row');
  services.sqlite.failAtWrite(5);

  await pressButton('Import 1 row');

  expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
  expect(await listParts()).toEqual([]);
});

test('leaving midway asks first', async () => {
  const { pressButton } = await pickFile('MPN,Qty\nR-100,5');
  await screen.findByText('Check the columns');

  await pressButton('Close');

  expect(await screen.findByText('Leave this import?')).toBeOnTheScreen();
});
