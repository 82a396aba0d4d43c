import type { SyncedRecord } from '../../domain/syncedRecord';

export function isTombstone(record: SyncedRecord): boolean {
  return 'purged' in record && record.purged === true;
}

export function isEditedReview(record: SyncedRecord): boolean {
  return 'edited' in record && record.edited === true;
}
