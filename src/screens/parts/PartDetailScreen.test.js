import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPart, getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, findButton, pressButton } from '../../../dev/testing/screenActions';

let services;
let partId;

const expectStock = (expectedStock) =>
  waitFor(async () =>
    expect(await getStockByBinName(services.database, partId)).toEqual(expectedStock),
  );

beforeEach(async () => {
  services = await openTestServices();
  partId = await createPart(services.database, {
    partNumber: 'NE555P',
    datasheetUrl: 'https://example.com/ne555.pdf',
    stock: { A1: 5, B2: 3 },
  });
  await renderApp({ services });
  await pressButton(/^NE555P/);
});

test('rapid stepper taps are all saved', async () => {
  const increaseButton = await findButton('Increase Quantity in A1');

  for (let tapCount = 0; tapCount < 7; tapCount += 1) fireEvent.press(increaseButton);

  await screen.findByText('Added 7 to A1');
  await expectStock({ A1: 12, B2: 3 });
});

test('a typed quantity is saved', async () => {
  await fillField('Quantity in A1', '120');

  await screen.findByText('Added 115 to A1');
  await expectStock({ A1: 120, B2: 3 });
});

test('a typed quantity past the limit is refused with the range', async () => {
  await fillField('Quantity in A1', '1000000');

  await screen.findByText('Use a whole number from 0 to 999,999');
  await expectStock({ A1: 5, B2: 3 });
});

test('a failed save says so and shows the saved quantity again', async () => {
  const increaseButton = await findButton('Increase Quantity in A1');
  services.sqlite.failAtWrite(1);

  await userEvent.press(increaseButton);

  await screen.findByText(/storage is full/);
  await waitFor(() => expect(screen.getByLabelText('Quantity in A1')).toHaveDisplayValue('5'));
});

test('Undo on the snackbar reverses a stock change', async () => {
  await pressButton('Decrease Quantity in B2');

  await pressButton('Undo');

  await screen.findByText('Undone');
  await expectStock({ A1: 5, B2: 3 });
});

test('Move stock moves it to the chosen bin', async () => {
  await pressButton('Move stock');
  await pressButton('To: Choose a bin');
  await pressButton(/^B2/);

  await pressButton('Move 5');

  await expectStock({ B2: 8 });
});

test('Datasheet opens in the browser', async () => {
  await pressButton('Datasheet');

  expect(services.browser.openedUrls).toEqual(['https://example.com/ne555.pdf']);
});

test('Duplicate starts a new part with the same details', async () => {
  await pressButton('More');

  await pressButton('Duplicate');

  expect(await screen.findByLabelText('Part number')).toHaveDisplayValue('NE555P');
});

test('two taps that arrive before a render add stock once', async () => {
  await pressButton('Add to a bin');
  const addButton = await findButton('Add 1');

  await act(async () => {
    await fireEvent.press(addButton);
    await fireEvent.press(addButton);
  });

  await screen.findByText('Added 1 to A1');
  await expectStock({ A1: 6, B2: 3 });
});

test('saving Part Edit keeps an Undo that was tapped while it was open', async () => {
  await pressButton('Increase Quantity in A1');
  await screen.findByText('Added 1 to A1');
  await pressButton('Edit');
  await fillField('Brand', 'TI');
  await pressButton('Undo');
  await screen.findByText('Undone');

  await pressButton('Save');

  await screen.findByText('TI');
  await expectStock({ A1: 5, B2: 3 });
});

test('Undo replaces a typed quantity whose field still has the focus', async () => {
  await fillField('Quantity in A1', '120');

  await pressButton('Undo');

  await waitFor(() => expect(screen.getByLabelText('Quantity in A1')).toHaveDisplayValue('5'));
});
