import type { AudioOutput, RecordingPlayer } from '@dayfern/core/ports/captureServices';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';

function usePlayer(uri: string): RecordingPlayer {
  const player = useAudioPlayer({ uri });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);

  // expo-audio does not rewind at the end. Without the pause, Android would play again after the seek.
  useEventListener(player, 'playbackStatusUpdate', ({ didJustFinish }) => {
    if (!didJustFinish) return;
    player.pause();
    void player.seekTo(0);
  });

  return {
    isPlaying: playing,
    positionSeconds: currentTime,
    durationSeconds: duration,
    async play() {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      player.play();
    },
    pause: () => player.pause(),
  };
}

export function createAudioOutput(): AudioOutput {
  return { usePlayer };
}
