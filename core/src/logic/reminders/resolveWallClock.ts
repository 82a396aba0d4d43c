import type { Timestamp, WallClockString } from '../../domain/time';
import { shiftWallClock, splitWallClock, toDayString, toLocalDate, toTimeString } from '../days';

/**
 * The instant of `wallClock` in the device's zone. A time that a clock change skips resolves to the
 * next valid minute, and a time that it repeats resolves to the first occurrence.
 */
export function resolveWallClock(wallClock: WallClockString): Timestamp {
  for (let minuteOffset = 0; ; minuteOffset += 1) {
    const { day, time } = splitWallClock(shiftWallClock(wallClock, minuteOffset));
    const date = toLocalDate(day, time);
    if (toDayString(date) === day && toTimeString(date) === time) return date.getTime();
  }
}
