import { useCallback, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type FlatList } from 'react-native';
import type { TaskListItem } from '../task/TaskFlatList';

type ScrollToAddedTask = {
  requestScroll: () => void;
  listProps: {
    ref: RefObject<FlatList<TaskListItem> | null>;
    onContentSizeChange: (width: number, height: number) => void;
  };
};

/** A new task is appended, so a long list scrolls to its end once the new row has been laid out. */
export function useScrollToAddedTask(): ScrollToAddedTask {
  const ref = useRef<FlatList<TaskListItem>>(null);
  const isScrollPending = useRef(false);

  const requestScroll = useCallback(() => {
    isScrollPending.current = true;
  }, []);

  function onContentSizeChange(_width: number, height: number): void {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      ref.current?.scrollToOffset({ offset: height, animated: !isMotionReduced }),
    );
  }

  return { requestScroll, listProps: { ref, onContentSizeChange } };
}
