import type { Timestamp } from '@dayfern/core/domain/time';

type SyncProgress = { completedCount: number; totalCount: number };

export type SyncState = {
  /** `refused` means that this device has no access to the account. */
  status: 'stopped' | 'syncing' | 'synced' | 'offline' | 'refused';
  lastSyncedAt: Timestamp | null;
  /** Set only during a transfer that takes several requests. */
  progress: SyncProgress | null;
  /** Local records that the server will not accept. They stay dirty, and the rest still sync. */
  rejectedCount: number;
  /** The server time of the account's latest push, once this device holds every push up to it. */
  serverTime: Timestamp | null;
};

export const INITIAL_SYNC_STATE: SyncState = {
  status: 'stopped',
  lastSyncedAt: null,
  progress: null,
  rejectedCount: 0,
  serverTime: null,
};
