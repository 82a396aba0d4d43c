import { MAX_SHARED_TASK_COUNT } from '@dayfern/core/ports/companion';
import { createCompanionRuntime } from '@dayfern/test/support/companionRuntime';
import { beforeEach, expect, test } from 'vitest';
import { selectTodayTasks } from '../records/selectors';
import { addTasks, completeTask, deleteTask } from '../tasks/taskActions';
import { applySuggestedOrder, fetchOrderSuggestion } from './orderActions';

const TODAY = '2027-01-07';

let runtime;

function addTodayTasks(ids) {
  addTasks(
    runtime,
    ids.map((id) => ({ id, title: id, source: 'typed', dueDate: TODAY })),
  );
}

function listTodayIds() {
  return selectTodayTasks(runtime.records.state.getState(), TODAY).map((task) => task.id);
}

async function fetchReversedIds() {
  return (await fetchOrderSuggestion(runtime, new AbortController().signal)).taskIds;
}

beforeEach(async () => {
  const companion = await createCompanionRuntime();
  companion.getReply.mockImplementation(({ tasks }) => ({
    taskIds: tasks.map((task) => task.id).reverse(),
    reason: 'Reversed.',
  }));
  runtime = companion.runtime;
  addTodayTasks(['a', 'b', 'c']);
});

test('a suggestion alone changes nothing', async () => {
  await fetchReversedIds();
  expect(listTodayIds()).toEqual(['a', 'b', 'c']);
});

test('Undo restores the previous order', async () => {
  const undo = applySuggestedOrder(runtime, await fetchReversedIds());
  expect(listTodayIds()).toEqual(['c', 'b', 'a']);
  undo();
  expect(listTodayIds()).toEqual(['a', 'b', 'c']);
});

test.each([
  ['added', () => addTodayTasks(['d']), ['c', 'b', 'a', 'd']],
  ['completed', () => completeTask(runtime, 'a'), ['c', 'b']],
  ['deleted', () => deleteTask(runtime, 'b'), ['c', 'a']],
])(
  'the order applies after a task was %s during the request',
  async (_name, changeTasks, expectedIds) => {
    const pendingIds = fetchReversedIds();
    changeTasks();
    applySuggestedOrder(runtime, await pendingIds);
    expect(listTodayIds()).toEqual(expectedIds);
  },
);

test('tasks beyond MAX_SHARED_TASK_COUNT keep their positions', async () => {
  addTodayTasks(Array.from({ length: MAX_SHARED_TASK_COUNT }, (_, index) => `task${index}`));
  const initialIds = listTodayIds();
  applySuggestedOrder(runtime, await fetchReversedIds());
  expect(listTodayIds()).toEqual([
    ...initialIds.slice(0, MAX_SHARED_TASK_COUNT).reverse(),
    ...initialIds.slice(MAX_SHARED_TASK_COUNT),
  ]);
});
