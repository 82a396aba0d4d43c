import type { DayString } from '../../domain/time';
import { splitWallClock } from '../days';
import { parseSchedule } from '../quickAdd/parseSchedule';
import type { ParsedSchedule } from '../quickAdd/resolveSchedule';
import { isAmbiguousDate, parseFileDate, type DateOrder } from './fileDates';
import { toZonedWallClock } from './timeZones';

type TodoistDateContext = { today: DayString; timeZone: string; order: DateOrder };

/** Parses a DATE or DEADLINE cell. Words are read only if `language` is English or empty. */
export type TodoistDateParser = (text: string, language: string) => ParsedSchedule | null;

// In Todoist, "every 2nd Friday" is monthly. A Repeat cannot express that.
const MONTHLY_WEEKDAY_REPEAT = /\b(?:2nd|second) (?:mon(?!th)|tue|wed|thu|fri|sat|sun)/i;
const COMPLETION_BASED_REPEAT = /^(?:every!|after) ?((?:\d+ |other )?(?:day|week|month|year)s?)\b/i;

/** Rewrites Todoist's own syntax: "ev" for "every", "every 27", "every! 3 days", "after 3 days". */
function toQuickAddSyntax(text: string): string {
  return text
    .replace(/^ev\b/i, 'every')
    .replace(/^(every \d\d?)(?=$| at )/i, '$1th')
    .replace(COMPLETION_BASED_REPEAT, 'every $1 after completion')
    .replace(/^every!/i, 'every');
}

function parseTodoistDate(
  text: string,
  language: string,
  { today, timeZone, order }: TodoistDateContext,
): ParsedSchedule | null {
  if (text === '' || isAmbiguousDate(text, order)) return null;

  const date = parseFileDate(text, order);
  if (date) {
    const { day, time } = splitWallClock(
      toZonedWallClock(date.instant, date.hasOffset ? timeZone : 'UTC'),
    );
    // A spreadsheet appends 00:00 to a plain date.
    return { dueDate: day, dueTime: date.hasTime && time !== '00:00' ? time : null, repeat: null };
  }
  if (!/^(?:en\b|$)/i.test(language) || MONTHLY_WEEKDAY_REPEAT.test(text)) return null;
  return parseSchedule(toQuickAddSyntax(text), today, order === 'dayFirst' ? 'en-GB' : 'en-US');
}

/** Caches its results, because a file repeats a few date texts many times. */
export function createTodoistDateParser(context: TodoistDateContext): TodoistDateParser {
  const schedules = new Map<string, ParsedSchedule | null>();
  return (text, language) => {
    const key = `${language}:${text}`;
    if (!schedules.has(key)) schedules.set(key, parseTodoistDate(text, language, context));
    return schedules.get(key) ?? null;
  };
}
