import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { MAX_WIDGET_TASK_COUNT, planWidgetTimeline } from './widgetTimeline';

const TODAY = '2027-01-07';

function planTimeline(dueDates) {
  const tasks = dueDates.map((dueDate, index) =>
    createTask({ id: String(index), title: 'Task', source: 'typed', dueDate }, 0),
  );
  return planWidgetTimeline(tasks, TODAY, (task) => task.dueDate);
}

test('each entry starts at a local midnight', () => {
  const expectedStarts = [7, 8, 9, 10, 11, 12, 13, 14].map((day) =>
    new Date(2027, 0, day).getTime(),
  );
  expect(planTimeline([]).map((entry) => entry.startsAt)).toEqual(expectedStarts);
});

test('the first entry has the tasks of Today in their order', () => {
  const [entry] = planTimeline(['2027-01-05', null, '2027-01-08', TODAY]);
  expect(entry.tasks).toEqual(['2027-01-05', TODAY]);
});

test('a later entry lists its own tasks before those carried over', () => {
  const [, entry] = planTimeline([TODAY, '2027-01-08']);
  expect(entry.tasks).toEqual(['2027-01-08', TODAY]);
});

test('a long day is truncated and flagged', () => {
  const [entry] = planTimeline(Array(MAX_WIDGET_TASK_COUNT + 1).fill(TODAY));
  expect(entry).toMatchObject({ tasks: { length: MAX_WIDGET_TASK_COUNT }, hasMoreTasks: true });
});
