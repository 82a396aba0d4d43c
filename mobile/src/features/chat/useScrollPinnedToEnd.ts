import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type NativeScrollEvent, type ScrollView } from 'react-native';
import { spacing } from '../../ui/theme';

const MAX_PINNED_DISTANCE = spacing.xl;

type PinnedScroll = {
  /** False until the first scroll to the end. */
  isPositioned: boolean;
  pinToEnd: () => void;
  /** Call when the size of the viewport or the content changes. */
  handleResize: () => void;
  trackScroll: (event: NativeScrollEvent) => void;
};

/** Keeps a ScrollView at its end, except while the user has scrolled away from it. */
export function useScrollPinnedToEnd(scrollRef: RefObject<ScrollView | null>): PinnedScroll {
  const isPinned = useRef(true);
  const previousOffset = useRef(0);
  const [isPositioned, setIsPositioned] = useState(false);

  const pinToEnd = useCallback(() => {
    isPinned.current = true;
    scrollRef.current?.scrollToEnd({ animated: false });
  }, [scrollRef]);

  const scrollToEndIfPinned = useCallback(() => {
    if (isPinned.current) pinToEnd();
  }, [pinToEnd]);

  // iOS reports the layout for the keyboard at once, and then animates the viewport to it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEndIfPinned);
    return () => subscription.remove();
  }, [scrollToEndIfPinned]);

  function handleResize(): void {
    scrollToEndIfPinned();
    // Within a frame, Android runs scroll commands before it mounts the new layout.
    requestAnimationFrame(scrollToEndIfPinned);
    setIsPositioned(true);
  }

  // Growing content also increases the distance from the end, so only an upward scroll unpins.
  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceFromEnd <= MAX_PINNED_DISTANCE) isPinned.current = true;
    else if (contentOffset.y < previousOffset.current) isPinned.current = false;
    previousOffset.current = contentOffset.y;
  }

  return { isPositioned, pinToEnd, handleResize, trackScroll };
}
