import type { CompanionSettings } from '../domain/settings';
import type { TimeString } from '../domain/time';

type QuietWindow = Pick<CompanionSettings, 'quietStart' | 'quietEnd'>;

export function hasQuietTime({ quietStart, quietEnd }: QuietWindow): boolean {
  return quietStart !== quietEnd;
}

/** The window includes `quietStart` and excludes `quietEnd`, so equal times mean no quiet time. */
export function isQuietTime(time: TimeString, { quietStart, quietEnd }: QuietWindow): boolean {
  const crossesMidnight = quietStart > quietEnd;
  return crossesMidnight
    ? time >= quietStart || time < quietEnd
    : time >= quietStart && time < quietEnd;
}
