import { screen } from '@testing-library/react-native';

import { createPart, openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';

let user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  const services = await openTestServices();
  await createPart(services.database, { partNumber: 'NE555P', category: 'ICs' });
  ({ user } = await renderApp({ services }));
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Categories/);
});

test('a duplicate name is rejected', async () => {
  await pressButton('New category');
  await user.paste(await screen.findByLabelText('Name'), 'ics');

  await pressButton('Save');

  expect(await screen.findByText('Already exists')).toBeOnTheScreen();
});

test("a new category's icon follows its name", async () => {
  await pressButton('New category');

  await user.paste(await screen.findByLabelText('Name'), 'Resistors');

  expect(screen.getByRole('radio', { name: 'Resistor' })).toBeChecked();
});

test('tapping a category shows its parts', async () => {
  await pressButton(/^ICs/);

  expect(await screen.findByRole('button', { name: /^NE555P/ })).toBeOnTheScreen();
});

test('deleting a category says what happens to its parts', async () => {
  await pressButton('More for ICs');

  await pressButton('Delete');

  expect(await screen.findByText('Its 1 part stays, uncategorised.')).toBeOnTheScreen();
});
