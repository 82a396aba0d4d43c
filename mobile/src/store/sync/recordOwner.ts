import { COLLECTION_NAMES, type RecordBatch } from '@dayfern/core/domain/collections';
import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import { INITIAL_SEQUENCES, SyncError } from '@dayfern/core/ports/syncRemote';
import { markAllRecordsDirty } from './dirtyRecords';
import { downloadRecords } from './pullChanges';
import { getSyncCheckpoint, INITIAL_CHECKPOINT } from './syncCheckpoint';
import { loadRemote, updateCheckpoint, type SyncContext } from './syncContext';

/** Assigns the local records to the account, so that the next sync unites the two sets by id. */
export async function assignRecordsToAccount(context: SyncContext): Promise<void> {
  const { records, database } = context.runtime;
  await records.loadHistory();
  context.assertRunning();
  markAllRecordsDirty(records);
  await updateCheckpoint(context, { ...INITIAL_CHECKPOINT, uid: context.uid });
  await database.flush();
}

/** Throws if the local records belong to another account. */
export async function verifyRecordOwner(context: SyncContext): Promise<void> {
  const { uid, lastSyncedAt } = await getSyncCheckpoint(context.runtime).read();
  // A bound device has no uid here if its checkpoint was damaged.
  if (uid === null) return assignRecordsToAccount(context);
  if (uid !== context.uid) {
    throw new SyncError('refused', 'The local records belong to another uid');
  }
  context.setState({ lastSyncedAt });
}

/** Changes nothing on the device until the whole download has succeeded. */
export async function replaceRecordsFromAccount(context: SyncContext): Promise<void> {
  const { uid, runtime } = context;
  const remote = await loadRemote(context);
  const sequences = await remote.runTransaction(uid, async (transaction) => transaction.sequences);

  const cursors = { ...INITIAL_SEQUENCES };
  let batch: RecordBatch = {};
  for (const name of COLLECTION_NAMES) {
    const downloadedRecords: SyncedRecord[] = [];
    const range = { afterSeq: 0, lastSeq: sequences[name] };
    await downloadRecords(context, name, range, (page, cursor) => {
      downloadedRecords.push(...page);
      cursors[name] = cursor;
    });
    batch = { ...batch, [name]: downloadedRecords };
  }

  // Reset first, so that a kill never leaves the cursors ahead of the records.
  await updateCheckpoint(context, { cursors: INITIAL_SEQUENCES });
  await runtime.records.erase();
  context.assertRunning();
  runtime.records.commit(batch);
  await updateCheckpoint(context, { ...INITIAL_CHECKPOINT, uid, cursors });
  await runtime.database.flush();
}
