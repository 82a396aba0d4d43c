import { useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
  const animated = !useReducedMotion();

  function requestScroll(): void {
    isScrollPending.current = true;
  }

  function onContentSizeChange(_width: number, height: number): void {
    if (isScrollPending.current) ref.current?.scrollToOffset({ offset: height, animated });
    isScrollPending.current = false;
  }

  return { requestScroll, listProps: { ref, onContentSizeChange } };
}
