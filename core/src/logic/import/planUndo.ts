import {
  getBatchRecords,
  type CollectionName,
  type RecordBatch,
  type RecordMaps,
  type RecordTypes,
} from '../../domain/collections';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import type { SyncedRecord } from '../../domain/syncedRecord';
import type { Timestamp } from '../../domain/time';
import { isTombstone } from '../records/recordKinds';
import { revertRecord } from '../records/revertRecord';
import { stampRecord } from '../records/stampRecord';
import { createTombstone } from '../tasks/tombstones';
import { mapItems, type Job } from './job';
import { mapCollections } from './mapCollections';

/**
 * The time in every stamp that Undo writes. Merges compare versions first, so the change still
 * syncs, while a later import can tell it from an edit or a deletion by the user.
 */
const UNDO_STAMP_TIME = 0;

const REMOVERS: {
  [Name in CollectionName]: (record: RecordTypes[Name], now: Timestamp) => RecordTypes[Name];
} = {
  tasks: createTombstone,
  lists: (list) => ({ ...list, deleted: true }),
  memory: (item) => ({ ...item, text: '', deleted: true }),
  settings: ({ createdAt }) => ({ ...DEFAULT_SETTINGS, createdAt }),
  // A review has no deleted state.
  reviews: (review) => review,
};

export function hasUndoStamp(record: SyncedRecord): boolean {
  return Object.values(record.stamps).some((stamp) => stamp.updatedAt === UNDO_STAMP_TIME);
}

/** A copy of `record` whose undone field groups lose every merge. */
export function demoteUndoStamps<Fields extends SyncedRecord>(record: Fields): Fields {
  const stamps = Object.entries(record.stamps).map(([group, stamp]) => [
    group,
    stamp.updatedAt === UNDO_STAMP_TIME ? { ...stamp, version: -1 } : stamp,
  ]);
  return { ...record, stamps: Object.fromEntries(stamps) };
}

/**
 * The stamped records that reverse the import of `imported` over `before`. Whatever was edited
 * since the import keeps its `current` value.
 */
export function planUndo(
  imported: RecordBatch,
  before: RecordMaps,
  current: RecordMaps,
  now: Timestamp,
): Job<Required<RecordBatch>> {
  return mapCollections((name) =>
    mapItems(getBatchRecords(imported, name), (importedRecord) => {
      const previousRecord = before[name].get(importedRecord.id);
      const currentRecord = current[name].get(importedRecord.id);
      if (!currentRecord) return null;

      const wasAdded = !previousRecord || isTombstone(previousRecord);
      if (wasAdded && currentRecord.version > importedRecord.version) return null;
      const reverted = wasAdded
        ? REMOVERS[name](currentRecord, now)
        : revertRecord(previousRecord, importedRecord, currentRecord);
      return stampRecord(name, currentRecord, reverted, UNDO_STAMP_TIME);
    }),
  );
}
