import { useCallback, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type FlatList } from 'react-native';
import type { TaskListItem } from '../task/TaskFlatList';

/** A FlatList reaches its end only by rendering every row on the way. */
const MAX_SCROLLED_ROW_COUNT = 60;
const LAYOUT_TIMEOUT_MS = 1000;

type ScrollToAddedTask = {
  /** Undefined when `rowCount` exceeds MAX_SCROLLED_ROW_COUNT. */
  scrollToAddedTask: (() => void) | undefined;
  listProps: {
    ref: RefObject<FlatList<TaskListItem> | null>;
    onContentSizeChange: (width: number, height: number) => void;
    onScrollBeginDrag: () => void;
  };
};

/**
 * A new task is appended, and the content grows as each batch of rows is laid out. The list
 * follows its end until the user scrolls or the height has been stable for LAYOUT_TIMEOUT_MS.
 */
export function useScrollToAddedTask(rowCount: number): ScrollToAddedTask {
  const ref = useRef<FlatList<TaskListItem>>(null);
  const contentHeight = useRef(0);
  const followTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const stopFollowingEnd = useCallback(() => {
    clearTimeout(followTimer.current);
    followTimer.current = undefined;
  }, []);

  const followEnd = useCallback(() => {
    clearTimeout(followTimer.current);
    followTimer.current = setTimeout(stopFollowingEnd, LAYOUT_TIMEOUT_MS);
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      ref.current?.scrollToOffset({ offset: contentHeight.current, animated: !isMotionReduced }),
    );
  }, [stopFollowingEnd]);

  function onContentSizeChange(_width: number, height: number): void {
    contentHeight.current = height;
    if (followTimer.current !== undefined) followEnd();
  }

  return {
    scrollToAddedTask: rowCount > MAX_SCROLLED_ROW_COUNT ? undefined : followEnd,
    listProps: { ref, onContentSizeChange, onScrollBeginDrag: stopFollowingEnd },
  };
}
