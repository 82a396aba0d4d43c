import type { DayString } from '../../domain/time';
import { shiftDay, toDayString, toLocalDate } from '../days';
import { memoizeLatest } from '../memoize';
import { getDateParser } from './dateParser';
import type { ParseContext } from './phraseRule';

/** Formats 22 November. It avoids `formatToParts`, which Hermes only approximates on iOS. */
const isDayFirstLocale = memoizeLatest(
  (locale: string): boolean =>
    !/11\D+22/.test(new Date(2000, 10, 22, 12).toLocaleDateString(locale)),
);

/** Converts one date expression, such as "next fri", "3/4" or "in 2 weeks", with chrono-node. */
export function resolveDay(expression: string, context: ParseContext): DayString | null {
  const { today, locale, allowsPastDates } = context;
  const isNumeric = !/[a-z]/.test(expression);
  const parser = getDateParser({ isDayFirst: isNumeric && isDayFirstLocale(locale) });
  // chrono-node implies noon, so a reference at noon keeps today's date from counting as past.
  const date = parser.parseDate(expression.replace(/the | \./g, ''), toLocalDate(today), {
    forwardDate: !allowsPastDates,
  });
  if (!date) return null;

  const day = toDayString(date);
  return allowsPastDates || day >= today ? day : null;
}

const MAX_SEARCHED_DAY_COUNT = 366;

/** The first day within a year from `startDay`, inclusive, that satisfies `isMatch`. */
export function findDay(startDay: DayString, isMatch: (date: Date) => boolean): DayString | null {
  const date = toLocalDate(startDay);
  for (let offset = 0; offset <= MAX_SEARCHED_DAY_COUNT; offset += 1) {
    if (isMatch(date)) return shiftDay(startDay, offset);
    date.setDate(date.getDate() + 1);
  }
  return null;
}
