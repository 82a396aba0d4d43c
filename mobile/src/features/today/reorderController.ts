import { findDropIndex } from '@dayfern/core/logic/tasks/dropIndex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { definePerRuntime, type Runtime } from '../../store/runtime';
import { listTodayTasks, moveTodayTaskToIndex } from '../../store/tasks/taskActions';
import { sizes } from '../../ui/theme';

const AUTO_SCROLL_EDGE = 56;
const AUTO_SCROLL_STEP = 8;

type Drag = {
  taskId: string;
  fromIndex: number;
  toIndex: number;
  taskIds: string[];
  rowHeights: number[];
  distance: number;
};
type Pointer = { translationY: number; absoluteY: number };

/** The scrolling list, in window coordinates. */
type Viewport = { top: number; bottom: number; scrollTo: (offset: number) => void };

interface ReorderController {
  state: StoreApi<{ drag: Drag | null }>;
  setRowHeight(taskId: string, height: number): void;
  setViewport(viewport: Viewport): void;
  setScrollOffset(offset: number): void;
  startDrag(taskId: string, pointer: Pointer): void;
  movePointer(pointer: Pointer): void;
  endDrag(shouldDrop: boolean): void;
}

/** The vertical offset of a task's row while `drag` is in progress. */
export function getRowOffset(drag: Drag | null, taskId: string): number {
  if (drag === null) return 0;
  const { fromIndex, toIndex, rowHeights, distance } = drag;
  const index = drag.taskIds.indexOf(taskId);
  if (index === fromIndex) return distance;

  const draggedHeight = rowHeights[fromIndex] ?? 0;
  if (index > fromIndex && index <= toIndex) return -draggedHeight;
  return index < fromIndex && index >= toIndex ? draggedHeight : 0;
}

function createReorderController(runtime: Runtime): ReorderController {
  const state = createStore<{ drag: Drag | null }>(() => ({ drag: null }));
  const heightsByTaskId = new Map<string, number>();
  let viewport: Viewport | undefined;
  let pointer: Pointer = { translationY: 0, absoluteY: 0 };
  let scrollOffset = 0;
  let startScrollOffset = 0;

  function updateDrag(): void {
    const { drag } = state.getState();
    if (!drag) return;
    const distance = pointer.translationY + scrollOffset - startScrollOffset;
    state.setState({
      drag: {
        ...drag,
        distance,
        toIndex: findDropIndex(drag.rowHeights, drag.fromIndex, distance),
      },
    });
  }

  function autoScrollEachFrame(): void {
    const { drag } = state.getState();
    if (!drag || !viewport) return;

    if (pointer.absoluteY < viewport.top + AUTO_SCROLL_EDGE) {
      viewport.scrollTo(Math.max(0, scrollOffset - AUTO_SCROLL_STEP));
    } else if (
      pointer.absoluteY > viewport.bottom - AUTO_SCROLL_EDGE &&
      drag.toIndex < drag.rowHeights.length - 1
    ) {
      viewport.scrollTo(scrollOffset + AUTO_SCROLL_STEP);
    }
    requestAnimationFrame(autoScrollEachFrame);
  }

  return {
    state,
    setRowHeight(taskId, height) {
      heightsByTaskId.set(taskId, height);
    },
    setViewport(nextViewport) {
      viewport = nextViewport;
    },
    setScrollOffset(offset) {
      scrollOffset = offset;
      updateDrag();
    },
    startDrag(taskId, startPointer) {
      const tasks = listTodayTasks(runtime);
      const taskIds = tasks.map((task) => task.id);
      const fromIndex = taskIds.indexOf(taskId);
      if (fromIndex === -1) return;

      pointer = startPointer;
      startScrollOffset = scrollOffset;
      const rowHeights = tasks.map((task) => heightsByTaskId.get(task.id) ?? sizes.control);
      state.setState({
        drag: { taskId, fromIndex, toIndex: fromIndex, taskIds, rowHeights, distance: 0 },
      });
      autoScrollEachFrame();
    },
    movePointer(nextPointer) {
      pointer = nextPointer;
      updateDrag();
    },
    endDrag(shouldDrop) {
      const { drag } = state.getState();
      state.setState({ drag: null });
      if (drag && shouldDrop) moveTodayTaskToIndex(runtime, drag.taskId, drag.toIndex);
    },
  };
}

export const getReorderController = definePerRuntime(createReorderController);
