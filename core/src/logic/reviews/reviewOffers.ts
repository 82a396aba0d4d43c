import type { ReviewKind } from '../../domain/review';
import type { CompanionSettings } from '../../domain/settings';
import type { DayString, TimeString } from '../../domain/time';
import { isQuietTime } from '../quietTime';
import { listDuePeriods, type ReviewPeriod } from './reviewPeriods';

/** For each kind, the `periodStart` of the last due review that the user opened or dismissed. */
export type SeenReviews = Partial<Record<ReviewKind, DayString>>;

type OfferConditions = {
  today: DayString;
  time: TimeString;
  settings: CompanionSettings;
  isPlus: boolean;
  seenReviews: SeenReviews;
};

function isReviewInPlan(kind: ReviewKind, isPlus: boolean): boolean {
  return kind === 'evening' || isPlus;
}

/** The due periods that Lisa may offer without being asked. */
export function listOfferablePeriods({
  today,
  time,
  settings,
  isPlus,
  seenReviews,
}: OfferConditions): ReviewPeriod[] {
  if (!settings.proactiveOn || isQuietTime(time, settings)) return [];
  return listDuePeriods(today, time).filter(
    ({ kind, periodStart }) => isReviewInPlan(kind, isPlus) && seenReviews[kind] !== periodStart,
  );
}
