import type { Review, ReviewKind } from '../../domain/review';
import type { DayString, TimeString } from '../../domain/time';
import { getLastWeekDay, shiftDay, toLocalDate } from '../days';

export type ReviewPeriod = Pick<Review, 'kind' | 'periodStart' | 'periodEnd'>;

export const EVENING_START_TIME: TimeString = '18:00';
export const EVENING_END_TIME: TimeString = '05:00';

const DAYS_FROM_MONDAY_TO_SUNDAY = 6;

export function createReviewPeriod(kind: ReviewKind, periodStart: DayString): ReviewPeriod {
  const periodEnd = kind === 'weekly' ? getLastWeekDay(periodStart) : periodStart;
  return { kind, periodStart, periodEnd };
}

export function getReviewId({ kind, periodStart }: ReviewPeriod): string {
  return `${kind}-${periodStart}`;
}

/** Due from 18:00 until 05:00. After midnight, the period is the previous day. */
export function findDueEveningPeriod(today: DayString, time: TimeString): ReviewPeriod | null {
  if (time < EVENING_END_TIME) return createReviewPeriod('evening', shiftDay(today, -1));
  return time >= EVENING_START_TIME ? createReviewPeriod('evening', today) : null;
}

/** Monday to Sunday, due from that Sunday through the next Saturday, so one is always due. */
export function getDueWeeklyPeriod(today: DayString): ReviewPeriod {
  const daysSinceSunday = toLocalDate(today).getDay();
  const monday = shiftDay(today, -daysSinceSunday - DAYS_FROM_MONDAY_TO_SUNDAY);
  return createReviewPeriod('weekly', monday);
}

/** The evening period, if one is due, then the weekly period. */
export function listDuePeriods(today: DayString, time: TimeString): ReviewPeriod[] {
  return [findDueEveningPeriod(today, time), getDueWeeklyPeriod(today)].filter(
    (period) => period !== null,
  );
}

/** The day that a review calls tomorrow. Before 05:00 it is the day that has just started. */
export function getCarryDay(today: DayString, time: TimeString): DayString {
  return time < EVENING_END_TIME ? today : shiftDay(today, 1);
}

export function isPeriodDue(period: ReviewPeriod, today: DayString, time: TimeString): boolean {
  return listDuePeriods(today, time).map(getReviewId).includes(getReviewId(period));
}
