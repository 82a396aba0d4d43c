import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import {
  MINUTE_MS,
  type DayString,
  type Timestamp,
  type TimeString,
  type WallClockString,
} from '../domain/time';

const WEEK_LENGTH = 7;

export function toDayString(instant: Date | Timestamp): DayString {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toTimeString(instant: Date | Timestamp): TimeString {
  return lightFormat(instant, 'HH:mm');
}

export function joinWallClock(day: DayString, time: TimeString): WallClockString {
  return `${day}T${time}`;
}

export function toWallClock(instant: Timestamp): WallClockString {
  return joinWallClock(toDayString(instant), toTimeString(instant));
}

export function splitWallClock(wallClock: WallClockString): { day: DayString; time: TimeString } {
  return { day: wallClock.slice(0, 10), time: wallClock.slice(11) };
}

/** `time` defaults to noon, which no daylight saving transition skips. */
export function toLocalDate(day: DayString, time: TimeString = '12:00'): Date {
  return parseISO(joinWallClock(day, time));
}

export function shiftDay(day: DayString, dayCount: number): DayString {
  return toDayString(addDays(toLocalDate(day), dayCount));
}

export function getLaterDay(firstDay: DayString, secondDay: DayString): DayString {
  return firstDay > secondDay ? firstDay : secondDay;
}

export function countDaysBetween(fromDay: DayString, toDay: DayString): number {
  return differenceInCalendarDays(toLocalDate(toDay), toLocalDate(fromDay));
}

/** The instants of `day` in the device's zone: `start` inclusive, `end` exclusive. */
export function getDayBounds(day: DayString): { start: Timestamp; end: Timestamp } {
  return {
    start: toLocalDate(day, '00:00').getTime(),
    end: toLocalDate(shiftDay(day, 1), '00:00').getTime(),
  };
}

/** `today` and the six days after it. */
export function listWeekDays(today: DayString): DayString[] {
  return Array.from({ length: WEEK_LENGTH }, (_, index) => shiftDay(today, index));
}

export function getLastWeekDay(today: DayString): DayString {
  return shiftDay(today, WEEK_LENGTH - 1);
}

// Wall-clock arithmetic is done in UTC, which has no daylight saving transitions.
function parseAsUtc(wallClock: WallClockString): Timestamp {
  return Date.parse(`${wallClock}:00Z`);
}

export function shiftWallClock(wallClock: WallClockString, minuteCount: number): WallClockString {
  return new Date(parseAsUtc(wallClock) + minuteCount * MINUTE_MS).toISOString().slice(0, 16);
}

export function countMinutesBetween(from: WallClockString, to: WallClockString): number {
  return (parseAsUtc(to) - parseAsUtc(from)) / MINUTE_MS;
}
