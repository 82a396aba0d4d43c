import { DAY_MS } from '@dayfern/core/domain/time';
import { createTasks, readAllTasks } from '@dayfern/test/support/syncedDevice';
import {
  createStartUpRuntime,
  createTestRuntime,
  TEST_NOW,
} from '@dayfern/test/support/testRuntime';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { completeTask, findTask } from '../tasks/taskActions';

const TASK_COUNT = 300;

async function storeTasks(fields = {}) {
  const { records, database, services } = await createTestRuntime();
  records.save({ tasks: createTasks(TASK_COUNT, () => fields) });
  await records.archiveTasks();
  await database.flush();
  return services.storage;
}

/** Edits the stored value that holds "task-7", and returns its new text. */
function editStoredValue({ values }, editText) {
  const [key, text] = [...values].find(([, value]) => value.includes('"task-7"'));
  values.set(key, editText(text));
  return values.get(key);
}

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each([
  ['malformed JSON', (text) => text.replace('"Task 7"', '"Task 7')],
  ['a field of the wrong type', (text) => text.replace('"Task 7"', '7')],
])('a bucket with %s in one row', (_description, damageText) => {
  test('keeps every other task and reports the damage', async () => {
    const storage = await storeTasks();
    editStoredValue(storage, damageText);
    const runtime = await createTestRuntime({ storage });

    expect(await readAllTasks(runtime)).toHaveLength(TASK_COUNT - 1);
    expect(runtime.database.health.getState().hasDamagedValue).toBe(true);
  });

  test('is copied aside and not reported again', async () => {
    const storage = await storeTasks();
    const damagedText = editStoredValue(storage, damageText);
    await (await createTestRuntime({ storage })).database.flush();
    const runtime = await createTestRuntime({ storage });

    expect([...storage.values]).toContainEqual([
      expect.stringContaining('/damaged/'),
      expect.stringContaining(damagedText),
    ]);
    expect(runtime.database.health.getState().hasDamagedValue).toBe(false);
  });
});

test('a truncated bucket keeps the rows before the cut', async () => {
  const storage = await storeTasks();
  editStoredValue(storage, (text) =>
    text.slice(0, text.indexOf('\n', text.indexOf('"task-7"')) + 2),
  );

  expect(findTask(await createTestRuntime({ storage }), 'task-7').title).toBe('Task 7');
});

describe('after a failed read at start-up', () => {
  async function startWithFailedRead() {
    const storage = await storeTasks();
    const multiGet = vi.spyOn(storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
    const { records } = await createStartUpRuntime({ storage });
    multiGet.mockRestore();
    return records;
  }

  test('nothing can be saved', async () => {
    const records = await startWithFailedRead();

    expect(() => records.save({ tasks: createTasks(1) })).toThrow('loadStatus is "readFailed"');
  });

  test('a retry loads every task', async () => {
    const records = await startWithFailedRead();
    await records.load();

    expect(records.state.getState().tasks.size).toBe(TASK_COUNT);
  });
});

test('archiving does not overwrite a history bucket that it failed to read', async () => {
  const storage = await storeTasks({ completedAt: TEST_NOW - 90 * DAY_MS });
  const runtime = await createTestRuntime({ storage });
  runtime.records.save({
    tasks: createTasks(50, (index) => ({ id: `new-${index}`, completedAt: 0 })),
  });
  vi.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));

  await expect(runtime.records.archiveTasks()).rejects.toThrow('I/O error');
  await runtime.database.flush();
  expect(await readAllTasks(await createTestRuntime({ storage }))).toHaveLength(TASK_COUNT + 50);
});

test('a bucket of a newer format stops the load and leaves storage untouched', async () => {
  const storage = await storeTasks();
  editStoredValue(storage, (text) => text.replace('"format":1', '"format":2'));
  const valuesBefore = new Map(storage.values);
  const { records, database } = await createTestRuntime({ storage });
  await database.flush();

  expect(records.state.getState().loadStatus).toBe('newerFormat');
  expect(storage.values).toEqual(valuesBefore);
});

test('an edit made while storage is full is stored once there is space', async () => {
  const storage = await storeTasks();
  const runtime = await createTestRuntime({ storage });
  const setItem = vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  completeTask(runtime, 'task-7');
  await expect(runtime.database.flush()).rejects.toThrow('Storage is full');

  setItem.mockRestore();
  await runtime.database.flush();

  expect(findTask(await createTestRuntime({ storage }), 'task-7').status).toBe('done');
});
