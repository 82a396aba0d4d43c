import type { RecorderStatus, VoiceRecorder } from '@dayfern/core/ports/captureServices';

const STATUS_INTERVAL_MS = 100;

type Options = {
  limitMs: number;
  /** Abort it to end the recording early. What was recorded is kept. */
  stopSignal: AbortSignal;
  onProgress: (status: RecorderStatus) => void;
};

function waitForEnd(
  recorder: VoiceRecorder,
  { limitMs, stopSignal, onProgress }: Options,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setInterval(pollStatus, STATUS_INTERVAL_MS);
    const unsubscribe = recorder.subscribeToBackground(endRecording);
    stopSignal.addEventListener('abort', endRecording);

    function pollStatus(): void {
      const status = recorder.getStatus();
      if (status.isRecording && status.durationMs < limitMs) onProgress(status);
      else endRecording();
    }

    function endRecording(): void {
      clearInterval(timer);
      unsubscribe();
      stopSignal.removeEventListener('abort', endRecording);
      resolve();
    }
  });
}

/**
 * Records until `stopSignal` aborts, `limitMs` is reached, the system interrupts or the app enters
 * the background. In every case it resolves with the temporary URI of the recording.
 */
export async function recordVoice(recorder: VoiceRecorder, options: Options): Promise<string> {
  await recorder.start();
  if (!options.stopSignal.aborted) await waitForEnd(recorder, options);
  return recorder.stop();
}
