import type { Timestamp, WallClockString } from '../../domain/time';

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    return timeZone !== '' && Boolean(getWallClockFormat(timeZone));
  } catch {
    return false;
  }
}

/** Reads the digits of the text, because Hermes only approximates `formatToParts` on iOS. */
export function toZonedWallClock(instant: Timestamp | Date, timeZone: string): WallClockString {
  const text = getWallClockFormat(timeZone).format(instant);
  const [month, day, year = '', hour, minute] = text.match(/\d+/g) ?? [];
  return `${year.padStart(4, '0')}-${month}-${day}T${hour}:${minute}`;
}
