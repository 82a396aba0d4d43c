import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { Task } from '../../domain/task';
import type { DayString, TimeString } from '../../domain/time';
import { shiftDay, toDayString, toTimeString } from '../days';
import { createRepeat } from '../repeats/createRepeat';
import type { Phrase } from './findPhrases';
import type { ClockTime, Meridiem, PhraseValue, RepeatOptions, ScheduleField } from './phraseRule';
import { findDay } from './resolveDay';

export type ParsedSchedule = Pick<Task, ScheduleField>;

type ScheduleDefaults = { now: Date; day: DayString; meridiem?: Meridiem };

/** Without other evidence, "at 6" is in the evening and "at 7" in the morning. */
const FIRST_MORNING_HOUR = 7;

function formatTime(hour: number, minute: number): TimeString {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** An undecided morning hour that is before `earliestTime` means the evening. */
function resolveTime(
  time: ClockTime,
  meridiem: Meridiem | undefined,
  earliestTime: TimeString,
): TimeString {
  if (time.is24Hour) return formatTime(time.hour, time.minute);

  const hour = time.hour % 12;
  const morningTime = formatTime(hour, time.minute);
  const isMorning = meridiem
    ? meridiem === 'am'
    : hour >= FIRST_MORNING_HOUR && morningTime >= earliestTime;
  return isMorning ? morningTime : formatTime(hour + 12, time.minute);
}

function isOccurrence({ weekdays, dayOfMonth, month }: RepeatOptions, date: Date): boolean {
  return (
    (!weekdays || weekdays.includes(date.getDay())) &&
    (!month || month === date.getMonth() + 1) &&
    (!dayOfMonth || Math.min(dayOfMonth, getDaysInMonth(date)) === date.getDate())
  );
}

function findValue<Key extends keyof PhraseValue>(
  phrases: readonly Phrase[],
  key: Key,
): PhraseValue[Key] {
  return phrases.find((phrase) => phrase.value?.[key] !== undefined)?.value?.[key];
}

/** Combines phrases of different fields. The due date is the first occurrence that is not past. */
export function resolveSchedule(
  phrases: readonly Phrase[],
  defaults: ScheduleDefaults,
): ParsedSchedule {
  if (phrases.length === 0) return { dueDate: null, dueTime: null, repeat: null };

  const typedDay = findValue(phrases, 'day');
  const time = findValue(phrases, 'time');
  const repeat = findValue(phrases, 'repeat');
  const meridiem = findValue(phrases, 'meridiem') ?? defaults.meridiem;

  const isToday = (typedDay ?? defaults.day) === toDayString(defaults.now);
  const earliestTime = isToday ? toTimeString(defaults.now) : '00:00';
  const dueTime = time ? resolveTime(time, meridiem, repeat ? '00:00' : earliestTime) : null;
  const hasTimePassed = dueTime !== null && dueTime < earliestTime;
  const startDay = typedDay ?? shiftDay(defaults.day, hasTimePassed ? 1 : 0);
  if (!repeat) return { dueDate: startDay, dueTime, repeat: null };

  const dueDate = findDay(startDay, (date) => isOccurrence(repeat, date)) ?? startDay;
  return { dueDate, dueTime, repeat: createRepeat(repeat, dueDate) };
}
