import type { SyncedRecord } from './syncedRecord';

export const MAX_MEMORY_TEXT_LENGTH = 280;

export const MEMORY_SOURCES = ['chat', 'settings'] as const;

export type MemoryItem = SyncedRecord & {
  /** Empty once `deleted` is true. */
  text: string;
  source: (typeof MEMORY_SOURCES)[number];
  deleted: boolean;
};
