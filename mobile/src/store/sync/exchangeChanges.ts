import {
  COLLECTION_NAMES,
  getBatchRecords,
  type CollectionName,
  type RecordTypes,
} from '@dayfern/core/domain/collections';
import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import { INITIAL_SEQUENCES, type Sequences } from '@dayfern/core/ports/syncRemote';
import { selectDirtyRecords } from './dirtyRecords';
import { pullChanges } from './pullChanges';
import { PUSH_BATCH_SIZE, pushChanges } from './pushChanges';
import { getCheckpoint, updateCheckpoint, type SyncContext } from './syncContext';

/** A repair has dropped unreadable records, and the server may still hold them. */
async function resetCursorsAfterRepair(context: SyncContext): Promise<void> {
  const repairCount = context.runtime.records.getRepairCount();
  if (repairCount === getCheckpoint(context).repairCount) return;
  await updateCheckpoint(context, { cursors: INITIAL_SEQUENCES, repairCount });
}

/** Pulls up to `sequences`, then pushes every dirty record that is not in `rejectedRecords`. */
export async function exchangeChanges(
  context: SyncContext,
  sequences: Sequences,
  rejectedRecords: WeakSet<SyncedRecord>,
): Promise<void> {
  const { records } = context.runtime;

  function listPendingRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    const dirtyRecords = getBatchRecords(selectDirtyRecords(records.state.getState()), name);
    return dirtyRecords.filter((record) => !rejectedRecords.has(record));
  }

  await records.loadUnsyncedHistory();
  await resetCursorsAfterRepair(context);
  for (const name of COLLECTION_NAMES) await pullChanges(context, name, sequences[name]);

  // With the history loaded, a push can skip its read of each document.
  if (listPendingRecords('tasks').length > PUSH_BATCH_SIZE) await records.loadHistory();
  for (const name of COLLECTION_NAMES) {
    await pushChanges(context, name, listPendingRecords(name), rejectedRecords);
  }
}
