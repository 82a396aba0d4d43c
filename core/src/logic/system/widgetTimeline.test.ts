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

test('the next entry keeps the open tasks of earlier days', () => {
  const [, entry] = planTimeline([TODAY, '2027-01-08', '2027-01-09']);
  expect(entry.tasks).toEqual([TODAY, '2027-01-08']);
});

test('the final entry is flagged if a task is due after the week', () => {
  expect(planTimeline(['2027-03-01']).at(-1)).toMatchObject({ tasks: [], hasMoreTasks: true });
});

test('a long day is truncated and flagged', () => {
  const [entry] = planTimeline(Array(MAX_WIDGET_TASK_COUNT + 1).fill(TODAY));
  expect(entry).toMatchObject({ tasks: { length: MAX_WIDGET_TASK_COUNT }, hasMoreTasks: true });
});
