import { afterEach, expect, test, vi } from 'vitest';
import { resolveWallClock } from './resolveWallClock';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Toronto', '2027-03-14T02:30', '2027-03-14T03:00-04:00'],
  ['America/Santiago', '2027-09-05T00:15', '2027-09-05T01:00-03:00'],
  ['Australia/Lord_Howe', '2027-10-03T02:10', '2027-10-03T02:30+11:00'],
])('a skipped time in %s resolves to the next valid minute', (timeZone, wallClock, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(resolveWallClock(wallClock)).toBe(Date.parse(expected));
});

test('a repeated time resolves to its first occurrence', () => {
  vi.stubEnv('TZ', 'America/Toronto');
  expect(resolveWallClock('2027-11-07T01:30')).toBe(Date.parse('2027-11-07T01:30-04:00'));
});
