import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { beforeEach, expect, test } from 'vitest';
import { selectOpenTasks } from '../records/selectors';
import {
  addTasks,
  completeTask,
  deleteTask,
  findTask,
  moveTasksToDay,
  reopenTask,
  updateTask,
} from './taskActions';

const DAILY_TASK = {
  id: 'daily',
  title: 'Water plants',
  source: 'typed',
  dueDate: '2027-01-04',
  reminderAt: '2027-01-04T09:00',
  repeat: createRepeat({ unit: 'day' }, '2027-01-04'),
  steps: [{ id: 'step', title: 'Fill the can', done: true, order: 1 }],
};

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  addTasks(runtime, [DAILY_TASK]);
});

function getOpenTasks() {
  return selectOpenTasks(runtime.records.state.getState());
}

test('adding a task with an existing id changes nothing', () => {
  addTasks(runtime, [{ ...DAILY_TASK, title: 'Duplicate' }]);
  expect(getOpenTasks()).toMatchObject([{ title: 'Water plants' }]);
});

test('one late completion leaves one open task, due tomorrow', () => {
  completeTask(runtime, 'daily');
  expect(getOpenTasks()).toMatchObject([{ dueDate: '2027-01-08' }]);
});

test('the next occurrence carries the reminder and the unticked steps', () => {
  completeTask(runtime, 'daily');
  expect(getOpenTasks()).toMatchObject([
    { reminderAt: '2027-01-08T09:00', steps: [{ done: false }] },
  ]);
});

test('after a completion is undone, only the original is open', () => {
  const undo = completeTask(runtime, 'daily');
  undo();
  expect(getOpenTasks()).toMatchObject([{ id: 'daily' }]);
});

test('an edit between two completions reaches the next occurrence', () => {
  completeTask(runtime, 'daily');
  reopenTask(runtime, 'daily');
  updateTask(runtime, 'daily', { title: 'Water ferns' });
  completeTask(runtime, 'daily');
  expect(getOpenTasks()).toMatchObject([{ title: 'Water ferns', dueDate: '2027-01-08' }]);
});

test('a second completion keeps the edits of the next occurrence', () => {
  completeTask(runtime, 'daily');
  runtime.services.device.now += 1000;
  updateTask(runtime, getOpenTasks()[0].id, { notes: 'Use rainwater' });
  reopenTask(runtime, 'daily');
  completeTask(runtime, 'daily');
  expect(getOpenTasks()).toMatchObject([{ notes: 'Use rainwater' }]);
});

test('deleting a reopened occurrence does not reveal the next one', () => {
  completeTask(runtime, 'daily');
  reopenTask(runtime, 'daily');
  deleteTask(runtime, 'daily');
  expect(getOpenTasks()).toEqual([]);
});

test('a stopped series ends with its last completion', () => {
  completeTask(runtime, 'daily');
  reopenTask(runtime, 'daily');
  updateTask(runtime, 'daily', { repeat: null });
  completeTask(runtime, 'daily');
  expect(getOpenTasks()).toEqual([]);
});

test('Undo of a move keeps an edit made in between', () => {
  const undo = moveTasksToDay(runtime, ['daily'], '2027-01-09');
  updateTask(runtime, 'daily', { title: 'Water ferns' });
  undo();
  expect(findTask(runtime, 'daily')).toMatchObject({
    title: 'Water ferns',
    dueDate: '2027-01-04',
    moveCount: 0,
  });
});

test('a completed successor stays completed even if its updatedAt equals its createdAt', () => {
  completeTask(runtime, 'daily');
  completeTask(runtime, 'daily_1');
  reopenTask(runtime, 'daily');
  completeTask(runtime, 'daily');
  expect(findTask(runtime, 'daily_1').status).toBe('done');
});
