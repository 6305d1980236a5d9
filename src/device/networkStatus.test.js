import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

test('the reachability request to a third party is turned off', () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p is reported as isOnline %p', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  reportState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('a later subscriber gets the last known state at once', () => {
  const networkStatus = createNetworkStatus();
  networkStatus.subscribe(jest.fn());
  reportState({ isConnected: false });
  const listener = jest.fn();

  networkStatus.subscribe(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});
