import { screen } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import { findButton, openTab, pasteText, pressButton } from '../../../dev/testing/screenActions';

beforeEach(async () => {
  const services = await openTestServices();
  await createPart(services.database, { partNumber: 'NE555P', category: 'ICs' });
  await renderApp({ services });
  await openTab('Settings');
  await pressButton(/^Categories/);
});

test('a duplicate name is rejected', async () => {
  await pressButton('New category');
  await pasteText('Name', 'ics');

  await pressButton('Save');

  expect(await screen.findByText('Already exists')).toBeOnTheScreen();
});

test("a new category's icon follows its name", async () => {
  await pressButton('New category');

  await pasteText('Name', 'Resistors');

  expect(screen.getByRole('radio', { name: 'Resistor' })).toBeChecked();
});

test('tapping a category shows its parts', async () => {
  await pressButton(/^ICs/);

  expect(await findButton(/^NE555P/)).toBeOnTheScreen();
});

test('deleting a category says what happens to its parts', async () => {
  await pressButton('More for ICs');

  await pressButton('Delete');

  expect(await screen.findByText('Its 1 part stays, uncategorised.')).toBeOnTheScreen();
});
