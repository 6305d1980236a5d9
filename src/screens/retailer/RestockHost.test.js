import { act, screen } from '@testing-library/react-native';

import { createFakeLocale } from '../../../dev/testing/fakeLocale';
import { createPart, getStockByBinName, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressRadio } from '../../../dev/testing/screenActions';

let services;
let partId;

beforeEach(async () => {
  services = await openTestServices();
  partId = await createPart(services.database, { minimumQuantity: 10, stock: { A1: 3, B2: 5 } });
});

const getStock = () => getStockByBinName(services.database, partId);

async function findAtRetailer() {
  await pressButton(/R-100/);
  await pressButton('Find at retailer');
}

test("the search opens in the store of the phone's country", async () => {
  await renderApp({ services: { ...services, locale: createFakeLocale('en-GB') } });

  await findAtRetailer();

  expect(services.browser.openedUrls).toEqual([
    'https://www.amazon.co.uk/s?k=R-100&tag=tinkertray-test-20',
  ]);
});

test('the region chosen in Settings replaces the guess', async () => {
  await renderApp({ services });
  await openTab('Settings');
  await pressButton(/Retailer region/);
  await pressRadio(/amazon\.ca/);
  await openTab('Parts');

  await findAtRetailer();

  expect(services.browser.openedUrls).toEqual([
    'https://www.amazon.ca/s?k=R-100&tag=tinkertray-test-20',
  ]);
});

test('on return the shortfall goes into the usual bin', async () => {
  await renderApp({ services });
  await findAtRetailer();
  await act(() => services.browser.returnToApp());

  await pressButton('Add 2');

  await screen.findByText('Added 2 to B2');
  expect(await getStock()).toEqual({ A1: 3, B2: 7 });
});

test('Undo takes the added stock out again', async () => {
  await renderApp({ services });
  await findAtRetailer();
  await act(() => services.browser.returnToApp());
  await pressButton('Add 2');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(await getStock()).toEqual({ A1: 3, B2: 5 });
});

test('the question is asked even if its screen has closed', async () => {
  await renderApp({ services });
  await findAtRetailer();
  await pressButton('Back');

  await act(() => services.browser.returnToApp());

  expect(await screen.findByText('Add to stock?')).toBeOnTheScreen();
});

test('the button still works when the browser never reports the return', async () => {
  await renderApp({ services });
  await findAtRetailer();

  await pressButton('Find at retailer');

  expect(services.browser.openedUrls).toHaveLength(2);
});

test('a failed save is shown, and the sheet stays open', async () => {
  await renderApp({ services });
  await findAtRetailer();
  await act(() => services.browser.returnToApp());
  services.sqlite.failAtWrite(1);

  await pressButton('Add 2');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Add to stock?')).toBeOnTheScreen();
});
