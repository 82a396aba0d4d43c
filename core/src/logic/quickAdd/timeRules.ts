import { toDayString } from '../days';
import { getDateParser } from './dateParser';
import {
  defineRule,
  HIGH_CONFIDENCE,
  LOW_CONFIDENCE,
  MEDIUM_CONFIDENCE,
  type ParseContext,
  type PhraseRule,
  type PhraseValue,
} from './phraseRule';
import { DAY_PERIOD, toMeridiem, WEEKDAY } from './vocabulary';

const HOUR = '(?:0?[1-9]|1[0-2])';
const HOUR_24 = '(?:[01]?\\d|2[0-3])';
const MINUTE = '[0-5]\\d';
const MERIDIEM = `(?: ?| in the | at )([ap]m|(?<=the |at )${DAY_PERIOD})`;
const AFTER_PREPOSITION_OR_DAY = `(?<=(?:^| )(?:at|by|around|about|before|(?:today|tomorrow|tonight|${WEEKDAY})(?: ${DAY_PERIOD})?) )`;
const DURATION =
  '(?:an hour and a half|\\d and a half hours|(?:\\d|an) hours? (?:and )?\\d\\d? minutes|(?:\\d{1,3}(?:\\.5)?|an?|half an|a couple(?: of)?) (?:hour|minute)s?|\\d{1,3}(?:h|hrs?|m|mins?))';

function createTime(hourText = '', minuteText = '0', dayPeriod?: string): PhraseValue {
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const meridiem = toMeridiem(dayPeriod);
  if (meridiem === undefined || hour > 12) {
    return { time: { hour, minute, is24Hour: hour > 12 || hourText.startsWith('0') } };
  }
  return { time: { hour: (hour % 12) + (meridiem === 'pm' ? 12 : 0), minute, is24Hour: true } };
}

/** `source` captures the hour, the minute and the day period, in that order. */
function defineClockRule(confidence: number, source: string): PhraseRule {
  return defineRule(confidence, `${source}(?: sharp|[ -]?ish)?`, ([hour, minute, dayPeriod]) =>
    createTime(hour, minute, dayPeriod),
  );
}

/** Resolves "half past 3", "quarter to 5", "10 past 6" and the British "half 3". */
function resolveSpokenTime([amount, direction, hour, dayPeriod]: (
  string | undefined
)[]): PhraseValue {
  const minuteCount = Number(amount?.replace('half', '30').replace('quarter', '15'));
  if (direction !== 'to' && direction !== 'till')
    return createTime(hour, `${minuteCount}`, dayPeriod);
  // "Quarter to 12" is before noon, whichever period follows it.
  const period = hour === '12' && dayPeriod === 'pm' ? 'am' : dayPeriod;
  return createTime(`${Number(hour) - 1 || 12}`, `${60 - minuteCount}`, period);
}

/** A range gives its start. In "11-1pm" the start is on the other side of noon from the end. */
function resolveRangeStart([hour, minute, period, endHour, endPeriod]: (
  string | undefined
)[]): PhraseValue {
  const crossesNoon = Number(hour) % 12 > Number(endHour) % 12;
  const oppositePeriod = endPeriod === 'pm' ? 'am' : 'pm';
  return createTime(hour, minute, period ?? (crossesNoon ? oppositePeriod : endPeriod));
}

function resolveDuration(
  [durationAfter, durationBefore = '']: (string | undefined)[],
  { now }: ParseContext,
): PhraseValue | null {
  const duration = (durationAfter ?? durationBefore)
    .replace('an hour and a half', '1.5 hours')
    .replace(' and a half', '.5');
  const date = getDateParser().parseDate(`in ${duration}`, now);
  if (!date) return null;
  const time = { hour: date.getHours(), minute: date.getMinutes(), is24Hour: true };
  return { day: toDayString(date), time };
}

/** Of two rules that match the same words, the earlier one applies. */
export const TIME_RULES: PhraseRule[] = [
  defineClockRule(MEDIUM_CONFIDENCE, `(${HOUR_24})(?:[:. ]?(${MINUTE}))?(?: oclock)?${MERIDIEM}`),
  defineClockRule(MEDIUM_CONFIDENCE, `(${HOUR}) oclock`),
  defineClockRule(MEDIUM_CONFIDENCE, `(${HOUR})(?::(${MINUTE}))?(p|(?<=:\\d\\d)a)`),
  // "4a" is more often an apartment or a seat, and "3:16" a verse or a ratio.
  defineRule(LOW_CONFIDENCE, `(${HOUR})a`, ([hour]) => createTime(hour, '0', 'am')),
  defineClockRule(MEDIUM_CONFIDENCE, '(0\\d|1[3-9]|2[0-3]):([0-5][05])'),
  defineClockRule(MEDIUM_CONFIDENCE, `(${HOUR}):(00|15|30|45)`),
  defineClockRule(LOW_CONFIDENCE, `(?!0:)(${HOUR_24})[:h](${MINUTE})`),
  defineClockRule(LOW_CONFIDENCE, `${AFTER_PREPOSITION_OR_DAY}(${HOUR_24})\\.([0-5][05])`),
  defineClockRule(LOW_CONFIDENCE, `${AFTER_PREPOSITION_OR_DAY}(${HOUR})(?: (${MINUTE}))?`),
  defineClockRule(
    LOW_CONFIDENCE,
    `${AFTER_PREPOSITION_OR_DAY}(0\\d|1\\d|2[0-3]|\\d(?!00))(00|15|30|45)(?: hours)?`,
  ),

  defineRule(MEDIUM_CONFIDENCE, '(?:12 )?(?:noon|midday)', () => createTime('12', '00', 'pm')),
  // The last minute of the day keeps "Friday at midnight" on Friday.
  defineRule(LOW_CONFIDENCE, '(?:12 )?midnight|12 at night', () => createTime('23', '59')),

  defineRule(
    MEDIUM_CONFIDENCE,
    `(?:a )?(half|quarter) (past|after|to|till) (${HOUR})(?:${MERIDIEM})?`,
    resolveSpokenTime,
  ),
  defineRule(
    LOW_CONFIDENCE,
    `(?<!from )(half|5|10|20|25)(?:(?: minutes)? (past|after|to|till)|(?<=half)) (${HOUR})(?:${MERIDIEM})?`,
    resolveSpokenTime,
  ),
  defineRule(
    MEDIUM_CONFIDENCE,
    `(?:between )?(${HOUR})(?::(${MINUTE}))?(?: ?([ap]m))?(?:-| (?:-|to|until|till|(?<=between \\S+ )and) )(${HOUR})(?::${MINUTE})? ?([ap]m)`,
    resolveRangeStart,
  ),
  defineClockRule(MEDIUM_CONFIDENCE, `(${HOUR_24}):(${MINUTE})(?:-| - | to )${HOUR_24}:${MINUTE}`),

  defineRule(
    HIGH_CONFIDENCE,
    `in (?:about )?(${DURATION})|(${DURATION}) from now`,
    resolveDuration,
  ),
];
