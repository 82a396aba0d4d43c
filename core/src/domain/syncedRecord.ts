import type { Timestamp } from './time';

/** The record version and the time of the last save that changed one field group. */
export type Stamp = { version: number; updatedAt: Timestamp };

export type SyncedRecord = {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** 0 until the first save; each save adds 1. */
  version: number;
  /** Field group name to stamp. A group that is unchanged since creation has no entry. */
  stamps: Record<string, Stamp>;
  /** Local only, never uploaded: true while the server lacks part of this record. */
  dirty: boolean;
};

export function createUnsavedRecord(id: string, now: Timestamp): SyncedRecord {
  return { id, createdAt: now, updatedAt: now, version: 0, stamps: {}, dirty: false };
}
