import { expect, test, vi } from 'vitest';
import { memoizeAsync, memoizeLatest } from './memoize';

test('memoizeLatest recomputes only when an argument changes', () => {
  const compute = vi.fn((value) => value * 2);
  const memoized = memoizeLatest(compute);
  expect([memoized(1), memoized(1), memoized(2)]).toEqual([2, 2, 4]);
  expect(compute).toHaveBeenCalledTimes(2);
});

test('memoizeAsync retries after a rejection', async () => {
  const load = memoizeAsync(
    vi.fn().mockRejectedValueOnce(new Error('read failed')).mockResolvedValue('value'),
  );
  await expect(load()).rejects.toThrow('read failed');
  expect(await load()).toBe('value');
});
