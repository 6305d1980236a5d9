import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { showSnackbar } from '../stores/snackbarStore';

test('a snackbar is announced', async () => {
  await renderApp();

  act(() => showSnackbar('Added 5 to A1'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added 5 to A1');
});

test('the error of a field is announced', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByText('Manual'));

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a part number or a description',
  );
});

test('a sheet that opens takes the focus of the screen reader', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await user.press(await screen.findByText('Appearance'));

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});
