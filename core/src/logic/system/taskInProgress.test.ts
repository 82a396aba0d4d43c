import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { findTaskInProgress } from './taskInProgress';

test.each([
  ['before its time', ['09:00'], '2027-01-07T08:59', undefined],
  ['at its time', ['09:00'], '2027-01-07T09:00', '09:00'],
  ['an hour after its time', ['09:00'], '2027-01-07T10:00', undefined],
  ['at its time on the next day', ['09:00'], '2027-01-08T09:00', undefined],
  ['across midnight', ['23:30'], '2027-01-08T00:15', '23:30'],
  ['among overlapping tasks', ['09:00', '09:30', '09:15'], '2027-01-07T09:45', '09:30'],
  ['without a time', [null], '2027-01-07T00:00', undefined],
])('the task in progress %s', (_description, dueTimes, now, expectedDueTime) => {
  const tasks = dueTimes.map((dueTime, index) =>
    createTask(
      { id: String(index), title: 'Task', source: 'typed', dueDate: '2027-01-07', dueTime },
      0,
    ),
  );
  expect(findTaskInProgress(tasks, new Date(now).getTime())?.task.dueTime).toBe(expectedDueTime);
});
