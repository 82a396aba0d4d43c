import type { RecordMaps } from '@dayfern/core/domain/collections';
import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import type { Task } from '@dayfern/core/domain/task';

/** `tasks` holds the active tasks: open, restorable, or completed in the last 15 days. */
export type RecordState = RecordMaps & {
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  /** `listOpenTasks` of `tasks`, updated by each commit so that an edit sorts nothing. */
  sortedOpenTasks: readonly Task[];
  /** Archived tasks, disjoint from `tasks`. Complete only when `isHistoryLoaded`. */
  historyTasks: ReadonlyMap<string, Task>;
  isHistoryLoaded: boolean;
  /** `reviews` is empty until then. */
  areReviewsLoaded: boolean;
};

export const INITIAL_RECORD_STATE: RecordState = {
  loadStatus: 'loading',
  tasks: new Map(),
  lists: new Map(),
  reviews: new Map(),
  memory: new Map(),
  settings: new Map(),
  sortedOpenTasks: [],
  historyTasks: new Map(),
  isHistoryLoaded: false,
  areReviewsLoaded: false,
};

/** Returns `map` itself when nothing changes, so that memoized selectors keep their results. */
export function updateRecordMap<Item extends SyncedRecord>(
  map: ReadonlyMap<string, Item>,
  changedRecords: readonly Item[],
  removedRecords: readonly Item[] = [],
): ReadonlyMap<string, Item> {
  if (changedRecords.length === 0 && removedRecords.length === 0) return map;
  const nextMap = new Map(map);
  for (const record of changedRecords) nextMap.set(record.id, record);
  for (const record of removedRecords) nextMap.delete(record.id);
  return nextMap;
}
