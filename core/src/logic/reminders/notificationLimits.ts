/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;
const MAX_NUDGES_PER_DAY = 2;

/** Nudges are planned for today and the next days, so they stop when the app is left unopened. */
export const NUDGE_DAY_COUNT = 3;

export const MAX_REMINDER_COUNT = MAX_PENDING_COUNT - NUDGE_DAY_COUNT * MAX_NUDGES_PER_DAY;
