import { expect, test } from 'vitest';
import { createTask, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../domain/task';
import { MAX_SHARED_TASK_COUNT } from '../ports/companion';
import { resolveSharedIds, toSharedTask, toSharedTasks } from './sharedTasks';

function buildTasks(taskCount, fields) {
  return Array.from({ length: taskCount }, (_, index) =>
    createTask({ id: `task${index}`, title: 'Pay rent', source: 'typed', ...fields }, 0),
  );
}

test('only the title, notes and dates are shared, under a throwaway id', () => {
  const tasks = buildTasks(1, {
    notes: 'By card',
    dueDate: '2027-01-07',
    priority: 'high',
    listId: 'home',
  });
  expect(toSharedTasks(tasks)).toEqual([
    { id: '1', title: 'Pay rent', notes: 'By card', dueDate: '2027-01-07', dueTime: null },
  ]);
});

test('a list is cut to MAX_SHARED_TASK_COUNT', () => {
  expect(toSharedTasks(buildTasks(MAX_SHARED_TASK_COUNT + 1))).toHaveLength(MAX_SHARED_TASK_COUNT);
});

test('the notes of a listed task are shortened', () => {
  expect(toSharedTasks(buildTasks(1, { notes: 'a'.repeat(500) }))[0].notes).toHaveLength(200);
});

test('the text of a single task is cut only at its limits', () => {
  const [task] = buildTasks(1, { title: 'a'.repeat(5000), notes: 'a'.repeat(5000) });
  const { title, notes } = toSharedTask(task);
  expect([title.length, notes.length]).toEqual([MAX_TITLE_LENGTH, MAX_NOTES_LENGTH]);
});

test('unknown and repeated ids in a reply are dropped', () => {
  expect(resolveSharedIds(buildTasks(3), ['3', '9', '3', 'task1', '0', '1'])).toEqual([
    'task2',
    'task0',
  ]);
});

test('a reply cannot name a task that was not sent', () => {
  const taskCount = MAX_SHARED_TASK_COUNT + 1;
  expect(resolveSharedIds(buildTasks(taskCount), [String(taskCount)])).toEqual([]);
});
