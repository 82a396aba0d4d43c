import type { SyncedRecord } from './syncedRecord';
import type { DayString, Timestamp } from './time';

export const MAX_REVIEW_NOTE_LENGTH = 4000;

export const REVIEW_KINDS = ['evening', 'weekly'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** `id` is `${kind}-${periodStart}`, so two devices write the same document. */
export type Review = SyncedRecord & {
  kind: ReviewKind;
  periodStart: DayString;
  periodEnd: DayString;
  noteText: string;
  generatedAt: Timestamp;
  edited: boolean;
};
