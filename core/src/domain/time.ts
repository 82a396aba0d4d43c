/** A calendar day, `YYYY-MM-DD`. It has no time zone, so travel never shifts it. */
export type DayString = string;

/** A wall-clock time, `HH:mm`. */
export type TimeString = string;

/** A wall-clock day and time, `YYYY-MM-DDTHH:mm`, interpreted in the device's current zone. */
export type WallClockString = string;

/** An instant, in milliseconds since the Unix epoch. */
export type Timestamp = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
