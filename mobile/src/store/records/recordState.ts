import type { RecordMaps } from '@dayfern/core/domain/collections';
import type { Task } from '@dayfern/core/domain/task';

/** `tasks` holds the active tasks: those that are open or changed recently. */
export type RecordState = RecordMaps & {
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  /** Archived tasks, disjoint from `tasks`. Complete only when `isHistoryLoaded`. */
  historyTasks: ReadonlyMap<string, Task>;
  isHistoryLoaded: boolean;
};

export const INITIAL_RECORD_STATE: RecordState = {
  loadStatus: 'loading',
  tasks: new Map(),
  lists: new Map(),
  reviews: new Map(),
  memory: new Map(),
  settings: new Map(),
  historyTasks: new Map(),
  isHistoryLoaded: false,
};
