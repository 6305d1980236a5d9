import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import { createTestServices } from './createTestServices';

/** Renders the whole app and waits for its tab bar. To start with data, write it first. */
export async function renderApp({ services = createTestServices() } = {}) {
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return { services, user: userEvent.setup() };
}
