import type { CollectionName, RecordTypes } from '../../domain/collections';
import type { SyncTransaction } from '../../ports/syncRemote';
import { mergeRemoteRecord } from '../records/mergeRecords';
import { parseRecord } from '../records/parseRecord';

export type PushResult<Item> = {
  /** The records as the server holds them after the commit. */
  remoteRecords: Item[];
  previousSeq: number;
  lastSeq: number;
};

/**
 * Merges `records` with their documents, and writes those that change. `mergedSeq` is the sequence
 * number up to which `records` already include the server's changes, or null if that is unknown.
 * While the counter is still there, no document needs reading.
 */
export async function pushRecords<Name extends CollectionName>(
  transaction: SyncTransaction,
  name: Name,
  records: readonly RecordTypes[Name][],
  mergedSeq: number | null,
): Promise<PushResult<RecordTypes[Name]>> {
  const previousSeq = transaction.sequences[name];
  const ids = records.map((record) => record.id);
  const storedDocuments =
    previousSeq === mergedSeq ? [] : await transaction.readDocuments(name, ids);

  const mergedRecords = records.map((record, index): RecordTypes[Name] => {
    const remote = storedDocuments[index] ? parseRecord(name, storedDocuments[index]) : null;
    return remote ? mergeRemoteRecord(name, record, remote) : { ...record, dirty: true };
  });
  const documents = mergedRecords
    .filter((record) => record.dirty)
    .map(({ dirty, id, ...fields }, index) => ({ ...fields, id, seq: previousSeq + index + 1 }));

  const lastSeq = previousSeq + documents.length;
  if (documents.length > 0) transaction.writeDocuments(name, documents, lastSeq);
  const remoteRecords = mergedRecords.map((record) => ({ ...record, dirty: false }));
  return { remoteRecords, previousSeq, lastSeq };
}
