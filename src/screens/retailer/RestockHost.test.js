import { act, screen } from '@testing-library/react-native';

import { createFakeLocale } from '../../../dev/testing/fakeLocale';
import { createPart, getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';

/** Starts the app with 8 of a part whose minimum is 10. */
async function startApp(overrides) {
  const services = await openTestServices(overrides);
  const fields = { minimumQuantity: 10, stock: { A1: 3, B2: 5 } };
  const partId = await createPart(services.database, fields);
  const { user } = await renderApp({ services });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

  async function findAtRetailer() {
    await pressButton(/R-100/);
    await pressButton('Find at retailer');
  }

  const getStock = () => getStockByBinName(services.database, partId);
  return { ...services, user, pressButton, findAtRetailer, getStock };
}

test("the search opens in the store of the phone's country", async () => {
  const { browser, findAtRetailer } = await startApp({ locale: createFakeLocale('en-GB') });

  await findAtRetailer();

  expect(browser.openedUrls).toEqual(['https://www.amazon.co.uk/s?k=R-100&tag=tinkertray-test-20']);
});

test('the region chosen in Settings replaces the guess', async () => {
  const { browser, user, pressButton, findAtRetailer } = await startApp();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/Retailer region/);
  await user.press(await screen.findByRole('radio', { name: /amazon\.ca/ }));
  await user.press(screen.getByRole('tab', { name: 'Parts' }));

  await findAtRetailer();

  expect(browser.openedUrls).toEqual(['https://www.amazon.ca/s?k=R-100&tag=tinkertray-test-20']);
});

test('on return the shortfall goes into the usual bin', async () => {
  const { browser, pressButton, findAtRetailer, getStock } = await startApp();
  await findAtRetailer();
  await act(() => browser.returnToApp());

  await pressButton('Add 2');

  await screen.findByText('Added 2 to B2');
  expect(await getStock()).toEqual({ A1: 3, B2: 7 });
});

test('Undo takes the added stock out again', async () => {
  const { browser, pressButton, findAtRetailer, getStock } = await startApp();
  await findAtRetailer();
  await act(() => browser.returnToApp());
  await pressButton('Add 2');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(await getStock()).toEqual({ A1: 3, B2: 5 });
});

test('the question is asked even if its screen has closed', async () => {
  const { browser, pressButton, findAtRetailer } = await startApp();
  await findAtRetailer();
  await pressButton('Back');

  await act(() => browser.returnToApp());

  expect(await screen.findByText('Add to stock?')).toBeOnTheScreen();
});

test('the button still works when the browser never reports the return', async () => {
  const { browser, pressButton, findAtRetailer } = await startApp();
  await findAtRetailer();

  await pressButton('Find at retailer');

  expect(browser.openedUrls).toHaveLength(2);
});

test('a failed save is shown, and the sheet stays open', async () => {
  const { browser, sqlite, pressButton, findAtRetailer } = await startApp();
  await findAtRetailer();
  await act(() => browser.returnToApp());
  sqlite.failAtWrite(1);

  await pressButton('Add 2');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Add to stock?')).toBeOnTheScreen();
});
