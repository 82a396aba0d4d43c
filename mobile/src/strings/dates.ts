import type { DayString, TimeString, WallClockString } from '@dayfern/core/domain/time';
import { countDaysBetween, shiftDay, splitWallClock } from '@dayfern/core/logic/days';
import { memoizeLatest } from '@dayfern/core/logic/memoize';

const DAY_STYLES = {
  /** Thursday 7 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 7 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 January */
  dayAndMonth: { day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const REFERENCE_SUNDAY = '2023-01-01';
const SPACE_AFTER_NUMBER = /(?<=\d\.?) /;
const SPACE_BEFORE_NUMBER = / (?=\d)/;

export interface DateFormatter {
  formatDay(day: DayString, style: DayStyle): string;
  /** "Today", "Tomorrow", a weekday within the coming week, otherwise a date. */
  formatRelativeDay(day: DayString): string;
  formatDayRange(firstDay: DayString, lastDay: DayString): string;
  /** `weekday` is 0 (Sunday) to 6. */
  formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday'): string;
  formatTime(time: TimeString): string;
  formatWallClock(wallClock: WallClockString): string;
}

/** Puts a no-break space between the day number and its month, in either order. */
function joinDayAndMonth(text: string): string {
  const separator = SPACE_AFTER_NUMBER.test(text) ? SPACE_AFTER_NUMBER : SPACE_BEFORE_NUMBER;
  return text.replace(separator, '\u00A0');
}

function createDateFormatter(
  locale: string,
  uses24HourClock: boolean | null,
  today: DayString,
): DateFormatter {
  // Constructing Intl.DateTimeFormat is slow, so each style is built once, on first use.
  const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  };

  // Wall-clock values are formatted in UTC, because a cached format keeps its original zone.
  function formatInUtc(
    day: DayString,
    time: TimeString,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const format =
      formats.get(options) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formats.set(options, format);
    return format.format(new Date(`${day}T${time}:00Z`));
  }

  function formatDay(day: DayString, style: DayStyle): string {
    return joinDayAndMonth(formatInUtc(day, '12:00', DAY_STYLES[style]));
  }

  function formatTime(time: TimeString): string {
    return formatInUtc(today, time, timeOptions);
  }

  function formatRelativeDay(day: DayString): string {
    const dayOffset = countDaysBetween(today, day);
    if (dayOffset > 1 && dayOffset < 7) return formatDay(day, 'weekday');
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return NEARBY_DAY_NAMES[dayOffset] ?? formatDay(day, isThisYear ? 'short' : 'withYear');
  }

  return {
    formatDay,
    formatTime,
    formatRelativeDay,
    formatDayRange: (firstDay, lastDay) =>
      `${formatDay(firstDay, 'dayAndMonth')} to ${formatDay(lastDay, 'dayAndMonth')}`,
    formatWeekday: (weekday, style) => formatDay(shiftDay(REFERENCE_SUNDAY, weekday), style),
    formatWallClock(wallClock) {
      const { day, time } = splitWallClock(wallClock);
      return `${formatRelativeDay(day)}, ${formatTime(time)}`;
    },
  };
}

export const getDateFormatter = memoizeLatest(createDateFormatter);
