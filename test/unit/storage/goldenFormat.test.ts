import { getSyncCheckpoint } from '@dayfern/mobile/src/store/sync/syncCheckpoint';
import { getSyncEngine } from '@dayfern/mobile/src/store/sync/syncEngine';
import { expect, test } from 'vitest';
import { SAMPLE_RECORDS } from '../../support/sampleRecords';
import { readAllTasks } from '../../support/syncedDevice';
import { createMemoryStorage, createTestRuntime } from '../../support/testRuntime';
// Format 1 without its padding. Every later release must open it, so never regenerate it.
import storedValues from './localFormat1.json';

function openGoldenCopy() {
  return createTestRuntime({ storage: createMemoryStorage(new Map(Object.entries(storedValues))) });
}

test.each(Object.entries(SAMPLE_RECORDS))(
  'format 1 keeps every field of %s',
  async (name, record) => {
    const { records } = await openGoldenCopy();

    expect(records.state.getState()[name].get(record.id)).toEqual(record);
  },
);

test('format 1 keeps archived tasks, with defaults for the omitted fields', async () => {
  const { records } = await openGoldenCopy();
  await records.loadHistory();

  expect(Object.fromEntries(records.state.getState().historyTasks)).toMatchObject({
    milk: {
      title: 'Buy milk',
      status: 'done',
      notes: '',
      priority: 'none',
      source: 'typed',
      steps: [],
    },
    purged: { status: 'deleted', purged: true },
  });
});

test('format 1 keeps the sync position and the unsynced archived task', async () => {
  const runtime = await openGoldenCopy();

  expect(await getSyncCheckpoint(runtime).read()).toMatchObject({
    uid: 'user-1',
    cursors: { tasks: 7 },
  });
  expect(await getSyncEngine(runtime).countUnsyncedRecords()).toBe(1);
});

test('each record of format 1 still hashes to the bucket that holds it', async () => {
  const runtime = await openGoldenCopy();
  runtime.records.commit({ tasks: await readAllTasks(runtime) });
  for (const [name, record] of Object.entries(SAMPLE_RECORDS))
    runtime.records.commit({ [name]: [record] });
  await runtime.database.flush();

  expect(await runtime.services.storage.getAllKeys()).toEqual(Object.keys(storedValues));
});
