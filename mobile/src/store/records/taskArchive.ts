import type { Task } from '@dayfern/core/domain/task';
import type { Timestamp } from '@dayfern/core/domain/time';
import { mergeRecords } from '@dayfern/core/logic/records/mergeRecords';
import { getSuccessorId } from '@dayfern/core/logic/repeats/series';
import {
  getBucketIndex,
  HISTORY_LAYOUT,
  isArchivable,
} from '@dayfern/core/logic/storage/bucketLayout';
import { updateOpenTasks } from '@dayfern/core/logic/tasks/views';
import type { BucketTable, StoredBucket } from './bucketTable';
import type { RecordManifest } from './recordManifest';
import { updateRecordMap, type RecordState } from './recordState';

type TaskState = Pick<RecordState, 'tasks' | 'sortedOpenTasks' | 'historyTasks'>;

/** Divides tasks between the active and the history buckets. Each method returns the next state. */
interface TaskArchive {
  /** A task goes to history only if its bucket is loaded; otherwise it stays active for now. */
  storeTasks(state: TaskState, tasks: readonly Task[], now: Timestamp): TaskState;
  loadHistoryBuckets(state: TaskState, buckets: StoredBucket<Task>[], now: Timestamp): TaskState;
}

function listHistoryBuckets(tasks: readonly Task[]): number[] {
  return [...new Set(tasks.map((task) => getBucketIndex(HISTORY_LAYOUT, task.id)))];
}

/**
 * The ids of successors that are not active although their occurrence is, because it was reopened.
 * Completing that occurrence must find them, or it would create them again.
 */
export function listInactiveSuccessorIds(activeTasks: TaskState['tasks']): string[] {
  return [...activeTasks.values()]
    .filter((task) => task.repeat !== null && task.stamps.done !== undefined)
    .map(getSuccessorId)
    .filter((id) => !activeTasks.has(id));
}

function partitionTasks(tasks: Task[], predicate: (task: Task) => boolean): [Task[], Task[]] {
  const matching: Task[] = [];
  const others: Task[] = [];
  for (const task of tasks) (predicate(task) ? matching : others).push(task);
  return [matching, others];
}

export function createTaskArchive(
  activeTable: BucketTable<Task>,
  historyTable: BucketTable<Task>,
  manifest: RecordManifest,
): TaskArchive {
  function markSyncedBuckets(bucketIndexes: readonly number[]): void {
    const syncedIndexes = bucketIndexes.filter((bucketIndex) =>
      historyTable.getBucket(bucketIndex)?.every((task) => !task.dirty),
    );
    manifest.setBucketsSynced(syncedIndexes, true);
  }

  /** A completed occurrence is written after its successor, so that a kill cannot end a series. */
  function writeActiveTasks(tasks: Task[]): void {
    const [completedOccurrences, otherTasks] = partitionTasks(
      tasks,
      (task) => task.repeat !== null && task.status === 'done',
    );
    activeTable.putRecords(otherTasks, 'anyOrder');
    activeTable.putRecords(completedOccurrences, 'inOrder');
  }

  /**
   * A task that changes table is written to the new one before it is removed from the old one. A
   * kill in between leaves two copies, and the active copy is never the older.
   */
  function storeTasks(state: TaskState, tasks: readonly Task[], now: Timestamp): TaskState {
    const [historyTasks, activeTasks] = partitionTasks(
      [...new Map(tasks.map((task) => [task.id, task])).values()],
      (task) =>
        isArchivable(task, now) &&
        historyTable.getBucket(getBucketIndex(HISTORY_LAYOUT, task.id)) !== undefined,
    );
    const archivedTasks = historyTasks.filter((task) => state.tasks.has(task.id));
    const unarchivedTasks = activeTasks.filter((task) => state.historyTasks.has(task.id));

    writeActiveTasks(activeTasks);
    writeActiveTasks(archivedTasks.filter((task) => task !== state.tasks.get(task.id)));
    manifest.setBucketsSynced(listHistoryBuckets(historyTasks.filter((task) => task.dirty)), false);
    historyTable.putRecords(historyTasks, 'inOrder');
    activeTable.removeRecords(archivedTasks);
    historyTable.removeRecords(unarchivedTasks);
    markSyncedBuckets(listHistoryBuckets([...historyTasks, ...unarchivedTasks]));

    return {
      tasks: updateRecordMap(state.tasks, activeTasks, archivedTasks),
      sortedOpenTasks: updateOpenTasks(state.sortedOpenTasks, [...activeTasks, ...archivedTasks]),
      historyTasks: updateRecordMap(state.historyTasks, historyTasks, unarchivedTasks),
    };
  }

  return {
    storeTasks,
    loadHistoryBuckets(state, buckets, now) {
      const loadedTasks = historyTable.loadBuckets(buckets);
      markSyncedBuckets(buckets.map(({ bucketIndex }) => bucketIndex));

      const mergedDuplicates = loadedTasks.flatMap((historyCopy) => {
        const activeCopy = state.tasks.get(historyCopy.id);
        return activeCopy ? mergeRecords('tasks', historyCopy, activeCopy) : [];
      });
      const historyTasks = updateRecordMap(state.historyTasks, loadedTasks);
      return storeTasks({ ...state, historyTasks }, mergedDuplicates, now);
    },
  };
}
