import { createSyncRemote } from '@dayfern/mobile/src/adapters/firebase/syncRemote';
import { addTasks, findTask, updateTask } from '@dayfern/mobile/src/store/tasks/taskActions';
import { expect, test, vi } from 'vitest';
import {
  adminFirestore,
  connectAsBoundUser,
  createAccountDocument,
} from '../support/firestoreClients';
import { SAMPLE_RECORDS } from '../support/sampleRecords';
import { createSyncDevice, createTasks, readAllTasks } from '../support/syncedDevice';

function waitUntilPassing(assertion) {
  return vi.waitFor(assertion, { timeout: 90_000 });
}

async function startDevice(uid) {
  const firestore = connectAsBoundUser(uid);
  const device = await createSyncDevice(createSyncRemote(() => firestore));
  device.engine.start(uid);
  return { ...device, firestore };
}

function waitUntilSynced({ engine }, unsyncedCount = 0) {
  return waitUntilPassing(async () => {
    expect(await engine.countUnsyncedRecords()).toBe(unsyncedCount);
    expect(engine.state.getState()).toMatchObject({
      status: 'synced',
      rejectedCount: unsyncedCount,
    });
  });
}

function waitForStatus({ engine }, status) {
  return waitUntilPassing(() => expect(engine.state.getState().status).toBe(status));
}

function waitForTaskCount({ runtime }, taskCount) {
  return waitUntilPassing(() =>
    expect(runtime.records.state.getState().tasks.size).toBe(taskCount),
  );
}

async function readServerTasks(uid) {
  const snapshot = await adminFirestore.collection(`users/${uid}/tasks`).orderBy('seq').get();
  return snapshot.docs.map((document) => document.data());
}

test.each(Object.entries(SAMPLE_RECORDS))(
  'a record of %s reaches an open device whole',
  async (name, record) => {
    const uid = await createAccountDocument();
    const [deviceA, deviceB] = [await startDevice(uid), await startDevice(uid)];
    await waitUntilSynced(deviceB);

    deviceA.runtime.records.save({ [name]: [record] });

    const savedRecord = deviceA.runtime.records.state.getState()[name].get(record.id);
    await waitUntilPassing(() =>
      expect(deviceB.runtime.records.state.getState()[name].get(record.id)).toEqual({
        ...savedRecord,
        dirty: false,
      }),
    );
  },
);

test('a title of 199 letters and a family emoji syncs unchanged', async () => {
  const uid = await createAccountDocument();
  const [deviceA, deviceB] = [await startDevice(uid), await startDevice(uid)];
  const title = `${'a'.repeat(199)}👨‍👩‍👧‍👦`;

  addTasks(deviceA.runtime, [{ id: 'task', title, source: 'typed' }]);

  await waitUntilPassing(() => expect(findTask(deviceB.runtime, 'task')?.title).toBe(title));
});

test('a first sync of several batches and pages transfers every task', async () => {
  const uid = await createAccountDocument();
  const deviceA = await startDevice(uid);
  deviceA.runtime.records.save({ tasks: createTasks(260) });
  await waitUntilSynced(deviceA);

  const deviceB = await startDevice(uid);
  await waitUntilSynced(deviceB);

  expect(await readAllTasks(deviceB.runtime)).toEqual(await readAllTasks(deviceA.runtime));
});

test('three devices that push one task at once keep every edit', async () => {
  const uid = await createAccountDocument();
  const devices = [await startDevice(uid), await startDevice(uid), await startDevice(uid)];
  addTasks(devices[0].runtime, [{ id: 'task', title: 'Buy milk', source: 'typed' }]);
  for (const device of devices) await waitForTaskCount(device, 1);

  updateTask(devices[0].runtime, 'task', { title: 'Buy oat milk' });
  updateTask(devices[1].runtime, 'task', { notes: 'Two cartons' });
  updateTask(devices[2].runtime, 'task', { priority: 'high' });

  const expectedFields = {
    title: 'Buy oat milk',
    notes: 'Two cartons',
    priority: 'high',
    dirty: false,
  };
  for (const { runtime } of devices) {
    await waitUntilPassing(() => expect(findTask(runtime, 'task')).toMatchObject(expectedFields));
  }
});

test('a document that the rules deny does not block the rest of its batch', async () => {
  const uid = await createAccountDocument();
  await adminFirestore.doc(`users/${uid}/tasks/task-2`).set({ version: 99, seq: 0 });
  const device = await startDevice(uid);

  device.runtime.records.save({ tasks: createTasks(5) });

  await waitUntilSynced(device, 1);
  expect(findTask(device.runtime, 'task-2').dirty).toBe(true);
});

test('a deleted account is refused and keeps its local tasks', async () => {
  const uid = await createAccountDocument();
  const device = await startDevice(uid);
  await waitUntilSynced(device);

  await adminFirestore.doc(`users/${uid}`).delete();
  device.runtime.records.save({ tasks: createTasks(1) });

  await waitForStatus(device, 'refused');
  expect(await readAllTasks(device.runtime)).toHaveLength(1);
  expect(await readServerTasks(uid)).toEqual([]);
});

test('the listener reports a lost connection and pulls after it reconnects', async () => {
  const uid = await createAccountDocument();
  const [deviceA, deviceB] = [await startDevice(uid), await startDevice(uid)];
  await waitUntilSynced(deviceB);
  await deviceB.firestore.disableNetwork();
  await waitForStatus(deviceB, 'offline');
  deviceA.runtime.records.save({ tasks: createTasks(1) });
  await waitUntilSynced(deviceA);

  await deviceB.firestore.enableNetwork();

  await waitForTaskCount(deviceB, 1);
});

test('100 users sync at once with exact counters and no data across accounts', async () => {
  async function syncOneUser() {
    const uid = await createAccountDocument();
    const device = await startDevice(uid);
    // Every user has the same task ids, so a write to the wrong account would replace a task.
    device.runtime.records.save({ tasks: createTasks(3, () => ({ notes: uid })) });
    await waitUntilSynced(device);
    await device.engine.replaceFromAccount(uid);

    const counter = await adminFirestore.doc(`users/${uid}/sync/counter`).get();
    expect(counter.get('sequences.tasks')).toBe(3);
    expect(await readServerTasks(uid)).toMatchObject([1, 2, 3].map((seq) => ({ seq, notes: uid })));
    expect(await readAllTasks(device.runtime)).toMatchObject(Array(3).fill({ notes: uid }));
  }

  await Promise.all(Array.from({ length: 100 }, syncOneUser));
});
