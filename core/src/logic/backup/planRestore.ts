import isEqual from 'fast-deep-equal';
import {
  getBatchRecords,
  type CollectionName,
  type RecordBatch,
  type RecordMaps,
  type RecordTypes,
} from '../../domain/collections';
import type { Timestamp } from '../../domain/time';
import { mapItems, type Job } from '../import/job';
import { mapCollections } from '../import/mapCollections';
import { demoteUndoStamps, hasUndoStamp } from '../import/planUndo';
import { mergeRecords } from '../records/mergeRecords';
import { stampRecord } from '../records/stampRecord';

/** Field groups that an Undo reverted return to the backup's values, as a new edit. */
function mergeBackupRecord<Name extends CollectionName>(
  name: Name,
  storedRecord: RecordTypes[Name],
  backupRecord: RecordTypes[Name],
  now: Timestamp,
): RecordTypes[Name] {
  const merged = mergeRecords(name, backupRecord, storedRecord);
  if (!hasUndoStamp(storedRecord)) return merged;

  const restored = mergeRecords(name, backupRecord, demoteUndoStamps(storedRecord));
  return stampRecord(name, merged, restored, now) ?? merged;
}

/** The records that `backup` adds or changes. It merges as sync does, so newer edits are kept. */
export function planRestore(
  backup: RecordBatch,
  stored: RecordMaps,
  now: Timestamp,
): Job<Required<RecordBatch>> {
  return mapCollections((name) =>
    mapItems(getBatchRecords(backup, name), (backupRecord) => {
      const storedRecord = stored[name].get(backupRecord.id);
      const record = storedRecord
        ? mergeBackupRecord(name, storedRecord, backupRecord, now)
        : backupRecord;
      return isEqual(record, storedRecord) ? null : { ...record, dirty: true };
    }),
  );
}
