import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';

import { browser } from './browser';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  WebBrowserResultType: { OPENED: 'opened' },
}));

const listeners = new Set();

async function changeAppState(state) {
  listeners.forEach((listener) => listener(state));
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

afterEach(() => {
  listeners.clear();
});

test('on iOS openUrl resolves when the browser is dismissed', async () => {
  openBrowserAsync.mockResolvedValue({ type: 'cancel' });

  await expect(browser.openUrl('https://example.com')).resolves.toBeUndefined();
});

test.each([
  [['background'], 0],
  [['background', 'active'], 1],
])(
  'on Android after app states %j openUrl has resolved %i times',
  async (states, expectedCount) => {
    openBrowserAsync.mockResolvedValue({ type: 'opened' });
    const onReturn = jest.fn();
    browser.openUrl('https://example.com').then(onReturn);

    for (const state of states) {
      await changeAppState(state);
    }

    expect(onReturn).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a failure to open leaves no listener behind', async () => {
  openBrowserAsync.mockRejectedValue(new Error('no browser'));

  await expect(browser.openUrl('https://example.com')).rejects.toThrow('no browser');

  expect(listeners.size).toBe(0);
});

test('a capitalized scheme is lower-cased and the path is kept', async () => {
  openBrowserAsync.mockResolvedValue({ type: 'cancel' });

  await browser.openUrl('Https://example.com/NE555.pdf');

  expect(openBrowserAsync).toHaveBeenLastCalledWith('https://example.com/NE555.pdf');
});
