import { afterEach, expect, test, vi } from 'vitest';
import { getDateFormatter } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-01-06', 'Yesterday'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-13', 'Wednesday'],
  ['2027-01-14', 'Thu, Jan\u00A014'],
  ['2028-03-01', 'Mar\u00A01, 2028'],
])('%s reads as %s on 7 January 2027', (day, expected) => {
  expect(getDateFormatter('en-US', null, '2027-01-07').formatRelativeDay(day)).toBe(expected);
});

test.each([
  ['en-US', 'Sunday, January\u00A03'],
  ['en-GB', '3\u00A0January'],
  ['de-DE', 'Sonntag, 3.\u00A0Januar'],
])('a date in %s cannot wrap between its day and month', (locale, expected) => {
  const dates = getDateFormatter(locale, null, '2027-01-07');
  expect(dates.formatDay('2027-01-03', 'full')).toContain(expected);
});

test('a day reads the same after travel from Tokyo to Los Angeles', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const dates = getDateFormatter('en-GB', null, '2027-01-07');
  dates.formatDay('2027-06-08', 'dayAndMonth');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(dates.formatDay('2027-06-08', 'dayAndMonth')).toBe('8\u00A0June');
});

test('the 24-hour setting of the device overrides the locale', () => {
  expect(getDateFormatter('en-US', true, '2027-01-07').formatTime('09:30')).toBe('09:30');
});
