import { createMemoryStorage } from '@dayfern/test/support/testRuntime';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createLocalDatabase, NewerFormatError } from './localDatabase';
import { createPersistedValue } from './persistedValue';

const STORAGE_FULL = new Error('database or disk is full');

function setUpDatabase(storedValues = {}) {
  const storage = createMemoryStorage(new Map(Object.entries(storedValues)));
  return { storage, setItem: vi.spyOn(storage, 'setItem'), database: createLocalDatabase(storage) };
}

function listWrittenValues(setItem) {
  return setItem.mock.calls.map(([, text]) => JSON.parse(text).value);
}

function readAfterRestart(storage, keys) {
  return createLocalDatabase(storage).readValues(keys);
}

afterEach(() => vi.useRealTimers());

describe('the write queue', () => {
  test('starts a write synchronously', () => {
    const { database, setItem } = setUpDatabase();
    database.writeValue('first', 1);

    expect(listWrittenValues(setItem)).toEqual([1]);
  });

  test('coalesces consecutive waiting writes of one key', async () => {
    const { database, setItem } = setUpDatabase();
    for (const value of [1, 2, 3, 4]) database.writeValue('first', value);
    await database.flush();

    expect(listWrittenValues(setItem)).toEqual([1, 4]);
  });

  test('never stores a value before one that was queued earlier', async () => {
    const { database, setItem } = setUpDatabase();
    ['records', 'cursor', 'records', 'cursor'].forEach((key, index) =>
      database.writeValue(key, index),
    );
    await database.flush();

    expect(listWrittenValues(setItem)).toEqual([0, 1, 2, 3]);
  });

  test('serves reads from waiting writes and removals', async () => {
    const { database, setItem } = setUpDatabase({ 'dayfern/second': '{"format":1,"value":2}' });
    setItem.mockReturnValue(new Promise(() => {}));
    database.writeValue('first', 1);
    database.removeValues(['second']);

    expect(await database.readValues(['first', 'second'])).toEqual([1, undefined]);
  });

  test('reports a failed write', async () => {
    const { database, setItem } = setUpDatabase();
    setItem.mockRejectedValueOnce(STORAGE_FULL);
    database.writeValue('first', 1);

    await expect(database.flush()).rejects.toBe(STORAGE_FULL);
    expect(database.health.getState().hasFailedWrite).toBe(true);
  });

  test('retries a failed write by itself', async () => {
    vi.useFakeTimers();
    const { database, storage, setItem } = setUpDatabase();
    setItem.mockRejectedValueOnce(STORAGE_FULL).mockRejectedValueOnce(STORAGE_FULL);
    database.writeValue('first', 1);
    database.writeValue('second', 2);
    await vi.runAllTimersAsync();

    expect(await readAfterRestart(storage, ['first', 'second'])).toEqual([1, 2]);
    expect(database.health.getState().hasFailedWrite).toBe(false);
  });
});

describe('an unreadable value', () => {
  test('is moved aside when it is damaged', async () => {
    const damagedText = '{"format":1,"value":{"half';
    const { database, storage } = setUpDatabase({ 'dayfern/first': damagedText });

    expect(await database.readValues(['first'])).toEqual([undefined]);
    await database.flush();
    expect([...storage.values]).toEqual([
      [expect.stringContaining('dayfern/damaged/first/'), expect.stringContaining(damagedText)],
    ]);
  });

  test('is never overwritten when its format is newer', async () => {
    const { database, setItem } = setUpDatabase({ 'dayfern/first': '{"format":2,"data":1}' });
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const update = createPersistedValue(database, 'first', 0).update(() => 5);

    await expect(update).rejects.toThrow(NewerFormatError);
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('eraseAll', () => {
  test('leaves only the kept keys and the keys of other libraries', async () => {
    const { database, storage } = setUpDatabase({ 'dayfern/old': '', 'library/token': '' });
    database.writeValue('erased', 1);
    database.writeValue('kept', 2);
    await database.eraseAll(['kept']);

    expect([...storage.values.keys()]).toEqual(['library/token', 'dayfern/kept']);
  });

  test('resets each PersistedValue that is not kept', async () => {
    const { database } = setUpDatabase();
    const values = ['erased', 'kept'].map((key) => createPersistedValue(database, key, 'initial'));
    for (const value of values) await value.update(() => 'changed');
    await database.eraseAll(['kept']);

    expect(values.map(({ state }) => state.getState().value)).toEqual(['initial', 'changed']);
  });

  test('works while storage is full', async () => {
    const { database, storage, setItem } = setUpDatabase({ 'dayfern/old': '' });
    setItem.mockRejectedValue(STORAGE_FULL);
    database.writeValue('first', 1);
    await expect(database.flush()).rejects.toBe(STORAGE_FULL);
    await database.eraseAll();

    expect(storage.values.size).toBe(0);
  });
});
