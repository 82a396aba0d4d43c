import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import type { DayString } from '../../domain/time';
import { shiftDay, toDayString, toLocalDate } from '../days';
import {
  defineRule,
  HIGH_CONFIDENCE,
  LOW_CONFIDENCE,
  MEDIUM_CONFIDENCE,
  type ParseContext,
  type PhraseRule,
} from './phraseRule';
import { findDay, resolveDay } from './resolveDay';
import {
  DAY_PERIOD,
  DAY_PERIOD_SUFFIX,
  MONTH,
  MONTH_AND_DAY,
  ORDINAL,
  toMeridiem,
  toMonthIndex,
  toWeekdayIndex,
  WEEKDAY,
} from './vocabulary';

const DURATION =
  '(?:(?:\\d{1,3}|an?|a couple(?: of)?) (?:day|week|fortnight|month|year)s?|\\d{1,3} ?(?:days?|weeks?|wks?|mos?|w)|(?:[14-9]|\\d\\d)d)';
const TIME_SUFFIX = "(?:(?:['’]s?)? time)?";
const FRACTION_OR_IDIOM =
  '(?<!(?:deadline|expires|ends|starts)(?: :)? )(?:[1-9]/(?:[1-9]|10|16)|1[0135]/1[06]|24/7|[79]/11)';
const FIXED_HOLIDAYS = {
  "new year['’]?s day": '1 jan',
  "valentine['’]?s day": '14 feb',
  halloween: '31 oct',
  'christmas eve': '24 dec',
  'christmas day': '25 dec',
  'boxing day': '26 dec',
  "new year['’]?s eve": '31 dec',
};

const NAMED_MONTH = `\\b(?:in|this|next) ${MONTH}\\b`;

function findWeekday(name: string, startDay: DayString): DayString | null {
  return findDay(startDay, (date) => date.getDay() === toWeekdayIndex(name));
}

/** A plain weekday is never today, because the user would have typed "today". */
function resolveDayName(name: string, { today }: ParseContext): DayString | null {
  if (name === 'today' || name === 'now') return today;
  const tomorrow = shiftDay(today, 1);
  return name === 'tomorrow' ? tomorrow : findWeekday(name, tomorrow);
}

function addDuration(duration: string, dayName: string, context: ParseContext): DayString | null {
  const startDay = resolveDayName(dayName, context);
  const expression = duration
    .replace(/^(\w+) fortnights?/, (_, count) => `${2 * (Number(count) || 1)} weeks`)
    .replace(/wks?$/, 'weeks');
  return startDay && resolveDay(`in ${expression}`, { ...context, today: startDay });
}

function resolveDayOfMonth(
  position: string,
  monthOffset: number,
  today: DayString,
): DayString | null {
  const month = addMonths(toLocalDate(today), monthOffset);
  const dayCount = getDaysInMonth(month);
  const dayOfMonth = /end|last/.test(position) ? dayCount : parseInt(position, 10) || 1;
  if (dayOfMonth > dayCount) return null;

  const day = toDayString(setDate(month, dayOfMonth));
  return day < today ? resolveDayOfMonth(position, monthOffset + 1, today) : day;
}

function findOrdinalDay(ordinal: string, { today }: ParseContext): DayString | null {
  const dayOfMonth = Number(ordinal.replace(/\D/g, ''));
  return findDay(today, (date) => date.getDate() === dayOfMonth);
}

/** Any day can be followed by a period such as "morning". */
function defineDayRule(
  confidence: number,
  source: string,
  resolveValue: (groups: (string | undefined)[], context: ParseContext) => DayString | null,
): PhraseRule {
  return defineRule(confidence, `(?:${source})${DAY_PERIOD_SUFFIX}`, (groups, context) => {
    const day = resolveValue(groups, context);
    return day === null ? null : { day, meridiem: toMeridiem(groups.at(-1)) };
  });
}

/** A date can follow its weekday. If the two disagree, the phrase has no value. */
function defineDateRule(confidence: number, source: string, resolveValue = resolveDay): PhraseRule {
  const pattern = `(?:(?:this |next )?(${WEEKDAY})(?: [,.])? )?(${source})`;
  return defineDayRule(confidence, pattern, ([weekday, date = ''], context) => {
    const day = resolveValue(date, context);
    if (day === null || weekday === undefined) return day;
    return toLocalDate(day).getDay() === toWeekdayIndex(weekday) ? day : null;
  });
}

/** Of two rules that match the same words, the earlier one applies. */
export const DAY_RULES: PhraseRule[] = [
  defineDayRule(HIGH_CONFIDENCE, '(?:later )?(today|tomorrow)', ([name = ''], context) =>
    resolveDayName(name, context),
  ),
  defineRule(
    HIGH_CONFIDENCE,
    `(?:later )?(?:to(?=night)|this )(${DAY_PERIOD}|[ap]m)`,
    ([period], { today }) => ({
      day: today,
      meridiem: toMeridiem(period),
    }),
  ),
  defineDayRule(HIGH_CONFIDENCE, '(?:the )?day after tomorrow', (_, { today }) =>
    shiftDay(today, 2),
  ),

  defineDayRule(LOW_CONFIDENCE, 'sun', (_, context) => resolveDayName('sun', context)),
  defineDayRule(MEDIUM_CONFIDENCE, `(${WEEKDAY})`, ([name = ''], context) =>
    resolveDayName(name, context),
  ),
  defineDayRule(HIGH_CONFIDENCE, `(?:this |the )?coming (${WEEKDAY})`, ([name = ''], context) =>
    resolveDayName(name, context),
  ),
  defineDayRule(
    HIGH_CONFIDENCE,
    `this (?:week (?:on )?)?(${WEEKDAY})|(${WEEKDAY}) this week`,
    ([nameAfter, nameBefore = ''], { today }) => findWeekday(nameAfter ?? nameBefore, today),
  ),
  defineDayRule(
    HIGH_CONFIDENCE,
    `next (?:week (?:on )?)?(${WEEKDAY})|(${WEEKDAY}) (?:of )?next week`,
    ([nameAfter, nameBefore = ''], context) =>
      resolveDay(`next ${(nameAfter ?? nameBefore).slice(0, 3)}`, context),
  ),
  defineDayRule(HIGH_CONFIDENCE, '(?:this|(?:at|on|over|by) the) weekend', (_, { today }) =>
    findDay(today, (date) => [6, 0].includes(date.getDay())),
  ),
  defineDayRule(HIGH_CONFIDENCE, '(next (?:weekend|week|month))', ([expression = ''], context) =>
    resolveDay(expression, context),
  ),

  defineDayRule(
    HIGH_CONFIDENCE,
    `(?:in|within) (?!a day)(?:about )?(${DURATION})${TIME_SUFFIX}`,
    ([duration = ''], context) => addDuration(duration, 'today', context),
  ),
  defineDayRule(
    HIGH_CONFIDENCE,
    `(?:in )?(${DURATION}(?= from)|(?:a|\\d) weeks?) (?:from |on )?(now|today|tomorrow|${WEEKDAY})`,
    ([duration = '', name = ''], context) => addDuration(duration, name, context),
  ),
  defineDayRule(
    HIGH_CONFIDENCE,
    '(?:in|within) (\\d\\d?) (?:business |working |work ?)days?',
    ([dayCount], { today }) => toDayString(addBusinessDays(toLocalDate(today), Number(dayCount))),
  ),
  defineDayRule(MEDIUM_CONFIDENCE, `(${WEEKDAY}) week`, ([name = ''], context) =>
    addDuration('1 week', name, context),
  ),

  defineDayRule(
    MEDIUM_CONFIDENCE,
    'eod|(?<=by )cob|close of (?:business|play)|(?:(?:at )?the )?end of (?:the )?day',
    (_, { today }) => today,
  ),
  defineDayRule(
    MEDIUM_CONFIDENCE,
    'eow|(?:(?:at )?the )?end of (?:the |this |(next ))?week',
    ([next], context) =>
      next ? resolveDay('next fri', context) : findWeekday('fri', context.today),
  ),
  defineDayRule(
    MEDIUM_CONFIDENCE,
    `eom|(?<=by |before )month[ -]end|(?:(?:at )?the )?(end|last day|start|beginning|${ORDINAL}(?: day)?) of (?:the |this |(next ))?month`,
    ([position = 'end', next], { today }) => resolveDayOfMonth(position, next ? 1 : 0, today),
  ),
  defineDayRule(LOW_CONFIDENCE, '(?:the )?end of (?:the |this )?year', (_, context) =>
    resolveDay('31 dec', context),
  ),
  defineDayRule(
    MEDIUM_CONFIDENCE,
    `(?:(?:at )?the )?(?:end|last day) of (${MONTH})`,
    ([month = ''], { today }) =>
      findDay(
        today,
        (date) =>
          date.getDate() === getDaysInMonth(date) && date.getMonth() === toMonthIndex(month),
      ),
  ),
  defineDayRule(
    MEDIUM_CONFIDENCE,
    `(?:(?:at )?the )?(?:start|beginning) of (?:(${MONTH})|next week)`,
    ([month], context) => resolveDay(month ? `1 ${month}` : 'next mon', context),
  ),
  ...Object.entries(FIXED_HOLIDAYS).map(([name, date]) =>
    defineDayRule(LOW_CONFIDENCE, name, (_, context) => resolveDay(date, context)),
  ),

  defineDateRule(MEDIUM_CONFIDENCE, `${MONTH_AND_DAY}(?:(?: , | |-)(?:19|20)\\d\\d)?`),
  defineDateRule(MEDIUM_CONFIDENCE, '20\\d\\d[-/]\\d\\d?[-/]\\d\\d?'),
  defineDateRule(MEDIUM_CONFIDENCE, '\\d\\d?[-./]\\d\\d?[-./]20\\d\\d'),
  defineDateRule(LOW_CONFIDENCE, FRACTION_OR_IDIOM),
  defineDateRule(MEDIUM_CONFIDENCE, '[0-3]?\\d/[0-3]?\\d(?:/\\d\\d)?'),
  // In "in April on the 3rd", the ordinal is not the next 3rd.
  defineDateRule(
    LOW_CONFIDENCE,
    `(?<!${NAMED_MONTH}.*)(?:the )?${ORDINAL}(?! thing|.*${NAMED_MONTH})`,
    findOrdinalDay,
  ),
];
