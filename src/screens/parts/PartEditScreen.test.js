import { screen, waitFor } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, pasteText, pressButton } from '../../../dev/testing/screenActions';
import { getInventoryCounts } from '../../database/inventory/partListRepository';

let services;

beforeEach(async () => {
  services = await openTestServices();
  await createPart(services.database, {
    brand: 'Texas Instruments',
    partNumber: 'NE555P',
    stock: { A1: 5 },
  });
  await renderApp({ services });
  await pressButton('Add a part');
  await pressButton(/^Manual/);
});

test('saving an empty form asks for a part number or description', async () => {
  await pressButton('Save');

  expect(await screen.findByText('Enter a part number or a description')).toBeOnTheScreen();
});

test('a datasheet without a scheme shows its error on blur', async () => {
  await pasteText('Datasheet', 'bc547.pdf');

  expect(await screen.findByText('Start the link with http:// or https://')).toBeOnTheScreen();
});

test.each(['1000000', '-3', '0.5'])('the quantity %s keeps the form from saving', async (text) => {
  await pasteText('Part number', 'BC547B');
  await pasteText('Quantity in Unsorted', text);

  await pressButton('Save');

  expect(screen.getByText('Use a whole number from 0 to 999,999')).toBeOnTheScreen();
  expect(await getInventoryCounts(services.database)).toMatchObject({ partCount: 1 });
});

test('a corrected quantity is saved', async () => {
  await pasteText('Part number', 'BC547B');
  await pasteText('Quantity in Unsorted', '1000000');
  await pasteText('Quantity in Unsorted', '100');

  await pressButton('Save');

  expect(await screen.findByLabelText('100 on hand')).toBeOnTheScreen();
});

test('a brand suggestion completes the brand', async () => {
  await pasteText('Brand', 'tex');

  await pressButton('Texas Instruments');

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Texas Instruments');
});

test('saving a part that exists offers to open that part', async () => {
  await pasteText('Part number', 'ne555p');
  await pressButton('Save');

  await pressButton('Open it');

  expect(await screen.findByLabelText('5 on hand')).toBeOnTheScreen();
});

test('closing an edited form asks first', async () => {
  await pasteText('Part number', 'BC547B');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  await pasteText('Part number', 'BC547B');
  services.sqlite.failAtWrite(1);

  await pressButton('Save');

  await screen.findByText(/storage is full/);
  expect(screen.getByLabelText('Part number')).toHaveDisplayValue('BC547B');
});

test('discarding the form deletes its photo files', async () => {
  services.photoPicker.setNextPhotos(['pixels']);
  await pressButton('Camera');
  await findButton('Remove');
  await pressButton('Close');

  await pressButton('Discard');

  await waitFor(async () => expect(await services.fileStore.listFiles('photos')).toEqual([]));
});

test('a full disk while saving a photo is explained', async () => {
  services.photoPicker.setNextPhotos(['pixels']);
  services.fileStore.setDiskFull(true);

  await pressButton('Library');

  expect(await screen.findByText(/The photo couldn't be saved/)).toBeOnTheScreen();
});
