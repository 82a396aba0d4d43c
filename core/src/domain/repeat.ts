export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

export const MAX_REPEAT_INTERVAL = 999;

export type Repeat = {
  unit: RepeatUnit;
  /** 1 to MAX_REPEAT_INTERVAL. */
  interval: number;
  /** Weekly rules: sorted, 0 (Sunday) to 6. Empty means the weekday of the due date. */
  weekdays: number[];
  /** Monthly and yearly rules: 1 to 31. Stored so that a short month causes no drift. */
  dayOfMonth: number | null;
  /** Yearly rules: 1 to 12. */
  month: number | null;
  /** Count the interval from the completion day instead of the due date. */
  afterCompletion: boolean;
};
