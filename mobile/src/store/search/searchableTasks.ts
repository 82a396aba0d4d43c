import type { Task } from '@dayfern/core/domain/task';
import { memoizeLatest } from '@dayfern/core/logic/memoize';
import { getSearchText } from '@dayfern/core/logic/search/searchTasks';
import { listDoneTasks } from '@dayfern/core/logic/tasks/views';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { RecordState } from '../records/recordState';

const WARM_UP_BATCH_SIZE = 1000;

// Memoized apart from the active tasks, so that an edit does not sort the history again.
const getArchivedDoneTasks = memoizeLatest((historyTasks: RecordState['historyTasks']) =>
  listDoneTasks(historyTasks.values()),
);

const getDoneTasks = memoizeLatest((tasks: RecordState['tasks'], archivedTasks: readonly Task[]) =>
  listDoneTasks(tasks.values()).concat(archivedTasks),
);

/** Active done tasks, then archived ones, each most recently completed first. */
export function selectSearchableDoneTasks(state: RecordState): readonly Task[] {
  return getDoneTasks(state.tasks, getArchivedDoneTasks(state.historyTasks));
}

/** Normalizes the text of `tasks` in batches, so that the first keystroke does not have to. */
export function warmUpSearchCache(tasks: readonly Task[]): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch(startIndex: number): void {
    if (startIndex >= tasks.length) return;
    timer = setTimeout(() => {
      const endIndex = startIndex + WARM_UP_BATCH_SIZE;
      tasks.slice(startIndex, endIndex).forEach(getSearchText);
      scheduleBatch(endIndex);
    });
  }

  scheduleBatch(0);
  return () => clearTimeout(timer);
}
