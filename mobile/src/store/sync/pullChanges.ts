import type { CollectionName, RecordTypes } from '@dayfern/core/domain/collections';
import { parseRecord } from '@dayfern/core/logic/records/parseRecord';
import { createRemoteRecordBuffer } from './remoteRecordBuffer';
import { getCursor, loadRemote, type SyncContext } from './syncContext';

const PAGE_SIZE = 250;

/** Passes each page of valid records to `onPage`. An invalid document is skipped. */
export async function downloadRecords<Name extends CollectionName>(
  context: SyncContext,
  name: Name,
  { afterSeq, lastSeq }: { afterSeq: number; lastSeq: number },
  onPage: (remoteRecords: RecordTypes[Name][], cursor: number) => unknown,
): Promise<void> {
  let cursor = afterSeq;
  while (cursor < lastSeq) {
    const remote = await loadRemote(context);
    const query = { afterSeq: cursor, lastSeq, pageSize: PAGE_SIZE };
    const documents = await remote.readPage(context.uid, name, query);
    const lastDocument = documents.at(-1);
    if (!lastDocument) return;

    cursor = lastDocument.seq;
    const remoteRecords = documents.flatMap((data) => {
      const record = parseRecord(name, data);
      if (!record) console.warn(`Skipped the invalid document ${name}/${data.id}`);
      return record ? [record] : [];
    });
    await onPage(remoteRecords, cursor);
    if (documents.length === PAGE_SIZE) {
      context.setState({
        status: 'syncing',
        progress: { completedCount: cursor - afterSeq, totalCount: lastSeq - afterSeq },
      });
    }
  }
}

/** Merges the documents between the cursor and `lastSeq` into the store. */
export async function pullChanges(
  context: SyncContext,
  name: CollectionName,
  lastSeq: number,
): Promise<void> {
  const afterSeq = getCursor(context, name);
  if (lastSeq <= afterSeq) return;

  // With the history loaded, old completed tasks go straight to their history buckets.
  if (name === 'tasks' && lastSeq - afterSeq > PAGE_SIZE)
    await context.runtime.records.loadHistory();

  const buffer = createRemoteRecordBuffer(context, name);
  try {
    await downloadRecords(context, name, { afterSeq, lastSeq }, buffer.addRecords);
  } finally {
    await buffer.commitRecords();
    if (name === 'tasks') await context.runtime.records.loadArchivedSuccessors();
  }
}
