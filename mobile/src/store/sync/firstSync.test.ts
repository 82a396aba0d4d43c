import { DAY_MS } from '@dayfern/core/domain/time';
import { createMemorySyncServer } from '@dayfern/test/support/memorySyncServer';
import {
  createSyncDevice,
  createTasks,
  readAllTasks,
  setOnline,
  startDevicePair,
  startSyncDevice,
  TEST_UID,
  waitUntilIdle,
} from '@dayfern/test/support/syncedDevice';
import { TEST_NOW } from '@dayfern/test/support/testRuntime';
import { describe, expect, test, vi } from 'vitest';
import { addTasks } from '../tasks/taskActions';

const TASK_COUNT = 1000;

/** A guest with open tasks and archived ones. */
async function createGuest(server, taskCount) {
  const device = await createSyncDevice(server.createRemote());
  const getFields = (index) => ({ completedAt: index % 2 ? TEST_NOW - 90 * DAY_MS : null });
  device.runtime.records.save({ tasks: createTasks(taskCount, getFields) });
  await device.runtime.records.archiveTasks();
  return device;
}

async function createServerWithTasks() {
  const server = createMemorySyncServer();
  (await createGuest(server, TASK_COUNT)).engine.start(TEST_UID);
  await waitUntilIdle();
  return server;
}

/** Disconnects once, when half of TASK_COUNT documents have been read or written. */
function disconnectHalfway({ remote }) {
  const waitForNetwork = vi.spyOn(remote, 'waitForNetwork').mockImplementation(async () => {
    if (remote.readCount + remote.writeCount <= TASK_COUNT / 2) return;
    remote.setOnline(false);
    waitForNetwork.mockRestore();
  });
}

async function readTaskIds({ runtime }) {
  return (await readAllTasks(runtime)).map(({ id }) => id);
}

test('a first download reports its progress page by page', async () => {
  const { engine } = await createGuest(await createServerWithTasks(), 0);
  const completedCounts = new Set();
  engine.state.subscribe(
    ({ progress }) => progress && completedCounts.add(progress.completedCount),
  );
  engine.start(TEST_UID);
  await waitUntilIdle();

  expect([...completedCounts]).toEqual([250, 500, 750, 1000]);
  expect(engine.state.getState()).toMatchObject({ status: 'synced', progress: null });
});

test('a first download resumes from its stored pages after a kill', async () => {
  const server = await createServerWithTasks();
  const killed = await createGuest(server, 0);
  killed.remote.waitForNetwork = async () => killed.remote.readCount > 700 && new Promise(() => {});
  killed.engine.start(TEST_UID);
  await waitUntilIdle();

  const restarted = await startSyncDevice(server, killed.runtime.services);

  expect(await readTaskIds(restarted)).toHaveLength(TASK_COUNT);
  expect(restarted.remote.readCount).toBe(1 + TASK_COUNT / 2);
});

describe('a merge', () => {
  test('finishes after the network drops during the upload, and writes each task once', async () => {
    const { server, deviceA } = await startDevicePair();
    const guest = await createGuest(server, TASK_COUNT);
    disconnectHalfway(guest);
    await guest.engine.prepareMerge(TEST_UID);
    guest.engine.start(TEST_UID);
    await waitUntilIdle();
    expect(guest.engine.state.getState().status).toBe('offline');

    await setOnline([guest], true);

    expect(await readAllTasks(deviceA.runtime)).toEqual(await readAllTasks(guest.runtime));
    expect(server.getAccount(TEST_UID).counter.sequences.tasks).toBe(TASK_COUNT + 1);
  });

  test('finishes after the network drops during the download', async () => {
    const guest = await createGuest(await createServerWithTasks(), 0);
    disconnectHalfway(guest);
    guest.engine.start(TEST_UID);
    await waitUntilIdle();
    expect(guest.engine.state.getState().status).toBe('offline');

    await setOnline([guest], true);

    expect(await readTaskIds(guest)).toHaveLength(TASK_COUNT);
  });

  test('uploads tasks that were already synced to a previous account', async () => {
    const server = createMemorySyncServer();
    const { engine } = await createGuest(server, 2);
    engine.start('previous-user');
    await waitUntilIdle();

    await engine.prepareMerge(TEST_UID);
    engine.start(TEST_UID);
    await waitUntilIdle();

    expect(server.getAccount(TEST_UID).collections.tasks.size).toBe(2);
  });
});

describe('a replace', () => {
  test('discards the tasks of the device and uploads none of them', async () => {
    const { server } = await startDevicePair();
    const guest = await createGuest(server, 2);
    await guest.engine.replaceFromAccount(TEST_UID);
    const restarted = await startSyncDevice(server, guest.runtime.services);

    expect(await readTaskIds(restarted)).toEqual(['task']);
    expect(restarted.remote).toMatchObject({ readCount: 1, writeCount: 0 });
  });

  test('keeps the tasks of the device when the download fails', async () => {
    const guest = await createGuest(await createServerWithTasks(), 0);
    addTasks(guest.runtime, [{ id: 'local', title: 'Local', source: 'typed' }]);
    disconnectHalfway(guest);

    await expect(guest.engine.replaceFromAccount(TEST_UID)).rejects.toMatchObject({
      code: 'offline',
    });
    expect(await readTaskIds(guest)).toEqual(['local']);
  });
});

test('the tasks of one account never upload into another', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { engine, remote } = await createGuest(createMemorySyncServer(), 2);
  await engine.prepareMerge('previous-user');

  engine.start(TEST_UID);
  await waitUntilIdle();

  expect(engine.state.getState().status).toBe('refused');
  expect(remote).toMatchObject({ readCount: 0, writeCount: 0 });
});

test('a page that arrives after an erase is dropped', async () => {
  const { server } = await startDevicePair();
  const device = await createGuest(server, 0);
  const { database, services } = device.runtime;
  device.remote.waitForNetwork = () => database.eraseAll();

  device.engine.start(TEST_UID);
  await waitUntilIdle();

  expect(await readTaskIds(device)).toEqual([]);
  expect(services.storage.values.size).toBe(0);
});
