import { screen } from '@testing-library/react-native';

import { renderApp } from './dev/testing/renderApp';

test('a fresh install opens on the empty parts list', async () => {
  await renderApp();

  expect(await screen.findByText('No parts yet')).toBeOnTheScreen();
});

test('the splash screen is hidden once the first screen shows', async () => {
  const { services } = await renderApp();

  expect(services.system.isSplashScreenVisible).toBe(false);
});
