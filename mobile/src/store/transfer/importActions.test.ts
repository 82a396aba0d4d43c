import { readImportFixture } from '@dayfern/test/support/importFiles';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import {
  createPickedFile,
  importFile,
  listTaskTitles,
} from '@dayfern/test/support/transferRuntime';
import { beforeEach, expect, test, vi } from 'vitest';
import { selectLists, selectOpenTasks } from '../records/selectors';
import { addList } from '../tasks/listActions';
import { addTasks, updateTask } from '../tasks/taskActions';
import { previewImport, undoImport } from './importActions';

const HOME_FILE = createPickedFile('Home.csv', readImportFixture('Home.csv'));
const TICKTICK_FILE = createPickedFile('TickTick.csv', readImportFixture('TickTick.csv'));
const LIST_FILE = createPickedFile('list.txt', 'Alpha\nBeta');

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function findOpenTask(title) {
  return selectOpenTasks(runtime.records.state.getState()).find((task) => task.title === title);
}

function getLists() {
  return selectLists(runtime.records.state.getState());
}

test('the preview counts the changes and saves nothing', async () => {
  const { summary } = await previewImport(runtime, TICKTICK_FILE);
  expect(summary).toMatchObject({
    changeCounts: { openTasks: 2, doneTasks: 1, steps: 3, lists: 1 },
    overdueTaskCount: 1,
  });
  expect(listTaskTitles(runtime)).toEqual([]);
});

test('a file over 100 MB is refused before it is read', async () => {
  const file = { name: 'huge.csv', byteCount: 100_000_001, readBytes: vi.fn() };
  await expect(previewImport(runtime, file)).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a past date moves into the notes', async () => {
  await importFile(runtime, HOME_FILE);
  expect(findOpenTask('Return the drill')).toMatchObject({
    dueDate: null,
    notes: 'Was planned for: 2026-03-14',
  });
});

test('keepsPastDates keeps a past date', async () => {
  await importFile(runtime, HOME_FILE, { keepsPastDates: true });
  expect(findOpenTask('Return the drill').dueDate).toBe('2026-03-14');
});

test('a past repeating task moves to its next occurrence', async () => {
  const text = 'TYPE,CONTENT,DATE\ntask,Bins,every Monday starting 2026-03-02';
  await importFile(runtime, createPickedFile('Home.csv', text));
  expect(findOpenTask('Bins')).toMatchObject({ dueDate: '2027-01-11', repeat: { unit: 'week' } });
});

test('a second import changes nothing, archived tasks included', async () => {
  await importFile(runtime, TICKTICK_FILE);
  await runtime.records.archiveTasks();
  await runtime.database.flush();
  const restarted = await createTestRuntime(runtime.services);
  expect(listTaskTitles(restarted)).not.toContain('Renew the railcard');

  const { records } = await importFile(restarted, TICKTICK_FILE);
  expect(records).toMatchObject({ tasks: [], lists: [] });
});

test('tasks join an existing list of the same name', async () => {
  const list = addList(runtime, { name: 'home', color: 'blue' });
  await importFile(runtime, HOME_FILE);
  expect(getLists()).toHaveLength(1);
  expect(findOpenTask('Paint the hall').listId).toBe(list.id);
});

test('Undo removes only what the import added', async () => {
  addTasks(runtime, [{ title: 'Existing', source: 'typed' }]);
  await undoImport(runtime, await importFile(runtime, HOME_FILE));
  expect(listTaskTitles(runtime)).toEqual(['Existing']);
  expect(getLists()).toEqual([]);
});

test('Undo keeps a task that was edited after the import', async () => {
  const appliedImport = await importFile(runtime, LIST_FILE);
  updateTask(runtime, findOpenTask('Beta').id, { notes: 'Edited' });
  await undoImport(runtime, appliedImport);
  expect(listTaskTitles(runtime)).toEqual(['Beta']);
});

test('importing again after Undo restores the tasks and their list', async () => {
  await undoImport(runtime, await importFile(runtime, HOME_FILE));
  await importFile(runtime, HOME_FILE);
  expect(listTaskTitles(runtime)).toHaveLength(5);
  expect(getLists()).toMatchObject([{ id: findOpenTask('Paint the hall').listId }]);
});

test('an import aborted while it is written leaves nothing behind', async () => {
  const controller = new AbortController();
  runtime.records.state.subscribe(({ tasks }) => tasks.size > 0 && controller.abort());
  await importFile(runtime, LIST_FILE, { signal: controller.signal });
  expect(listTaskTitles(runtime)).toEqual([]);
});

test('a failed write is reported, and the tasks stay in memory', async () => {
  vi.spyOn(runtime.services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  const { isStored } = await importFile(runtime, LIST_FILE);
  expect(isStored).toBe(false);
  expect(listTaskTitles(runtime)).toEqual(['Alpha', 'Beta']);
});
