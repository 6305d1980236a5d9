import { notifyManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import { hideSnackbar } from '../../src/stores/snackbarStore';
import { createTestServices } from './createTestServices';

// React Query notifies components from a timer, which would otherwise run outside act().
notifyManager.setNotifyFunction((notify) => {
  act(notify);
});

/** Renders the whole app and waits for its tab bar. To start with data, write it first. */
export async function renderApp({ services = createTestServices() } = {}) {
  // The store is module state, so it would still hold the previous test's message.
  hideSnackbar();
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return { services, user: userEvent.setup() };
}
