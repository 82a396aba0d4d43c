import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { changeDueTime, rescheduleTask } from './rescheduleTask';

const task = createTask(
  {
    id: 'a',
    title: 'Bins',
    source: 'typed',
    dueDate: '2027-01-07',
    dueTime: '19:00',
    reminderAt: '2027-01-07T18:50',
  },
  0,
);

test('a moved task keeps its time and takes its reminder along', () => {
  expect(rescheduleTask(task, '2027-01-08', 5)).toMatchObject({
    dueDate: '2027-01-08',
    dueTime: '19:00',
    reminderAt: '2027-01-08T18:50',
  });
});

test('a move records the day that the task left', () => {
  expect(rescheduleTask(task, '2027-01-08', 5)).toMatchObject({
    movedFrom: '2027-01-07',
    movedAt: 5,
    moveCount: 1,
  });
});

test('giving an undated task a day is not a move', () => {
  expect(rescheduleTask({ ...task, dueDate: null }, '2027-01-08', 5).moveCount).toBe(0);
});

test('a new time keeps the lead time of the reminder', () => {
  expect(changeDueTime(task, '08:00', '2027-01-07').reminderAt).toBe('2027-01-07T07:50');
});

test('a time on an undated task makes it due today', () => {
  expect(
    changeDueTime({ ...task, dueDate: null, dueTime: null }, '08:00', '2027-01-09').dueDate,
  ).toBe('2027-01-09');
});
