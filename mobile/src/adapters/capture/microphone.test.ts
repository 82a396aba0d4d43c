import { setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { createVoiceRecorder } from './microphone';

vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn() }));
vi.mock('expo-keep-awake', () => ({}));
vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));

let audioMode;

beforeEach(() => {
  audioMode = {};
  setAudioModeAsync.mockImplementation(async (mode) => {
    if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('InvalidAudioMode');
    audioMode = mode;
  });
});

/** Follows expo-audio on iOS: `record()` needs the audio mode, and is ignored until prepared. */
function createNativeRecorder() {
  let state = 'idle';
  return {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: async () => void (state = 'prepared'),
    record() {
      if (!audioMode.allowsRecording) throw new Error('RecordingDisabled');
      if (state === 'prepared') state = 'recording';
    },
    stop: async () => void (state = 'stopped'),
    getStatus: () => ({ isRecording: state === 'recording', durationMillis: 1200, metering: -24 }),
  };
}

test('start begins a recording', async () => {
  const recorder = createVoiceRecorder(createNativeRecorder());
  await recorder.start();
  expect(recorder.getStatus()).toEqual({ isRecording: true, durationMs: 1200, decibels: -24 });
});

test('stop resolves with the file and leaves the recording mode', async () => {
  const recorder = createVoiceRecorder(createNativeRecorder());
  await recorder.start();
  expect(await recorder.stop()).toBe('file:///cache/recording.m4a');
  expect(audioMode.allowsRecording).toBe(false);
});

test('stop keeps the recording when the audio mode cannot be reset', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const recorder = createVoiceRecorder(createNativeRecorder());
  await recorder.start();
  setAudioModeAsync.mockRejectedValueOnce(new Error('The session is in use'));
  expect(await recorder.stop()).toBe('file:///cache/recording.m4a');
});

test.each([
  ['background', 1],
  ['inactive', 0],
])('the app state "%s" calls the background listener %i times', (appState, expectedCallCount) => {
  const listener = vi.fn();
  createVoiceRecorder(createNativeRecorder()).subscribeToBackground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState(appState);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
