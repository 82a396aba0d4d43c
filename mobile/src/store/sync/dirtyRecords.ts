import {
  buildRecordBatch,
  type RecordBatch,
  type RecordMaps,
} from '@dayfern/core/domain/collections';
import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import type { Task } from '@dayfern/core/domain/task';
import { memoizeLatest } from '@dayfern/core/logic/memoize';
import type { RecordState } from '../records/recordState';
import type { RecordStore } from '../records/recordStore';

function listDirtyRecords<Item extends SyncedRecord>(map: ReadonlyMap<string, Item>): Item[] {
  return [...map.values()].filter((record) => record.dirty);
}

function markDirty<Item extends SyncedRecord>(map: ReadonlyMap<string, Item>): Item[] {
  return [...map.values()]
    .filter((record) => !record.dirty)
    .map((record) => ({ ...record, dirty: true }));
}

// Sync runs after every edit, and an edit rarely changes the history.
const listDirtyHistoryTasks = memoizeLatest(listDirtyRecords<Task>);

/** Complete only after `loadUnsyncedHistory`. */
export const selectDirtyRecords = memoizeLatest((state: RecordState): Required<RecordBatch> => {
  const maps: RecordMaps = state;
  const batch = buildRecordBatch((name) => listDirtyRecords(maps[name]));
  return { ...batch, tasks: [...batch.tasks, ...listDirtyHistoryTasks(state.historyTasks)] };
});

export function listAllDirtyRecords(records: RecordStore): SyncedRecord[] {
  return Object.values(selectDirtyRecords(records.state.getState())).flat();
}

/** Complete only after `loadHistory`. */
export function markAllRecordsDirty(records: RecordStore): void {
  const state = records.state.getState();
  const maps: RecordMaps = state;
  records.commit(buildRecordBatch((name) => markDirty(maps[name])));
  records.commit({ tasks: markDirty(state.historyTasks) });
}
