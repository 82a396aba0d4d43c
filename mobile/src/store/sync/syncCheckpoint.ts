import type { Timestamp } from '@dayfern/core/domain/time';
import { INITIAL_SEQUENCES, type Sequences } from '@dayfern/core/ports/syncRemote';
import { definePerRuntime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

export type SyncCheckpoint = {
  /** The account that the local records belong to; null for a guest. */
  uid: string | null;
  /** The local records include every document up to these sequence numbers. */
  cursors: Sequences;
  /** The record store's repair count when the cursors were last reset. */
  repairCount: number;
  lastSyncedAt: Timestamp | null;
};

export const INITIAL_CHECKPOINT: SyncCheckpoint = {
  uid: null,
  cursors: INITIAL_SEQUENCES,
  repairCount: 0,
  lastSyncedAt: null,
};

export const getSyncCheckpoint = definePerRuntime(({ database }) =>
  createPersistedValue(database, 'syncCheckpoint', INITIAL_CHECKPOINT),
);
