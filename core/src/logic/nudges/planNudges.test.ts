import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GUEST_ACCOUNT_STATUS } from '../../domain/account';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createTask } from '../../domain/task';
import { toDayString, toTimeString } from '../days';
import { isQuietTime } from '../quietTime';
import { planNudges } from './planNudges';

const SUNDAY = '2027-01-10';
const NOW = new Date(2027, 0, 10, 6).getTime();
const TEXTS = {
  title: 'Lisa',
  tones: { gentle: { formatMorning: (title) => title, evening: 'Evening', weekly: 'Weekly' } },
};

function createOpenTask(fields = {}) {
  return createTask({ id: 'task', title: 'Call', source: 'typed', dueDate: SUNDAY, ...fields }, 0);
}

function createPlan({ settings = {}, ...input } = {}) {
  return planNudges({
    openTasks: [createOpenTask()],
    hasTasksDoneToday: false,
    reviews: new Map(),
    settings: { ...DEFAULT_SETTINGS, proactiveOn: true, ...settings },
    account: GUEST_ACCOUNT_STATUS,
    now: NOW,
    texts: TEXTS,
    ...input,
  });
}

function listSundayTimes(input = {}) {
  return createPlan(input)
    .filter(({ fireAt }) => toDayString(fireAt) === SUNDAY)
    .map(({ fireAt }) => toTimeString(fireAt));
}

test('a day with an open task has a morning and an evening nudge', () => {
  expect(listSundayTimes()).toEqual(['08:00', '20:00']);
});

test('there is no nudge with proactive reminders off', () => {
  expect(createPlan({ settings: { proactiveOn: false } })).toEqual([]);
});

test('there is no nudge when no task is due or done', () => {
  expect(createPlan({ openTasks: [createOpenTask({ dueDate: null })] })).toEqual([]);
});

test('a finished day has only its evening nudge', () => {
  expect(createPlan({ openTasks: [], hasTasksDoneToday: true })).toMatchObject([
    { review: { kind: 'evening', periodStart: SUNDAY } },
  ]);
});

test('a dismissed morning card drops the morning nudge', () => {
  expect(listSundayTimes({ settings: { morningCardDismissedOn: SUNDAY } })).toEqual(['20:00']);
});

test('an existing review drops the evening nudge', () => {
  expect(listSundayTimes({ reviews: new Map([[`evening-${SUNDAY}`, {}]]) })).toEqual(['08:00']);
});

test.each([
  ['15:00', '20:00'],
  ['20:15', '21:15'],
  ['23:30', '23:00'],
])('with a task at %s the evening nudge is due at %s', (dueTime, expectedTime) => {
  const input = { openTasks: [createOpenTask({ dueTime })], settings: { quietEnd: '22:00' } };
  expect(listSundayTimes(input)).toEqual(['08:00', expectedTime]);
});

test('with Plus, only the Sunday evening nudge offers the weekly review', () => {
  const account = { ...GUEST_ACCOUNT_STATUS, plusActive: true, plusExpiresAt: NOW + 1 };
  expect(createPlan({ account }).flatMap((nudge) => nudge.review ?? [])).toEqual([
    { kind: 'weekly', periodStart: '2027-01-04' },
    { kind: 'evening', periodStart: '2027-01-11' },
    { kind: 'evening', periodStart: '2027-01-12' },
  ]);
});

test('any quiet window drops exactly the nudges inside it and delays none', () => {
  const time = fc.nat(24 * 60 - 1).map((minute) => toTimeString(new Date(2027, 0, 1, 0, minute)));
  fc.assert(
    fc.property(time, time, time, (quietStart, quietEnd, dueTime) => {
      const openTasks = [createOpenTask({ dueTime })];
      const settings = { quietStart, quietEnd };
      const allNudges = createPlan({ openTasks, settings: { quietStart, quietEnd: quietStart } });
      expect(createPlan({ openTasks, settings })).toEqual(
        allNudges.filter(({ fireAt }) => !isQuietTime(toTimeString(fireAt), settings)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
