import { screen } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, pressButton } from '../../../dev/testing/screenActions';
import { findPartIdByProductId } from '../../database/inventory/partRepository';

const PRODUCT_URL = 'https://www.amazon.de/Jumper-Wires/dp/B01EV70C78?tag=sender-21';

async function pasteLink(text, { existingPart } = {}) {
  const services = await openTestServices();
  if (existingPart) await createPart(services.database, existingPart);
  await renderApp({ services });
  if (existingPart) await pressButton('Add a part');
  await pressButton(/From retailer link/);
  services.clipboard.setText(text);
  await pressButton('Paste');
  return { services };
}

test('a pasted link opens the part form with its description and reference', async () => {
  await pasteLink(PRODUCT_URL);

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Jumper Wires');
  expect(screen.getByText('amazon.de · B01EV70C78')).toBeOnTheScreen();
});

test('the saved part opens its listing with our tag', async () => {
  const { services } = await pasteLink(PRODUCT_URL);
  await pressButton('Save');

  await pressButton(/Retailer listing/);

  expect(services.browser.openedUrls).toEqual([
    'https://www.amazon.de/dp/B01EV70C78?tag=tinkertray-test-20',
  ]);
});

test('a removed reference is not saved', async () => {
  const { services } = await pasteLink(PRODUCT_URL);

  await pressButton('Remove the listing');
  await pressButton('Save');

  await findButton('Find at retailer');
  expect(await findPartIdByProductId(services.database, 'B01EV70C78')).toBeNull();
});

test('a product in the inventory opens its part', async () => {
  const existingPart = { partNumber: 'JW-120', retailerProductId: 'B01EV70C78' };

  await pasteLink(PRODUCT_URL, { existingPart });

  expect(await screen.findByRole('heading', { name: 'JW-120' })).toBeOnTheScreen();
});

test.each(['https://www.amazon.com/s?k=wires', 'https://a.co/d/3xAmPl1'])(
  '%s shows "Not a product link" and how to get the full address',
  async (text) => {
    await pasteLink(text);

    expect(await screen.findByText('Not a product link')).toBeOnTheScreen();
    expect(screen.getByText('How to get the full address')).toBeOnTheScreen();
  },
);

test('an empty clipboard says what to do', async () => {
  await pasteLink('');

  expect(await screen.findByText(/Nothing to paste yet/)).toBeOnTheScreen();
});
