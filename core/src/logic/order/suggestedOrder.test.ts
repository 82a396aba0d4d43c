import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { compareByOrder } from '../ordering';
import { permuteOrderValues, previewSuggestedOrder } from './suggestedOrder';

const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

function buildSortedTasks(orders) {
  return orders
    .map((order, index) => createTask({ id: IDS[index], title: 'Task', source: 'typed', order }, 0))
    .sort(compareByOrder);
}

function previewIds(tasks, suggestedIds) {
  return previewSuggestedOrder(tasks, suggestedIds).map((row) => row.task.id);
}

const tasks = buildSortedTasks([10, 20, 35, 90]);

test('the preview gives the distance that each task moves', () => {
  const rows = previewSuggestedOrder(tasks, ['c', 'a', 'b', 'd']);
  expect(rows.map((row) => row.indexChange)).toEqual([-2, 1, 1, 0]);
});

test('tasks left out keep their relative order at the end', () => {
  expect(previewIds(tasks, ['d', 'b'])).toEqual(['d', 'b', 'a', 'c']);
});

test('an id that matches no task is ignored', () => {
  expect(previewIds(tasks, ['missing', 'b'])).toEqual(['b', 'a', 'c', 'd']);
});

test('a swap exchanges two order values and changes nothing else', () => {
  expect(permuteOrderValues(tasks, ['a', 'c', 'b', 'd'])).toEqual([
    { ...tasks[2], order: 20 },
    { ...tasks[1], order: 35 },
  ]);
});

test('the applied order equals the preview, even with equal order values', () => {
  const orders = fc.array(fc.integer({ min: -2, max: 4 }), { maxLength: IDS.length });
  fc.assert(
    fc.property(orders, fc.shuffledSubarray(IDS), (orderValues, suggestedIds) => {
      const sortedTasks = buildSortedTasks(orderValues);
      const changedTasks = permuteOrderValues(sortedTasks, suggestedIds);
      const tasksById = new Map([...sortedTasks, ...changedTasks].map((task) => [task.id, task]));
      const appliedIds = [...tasksById.values()].sort(compareByOrder).map((task) => task.id);
      expect(appliedIds).toEqual(previewIds(sortedTasks, suggestedIds));
    }),
    { seed: 1, numRuns: 500 },
  );
});
