import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTask } from '../../domain/task';
import { planReminders } from './planReminders';

const NOW = Date.parse('2027-01-07T09:00-05:00');

beforeEach(() => vi.stubEnv('TZ', 'America/Toronto'));
afterEach(() => vi.unstubAllEnvs());

function planForTask(reminderAt, { now = NOW, snoozes = [] } = {}) {
  const task = createTask({ id: 'task', title: 'Call', source: 'typed', reminderAt }, NOW);
  return planReminders({ openTasks: [task], snoozes, now, formatBody: () => 'Body' });
}

test('a future reminder is planned at its local time', () => {
  expect(planForTask('2027-01-07T12:00')).toMatchObject([
    { taskId: 'task', fireAt: Date.parse('2027-01-07T12:00-05:00'), keepsLocalTime: true },
  ]);
});

test.each([null, '2027-01-07T08:59', '2027-01-07T09:00'])(
  'reminderAt %s is not planned at 09:00',
  (reminderAt) => {
    expect(planForTask(reminderAt)).toEqual([]);
  },
);

test('a reminder is not planned again while its hour repeats', () => {
  const now = Date.parse('2027-11-07T01:10-05:00');
  expect(planForTask('2027-11-07T01:30', { now })).toEqual([]);
});

const SNOOZE = { taskId: 'task', reminderAt: '2027-01-07T08:55', fireAt: NOW + 1000 };

test('a snoozed reminder is planned at a fixed instant', () => {
  expect(planForTask(SNOOZE.reminderAt, { snoozes: [SNOOZE] })).toMatchObject([
    { fireAt: SNOOZE.fireAt, keepsLocalTime: false },
  ]);
});

test('a new reminder time replaces the snooze', () => {
  expect(planForTask('2027-01-07T12:00', { snoozes: [SNOOZE] })).toMatchObject([
    { fireAt: Date.parse('2027-01-07T12:00-05:00') },
  ]);
});

test('an elapsed snooze is not planned', () => {
  expect(planForTask(SNOOZE.reminderAt, { snoozes: [SNOOZE], now: SNOOZE.fireAt })).toEqual([]);
});
