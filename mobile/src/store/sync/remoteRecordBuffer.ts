import type { CollectionName, RecordTypes } from '@dayfern/core/domain/collections';
import { mergeRemoteRecord } from '@dayfern/core/logic/records/mergeRecords';
import { parseRecord } from '@dayfern/core/logic/records/parseRecord';
import isEqual from 'fast-deep-equal';
import { findRecord } from '../records/recordStore';
import { getCheckpoint, getCursor, updateCheckpoint, type SyncContext } from './syncContext';

/** Pulled or acknowledged records on their way into the store. */
interface RemoteRecordBuffer<Item> {
  /** The cursor that the next commit stores. */
  getCursor(): number;
  addRecords(remoteRecords: readonly Item[], cursor: number): Promise<void>;
  commitRecords(): Promise<void>;
}

type Merge<Item> = { local: Item | undefined; remote: Item; merged: Item };

/**
 * A page of records touches nearly every bucket, so a commit per page would take quadratic time.
 * The buffer commits whenever it holds as many records as it has committed so far.
 */
export function createRemoteRecordBuffer<Name extends CollectionName>(
  context: SyncContext,
  name: Name,
): RemoteRecordBuffer<RecordTypes[Name]> {
  const { records } = context.runtime;
  const merges = new Map<string, Merge<RecordTypes[Name]>>();
  let cursor = getCursor(context, name);
  let committedCount = 0;

  function findLocal(id: string): RecordTypes[Name] | undefined {
    return findRecord(records.state.getState(), name, id);
  }

  function mergeWithLocal(remote: RecordTypes[Name]): Merge<RecordTypes[Name]> {
    const local = findLocal(remote.id);
    if (!local) return { local, remote, merged: remote };
    // Parsing drops any field that is never uploaded, which would keep the record dirty forever.
    const merged = mergeRemoteRecord(name, parseRecord(name, local) ?? local, remote);
    return { local, remote, merged: isEqual(merged, local) ? local : merged };
  }

  async function commitRecords(): Promise<void> {
    context.assertRunning();
    const changedRecords = [...merges.values()]
      // The user may have edited a record since it was merged.
      .map((merge) =>
        merge.local === findLocal(merge.remote.id) ? merge : mergeWithLocal(merge.remote),
      )
      .filter(({ local, merged }) => merged !== local)
      .map(({ merged }) => merged);
    if (changedRecords.length > 0) context.setState({ serverTime: null });
    records.commit({ [name]: changedRecords });
    committedCount += merges.size;
    merges.clear();

    if (cursor === getCursor(context, name)) return;
    // Queued after the records, so that a kill never leaves the cursor ahead of them.
    await updateCheckpoint(context, {
      cursors: { ...getCheckpoint(context).cursors, [name]: cursor },
    });
  }

  return {
    getCursor: () => cursor,
    commitRecords,
    async addRecords(remoteRecords, nextCursor) {
      for (const record of remoteRecords) merges.set(record.id, mergeWithLocal(record));
      cursor = nextCursor;
      if (merges.size >= committedCount) await commitRecords();
    },
  };
}
