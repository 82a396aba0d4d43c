import type { DayString } from '../../domain/time';
import { toLocalDate } from '../days';
import { findPhrases, hasWordOutsidePhrases } from './findPhrases';
import { resolveSchedule, type ParsedSchedule } from './resolveSchedule';
import { tokenizeText } from './tokenizeText';

/**
 * Parses text that holds a schedule and nothing else, such as "every Monday at 8am". A date without
 * a year is the one closest to `today`, past or future. Returns null unless every word is used.
 */
export function parseSchedule(
  text: string,
  today: DayString,
  locale: string,
): ParsedSchedule | null {
  const now = toLocalDate(today, '00:00');
  const tokens = tokenizeText(text);
  const phrases = findPhrases(tokens, { now, today, locale, allowsPastDates: true });
  const isValid =
    phrases.length > 0 &&
    phrases.every((phrase) => phrase.value !== null) &&
    new Set(phrases.map((phrase) => phrase.field)).size === phrases.length &&
    !hasWordOutsidePhrases(tokens, phrases);
  return isValid ? resolveSchedule(phrases, { now, day: today }) : null;
}
