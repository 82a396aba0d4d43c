import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import type { Repeat } from '../../domain/repeat';
import type { DayString } from '../../domain/time';
import { countDaysBetween, getLaterDay, shiftDay, toDayString, toLocalDate } from '../days';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Clamps `dayOfMonth` to the length of the resulting month. */
function shiftMonth(day: DayString, monthCount: number, dayOfMonth: number): DayString {
  const date = addMonths(toLocalDate(day), monthCount);
  return toDayString(setDate(date, Math.min(dayOfMonth, getDaysInMonth(date))));
}

function findNextByDays(dayInterval: number, startDay: DayString, afterDay: DayString): DayString {
  const elapsedIntervals = Math.floor(countDaysBetween(startDay, afterDay) / dayInterval);
  return shiftDay(startDay, (elapsedIntervals + 1) * dayInterval);
}

/** Weeks start on Monday, the default of RFC 5545. */
function findNextWeekday(repeat: Repeat, startDay: DayString, afterDay: DayString): DayString {
  const daysSinceMonday = (toLocalDate(startDay).getDay() + 6) % DAYS_PER_WEEK;
  const firstMonday = shiftDay(startDay, -daysSinceMonday);
  for (let offset = countDaysBetween(firstMonday, afterDay) + 1; ; offset += 1) {
    const isActiveWeek = Math.floor(offset / DAYS_PER_WEEK) % repeat.interval === 0;
    const weekday = (offset + 1) % DAYS_PER_WEEK;
    if (isActiveWeek && repeat.weekdays.includes(weekday)) return shiftDay(firstMonday, offset);
  }
}

/** The month offset of the latest day on or before `startDay` that matches the rule. */
function findAnchorMonthOffset(repeat: Repeat, startDay: DayString, dayOfMonth: number): number {
  const isYearly = repeat.unit === 'year';
  const startMonth = toLocalDate(startDay).getMonth() + 1;
  const periodMonths = isYearly ? MONTHS_PER_YEAR : 1;

  let offset = isYearly ? (repeat.month ?? startMonth) - startMonth : 0;
  while (shiftMonth(startDay, offset, dayOfMonth) > startDay) offset -= periodMonths;
  return offset;
}

function findNextByMonths(repeat: Repeat, startDay: DayString, afterDay: DayString): DayString {
  const dayOfMonth = repeat.dayOfMonth ?? toLocalDate(startDay).getDate();
  const monthInterval = repeat.interval * (repeat.unit === 'year' ? MONTHS_PER_YEAR : 1);
  const anchorOffset = findAnchorMonthOffset(repeat, startDay, dayOfMonth);
  for (let offset = anchorOffset + monthInterval; ; offset += monthInterval) {
    const day = shiftMonth(startDay, offset, dayOfMonth);
    if (day > afterDay) return day;
  }
}

function findNextOccurrence(repeat: Repeat, startDay: DayString, afterDay: DayString): DayString {
  if (repeat.unit === 'day') return findNextByDays(repeat.interval, startDay, afterDay);
  if (repeat.unit !== 'week') return findNextByMonths(repeat, startDay, afterDay);
  if (repeat.weekdays.length > 0) return findNextWeekday(repeat, startDay, afterDay);
  return findNextByDays(repeat.interval * DAYS_PER_WEEK, startDay, afterDay);
}

/**
 * The due date of the occurrence after the one due on `dueDate`. It is always after `completedOn`,
 * so one completion catches up however late it is.
 */
export function nextDueDate(repeat: Repeat, dueDate: DayString, completedOn: DayString): DayString {
  if (repeat.afterCompletion) {
    const intervalOnly = { ...repeat, weekdays: [], dayOfMonth: null, month: null };
    return findNextOccurrence(intervalOnly, completedOn, completedOn);
  }
  return findNextOccurrence(repeat, dueDate, getLaterDay(dueDate, completedOn));
}
