import type { CompanionSettings } from '../domain/settings';
import type { TimeString } from '../domain/time';

/** The window includes `quietStart` and excludes `quietEnd`, so equal times mean no quiet time. */
export function isQuietTime(
  time: TimeString,
  { quietStart, quietEnd }: Pick<CompanionSettings, 'quietStart' | 'quietEnd'>,
): boolean {
  const crossesMidnight = quietStart > quietEnd;
  return crossesMidnight
    ? time >= quietStart || time < quietEnd
    : time >= quietStart && time < quietEnd;
}
