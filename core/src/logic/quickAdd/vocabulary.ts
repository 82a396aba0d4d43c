import type { Meridiem } from './phraseRule';

// Fragments of patterns over normalized tokens. Only DAY_PERIOD_SUFFIX has a capture group.
export const WEEKDAY =
  '(?:mon(?:day)?|tue(?:sday|s)?|wed(?:nesday|s)?|thu(?:rsday|rs|r)?|fri(?:day)?|sat(?:urday)?|sun(?:day)?)';
export const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)(?: \\.(?= \\d))?)';
export const ORDINAL = '(?:[12]?\\d|3[01])(?:st|nd|rd|th)';
const DAY_OF_MONTH = '(?:[0-2]?\\d|3[01])(?:st|nd|rd|th)?';
export const MONTH_AND_DAY = `(?:(?:the )?${DAY_OF_MONTH}(?: of | |-)?${MONTH}|${MONTH}(?: the | |-)?${DAY_OF_MONTH}(?! [ap]m| oclock))`;
export const DAY_PERIOD = '(?:morning|afternoon|arvo|evening|eve|night|lunchtime)';
export const DAY_PERIOD_SUFFIX = `(?: (?:in the |at )?(${DAY_PERIOD}|[ap]m)s?)?`;

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** 0 (Sunday) to 6, for any spelling that WEEKDAY matches. */
export function toWeekdayIndex(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
}

/** 0 (January) to 11, for any spelling that MONTH matches. */
export function toMonthIndex(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3));
}

export function toMeridiem(dayPeriod: string | undefined): Meridiem | undefined {
  if (dayPeriod === undefined) return undefined;
  return ['morning', 'am', 'a'].includes(dayPeriod) ? 'am' : 'pm';
}
