import type { CollectionName, RecordTypes } from '@dayfern/core/domain/collections';
import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import { parseRecord } from '@dayfern/core/logic/records/parseRecord';
import { pushRecords } from '@dayfern/core/logic/sync/pushRecords';
import { isSyncError, SyncError } from '@dayfern/core/ports/syncRemote';
import { findRecord } from '../records/recordStore';
import { createRemoteRecordBuffer } from './remoteRecordBuffer';
import { getSentRecords } from './sentRecords';
import { loadRemote, type SyncContext } from './syncContext';

export const PUSH_BATCH_SIZE = 200;

// Bounds the requests of one attempt when the server rejects every document.
const MAX_REJECTIONS_PER_PUSH = 10;

/**
 * Uploads `dirtyRecords`, which must come from the current state. A record that is invalid, or
 * that the server rejects, is added to `rejectedRecords` and does not block the others.
 */
export async function pushChanges<Name extends CollectionName>(
  context: SyncContext,
  name: Name,
  dirtyRecords: readonly RecordTypes[Name][],
  rejectedRecords: WeakSet<SyncedRecord>,
): Promise<void> {
  const { records } = context.runtime;
  const sentRecords = getSentRecords(context.runtime);
  const buffer = createRemoteRecordBuffer(context, name);
  // An active task can have a second copy in a history bucket, which is merged when it loads.
  const includesPulledChanges = name !== 'tasks' || records.state.getState().isHistoryLoaded;
  let rejectionCount = 0;

  /** Runs inside the transaction. A record replaced since the push began is left to the next push. */
  function takeRecordsToSend(batch: readonly RecordTypes[Name][]): RecordTypes[Name][] {
    const state = records.state.getState();
    return batch
      .filter((record) => record === findRecord(state, name, record.id))
      .flatMap((record) => {
        const validRecord = parseRecord(name, record);
        (validRecord ? sentRecords : rejectedRecords).add(record);
        return validRecord ? [validRecord] : [];
      });
  }

  async function pushBatch(batch: readonly RecordTypes[Name][]): Promise<void> {
    const cursor = buffer.getCursor();
    const mergedSeq = includesPulledChanges ? cursor : null;
    const remote = await loadRemote(context);
    const { remoteRecords, previousSeq, lastSeq } = await remote.runTransaction(
      context.uid,
      (transaction) => pushRecords(transaction, name, takeRecordsToSend(batch), mergedSeq),
    );
    // If no other device has pushed since the cursor, there is nothing to read back.
    await buffer.addRecords(remoteRecords, previousSeq === cursor ? lastSeq : cursor);
  }

  /** A transaction fails as a whole, so a rejected batch is bisected to isolate the cause. */
  async function pushOrBisect(batch: readonly RecordTypes[Name][]): Promise<void> {
    if (rejectionCount >= MAX_REJECTIONS_PER_PUSH) {
      throw new SyncError('refused', `The server rejected ${rejectionCount} documents of ${name}`);
    }
    try {
      await pushBatch(batch);
    } catch (error) {
      if (!isSyncError(error, 'writeRejected')) throw error;
      if (batch.length === 1) {
        batch.forEach((record) => rejectedRecords.add(record));
        rejectionCount += 1;
      } else {
        const middleIndex = Math.ceil(batch.length / 2);
        await pushOrBisect(batch.slice(0, middleIndex));
        await pushOrBisect(batch.slice(middleIndex));
      }
    }
  }

  const totalCount = dirtyRecords.length;
  try {
    for (let completedCount = 0; completedCount < totalCount; completedCount += PUSH_BATCH_SIZE) {
      if (completedCount > 0) {
        context.setState({ status: 'syncing', progress: { completedCount, totalCount } });
      }
      await pushOrBisect(dirtyRecords.slice(completedCount, completedCount + PUSH_BATCH_SIZE));
    }
  } finally {
    await buffer.commitRecords();
  }
}
