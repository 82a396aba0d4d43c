import type { Review } from '@dayfern/core/domain/review';
import { createUnsavedRecord } from '@dayfern/core/domain/syncedRecord';
import {
  listCompletedTasks,
  listMovedTasks,
  listUnfinishedTasks,
} from '@dayfern/core/logic/reviews/reviewGroups';
import { getReviewId, type ReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { toSharedTasks } from '@dayfern/core/logic/sharedTasks';
import { generateReviewCallable } from '@dayfern/core/ports/companion';
import { askCompanion } from '../companion/askCompanion';
import type { RecordState } from '../records/recordState';
import { selectAllTasks, selectOpenTasks } from '../records/selectors';
import type { Runtime } from '../runtime';

/** A period has a record only once its note has been written. */
export function selectReview(state: RecordState, period: ReviewPeriod): Review | undefined {
  return state.reviews.get(getReviewId(period));
}

/** A note that the user has emptied has no text left to protect. */
export function hasEditedNote(review: Review | undefined): boolean {
  return review !== undefined && review.edited && review.noteText !== '';
}

/** The reviews that have a note, latest period first. */
export function selectWrittenReviews(state: RecordState): Review[] {
  return [...state.reviews.values()]
    .filter((review) => review.noteText !== '')
    .sort((first, second) =>
      first.periodEnd + first.kind < second.periodEnd + second.kind ? 1 : -1,
    );
}

function saveReview(
  { records, services: { device } }: Runtime,
  period: ReviewPeriod,
  changes: Partial<Review>,
): void {
  const now = device.getNow();
  const review = selectReview(records.state.getState(), period) ?? {
    ...createUnsavedRecord(getReviewId(period), now),
    ...period,
    noteText: '',
    generatedAt: now,
    edited: false,
  };
  records.save({ reviews: [{ ...review, ...changes }] }, now);
}

export function saveEditedNote(runtime: Runtime, period: ReviewPeriod, noteText: string): void {
  saveReview(runtime, period, { noteText, edited: true });
}

/** Asks Lisa for the note. It is discarded if `signal` has aborted or the user has edited the note. */
export async function generateReviewNote(
  runtime: Runtime,
  period: ReviewPeriod,
  signal: AbortSignal,
): Promise<void> {
  const state = runtime.records.state.getState();
  const fields = {
    ...period,
    completedTasks: toSharedTasks(listCompletedTasks(selectAllTasks(state), period)),
    movedTasks: toSharedTasks(listMovedTasks(selectOpenTasks(state), period)),
    openTasks: toSharedTasks(listUnfinishedTasks(selectOpenTasks(state), period)),
  };

  const { noteText } = await askCompanion(runtime, generateReviewCallable, fields, signal);

  if (signal.aborted || hasEditedNote(selectReview(runtime.records.state.getState(), period)))
    return;
  saveReview(runtime, period, { noteText, generatedAt: runtime.services.device.getNow() });
}
