import { mapItems } from '@dayfern/core/logic/import/job';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runJobInSlices } from './runJobInSlices';

beforeEach(() => vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => vi.useRealTimers());

/** Each item takes longer than one time slice. */
function createSlowJob(events) {
  return mapItems(['first', 'second'], (item) => {
    vi.advanceTimersByTime(100);
    events.push(item);
    return item;
  });
}

test('timers run between slices', async () => {
  const events = [];
  setTimeout(() => events.push('timer'));
  await runJobInSlices(createSlowJob(events), {});
  expect(events).toEqual(['first', 'timer', 'second']);
});

test('progress is reported after each slice', async () => {
  const events = [];
  await runJobInSlices(createSlowJob(events), { onProgress: (percent) => events.push(percent) });
  expect(events).toEqual(['first', 50, 'second', 100]);
});

test('an abort stops the job before its next slice', async () => {
  const events = [];
  const controller = new AbortController();
  const observer = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(runJobInSlices(createSlowJob(events), observer)).rejects.toThrow('aborted');
  expect(events).toEqual(['first']);
});
