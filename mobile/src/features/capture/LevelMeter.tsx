import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';

const BAR_COUNT = 32;
// In dBFS: a quiet room, and loud speech close to the phone.
const MIN_DECIBELS = -55;
const MAX_DECIBELS = -10;

export const SILENT_LEVELS: readonly number[] = Array.from({ length: BAR_COUNT }, () => 0);

/** Drops the oldest level and appends `decibels`, scaled to the range 0 to 1. */
export function appendLevel(levels: readonly number[], decibels = MIN_DECIBELS): number[] {
  const level = (decibels - MIN_DECIBELS) / (MAX_DECIBELS - MIN_DECIBELS);
  return [...levels.slice(1), Math.min(1, Math.max(0, level))];
}

/** A scrolling waveform. Under Reduce Motion a still microphone replaces it. */
export function LevelMeter({ levels }: { levels: readonly number[] }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.meter}>
      {isMotionReduced ? (
        <Icon icon={Mic} color="accent" size="largeIcon" />
      ) : (
        levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: level * sizes.illustration }]} />
        ))
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    height: sizes.illustration,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  bar: {
    width: sizes.smallDot,
    minHeight: sizes.smallDot,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
