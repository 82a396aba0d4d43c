import type { Task } from '@dayfern/core/domain/task';
import { memoizeLatest } from '@dayfern/core/logic/memoize';
import { insertByOrder } from '@dayfern/core/logic/ordering';
import { keepFirstOccurrences } from '@dayfern/core/logic/repeats/series';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { RecordState } from '../../store/records/recordState';
import { selectOpenTasks } from '../../store/records/selectors';
import { definePerRuntime, useRuntime, type Runtime } from '../../store/runtime';
import { deferScreenUpdates, useScreenStore } from '../../store/screenUpdates';
import { completeTask, reopenTask } from '../../store/tasks/taskActions';

const COMPLETION_FEEDBACK_MS = 800;

type DisplayState = {
  records: RecordState;
  /** Pre-completion copies of just-completed tasks. Their rows stay in position for the feedback. */
  completingTasks: readonly Task[];
};

// One store for both inputs, so that a list re-renders only when its selected ids change.
const getDisplayStore = definePerRuntime(({ records }) => {
  const store = createStore<DisplayState>(() => ({
    records: records.state.getState(),
    completingTasks: [],
  }));
  records.state.subscribe((state) => store.setState({ records: state }));
  return store;
});

const includeCompletingTasks = memoizeLatest(
  (openTasks: readonly Task[], completingTasks: readonly Task[]) => {
    const missingTasks = completingTasks.filter(
      ({ id }) => !openTasks.some((task) => task.id === id),
    );
    return missingTasks.length === 0
      ? openTasks
      : keepFirstOccurrences(insertByOrder(openTasks, missingTasks));
  },
);

/** The ids of the open tasks that `filterTasks` keeps, with those completed a moment ago. */
export function useOpenTaskIds(
  filterTasks: (openTasks: readonly Task[], records: RecordState) => readonly Task[],
): string[] {
  return useScreenStore(getDisplayStore(useRuntime()), ({ records, completingTasks }) =>
    filterTasks(includeCompletingTasks(selectOpenTasks(records), completingTasks), records).map(
      (task) => task.id,
    ),
  );
}

/** The ids of the selected done tasks, without those completed a moment ago. */
export function useDoneTaskIds(selectTasks: (records: RecordState) => readonly Task[]): string[] {
  return useScreenStore(getDisplayStore(useRuntime()), ({ records, completingTasks }) =>
    selectTasks(records)
      .map((task) => task.id)
      .filter((id) => !completingTasks.some((task) => task.id === id)),
  );
}

export function useCompletingTask(taskId: string): Task | undefined {
  return useStore(getDisplayStore(useRuntime()), ({ completingTasks }) =>
    completingTasks.find((task) => task.id === taskId),
  );
}

export function toggleTaskCompletion(runtime: Runtime, task: Task): void {
  if (task.status === 'done') {
    reopenTask(runtime, task.id);
    return;
  }

  const store = getDisplayStore(runtime);
  // The lists keep the row for now, so only its ring, through useCompletingTask, is urgent.
  deferScreenUpdates(() => {
    store.setState(({ completingTasks }) => ({
      completingTasks: [...completingTasks.filter(({ id }) => id !== task.id), task],
    }));
    completeTask(runtime, task.id);
  });
  runtime.services.device.playLightHaptic();
  setTimeout(() => {
    store.setState(({ completingTasks }) => ({
      completingTasks: completingTasks.filter((other) => other !== task),
    }));
  }, COMPLETION_FEEDBACK_MS);
}
