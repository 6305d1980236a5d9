import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

import { failOnMissingTranslations } from './missingTranslations';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured itself, and its own jestSetup.js fails on 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// @exodus/bytes mistakes Expo's UTF-8-only TextDecoder for Node's when it runs under Node.
globalThis.TextDecoder = TextDecoder;

setUpTests();
failOnMissingTranslations();
// Milliseconds of fake time, enough for the slowest retry in the app.
configure({ asyncUtilTimeout: 15_000 });

// Time passes only while a test waits for an element or acts as the user. Real timers of the
// navigator, the lists and React Query would also fire between those steps, outside act().
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  jest.clearAllTimers();
  // `returnToForeground` must not reach the listeners of an earlier test.
  AppState.addEventListener.mockClear();
});
