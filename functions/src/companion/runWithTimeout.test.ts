import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { JOB_TIMEOUT_MS } from './companionServices';
import { runWithTimeout } from './runWithTimeout';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a job is aborted and rejected at 18 s', async () => {
  const runJob = vi.fn(() => new Promise(() => {}));
  const result = runWithTimeout(JOB_TIMEOUT_MS, runJob);
  const [signal] = runJob.mock.calls[0];

  vi.advanceTimersByTime(17_999);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a finished job leaves no timer', async () => {
  expect(await runWithTimeout(JOB_TIMEOUT_MS, async () => 'reply')).toBe('reply');
  expect(vi.getTimerCount()).toBe(0);
});
