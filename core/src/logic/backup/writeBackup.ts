import { COLLECTION_NAMES, type RecordMaps } from '../../domain/collections';
import type { Timestamp } from '../../domain/time';
import type { Job } from '../import/job';
import { isTombstone } from '../records/recordKinds';

export const BACKUP_FORMAT = 'dayfern-backup';
export const BACKUP_VERSION = 1;

/** Serializes every record except tombstones as JSON, one record a line. */
export function* writeBackup(stored: RecordMaps, now: Timestamp): Job<string> {
  const totalCount = COLLECTION_NAMES.reduce((count, name) => count + stored[name].size, 0);
  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"version":${BACKUP_VERSION}`,
    `"exportedAt":"${new Date(now).toISOString()}"`,
  ];
  let completedCount = 0;
  for (const name of COLLECTION_NAMES) {
    const lines: string[] = [];
    for (const record of stored[name].values()) {
      if (!isTombstone(record)) lines.push(`\n${JSON.stringify({ ...record, dirty: undefined })}`);
      completedCount += 1;
      yield completedCount / totalCount;
    }
    members.push(`"${name}":[${lines.join()}]`);
  }
  return `{${members.join(',\n')}}\n`;
}
