import {
  listCompletedTasks,
  listMovedTasks,
  listUnfinishedTasks,
} from '@dayfern/core/logic/reviews/reviewGroups';
import type { SeenReviews } from '@dayfern/core/logic/reviews/reviewOffers';
import type { ReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import type { RecordState } from '../records/recordState';
import { selectOpenTasks } from '../records/selectors';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';
import { selectReview } from './reviewNotes';

export const getSeenReviews = definePerRuntime(({ database }) =>
  createPersistedValue<SeenReviews>(database, 'seenReviews', {}),
);

/** Stops Today from offering the due review of `period` on this device. */
export function markReviewSeen(runtime: Runtime, period: ReviewPeriod): void {
  getSeenReviews(runtime)
    .update((seenReviews) => ({ ...seenReviews, [period.kind]: period.periodStart }))
    .catch((error: unknown) => console.warn('Failed to mark a review as seen', error));
}

function hasTasksToReview(state: RecordState, period: ReviewPeriod): boolean {
  const openTasks = selectOpenTasks(state);
  return (
    listUnfinishedTasks(openTasks, period).length > 0 ||
    listMovedTasks(openTasks, period).length > 0 ||
    listCompletedTasks([...state.tasks.values()], period).length > 0
  );
}

/** The first of `periods` that has tasks to review and no note from any device. */
export function selectOfferedPeriod(
  state: RecordState,
  periods: readonly ReviewPeriod[],
): ReviewPeriod | undefined {
  if (!state.areReviewsLoaded) return undefined;
  return periods.find((period) => !selectReview(state, period) && hasTasksToReview(state, period));
}
