import { useCallback, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type CellRendererProps, type FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useRuntime } from '../../store/runtime';
import { TaskFlatList, TaskListCell, type TaskListItem } from '../task/TaskFlatList';
import { TaskRow } from '../task/TaskRow';
import { ReorderableTaskRow } from './ReorderableTaskRow';
import { getReorderController } from './reorderController';

// In screens. The dragged row must stay mounted while the list scrolls away from its origin.
const DRAG_WINDOW_SIZE = 21;
const DRAG_SCALE = 1.03;

export type TodayListProps = {
  ref: RefObject<FlatList<TaskListItem> | null>;
  header: ReactElement;
  items: readonly TaskListItem[];
  /** How many leading items can be dragged. */
  reorderableCount: number;
  emptyMessage: string;
  onContentSizeChange: (width: number, height: number) => void;
  onScrollBeginDrag: () => void;
};

/** Draws the dragged row above its siblings. */
function RaisableCell(props: CellRendererProps<TaskListItem>): ReactNode {
  const isDragged = useStore(
    getReorderController(useRuntime()).state,
    ({ drag }) => drag?.taskId === props.item,
  );
  return <TaskListCell {...props} style={[props.style, isDragged && styles.raised]} />;
}

export function ReorderableTaskList({
  ref,
  header,
  reorderableCount,
  ...listProps
}: TodayListProps): ReactNode {
  const controller = getReorderController(useRuntime());
  const isDragging = useStore(controller.state, ({ drag }) => drag !== null);
  const containerRef = useRef<View>(null);
  const renderTask = useCallback(
    (taskId: string, index: number) =>
      index < reorderableCount ? (
        <ReorderableTaskRow taskId={taskId} />
      ) : (
        <TaskRow taskId={taskId} />
      ),
    [reorderableCount],
  );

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
      <GestureHandlerRootView>
        <TaskFlatList
          {...listProps}
          {...(isDragging && { windowSize: DRAG_WINDOW_SIZE })}
          ref={ref}
          ListHeaderComponent={header}
          CellRendererComponent={RaisableCell}
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => controller.setScrollOffset(nativeEvent.contentOffset.y)}
          renderTask={renderTask}
        />
      </GestureHandlerRootView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  raised: { zIndex: 1, transform: [{ scale: DRAG_SCALE }] },
});
