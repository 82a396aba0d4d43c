import { createMemorySyncServer } from '@dayfern/test/support/memorySyncServer';
import {
  createTasks,
  readAllTasks,
  setOnline,
  startDevicePair,
  startSyncDevice,
  TEST_UID,
  waitUntilIdle,
} from '@dayfern/test/support/syncedDevice';
import { SyncError } from '@dayfern/core/ports/syncRemote';
import { createTestRuntime, TEST_NOW } from '@dayfern/test/support/testRuntime';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { completeTask, findTask, updateTask } from '../tasks/taskActions';

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());

test('one edit costs 3 reads and 2 writes', async () => {
  const { server, deviceB } = await startDevicePair();
  deviceB.engine.stop();
  const { runtime, remote } = await startSyncDevice(server, deviceB.runtime.services);
  remote.readCount = 0;

  completeTask(runtime, 'task');
  await waitUntilIdle();

  expect(remote).toMatchObject({ readCount: 3, writeCount: 2 });
});

test('opening with nothing changed reads only the counter', async () => {
  const { server, deviceA } = await startDevicePair();
  deviceA.engine.stop();
  const { engine, remote } = await startSyncDevice(server, deviceA.runtime.services);

  expect(engine.state.getState()).toMatchObject({ status: 'synced', lastSyncedAt: TEST_NOW });
  expect(remote).toMatchObject({ readCount: 1, writeCount: 0 });
});

test('a restart with no network has every pulled task', async () => {
  const { deviceB } = await startDevicePair();
  const runtime = await createTestRuntime({ storage: deviceB.runtime.services.storage });

  expect(findTask(runtime, 'task').title).toBe('Buy milk');
});

describe('a change whose push failed', () => {
  async function failPush() {
    const pair = await startDevicePair();
    vi.spyOn(pair.deviceA.remote, 'waitForNetwork').mockRejectedValueOnce(
      new SyncError('offline', 'Timeout'),
    );
    completeTask(pair.deviceA.runtime, 'task');
    await waitUntilIdle();
    expect(pair.deviceA.engine.state.getState().status).toBe('offline');
    return pair;
  }

  test.each([
    ['after a delay', () => vi.runOnlyPendingTimers()],
    ['on resume', ({ deviceA }) => deviceA.runtime.services.device.resume()],
    [
      'on the next open',
      ({ server, deviceA }) => startSyncDevice(server, deviceA.runtime.services),
    ],
  ])('is pushed %s', async (_description, triggerRetry) => {
    const pair = await failPush();
    await triggerRetry(pair);
    await waitUntilIdle();

    expect(findTask(pair.deviceB.runtime, 'task').status).toBe('done');
  });
});

test('a refusal keeps the change, which is pushed when access returns', async () => {
  const { server, deviceA } = await startDevicePair();
  server.refusedUids.add(TEST_UID);
  await setOnline([deviceA], false);
  completeTask(deviceA.runtime, 'task');
  await setOnline([deviceA], true);
  expect(deviceA.engine.state.getState().status).toBe('refused');

  server.refusedUids.clear();
  await deviceA.engine.pushNow();

  expect(deviceA.engine.state.getState().status).toBe('synced');
  expect(server.getAccount(TEST_UID).collections.tasks.get('task').status).toBe('done');
});

describe('one bad document', () => {
  test('that the server rejects does not block the rest', async () => {
    const { server, deviceA, deviceB } = await startDevicePair();
    server.rejectedIds.add('task-3');
    deviceA.runtime.records.save({ tasks: createTasks(10) });
    await waitUntilIdle();

    expect(await readAllTasks(deviceB.runtime)).toHaveLength(10);
    expect(deviceA.engine.state.getState()).toMatchObject({ status: 'synced', rejectedCount: 1 });
  });

  test('that is invalid on the device does not block the rest', async () => {
    const { deviceA, deviceB } = await startDevicePair();
    deviceA.runtime.records.save({ tasks: createTasks(2, (index) => ({ order: index / 2 })) });
    await waitUntilIdle();

    expect((await readAllTasks(deviceB.runtime)).map(({ id }) => id)).toEqual(['task', 'task-0']);
    expect(deviceA.engine.state.getState().rejectedCount).toBe(1);
  });

  test('that is invalid on the server is skipped by a pull', async () => {
    const { server, deviceA } = await startDevicePair();
    deviceA.runtime.records.save({ tasks: createTasks(1) });
    await waitUntilIdle();
    server.getAccount(TEST_UID).collections.tasks.get('task').steps = ['not a step'];

    const { runtime } = await startSyncDevice(server);

    expect((await readAllTasks(runtime)).map(({ id }) => id)).toEqual(['task-0']);
  });
});

test('a server that rejects every document gets a bounded number of requests', async () => {
  const server = createMemorySyncServer();
  const { runtime, engine, remote } = await startSyncDevice(server);
  const tasks = createTasks(1000);
  server.rejectedIds = new Set(tasks.map(({ id }) => id));
  runtime.records.save({ tasks });
  await waitUntilIdle();

  expect(engine.state.getState().status).toBe('refused');
  expect(remote.readCount).toBeLessThan(50);
});

test('a field outside the schema is dropped, and the task becomes clean', async () => {
  const { deviceA } = await startDevicePair();
  const step = { id: 'step', title: 'Find a bag', done: false, order: 1 };
  updateTask(deviceA.runtime, 'task', { steps: [{ ...step, position: 0 }] });
  await waitUntilIdle();

  expect(findTask(deviceA.runtime, 'task')).toEqual(
    expect.objectContaining({ steps: [step], dirty: false }),
  );
});

test('a task lost to a damaged bucket is pulled again', async () => {
  const { server, deviceA } = await startDevicePair();
  deviceA.engine.stop();
  const { values } = deviceA.runtime.services.storage;
  values.set(
    [...values.keys()].find((key) => key.includes('/tasks/')),
    'damaged',
  );

  const { runtime } = await startSyncDevice(server, deviceA.runtime.services);

  expect(findTask(runtime, 'task').title).toBe('Buy milk');
});
