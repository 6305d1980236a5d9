import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { hideSnackbar } from '../../src/stores/snackbarStore';
import { createTestServices } from './createTestServices';

/** Renders the whole app and waits for its tab bar. To start with data, write it first. */
export async function renderApp({ services = createTestServices() } = {}) {
  // The store is module state, so it would still hold the previous test's message.
  hideSnackbar();
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return { services };
}
