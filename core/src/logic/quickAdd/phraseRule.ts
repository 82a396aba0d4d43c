import type { Repeat } from '../../domain/repeat';
import type { DayString } from '../../domain/time';

export type ScheduleField = 'dueDate' | 'dueTime' | 'repeat';
export type Meridiem = 'am' | 'pm';
export type RepeatOptions = Pick<Repeat, 'unit'> & Partial<Repeat>;

/** Unless `is24Hour`, `hour` is 1 to 12 and its meridiem is still to be decided. */
export type ClockTime = { hour: number; minute: number; is24Hour: boolean };

export type PhraseValue = {
  day?: DayString;
  time?: ClockTime;
  repeat?: RepeatOptions;
  /** From words such as "tonight" or "every morning". It applies to the time of another phrase. */
  meridiem?: Meridiem;
};

export type ParseContext = {
  now: Date;
  today: DayString;
  locale: string;
  /** If false, a past date is invalid and a date without a year is its next occurrence. */
  allowsPastDates: boolean;
};

/** Usually means something else: "sun", "3/4", "the 3rd". */
export const LOW_CONFIDENCE = 0;
/** Can also describe a noun: "Friday", "5pm", "weekly". */
export const MEDIUM_CONFIDENCE = 1;
/** Rarely anything but a schedule: "tomorrow", "every Tuesday". */
export const HIGH_CONFIDENCE = 2;

export type PhraseRule = {
  confidence: number;
  pattern: RegExp;
  /** Returns null if the words have the right form but no valid value, as in "30 February". */
  resolveValue: (groups: (string | undefined)[], context: ParseContext) => PhraseValue | null;
};

/** A sticky pattern over whole normalized tokens, which are separated by single spaces. */
export function compileTokenPattern(source: string): RegExp {
  return new RegExp(`(?:${source})(?= |$)`, 'y');
}

export function defineRule(
  confidence: number,
  source: string,
  resolveValue: PhraseRule['resolveValue'],
): PhraseRule {
  return { confidence, pattern: compileTokenPattern(source), resolveValue };
}
