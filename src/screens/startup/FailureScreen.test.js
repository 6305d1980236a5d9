import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/screenActions';

test('a database from a newer version asks for an update', async () => {
  const services = createTestServices();
  await (await services.sqlite.open()).execAsync('PRAGMA user_version = 999');

  render(<App services={services} />);

  expect(await screen.findByText('Update Tinkertray')).toBeOnTheScreen();
});

test('a failed start can be retried', async () => {
  const services = createTestServices();
  jest.spyOn(services.sqlite, 'open').mockRejectedValueOnce(new Error('database is locked'));
  render(<App services={services} />);

  await pressButton('Try again');

  expect(await screen.findByText('No parts yet')).toBeOnTheScreen();
});
