import { useRef, type ComponentProps, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type CellRendererProps, type FlatList } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../store/runtime';
import { TaskFlatList, type TaskListItem } from '../task/TaskFlatList';
import { TaskRow } from '../task/TaskRow';
import { getReorderController } from './reorderController';
import { ReorderableTaskRow } from './ReorderableTaskRow';

// In screens. The dragged row must stay mounted while the list scrolls away from its origin.
const DRAG_WINDOW_SIZE = 21;

type Props = ComponentProps<typeof TaskFlatList> & {
  ref: RefObject<FlatList<TaskListItem> | null>;
  /** How many leading items can be dragged. */
  reorderableCount: number;
};

/** Draws the dragged row above its siblings. */
function Cell({ item, style, onLayout, children }: CellRendererProps<TaskListItem>): ReactNode {
  const isDragged = useStore(
    getReorderController(useRuntime()).state,
    ({ drag }) => drag?.taskId === item,
  );
  return (
    <View collapsable={false} onLayout={onLayout} style={[style, isDragged && styles.raised]}>
      {children}
    </View>
  );
}

export function ReorderableTaskList({ ref, reorderableCount, ...listProps }: Props): ReactNode {
  const controller = getReorderController(useRuntime());
  const isDragging = useStore(controller.state, ({ drag }) => drag !== null);
  const containerRef = useRef<View>(null);

  function measureViewport(): void {
    containerRef.current?.measureInWindow((_x, top, _width, height) => {
      controller.setViewport({
        top,
        bottom: top + height,
        scrollTo: (offset) => ref.current?.scrollToOffset({ offset, animated: false }),
      });
    });
  }

  return (
    <View ref={containerRef} onLayout={measureViewport} style={styles.container}>
      <TaskFlatList
        {...listProps}
        {...(isDragging && { windowSize: DRAG_WINDOW_SIZE })}
        ref={ref}
        CellRendererComponent={Cell}
        removeClippedSubviews={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => controller.setScrollOffset(nativeEvent.contentOffset.y)}
        renderTask={(taskId, index) =>
          index < reorderableCount ? (
            <ReorderableTaskRow taskId={taskId} />
          ) : (
            <TaskRow taskId={taskId} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, raised: { zIndex: 1 } });
