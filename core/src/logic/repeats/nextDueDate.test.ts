import { afterEach, expect, test, vi } from 'vitest';
import { createRepeat } from './createRepeat';
import { nextDueDate } from './nextDueDate';

afterEach(() => vi.unstubAllEnvs());

function listNextDueDates(options, firstDueDate, count) {
  const repeat = createRepeat(options, firstDueDate);
  const dueDates = [firstDueDate];
  while (dueDates.length <= count)
    dueDates.push(nextDueDate(repeat, dueDates.at(-1), dueDates.at(-1)));
  return dueDates.slice(1);
}

test('monthly from 31 January does not drift', () => {
  expect(listNextDueDates({ unit: 'month' }, '2027-01-31', 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('yearly from 29 February returns to it in the next leap year', () => {
  expect(listNextDueDates({ unit: 'year' }, '2028-02-29', 4)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('every other week on Monday and Thursday skips the odd weeks', () => {
  expect(
    listNextDueDates({ unit: 'week', interval: 2, weekdays: [1, 4] }, '2027-01-04', 3),
  ).toEqual(['2027-01-07', '2027-01-18', '2027-01-21']);
});

test('daily across a clock change doubles and skips no day', () => {
  vi.stubEnv('TZ', 'America/Toronto');
  expect(listNextDueDates({ unit: 'day' }, '2027-11-05', 3)).toEqual([
    '2027-11-06',
    '2027-11-07',
    '2027-11-08',
  ]);
});

test.each([
  [{ unit: 'day' }, '2027-01-04', '2027-01-07', '2027-01-08'],
  [{ unit: 'day', interval: 3 }, '2027-01-01', '2027-01-08', '2027-01-10'],
  [{ unit: 'week' }, '2026-11-03', '2027-01-07', '2027-01-12'],
  [{ unit: 'month', interval: 3 }, '2026-02-15', '2027-01-07', '2027-02-15'],
])(
  '%j due %s and completed late on %s catches up to %s',
  (options, dueDate, completedOn, expected) => {
    expect(nextDueDate(createRepeat(options, dueDate), dueDate, completedOn)).toBe(expected);
  },
);

test('an early completion moves past the due date', () => {
  expect(
    nextDueDate(createRepeat({ unit: 'week' }, '2027-01-12'), '2027-01-12', '2027-01-07'),
  ).toBe('2027-01-19');
});

test('"after I finish it" counts from the completion day', () => {
  const repeat = createRepeat({ unit: 'month', afterCompletion: true }, '2027-01-01');
  expect(nextDueDate(repeat, '2027-01-01', '2027-01-07')).toBe('2027-02-07');
});
