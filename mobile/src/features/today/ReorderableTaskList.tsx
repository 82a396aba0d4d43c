import { useRef, type ComponentProps, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type CellRendererProps, type FlatList } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../store/runtime';
import { sizes } from '../../ui/theme';
import { useDeferredModules } from '../deferred';
import { TaskCard } from '../task/TaskCard';
import { TaskFlatList, type TaskListItem } from '../task/TaskFlatList';
import { getReorderController } from './reorderController';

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

function renderHandleSpacer(): ReactNode {
  return <View style={styles.handleSpacer} />;
}

export function ReorderableTaskList({ ref, reorderableCount, ...listProps }: Props): ReactNode {
  const controller = getReorderController(useRuntime());
  const isDragging = useStore(controller.state, ({ drag }) => drag !== null);
  const { modules } = useDeferredModules();
  const containerRef = useRef<View>(null);

  // The first paint has no gestures, so it does not wait for the gesture and animation libraries.
  function renderTask(taskId: string, index: number): ReactNode {
    if (!modules)
      return <TaskCard taskId={taskId} implied="day" renderTrailing={renderHandleSpacer} />;
    const Row = index < reorderableCount ? modules.ReorderableTaskRow : modules.TaskRow;
    return <Row taskId={taskId} />;
  }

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
        renderTask={renderTask}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  raised: { zIndex: 1 },
  handleSpacer: { width: sizes.touchTarget },
});
