import { afterEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../domain/time';
import { getDayBounds, listWeekDays, shiftWallClock, toDayString, toLocalDate } from './days';

afterEach(() => vi.unstubAllEnvs());

test.each(['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  '8 June stays 8 June in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(toDayString(toLocalDate('2027-06-08'))).toBe('2027-06-08');
  },
);

test('a week across a clock change has seven consecutive days', () => {
  vi.stubEnv('TZ', 'America/Toronto');
  expect(listWeekDays('2027-03-12').map((day) => day.slice(8))).toEqual([
    '12',
    '13',
    '14',
    '15',
    '16',
    '17',
    '18',
  ]);
});

test('the day on which clocks go forward lasts 23 hours', () => {
  vi.stubEnv('TZ', 'America/Toronto');
  const { start, end } = getDayBounds('2027-03-14');
  expect(end - start).toBe(23 * HOUR_MS);
});

test('a wall-clock shift crosses midnight', () => {
  expect(shiftWallClock('2027-01-01T00:05', -10)).toBe('2026-12-31T23:55');
});
