import type { RepeatUnit } from '@dayfern/core/domain/repeat';
import type { DayString, TimeString } from '@dayfern/core/domain/time';
import type { ScreenshotTheme } from './renderScreenshot';

/** Every case runs at this time, a Thursday. The expected tasks are model-labelled. */
export const EVAL_LOCAL_DATE_TIME = '2027-01-07T09:00';

/** An omitted day, time or repeat is expected to be absent. */
export type ExpectedTask = {
  title: RegExp;
  dueDate?: DayString;
  dueTime?: TimeString;
  repeatUnit?: RepeatUnit;
};

export type EvalCase = { expected: ExpectedTask[] } & (
  { transcript: string } | { message: string } | { theme: ScreenshotTheme; blocks: string[] }
);
