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
const UNDO_STAMP_TIME = -1;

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

/** A copy of `record` whose undone field groups lose every merge, even to an unstamped group. */
export function demoteUndoStamps<Fields extends SyncedRecord>(record: Fields): Fields {
  const stamps = Object.entries(record.stamps).map(([group, stamp]) => [
    group,
    stamp.updatedAt === UNDO_STAMP_TIME ? { ...stamp, version: 0 } : stamp,
  ]);
  return { ...record, stamps: Object.fromEntries(stamps) };
}

type UndoContext = {
  before: RecordMaps;
  current: RecordMaps;
  now: Timestamp;
  /** True once a push has included part of the import, whether or not a reply arrived. */
  wasSent: boolean;
};

function undoRecord<Name extends CollectionName>(
  name: Name,
  importedRecord: RecordTypes[Name],
  { before, current, now, wasSent }: UndoContext,
): RecordTypes[Name] | null {
  const previousRecord = before[name].get(importedRecord.id);
  const currentRecord = current[name].get(importedRecord.id);
  const wasAdded = !previousRecord || isTombstone(previousRecord);
  if (!currentRecord || (wasAdded && currentRecord.version > importedRecord.version)) return null;

  // The account can hold a record with the same id. An import that never left this device must not
  // remove that record when the two merge later.
  const isLocalOnly = currentRecord === importedRecord && !wasSent;
  if (isLocalOnly && previousRecord) return { ...previousRecord, dirty: true };

  const reverted = wasAdded
    ? REMOVERS[name](currentRecord, now)
    : revertRecord(previousRecord, importedRecord, currentRecord);
  const stamped = stampRecord(name, currentRecord, reverted, UNDO_STAMP_TIME);
  return stamped && isLocalOnly ? demoteUndoStamps(stamped) : stamped;
}

/** The records that reverse the import of `imported`. An edit made since the import is kept. */
export function planUndo(imported: RecordBatch, context: UndoContext): Job<Required<RecordBatch>> {
  return mapCollections((name) =>
    mapItems(getBatchRecords(imported, name), (record) => undoRecord(name, record, context)),
  );
}
