import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { takeConsoleMessages } from './consoleMessages';
import { installNativeModules, resetNativeState } from './nativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// No test here syncs, and this is the slowest module to transform.
jest.mock('firebase/firestore', () => ({}));

installNativeModules();

// React Native defines these in InitializeCore, which its Jest preset skips.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);

/** Thursday 2027-01-07 09:00 in the zone of the test process. */
const START_TIME = new Date(2027, 0, 7, 9);

jest.useFakeTimers();

beforeEach(() => {
  jest.setSystemTime(START_TIME);
  resetNativeState();
});

afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
});
