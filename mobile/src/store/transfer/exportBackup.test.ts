import { buildRecordBatch } from '@dayfern/core/domain/collections';
import { DAY_MS } from '@dayfern/core/domain/time';
import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';
import { getPropertyParameters } from '@dayfern/test/support/propertyRuns';
import { SAMPLE_RECORDS } from '@dayfern/test/support/sampleRecords';
import {
  createSyncDevice,
  startDevicePair,
  TEST_UID,
  waitUntilIdle,
} from '@dayfern/test/support/syncedDevice';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { exportToFile, importFile, listTaskTitles } from '@dayfern/test/support/transferRuntime';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { selectSettings } from '../records/selectors';
import {
  addTasks,
  completeTask,
  deleteTask,
  findTask,
  moveTasksToDay,
  updateTask,
} from '../tasks/taskActions';
import { undoImport } from './importActions';
import { loadSnapshot } from './recordSnapshot';

const TASK_ACTIONS = [
  completeTask,
  deleteTask,
  (runtime, id) => moveTasksToDay(runtime, [id], '2027-02-01'),
];

const historyArbitrary = fc.array(
  fc.record({
    title: fc.string({ unit: 'grapheme', minLength: 1 }),
    notes: fc.string({ unit: 'binary' }),
    dueDate: fc.constantFrom('2020-02-29', '2027-01-07'),
    repeat: fc.constantFrom(null, createRepeat({ unit: 'month' }, '2027-01-31')),
    steps: fc.constantFrom([], SAMPLE_RECORDS.tasks.steps),
    actions: fc.array(fc.constantFrom(...TASK_ACTIONS), { maxLength: 3 }),
    elapsedDays: fc.nat(40),
  }),
);

/** Holds a record of every collection, and the open task "milk". */
async function createFilledRuntime() {
  const runtime = await createTestRuntime();
  runtime.records.save(buildRecordBatch((name) => [SAMPLE_RECORDS[name]]));
  addTasks(runtime, [{ id: 'milk', title: 'Buy milk', source: 'typed' }]);
  return runtime;
}

/** The runtime is restarted at the end, so its archived tasks are not loaded. */
async function replayHistory(history) {
  const runtime = await createFilledRuntime();
  for (const { actions, elapsedDays, ...input } of history) {
    const [{ id }] = addTasks(runtime, [{ ...input, source: 'typed' }]);
    for (const runAction of actions) runAction(runtime, id);
    runtime.services.device.now += elapsedDays * DAY_MS;
  }
  await runtime.records.archiveTasks();
  await runtime.database.flush();
  return createTestRuntime(runtime.services);
}

async function readRecords(runtime, ignoredFields = {}) {
  const snapshot = await loadSnapshot(runtime);
  return buildRecordBatch((name) =>
    [...snapshot[name].values()]
      .filter((record) => !record.purged)
      .map((record) => ({ ...record, dirty: null, ...ignoredFields }))
      .sort((first, second) => first.id.localeCompare(second.id)),
  );
}

function readContent(runtime) {
  return readRecords(runtime, { version: null, updatedAt: null, stamps: null });
}

function assertForHistories(checkBackup) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const source = await replayHistory(history);
    await checkBackup(source, await exportToFile(source));
  });
  return fc.assert(property, getPropertyParameters(30));
}

test('export then import on the same device changes nothing', () =>
  assertForHistories(async (source, file) => {
    const stateBefore = source.records.state.getState();
    await importFile(source, file);
    expect(source.records.state.getState()).toBe(stateBefore);
  }));

test('export then import on an empty device gives the same records', () =>
  assertForHistories(async (source, file) => {
    const target = await createTestRuntime();
    await importFile(target, file);
    expect(await readRecords(target)).toEqual(await readRecords(source));
  }));

test('an edit made after the export survives the import', async () => {
  const runtime = await createFilledRuntime();
  const file = await exportToFile(runtime);
  updateTask(runtime, 'milk', { title: 'Buy oat milk' });
  await importFile(runtime, file);
  expect(findTask(runtime, 'milk').title).toBe('Buy oat milk');
});

test('Undo reverts the fields that a newer backup changed', async () => {
  const [source, target] = [await createFilledRuntime(), await createFilledRuntime()];
  updateTask(source, 'milk', { notes: 'Two litres' });
  updateTask(target, 'milk', { title: 'Buy oat milk' });
  const appliedImport = await importFile(target, await exportToFile(source));
  expect(findTask(target, 'milk')).toMatchObject({ title: 'Buy oat milk', notes: 'Two litres' });

  await undoImport(target, appliedImport);
  expect(findTask(target, 'milk')).toMatchObject({ title: 'Buy oat milk', notes: '' });
});

test('Undo restores the default settings', async () => {
  const target = await createTestRuntime();
  await undoImport(
    target,
    await importFile(target, await exportToFile(await createFilledRuntime())),
  );
  expect(selectSettings(target.records.state.getState()).tone).toBe('gentle');
});

test('a guest can import a backup again after Undo', async () => {
  const [source, target] = [await createFilledRuntime(), await createTestRuntime()];
  const file = await exportToFile(source);
  await undoImport(target, await importFile(target, file));
  await importFile(target, file);
  expect(await readContent(target)).toEqual(await readContent(source));
});

test('a backup imported again after a synced Undo reaches the other device', async () => {
  const source = await createFilledRuntime();
  const { deviceA, deviceB } = await startDevicePair(findTask(source, 'milk'));
  const file = await exportToFile(source);
  const appliedImport = await importFile(deviceA.runtime, file);
  await waitUntilIdle();
  await undoImport(deviceA.runtime, appliedImport);
  await waitUntilIdle();
  await importFile(deviceA.runtime, file);
  await waitUntilIdle();
  expect(await readContent(deviceB.runtime)).toEqual(await readContent(source));
});

test("a guest's Undo deletes nothing from the account that it later joins", async () => {
  const { server, deviceA } = await startDevicePair();
  const guest = await createSyncDevice(server.createRemote());
  await undoImport(
    guest.runtime,
    await importFile(guest.runtime, await exportToFile(deviceA.runtime)),
  );

  await guest.engine.prepareMerge(TEST_UID);
  guest.engine.start(TEST_UID);
  await waitUntilIdle();
  expect(listTaskTitles(deviceA.runtime)).toEqual(['Buy milk']);
  expect(listTaskTitles(guest.runtime)).toEqual(['Buy milk']);
});

test('an export that is overtaken by an erase shares no file', async () => {
  const runtime = await createTestRuntime();
  vi.spyOn(runtime.records, 'loadHistory').mockImplementation(() => runtime.database.eraseAll());
  expect(await exportToFile(runtime)).toBeUndefined();
});
