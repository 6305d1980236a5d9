import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { openTab, pressButton } from '../../dev/testing/screenActions';
import { showSnackbar } from '../stores/snackbarStore';

test('a snackbar is announced', async () => {
  await renderApp();

  act(() => showSnackbar('Added 5 to A1'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added 5 to A1');
});

test('the error of a field is announced', async () => {
  await renderApp();
  await pressButton(/^Manual/);

  await pressButton('Save');

  await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a part number or a description',
  );
});

test('a sheet that opens takes the focus of the screen reader', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/^Appearance/);

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});
