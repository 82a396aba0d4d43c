import { expect, test } from 'vitest';
import { isFirstMessageOfDay } from './chatDays';

const MESSAGE = { createdAt: Date.parse('2027-01-07T00:01') };

test.each([
  ['2027-01-06T23:59', true],
  ['2027-01-07T00:00', false],
])('after a message at %s, one at 00:01 starts a day: %s', (wallClock, expected) => {
  expect(isFirstMessageOfDay(MESSAGE, { createdAt: Date.parse(wallClock) })).toBe(expected);
});

test('the oldest message starts a day', () => {
  expect(isFirstMessageOfDay(MESSAGE, undefined)).toBe(true);
});
