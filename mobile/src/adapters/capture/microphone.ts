import type { Microphone, VoiceRecorder } from '@dayfern/core/ports/captureServices';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';
import { AppState } from 'react-native';

// Speech models take 16 kHz mono. At this bit rate, five minutes are 1.2 MB.
const SPEECH_FORMAT = { sampleRate: 16_000, numberOfChannels: 1, bitRate: 32_000 };

export function createVoiceRecorder(recorder: AudioRecorder): VoiceRecorder {
  return {
    async start() {
      // iOS refuses `allowsRecording` without `playsInSilentMode`.
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, decibels: metering };
    },
    async stop() {
      await recorder.stop();
      // A phone call can hold the audio session. The recording is kept even then.
      await setAudioModeAsync({ allowsRecording: false }).catch((error: unknown) =>
        console.warn('Failed to reset the audio mode', error),
      );
      if (!recorder.uri) throw new Error('The recorder has no uri after stop()');
      return recorder.uri;
    },
    subscribeToBackground(listener) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') listener();
      });
      return () => subscription.remove();
    },
  };
}

function useRecorder(): VoiceRecorder {
  // The screen's auto-lock would send the app to the background and end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const recorder = useAudioRecorder({
    ...RecordingPresets.HIGH_QUALITY,
    ...SPEECH_FORMAT,
    isMeteringEnabled: true,
  });
  return useMemo(() => createVoiceRecorder(recorder), [recorder]);
}

export function createMicrophone(): Microphone {
  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    useRecorder,
  };
}
