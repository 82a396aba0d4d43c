import type { CaptureDefaults } from '@dayfern/core/domain/captureJob';
import type { RecorderStatus } from '@dayfern/core/ports/captureServices';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { addCaptureJob } from '../../store/capture/captureActions';
import { recordVoice } from '../../store/capture/recordVoice';
import { useRuntime } from '../../store/runtime';
import { recordingStrings } from '../../strings/capture';
import { commonStrings } from '../../strings/common';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { appendLevel, LevelMeter, SILENT_LEVELS } from './LevelMeter';

export type RecordingResult =
  { status: 'queued'; jobId: string } | { status: 'failed'; error: unknown };

type Props = {
  limitSeconds: number;
  defaults: CaptureDefaults;
  /** Not called when the user discards the recording. */
  onResult: (result: RecordingResult) => void;
};

/** Records from the moment it opens. Every way of leaving it, except Discard, keeps the recording. */
export function RecordingSheet({ limitSeconds, defaults, onResult }: Props): ReactNode {
  const runtime = useRuntime();
  const { microphone, captureFiles, device } = runtime.services;
  const recorder = microphone.useRecorder();
  const closeSheet = useCloseSheet();
  const [stopController] = useState(() => new AbortController());
  const isDiscarded = useRef(false);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [levels, setLevels] = useState(SILENT_LEVELS);

  function showProgress({ durationMs, decibels }: RecorderStatus): void {
    setElapsedSeconds(Math.floor(durationMs / 1000));
    setLevels((previousLevels) => appendLevel(previousLevels, decibels));
  }

  async function handleRecording(temporaryUri: string): Promise<void> {
    if (isDiscarded.current) return captureFiles.deleteTemporaryFile(temporaryUri);
    device.playLightHaptic();
    const jobId = await addCaptureJob(runtime, { kind: 'voice', defaults }, temporaryUri);
    onResult({ status: 'queued', jobId });
  }

  const startRecording = useEffectEvent((stopSignal: AbortSignal) => {
    void recordVoice(recorder, {
      limitMs: limitSeconds * 1000,
      stopSignal,
      onProgress: showProgress,
    })
      .then(handleRecording)
      .catch((error: unknown) => onResult({ status: 'failed', error }))
      .finally(closeSheet);
  });

  useEffect(() => {
    startRecording(stopController.signal);
    return () => stopController.abort();
  }, [stopController]);

  function stopRecording(): void {
    stopController.abort();
  }

  function discardRecording(): void {
    isDiscarded.current = true;
    stopRecording();
  }

  return (
    <Sheet
      title={recordingStrings.title}
      onCancel={stopRecording}
      leadingAction={{ label: commonStrings.discard, onPress: discardRecording }}
      footer={<Button label={recordingStrings.stop} onPress={stopRecording} />}
    >
      <SheetIntroduction text={recordingStrings.hint} />
      <Card style={styles.card}>
        <LevelMeter levels={levels} />
        <Text role="timer" variant="screenTitle" isCentered style={styles.timer}>
          {recordingStrings.formatElapsed(elapsedSeconds)}
        </Text>
        <Text variant="meta" color="muted" isCentered>
          {recordingStrings.formatLimit(limitSeconds)}
        </Text>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  timer: { marginTop: spacing.md, fontVariant: ['tabular-nums'] },
});
