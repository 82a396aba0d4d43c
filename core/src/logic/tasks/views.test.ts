import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { listWeekDays, shiftDay } from '../days';
import {
  findTaskList,
  isInInbox,
  listLaterTasks,
  listOpenTasks,
  listTasksForDay,
  updateOpenTasks,
} from './views';

const TODAY = '2027-01-07';
const lists = new Map([
  ['active', { deleted: false }],
  ['deleted', { deleted: true }],
]);

function buildTask(fields) {
  return createTask({ id: 'a', title: 'Task', source: 'typed', ...fields }, 0);
}

test('updating the open tasks equals listing them again', () => {
  const tasksArbitrary = fc.uniqueArray(
    fc.record({
      id: fc.constantFrom(...'abcdefgh'),
      order: fc.nat(3),
      status: fc.constantFrom('open', 'done', 'deleted'),
    }),
    { selector: (task) => task.id },
  );
  fc.assert(
    fc.property(tasksArbitrary, tasksArbitrary, (tasks, changedTasks) => {
      const tasksById = new Map([...tasks, ...changedTasks].map((task) => [task.id, task]));
      expect(updateOpenTasks(listOpenTasks(tasks), changedTasks)).toEqual(
        listOpenTasks(tasksById.values()),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a dated task of a deleted list is in the Inbox', () => {
  expect(isInInbox(buildTask({ listId: 'deleted', dueDate: TODAY }), lists)).toBe(true);
});

test('an overdue task is only in the column of today', () => {
  const tasks = [buildTask({ dueDate: '2027-01-01' })];
  expect(listWeekDays(TODAY).map((day) => listTasksForDay(tasks, day, TODAY).length)).toEqual([
    1, 0, 0, 0, 0, 0, 0,
  ]);
});

test('every open task is on some screen', () => {
  const dueDateArbitrary = fc.option(
    fc.integer({ min: -10, max: 10 }).map((offset) => shiftDay(TODAY, offset)),
  );
  fc.assert(
    fc.property(
      dueDateArbitrary,
      fc.constantFrom(null, 'active', 'deleted', 'unknown'),
      (dueDate, listId) => {
        const task = buildTask({ dueDate, listId });
        expect([
          isInInbox(task, lists),
          findTaskList(task, lists) !== undefined,
          listLaterTasks([task], TODAY).length > 0,
          listWeekDays(TODAY).some((day) => listTasksForDay([task], day, TODAY).length > 0),
        ]).toContain(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
