import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { listWeekDays } from '../days';
import { createRepeat } from '../repeats/createRepeat';
import { applyFreshStartMove, proposeFreshStart, shouldOfferFreshStart } from './freshStart';

const NOW = new Date(2027, 0, 7, 9).getTime();
const [TODAY, ...LATER_DAYS] = listWeekDays('2027-01-07');
const MONDAY = '2027-01-04';
const WEEKLY_REPEAT = createRepeat({ unit: 'week' }, MONDAY);

function createOpenTask(fields = {}) {
  return createTask({ id: 'task', title: 'Task', source: 'typed', dueDate: MONDAY, ...fields }, 0);
}

function createOpenTasks(taskCount, dueDate = MONDAY) {
  return Array.from({ length: taskCount }, (_, index) =>
    createOpenTask({ id: `${dueDate}/${index}`, dueDate }),
  );
}

function listProposedDays(openTasks) {
  return proposeFreshStart(openTasks, TODAY).map((move) => move.dueDate);
}

test.each([
  [6, false],
  [7, true],
])('with %i overdue tasks the offer is %s', (taskCount, expected) => {
  const openTasks = [...createOpenTasks(taskCount), ...createOpenTasks(3, TODAY)];
  expect(shouldOfferFreshStart(openTasks, TODAY, null)).toBe(expected);
});

test('a dismissed backlog is not offered again', () => {
  const openTasks = [...createOpenTasks(20), ...createOpenTasks(6, '2027-01-05')];
  expect(shouldOfferFreshStart(openTasks, TODAY, '2027-01-05')).toBe(false);
});

test('seven tasks that became overdue after the dismissal get a new offer', () => {
  expect(shouldOfferFreshStart(createOpenTasks(7, '2027-01-05'), TODAY, '2027-01-05')).toBe(true);
});

test('the proposal keeps three for today, gives each light day one and undates the rest', () => {
  const expectedDays = [TODAY, TODAY, TODAY, ...LATER_DAYS, null, null];
  expect(listProposedDays(createOpenTasks(11))).toEqual(expectedDays);
});

test('the lightest day is filled first', () => {
  const openTasks = [...createOpenTasks(4), ...createOpenTasks(1, LATER_DAYS[0])];
  expect(listProposedDays(openTasks).at(-1)).toBe(LATER_DAYS[1]);
});

test('a busy day takes no task', () => {
  const openTasks = [...createOpenTasks(20), ...createOpenTasks(3, LATER_DAYS[0])];
  expect(listProposedDays(openTasks)).not.toContain(LATER_DAYS[0]);
});

test('tasks rank by priority, then by the most recent due date', () => {
  const openTasks = [
    createOpenTask({ id: 'low', priority: 'low', dueDate: '2027-01-06' }),
    createOpenTask({ id: 'old', dueDate: '2026-11-01' }),
    createOpenTask({ id: 'recent' }),
    createOpenTask({ id: 'high', priority: 'high', dueDate: '2026-10-01' }),
  ];
  const taskIds = proposeFreshStart(openTasks, TODAY).map((move) => move.task.id);
  expect(taskIds).toEqual(['high', 'recent', 'old', 'low']);
});

test('a repeating task gets a day after the light days are used', () => {
  const openTasks = [...createOpenTasks(20), createOpenTask({ repeat: WEEKLY_REPEAT })];
  expect(listProposedDays(openTasks).at(-1)).toBe(LATER_DAYS[0]);
});

test('a task that gained a repeat after the proposal keeps it', () => {
  const task = createOpenTask({ repeat: WEEKLY_REPEAT });
  expect(applyFreshStartMove(task, null, TODAY, NOW)).toMatchObject({
    dueDate: TODAY,
    repeat: WEEKLY_REPEAT,
  });
});

test('a task that was rescheduled after the proposal is unchanged', () => {
  const task = createOpenTask({ dueDate: '2027-02-01' });
  expect(applyFreshStartMove(task, null, TODAY, NOW)).toBe(task);
});

test.each([null, '2027-01-09'])('a move to %s keeps an upcoming reminder', (dueDate) => {
  const task = createOpenTask({ reminderAt: '2027-01-08T10:00' });
  expect(applyFreshStartMove(task, dueDate, TODAY, NOW).reminderAt).toBe('2027-01-08T10:00');
});

test('a past reminder moves with its task', () => {
  const task = createOpenTask({ reminderAt: `${MONDAY}T10:00` });
  expect(applyFreshStartMove(task, '2027-01-09', TODAY, NOW).reminderAt).toBe('2027-01-09T10:00');
});
