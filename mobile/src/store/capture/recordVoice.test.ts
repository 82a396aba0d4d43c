import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { recordVoice } from './recordVoice';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function startRecording() {
  const recorder = {
    isRecording: true,
    start: async () => undefined,
    getStatus: () => ({ isRecording: recorder.isRecording, durationMs: Date.now(), decibels: -20 }),
    stop: vi.fn(async () => 'recording.m4a'),
    subscribeToBackground(listener) {
      recorder.enterBackground = listener;
      return () => undefined;
    },
  };
  const controller = new AbortController();
  const onProgress = vi.fn();
  const result = recordVoice(recorder, {
    limitMs: 60_000,
    stopSignal: controller.signal,
    onProgress,
  });
  return { recorder, controller, onProgress, result };
}

test('reports the duration and level while it records', async () => {
  const { onProgress } = startRecording();
  await vi.advanceTimersByTimeAsync(1500);
  expect(onProgress).toHaveBeenLastCalledWith({
    isRecording: true,
    durationMs: 1500,
    decibels: -20,
  });
});

test('stops by itself at the limit', async () => {
  const { recorder, result } = startRecording();
  await vi.advanceTimersByTimeAsync(59_900);
  expect(recorder.stop).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(100);
  expect(await result).toBe('recording.m4a');
});

test.each([
  ['the user stops it', ({ controller }) => controller.abort()],
  ['the app enters the background', ({ recorder }) => recorder.enterBackground()],
])('keeps the recording, without waiting for a timer, when %s', async (_name, endRecording) => {
  const recording = startRecording();
  await vi.advanceTimersByTimeAsync(3000);
  endRecording(recording);
  expect(await recording.result).toBe('recording.m4a');
  expect(vi.getTimerCount()).toBe(0);
});

test('keeps the recording when the system pauses the recorder', async () => {
  const { recorder, result } = startRecording();
  await vi.advanceTimersByTimeAsync(3000);
  recorder.isRecording = false;
  await vi.advanceTimersByTimeAsync(100);
  expect(await result).toBe('recording.m4a');
});

test('a stop before the recorder has started still releases the microphone', async () => {
  const { recorder, controller, result } = startRecording();
  controller.abort();
  await result;
  expect(recorder.stop).toHaveBeenCalledOnce();
});
