import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isQuietTime } from './quietTime';

const MINUTES_PER_DAY = 24 * 60;
const minuteOfDay = fc.nat(MINUTES_PER_DAY - 1);

function formatMinute(minute: number): string {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}

test.each([
  ['21:59', false],
  ['22:00', true],
  ['00:00', true],
  ['06:59', true],
  ['07:00', false],
])('in a window from 22:00 to 07:00, isQuietTime(%s) is %s', (time, expected) => {
  expect(isQuietTime(time, { quietStart: '22:00', quietEnd: '07:00' })).toBe(expected);
});

test('equal start and end times mean no quiet time', () => {
  expect(isQuietTime('09:00', { quietStart: '09:00', quietEnd: '09:00' })).toBe(false);
});

test('any window is quiet for exactly its duration, counted from its start', () => {
  const offsets = Array.from({ length: MINUTES_PER_DAY }, (_, offset) => offset);
  fc.assert(
    fc.property(minuteOfDay, minuteOfDay, (start, duration) => {
      const settings = {
        quietStart: formatMinute(start),
        quietEnd: formatMinute(start + duration),
      };
      const quietOffsets = offsets.filter((offset) =>
        isQuietTime(formatMinute(start + offset), settings),
      );
      expect(quietOffsets).toEqual(offsets.slice(0, duration));
    }),
    { seed: 1, numRuns: 200 },
  );
});
