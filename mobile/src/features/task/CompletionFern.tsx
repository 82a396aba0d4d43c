import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FernDrawing } from '../../ui/FernDrawing';
import { durations, sizes, spacing, useColors } from '../../ui/theme';

/** A small fern that unfurls from the ring of a task that was just completed. */
export function CompletionFern(): ReactNode {
  const progress = useSharedValue(0);
  const unfurlStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.3], [0, 1], 'clamp'),
    transform: [
      { rotate: `${interpolate(progress.get(), [0, 1], [90, 10])}deg` },
      { scale: progress.get() },
    ],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.slow, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <Animated.View style={[styles.fern, unfurlStyle]}>
      <FernDrawing size={sizes.largeIcon} color={useColors().accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fern: {
    position: 'absolute',
    start: spacing.xl,
    bottom: '50%',
    marginBottom: spacing.xs,
    transformOrigin: 'bottom',
    pointerEvents: 'none',
  },
});
