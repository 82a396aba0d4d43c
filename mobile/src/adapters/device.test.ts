import { getCalendars } from 'expo-localization';
import { beforeEach, expect, test, vi } from 'vitest';
import { createDevice } from './device';

const appStateListeners = vi.hoisted(() => new Set());

vi.mock('expo-crypto', () => ({ randomUUID: vi.fn() }));
vi.mock('expo-haptics', () => ({}));
vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }, { languageTag: 'fr-FR' }],
  getCalendars: vi.fn(),
}));
vi.mock('react-native', () => ({
  AppState: {
    addEventListener(_eventName, listener) {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  },
}));

function setTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone, uses24hourClock: true }]);
}

function emitAppStates(...appStates) {
  for (const appState of appStates) appStateListeners.forEach((listener) => listener(appState));
}

beforeEach(() => setTimeZone('Europe/London'));

test('the locale is the first preferred one', () => {
  expect(createDevice().getLocale()).toBe('en-GB');
});

test('the time zone follows the system while the app runs', () => {
  const device = createDevice();
  setTimeZone('Asia/Tokyo');
  expect(device.getTimeZone()).toBe('Asia/Tokyo');
});

test('an unknown time zone is UTC', () => {
  setTimeZone(null);
  expect(createDevice().getTimeZone()).toBe('UTC');
});

test('only the active state is a resume', () => {
  const listener = vi.fn();
  createDevice().subscribeToResume(listener);
  emitAppStates('inactive', 'background', 'active');
  expect(listener).toHaveBeenCalledOnce();
});

test('an unsubscribed listener is not called', () => {
  const listener = vi.fn();
  const unsubscribe = createDevice().subscribeToResume(listener);
  unsubscribe();
  emitAppStates('active');
  expect(listener).not.toHaveBeenCalled();
});
