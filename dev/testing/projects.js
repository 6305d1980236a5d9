import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Renders the app on its Projects tab. */
export async function renderProjectsTab(services) {
  const { user } = await renderApp({ services });
  await user.press(await screen.findByRole('tab', { name: 'Projects' }));
  return user;
}
