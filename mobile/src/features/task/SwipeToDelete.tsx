import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, durations, radii, sizes, spacing } from '../../ui/theme';

const DELETE_DISTANCE = 110;
// A flick counts as the distance that it would cover in this time.
const PROJECTION_SECONDS = 0.05;

export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function finishSwipe(shouldDelete: boolean): void {
    if (shouldDelete) onDelete();
    else setIsSwiping(false);
  }

  const swipe = Gesture.Pan()
    // A touch on the ring is always a tick.
    .hitSlop({ left: -sizes.control })
    .activeOffsetX(-spacing.md)
    .failOffsetY([-spacing.md, spacing.md])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      const shouldDelete =
        isCompleted && event.translationX + event.velocityX * PROJECTION_SECONDS < -DELETE_DISTANCE;
      offset.set(
        withTiming(shouldDelete ? -sizes.maxContentWidth : 0, { duration: durations.fast }, () =>
          scheduleOnRN(finishSwipe, shouldDelete),
        ),
      );
    });

  // Clipping a flattened container would reparent the row's native view in the middle of the swipe.
  return (
    <View collapsable={false} style={isSwiping && styles.clipped}>
      {isSwiping && (
        <View style={styles.background}>
          <Icon icon={Trash} color="danger" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clipped: { overflow: 'hidden', borderRadius: radii.card },
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.softFill,
  },
}));
