import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { system } from './system';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: jest.fn(),
}));

test('releasing one wake lock leaves another held', async () => {
  randomUUID.mockReturnValueOnce('first').mockReturnValueOnce('second');
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();

  releaseFirstLock();

  await waitFor(() => expect(deactivateKeepAwake.mock.calls).toEqual([['first']]));
});

test('the link that launched the app reaches only the first subscriber', async () => {
  Linking.getInitialURL.mockResolvedValue('tinkertray://bin/1');
  const listener = jest.fn();

  system.subscribeToLinks(listener);
  system.subscribeToLinks(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([['tinkertray://bin/1']]));
});
