import { expect, test, vi } from 'vitest';
import { createBackoffRetry, createDelayedCall, createSerialRunner } from './scheduling';

vi.useFakeTimers();

test('an operation starts after the previous one has settled', async () => {
  const runSerially = createSerialRunner();
  const events = [];
  async function logOperation(name) {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  }
  await Promise.all([runSerially(() => logOperation('A')), runSerially(() => logOperation('B'))]);
  expect(events).toEqual(['start A', 'end A', 'start B', 'end B']);
});

test('a rejection reaches only its own caller', async () => {
  const runSerially = createSerialRunner();
  const results = await Promise.allSettled([
    runSerially(() => Promise.reject(new Error('Failed'))),
    runSerially(() => Promise.resolve()),
  ]);
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('a burst of requests makes one delayed call', () => {
  const callback = vi.fn();
  const delayedCall = createDelayedCall(callback, 100);
  delayedCall.schedule();
  delayedCall.schedule();
  vi.runAllTimers();
  expect(callback).toHaveBeenCalledOnce();
});

function measureNextDelay(retry) {
  const scheduledAt = Date.now();
  retry.schedule();
  vi.runAllTimers();
  return Date.now() - scheduledAt;
}

test('the retry delay doubles up to maxDelayMs', () => {
  const retry = createBackoffRetry(vi.fn(), 5000);
  const delays = Array.from({ length: 4 }, () => measureNextDelay(retry));
  expect(delays).toEqual([1000, 2000, 4000, 5000]);
});

test('cancelling a retry resets its delay', () => {
  const retry = createBackoffRetry(vi.fn(), 5000);
  retry.schedule();
  retry.cancel();
  expect(measureNextDelay(retry)).toBe(1000);
});
