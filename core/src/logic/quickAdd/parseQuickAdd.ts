import type { Task } from '../../domain/task';
import type { DayString } from '../../domain/time';
import { toDayString } from '../days';
import { EVENING_WORDS, MORNING_WORDS } from './contextWords';
import { findPhrases, hasWordOutsidePhrases } from './findPhrases';
import type { Meridiem, ScheduleField } from './phraseRule';
import { removePhrases } from './removePhrases';
import { resolveSchedule } from './resolveSchedule';
import { selectPhrases } from './selectPhrases';
import { tokenizeText, type Token } from './tokenizeText';

export type QuickAddField = ScheduleField;
export type QuickAddResult = Pick<Task, 'title' | QuickAddField>;
export type QuickAddOptions = {
  now: Date;
  locale: string;
  /** Fields whose words stay in the title, because the user dismissed their chip. */
  ignoredFields?: readonly QuickAddField[];
  /** The day for a time or repeat that is typed without a day. Defaults to today. */
  defaultDay?: DayString | null;
};

function inferMeridiem(tokens: readonly Token[]): Meridiem | undefined {
  if (tokens.some((token) => MORNING_WORDS.has(token.normalized))) return 'am';
  return tokens.some((token) => EVENING_WORDS.has(token.normalized)) ? 'pm' : undefined;
}

/** Also lists the fields that the text names explicitly. A day implied by a time is not listed. */
export function analyzeQuickAdd(
  text: string,
  { now, locale, ignoredFields = [], defaultDay }: QuickAddOptions,
): { result: QuickAddResult; typedFields: QuickAddField[] } {
  const trimmedText = text.trim();
  const today = toDayString(now);
  const tokens = tokenizeText(trimmedText);
  const candidates = findPhrases(tokens, { now, today, locale, allowsPastDates: false });
  const selected = selectPhrases(candidates, tokens);
  const phrases = hasWordOutsidePhrases(tokens, selected)
    ? selected.filter(({ field }) => !ignoredFields.includes(field))
    : [];

  const defaults = { now, day: defaultDay ?? today, meridiem: inferMeridiem(tokens) };
  return {
    result: {
      title: removePhrases(trimmedText, phrases, tokens),
      ...resolveSchedule(phrases, defaults),
    },
    typedFields: phrases.map((phrase) => phrase.field),
  };
}

export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  return analyzeQuickAdd(text, options).result;
}
