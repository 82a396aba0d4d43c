import { MAX_REPEAT_INTERVAL, type Repeat, type RepeatUnit } from '../../domain/repeat';
import type { DayString } from '../../domain/time';
import { createRepeat } from '../repeats/createRepeat';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const COMMON_PART = /^(?:FREQ=|WKST=|COUNT=|UNTIL=|INTERVAL=[1-9]\d*$|$)/;

/** For each frequency, the other rule parts that a Repeat can express. */
const FREQUENCIES = new Map<string, { unit: RepeatUnit; supportedPart?: RegExp }>([
  ['DAILY', { unit: 'day' }],
  ['WEEKLY', { unit: 'week', supportedPart: /^BYDAY=(?:(?:SU|MO|TU|WE|TH|FR|SA),?)+$/ }],
  ['MONTHLY', { unit: 'month', supportedPart: /^BYMONTHDAY=(?:-1|[1-9]|[12]\d|3[01])$/ }],
  [
    'YEARLY',
    {
      unit: 'year',
      supportedPart: /^(?:BYMONTH=(?:[1-9]|1[0-2])|BYMONTHDAY=(?:-1|[1-9]|[12]\d|3[01]))$/,
    },
  ],
]);

/**
 * Converts an RFC 5545 RRULE, ignoring its end (COUNT or UNTIL). Returns null for a rule that a
 * Repeat cannot express, such as the second Tuesday of each month.
 */
export function parseRecurrenceRule(rule: string, dueDate: DayString): Repeat | null {
  const parts = rule
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';');
  const values: Record<string, string | undefined> = Object.fromEntries(
    parts.map((part) => part.split('=')),
  );
  const frequency = FREQUENCIES.get(values.FREQ ?? '');
  const interval = Number(values.INTERVAL ?? 1);
  if (!frequency || interval > MAX_REPEAT_INTERVAL) return null;
  if (!parts.every((part) => COMMON_PART.test(part) || frequency.supportedPart?.test(part)))
    return null;

  return createRepeat(
    {
      unit: frequency.unit,
      interval,
      weekdays: WEEKDAY_CODES.flatMap((code, weekday) =>
        values.BYDAY?.split(',').includes(code) ? weekday : [],
      ),
      // Day 31 is clamped to each month's length, so it stands for the last day.
      dayOfMonth: Number(values.BYMONTHDAY?.replace('-1', '31')) || null,
      month: Number(values.BYMONTH) || null,
    },
    dueDate,
  );
}
