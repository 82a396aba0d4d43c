import { setImmediate } from 'node:timers/promises';
import { Linking } from 'react-native';
import { expect, test, vi } from 'vitest';
import { createLinks, markLaunchUrlHandled } from './links';

vi.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();
  return {
    default: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
    },
  };
});
vi.mock('react-native', () => ({
  Linking: { addEventListener: vi.fn(), getInitialURL: vi.fn(async () => null) },
}));

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

test('the link that launched the app is delivered', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('dayfern://week');
  const url = await new Promise((resolve) => createLinks().subscribe(resolve));
  expect(url).toBe('dayfern://week');
});

test('a link that arrives before the app subscribes is delivered once', () => {
  const links = createLinks();
  const listener = vi.fn();
  emitUrl('dayfern://inbox');
  const unsubscribe = links.subscribe(listener);
  unsubscribe();
  links.subscribe(listener);
  expect(listener).toHaveBeenCalledExactlyOnceWith('dayfern://inbox');
});

test('a handled launch link is skipped after the reload, and delivered at the next launch', async () => {
  Linking.getInitialURL.mockResolvedValue('dayfern://week');
  const [listenerAfterReload, listenerAfterLaunch] = [vi.fn(), vi.fn()];
  await markLaunchUrlHandled();
  for (const listener of [listenerAfterReload, listenerAfterLaunch]) {
    createLinks().subscribe(listener);
    await setImmediate();
  }
  expect(listenerAfterReload).not.toHaveBeenCalled();
  expect(listenerAfterLaunch).toHaveBeenCalledExactlyOnceWith('dayfern://week');
});
