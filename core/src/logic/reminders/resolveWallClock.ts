import { parseISO } from 'date-fns/parseISO';
import type { Timestamp, WallClockString } from '../../domain/time';
import { shiftWallClock, toWallClock } from '../days';

/**
 * The instant of `wallClock` in the device's zone. A time that a clock change skips resolves to the
 * next valid minute, and a time that it repeats resolves to the first occurrence.
 */
export function resolveWallClock(wallClock: WallClockString): Timestamp {
  for (let minuteOffset = 0; ; minuteOffset += 1) {
    const candidate = shiftWallClock(wallClock, minuteOffset);
    const instant = parseISO(candidate).getTime();
    if (toWallClock(instant) === candidate) return instant;
  }
}
