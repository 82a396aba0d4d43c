import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../store/runtime';
import { recordingStrings } from '../../strings/capture';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { SheetIdContext, useSheetStore } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** A player for use inside a sheet. It pauses when another sheet covers its controls. */
export function RecordingPreview({ uri }: { uri: string }): ReactNode {
  const { audioOutput } = useRuntime().services;
  const { isPlaying, positionSeconds, durationSeconds, play, pause } = audioOutput.usePlayer(uri);
  const sheetId = use(SheetIdContext);
  const isCovered = useSheetStore(({ entries }) => entries.at(-1)?.id !== sheetId);
  const pausePlayback = useEffectEvent(pause);

  useEffect(() => {
    if (isCovered) pausePlayback();
  }, [isCovered]);

  function startPlayback(): void {
    play().catch((error: unknown) => console.warn('Failed to play a recording', error));
  }

  return (
    <Card style={styles.card}>
      <IconButton
        variant="filled"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? recordingStrings.pause : recordingStrings.play}
        onPress={isPlaying ? pause : startPlayback}
      />
      <View style={styles.progress}>
        <ProgressBar
          label={recordingStrings.title}
          completedCount={Math.round(positionSeconds)}
          totalCount={Math.round(durationSeconds)}
        />
      </View>
      <Text variant="meta" color="muted" style={styles.time}>
        {recordingStrings.formatPosition(Math.round(positionSeconds), Math.round(durationSeconds))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
