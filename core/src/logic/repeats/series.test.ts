import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { rescheduleTask } from '../tasks/rescheduleTask';
import { createRepeat } from './createRepeat';
import { skipOccurrence } from './series';

function createRepeatingTask(options, dueDate) {
  return createTask(
    {
      id: 'a',
      title: 'Pay rent',
      source: 'typed',
      dueDate,
      repeat: createRepeat(options, dueDate),
    },
    0,
  );
}

test.each([
  [{ unit: 'month' }, '2027-01-31', '2027-02-02', '2027-02-28'],
  [{ unit: 'month' }, '2027-02-01', '2027-01-25', '2027-03-01'],
  [{ unit: 'month' }, '2027-01-01', '2027-01-25', '2027-02-01'],
  [{ unit: 'week' }, '2027-01-12', '2027-01-11', '2027-01-19'],
  [{ unit: 'week', interval: 2 }, '2027-01-10', '2027-01-11', '2027-01-24'],
])(
  '%j moved from %s to %s keeps its schedule and continues on %s',
  (options, scheduledDay, movedDay, expected) => {
    const movedTask = rescheduleTask(createRepeatingTask(options, scheduledDay), movedDay, 1);
    expect(skipOccurrence(movedTask, movedDay).dueDate).toBe(expected);
  },
);

test('skipping a future "after I finish it" occurrence moves it later', () => {
  const task = createRepeatingTask(
    { unit: 'day', interval: 3, afterCompletion: true },
    '2027-01-10',
  );
  expect(skipOccurrence(task, '2027-01-07').dueDate).toBe('2027-01-13');
});
