import { expect, test } from 'vitest';
import { sortByNearestDueDate } from './nearestTasks';

const TODAY = '2027-01-07';

function sortIds(dueDatesById) {
  const tasks = Object.entries(dueDatesById).map(([id, dueDate]) => ({ id, dueDate }));
  return sortByNearestDueDate(tasks, TODAY).map((task) => task.id);
}

test('tasks are sorted by distance from today in either direction', () => {
  expect(sortIds({ lastYear: '2026-03-01', tomorrow: '2027-01-08', today: TODAY })).toEqual([
    'today',
    'tomorrow',
    'lastYear',
  ]);
});

test('undated tasks come last, in their own order', () => {
  expect(sortIds({ first: null, second: null, dated: '2030-01-01' })).toEqual([
    'dated',
    'first',
    'second',
  ]);
});
