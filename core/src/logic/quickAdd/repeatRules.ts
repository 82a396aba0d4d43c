import { MAX_REPEAT_INTERVAL } from '../../domain/repeat';
import { toLocalDate } from '../days';
import {
  defineRule,
  HIGH_CONFIDENCE,
  LOW_CONFIDENCE,
  MEDIUM_CONFIDENCE,
  type ParseContext,
  type PhraseRule,
  type RepeatOptions,
} from './phraseRule';
import { resolveDay } from './resolveDay';
import {
  DAY_PERIOD,
  DAY_PERIOD_SUFFIX,
  MONTH_AND_DAY,
  ORDINAL,
  toMeridiem,
  toWeekdayIndex,
  WEEKDAY,
} from './vocabulary';

const EVERY = '(?:every|each)(?: single)?';
const COUNT = `(?:other|alternate|couple of|couple|\\d{1,4}|${ORDINAL})`;
const UNIT = '(?:day|week|fortnight|month|quarter|year)';
const FREQUENCY =
  '(?:daily|everyday|weekly|bi-?weekly|fortnightly|monthly|quarterly|yearly|annually)';
const WEEKDAY_GROUP = '(?:week ?day|work(?:ing)? ?day|business day|weeknight|weekend)';
const WEEKDAY_RANGE = `${WEEKDAY}(?:-| (?:-|to|through|thru) )${WEEKDAY}`;
const NEXT_WEEKDAY = `(?:(?:/|(?: ,)?(?: and| \\+)? )${WEEKDAY}s?)`;
const WEEKDAY_SET = `(?:${WEEKDAY_GROUP}s?|${WEEKDAY_RANGE}|${WEEKDAY}s?${NEXT_WEEKDAY}{0,6})`;
const DAY_OF_MONTH = `(?:${ORDINAL}(?: day)?|last day|end)`;
const AFTER_COMPLETION =
  "(?:after|from) (?:(?:when )?i(?:['’]ve| have)? (?:last )?(?:finish(?:ed)?|completed?|do|did|done)(?: it| them)?|(?:finishing|completing)(?: it)?|(?:it(?:['’]s| is) |last )?(?:done|finished|completed)|(?:the )?(?:last )?completion|(?:the )?last time)";
const QUALIFIER = `(?: on (${WEEKDAY_SET})| on the (${DAY_OF_MONTH})(?! of)|(?: ,)? (${AFTER_COMPLETION}))?`;

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const LAST_DAY_OF_MONTH = 31;

const PERIODS: [pattern: RegExp, unit: RepeatOptions['unit'], interval: number][] = [
  [/^(?:fortnight|bi)/, 'week', 2],
  [/^week/, 'week', 1],
  [/^month/, 'month', 1],
  [/^quarter/, 'month', 3],
  [/^(?:year|annual)/, 'year', 1],
];

function parseWeekdaySet(text: string): number[] {
  if (text.startsWith('weekend')) return [6, 0];
  const weekdays = text.match(new RegExp(WEEKDAY, 'g'))?.map(toWeekdayIndex) ?? [1, 2, 3, 4, 5];
  if (!new RegExp(WEEKDAY_RANGE).test(text)) return weekdays;

  const [first = 0, last = 0] = weekdays;
  return ALL_WEEKDAYS.slice(0, ((last - first + 7) % 7) + 1).map((offset) => (first + offset) % 7);
}

function parseDayOfMonth(text: string): number {
  return parseInt(text, 10) || LAST_DAY_OF_MONTH;
}

/** The last three groups are those of QUALIFIER. */
function resolveInterval(groups: (string | undefined)[]): RepeatOptions | null {
  const [count = '1', period = '', weekdaySet, dayOfMonth, afterCompletion] = groups;
  const [, unit = 'day', periodLength = 1] =
    PERIODS.find(([pattern]) => pattern.test(period)) ?? [];
  const interval = periodLength * (/^\d/.test(count) ? parseInt(count, 10) : 2);
  if (interval < 1 || interval > MAX_REPEAT_INTERVAL) return null;

  if (weekdaySet)
    return unit === 'week' ? { unit, interval, weekdays: parseWeekdaySet(weekdaySet) } : null;
  if (dayOfMonth)
    return unit === 'month' ? { unit, interval, dayOfMonth: parseDayOfMonth(dayOfMonth) } : null;
  return { unit, interval, afterCompletion: afterCompletion !== undefined };
}

function resolveWeekly([weekdaySet = '']: (string | undefined)[]): RepeatOptions {
  return { unit: 'week', weekdays: parseWeekdaySet(weekdaySet) };
}

/** Any repeat can be followed by a period such as "morning". */
function defineRepeatRule(
  confidence: number,
  source: string,
  resolveValue: (groups: (string | undefined)[], context: ParseContext) => RepeatOptions | null,
): PhraseRule {
  return defineRule(confidence, `(?:${source})${DAY_PERIOD_SUFFIX}`, (groups, context) => {
    const repeat = resolveValue(groups.slice(0, -1), context);
    return repeat && { repeat, meridiem: toMeridiem(groups.at(-1)) };
  });
}

/** Of two rules that match the same words, the earlier one applies. */
export const REPEAT_RULES: PhraseRule[] = [
  defineRepeatRule(
    HIGH_CONFIDENCE,
    `(?:once )?${EVERY} (?:(${COUNT}) )?(${UNIT})s?${QUALIFIER}`,
    resolveInterval,
  ),
  defineRepeatRule(HIGH_CONFIDENCE, `once (?:a|per) (${UNIT})${QUALIFIER}`, (groups) =>
    resolveInterval(['1', ...groups]),
  ),
  defineRepeatRule(MEDIUM_CONFIDENCE, `(${FREQUENCY})${QUALIFIER}`, (groups) =>
    resolveInterval(['1', ...groups]),
  ),
  defineRepeatRule(
    HIGH_CONFIDENCE,
    `(?:a|(\\d{1,4})) (${UNIT})s? ${AFTER_COMPLETION}`,
    (groups) => {
      const repeat = resolveInterval(groups);
      return repeat && { ...repeat, afterCompletion: true };
    },
  ),
  defineRule(HIGH_CONFIDENCE, `${EVERY} (other )?(${DAY_PERIOD})`, ([other, period]) => ({
    repeat: { unit: 'day', interval: other ? 2 : 1 },
    meridiem: toMeridiem(period),
  })),
  defineRule(MEDIUM_CONFIDENCE, 'nightly', () => ({ repeat: { unit: 'day' }, meridiem: 'pm' })),

  defineRepeatRule(
    HIGH_CONFIDENCE,
    `(?:(every other|every 2nd|(?:on )?alternate)|${EVERY}) (${WEEKDAY_SET})`,
    ([other, weekdaySet]) => resolveInterval([other, 'week', weekdaySet]),
  ),
  // One plural alone usually ends a noun phrase: "summer Fridays", "give up weekends".
  defineRepeatRule(LOW_CONFIDENCE, `(weekends|${WEEKDAY}(?<=day)s)`, resolveWeekly),
  defineRepeatRule(
    MEDIUM_CONFIDENCE,
    `(${WEEKDAY_GROUP}s|weekday(?= ${DAY_PERIOD}s)|${WEEKDAY}(?:(?<=day)s${NEXT_WEEKDAY}{0,6}|(?= ${DAY_PERIOD}s)))`,
    resolveWeekly,
  ),
  defineRepeatRule(MEDIUM_CONFIDENCE, `(${WEEKDAY}${NEXT_WEEKDAY}{2,6})`, resolveWeekly),
  defineRepeatRule(LOW_CONFIDENCE, `((?=mon)${WEEKDAY_RANGE})(?<=fri|friday)`, resolveWeekly),
  defineRepeatRule(
    HIGH_CONFIDENCE,
    `(?:${EVERY} day|daily) (?:except|but) (?:on |for )?(${WEEKDAY_SET})`,
    ([weekdaySet = '']) => {
      const excludedWeekdays = parseWeekdaySet(weekdaySet);
      const weekdays = ALL_WEEKDAYS.filter((weekday) => !excludedWeekdays.includes(weekday));
      return weekdays.length > 0 ? { unit: 'week', weekdays } : null;
    },
  ),

  defineRepeatRule(
    HIGH_CONFIDENCE,
    `(?:(?:at )?the )?(${DAY_OF_MONTH}) (?:of )?${EVERY} (?:(${COUNT}) )?months?`,
    ([dayOfMonth, count]) => resolveInterval([count, 'month', undefined, dayOfMonth]),
  ),
  defineRepeatRule(
    MEDIUM_CONFIDENCE,
    `${EVERY} (${ORDINAL}|last day)(?! ${WEEKDAY}\\b)(?:(?: day)? of (?:the )?month)?`,
    ([dayOfMonth = '']) => ({ unit: 'month', dayOfMonth: parseDayOfMonth(dayOfMonth) }),
  ),
  defineRepeatRule(
    HIGH_CONFIDENCE,
    `(?:${EVERY}(?: year on)?|(?:yearly|annually) on) (${MONTH_AND_DAY})`,
    ([monthAndDay = ''], context) => {
      const day = resolveDay(monthAndDay, context);
      if (day === null) return null;
      const date = toLocalDate(day);
      return { unit: 'year', month: date.getMonth() + 1, dayOfMonth: date.getDate() };
    },
  ),
];
