import { createReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { beforeEach, expect, test } from 'vitest';
import { addTasks, completeTask, deleteTask, moveTasksToDay } from '../tasks/taskActions';
import { saveEditedNote } from './reviewNotes';
import { selectOfferedPeriod } from './reviewOffers';

const PERIOD = createReviewPeriod('evening', '2027-01-07');

let runtime;

const getOffer = () => selectOfferedPeriod(runtime.records.state.getState(), [PERIOD]);

beforeEach(async () => {
  runtime = await createTestRuntime();
  addTasks(runtime, [{ id: 'task1', title: 'Task', source: 'typed', dueDate: PERIOD.periodStart }]);
});

test('a day with an open task is offered', () => {
  expect(getOffer()).toBe(PERIOD);
});

test('a day with only a completed task is offered', () => {
  completeTask(runtime, 'task1');
  expect(getOffer()).toBe(PERIOD);
});

test('a day with only a moved task is offered', () => {
  moveTasksToDay(runtime, ['task1'], '2027-01-09');
  expect(getOffer()).toBe(PERIOD);
});

test('a day without tasks is not offered', () => {
  deleteTask(runtime, 'task1');
  expect(getOffer()).toBeUndefined();
});

test('a review that has a note is not offered', () => {
  saveEditedNote(runtime, PERIOD, 'Note');
  expect(getOffer()).toBeUndefined();
});
