import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, spacing } from '../theme';
import { finishOpening, removeSheet, useSheetStore } from './sheetStore';

const CANCEL_DISTANCE = 96;
const CANCEL_VELOCITY = 800;
const ENTER_TIMING = { duration: durations.normal, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: durations.fast };

type SheetMotion = {
  slideStyle: AnimatedStyle<ViewStyle>;
  swipeDownGesture: PanGesture;
  isClosing: boolean;
};

/** Slides the sheet in when it reaches the top of the stack, and removes it once it has slid out. */
export function useSheetMotion(id: number, onSwipeDown: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const isTop = useSheetStore(({ entries }) => entries.at(-1)?.id === id);
  const isClosing = useSheetStore(({ entries }) =>
    entries.some((entry) => entry.id === id && entry.phase === 'closing'),
  );
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    if (isClosing) {
      offset.set(
        withTiming(windowHeight, EXIT_TIMING, () => {
          'worklet';
          scheduleOnRN(removeSheet, id);
        }),
      );
    } else if (isTop) {
      offset.set(
        withTiming(0, ENTER_TIMING, () => {
          'worklet';
          scheduleOnRN(finishOpening, id);
        }),
      );
    } else {
      offset.set(windowHeight);
    }
  }, [id, isClosing, isTop, offset, windowHeight]);

  const swipeDownGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, { duration: durations.normal }));
      if (event.translationY > CANCEL_DISTANCE || event.velocityY > CANCEL_VELOCITY)
        scheduleOnRN(onSwipeDown);
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { slideStyle, swipeDownGesture, isClosing };
}
