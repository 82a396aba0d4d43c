import { Linking } from 'react-native';
import { expect, test, vi } from 'vitest';
import { createLinks } from './links';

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
