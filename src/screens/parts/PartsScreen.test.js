import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createPart,
  getBinId,
  getCategoryId,
  getStockByBinName,
  openTestServices,
} from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, pressButton, pressRadio } from '../../../dev/testing/screenActions';
import { deleteCategory } from '../../database/inventory/categoryRepository';

let services;
let timerPartId;

beforeEach(async () => {
  services = await openTestServices();
  timerPartId = await createPart(services.database, {
    partNumber: 'NE555P',
    category: 'ICs',
    stock: { A1: 5, B2: 3 },
  });
  await createPart(services.database, { partNumber: 'BC547B', stock: { A1: 1 } });
});

const expectNoButton = (name) =>
  waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());

test('a row shows the total of all its bins', async () => {
  await renderApp({ services });

  expect(await findButton('NE555P, ICs, 8 on hand, A1 +1')).toBeOnTheScreen();
});

test('a search without matches offers to show all parts', async () => {
  await renderApp({ services });
  await userEvent.type(await screen.findByLabelText(/Search parts/), 'zz');

  await pressButton('Show all parts');

  expect(await findButton(/^BC547B/)).toBeOnTheScreen();
});

test('a category chip hides the other parts', async () => {
  await renderApp({ services });

  await pressRadio('ICs 1');

  await expectNoButton(/^BC547B/);
});

test('deleting all selected parts shows the empty state', async () => {
  await renderApp({ services });
  await userEvent.longPress(await findButton(/^NE555P/));
  await pressButton('Select all');
  await screen.findByText('2 selected');
  await pressButton('Delete');
  await screen.findByText('Delete 2 parts?');

  await pressButton('Delete');

  expect(await screen.findByText('No parts yet')).toBeOnTheScreen();
});

test('Move to bin gathers the stock of the selected parts', async () => {
  await getBinId(services.database, 'C3');
  await renderApp({ services });
  await userEvent.longPress(await findButton(/^NE555P/));
  await pressButton('Move to bin');

  await pressButton(/^C3/);

  await screen.findByText('Moved 1 part to C3');
  expect(await getStockByBinName(services.database, timerPartId)).toEqual({ C3: 8 });
});

test('Set category can create the category', async () => {
  await renderApp({ services });
  await userEvent.longPress(await findButton(/^BC547B/));
  await pressButton('Set category');
  await userEvent.type(await screen.findByLabelText('Search or name a new category'), 'NPN');

  await pressButton('New category “NPN”');

  expect(await findButton(/^BC547B, NPN/)).toBeOnTheScreen();
});

test('deleting the category of the active chip shows all parts again', async () => {
  await renderApp({ services });
  await pressRadio('ICs 1');
  await pressButton('More');
  await pressButton('Categories');
  await pressButton('More for ICs');
  await pressButton('Delete');
  await screen.findByText('Its 1 part stays, uncategorised.');
  await pressButton('Delete');
  await screen.findByText(/^Deleted/);

  await pressButton('Back');

  expect(await findButton(/^BC547B/)).toBeOnTheScreen();
});

test('an inventory with nothing to filter by has no row of chips', async () => {
  await deleteCategory(services.database, await getCategoryId(services.database, 'ICs'));

  await renderApp({ services });

  await findButton(/^NE555P/);
  expect(screen.queryByLabelText('Filter')).toBeNull();
});
