import type { CollectionName } from '../../domain/collections';
import type { Task } from '../../domain/task';
import { DAY_MS, type Timestamp } from '../../domain/time';
import { hashText } from './hashText';

/** Records are hashed by id into `bucketCount` values, so that an edit rewrites only one. */
export type BucketLayout = { keyPrefix: string; bucketCount: number };

/** Read at start-up. */
export const ACTIVE_LAYOUTS: Record<CollectionName, BucketLayout> = {
  tasks: { keyPrefix: 'tasks', bucketCount: 64 },
  lists: { keyPrefix: 'lists', bucketCount: 4 },
  reviews: { keyPrefix: 'reviews', bucketCount: 64 },
  memory: { keyPrefix: 'memory', bucketCount: 4 },
  settings: { keyPrefix: 'settings', bucketCount: 1 },
};

/** Archived tasks, read on demand. */
export const HISTORY_LAYOUT: BucketLayout = { keyPrefix: 'history', bucketCount: 256 };

/** A weekly review reaches back 13 days. The rest is a margin for changes of time zone. */
const ACTIVE_DONE_DAYS = 15;

export function getBucketIndex({ bucketCount }: BucketLayout, id: string): number {
  // The high bits of FNV-1a are better distributed than the low ones.
  return Math.floor((hashText(id) / 2 ** 32) * bucketCount);
}

export function getBucketKey({ keyPrefix }: BucketLayout, bucketIndex: number): string {
  return `${keyPrefix}/${bucketIndex}`;
}

export function listBucketIndexes({ bucketCount }: BucketLayout): number[] {
  return Array.from({ length: bucketCount }, (_, bucketIndex) => bucketIndex);
}

/**
 * The tombstone of a repeat's occurrence stays active: completing the previous occurrence revives
 * that id, and the revival needs the tombstone's version to outrank it.
 */
export function isArchivable(task: Task, now: Timestamp): boolean {
  if (task.status === 'deleted') return task.purged && task.seriesId === null;
  return task.completedAt !== null && task.completedAt < now - ACTIVE_DONE_DAYS * DAY_MS;
}
