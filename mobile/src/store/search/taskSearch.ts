import type { Task } from '@dayfern/core/domain/task';
import { memoizeLatest } from '@dayfern/core/logic/memoize';
import { cacheSearchTextBatch, searchTasks } from '@dayfern/core/logic/search/searchTasks';
import { listDoneTasks } from '@dayfern/core/logic/tasks/views';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { RecordState } from '../records/recordState';
import { selectOpenTasks } from '../records/selectors';

const WARM_UP_BATCH_SIZE = 1000;

function listDoneTasksIn(tasksById: RecordState['tasks']): Task[] {
  return listDoneTasks(tasksById.values());
}

// Memoized separately, so that an edit neither sorts nor normalizes the history again.
const getActiveDoneTasks = memoizeLatest(listDoneTasksIn);
const getArchivedDoneTasks = memoizeLatest(listDoneTasksIn);

/** Active matches, then archived ones, each most recently completed first. */
export function searchDoneTasks(state: RecordState, query: string, limit: number): Task[] {
  const activeMatches = searchTasks(getActiveDoneTasks(state.tasks), query, limit);
  const archivedTasks = getArchivedDoneTasks(state.historyTasks);
  return [...activeMatches, ...searchTasks(archivedTasks, query, limit - activeMatches.length)];
}

/** Normalizes the searchable text in batches, so that the next keystroke does not have to. */
export function warmUpSearchCache(state: RecordState): Unsubscribe {
  const taskArrays = [
    selectOpenTasks(state),
    getActiveDoneTasks(state.tasks),
    getArchivedDoneTasks(state.historyTasks),
  ];
  let timer = setTimeout(cacheNextBatch);

  function cacheNextBatch(): void {
    const hasCachedBatch = taskArrays.some((tasks) =>
      cacheSearchTextBatch(tasks, WARM_UP_BATCH_SIZE),
    );
    if (hasCachedBatch) timer = setTimeout(cacheNextBatch);
  }

  return () => clearTimeout(timer);
}
