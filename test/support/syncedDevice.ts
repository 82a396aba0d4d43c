import { createTask } from '@dayfern/core/domain/task';
import { selectAllTasks } from '@dayfern/mobile/src/store/records/selectors';
import { startMaintenance } from '@dayfern/mobile/src/store/records/startMaintenance';
import { getSyncEngine } from '@dayfern/mobile/src/store/sync/syncEngine';
import { setImmediate } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { createMemorySyncServer } from './memorySyncServer';
import { createTestRuntime, TEST_NOW } from './testRuntime';

export const TEST_UID = 'user-1';

/** The in-memory storage and server use only microtasks, so one macrotask outlasts their work. */
export function waitUntilIdle() {
  return setImmediate();
}

/** A loaded runtime with its sync engine, which is not started yet. */
export async function createSyncDevice(remote, services = {}) {
  const runtime = await createTestRuntime({
    ...services,
    loadServer: async () => ({ syncRemote: remote }),
  });
  const engine = getSyncEngine(runtime);
  onTestFinished(engine.stop);
  return { runtime, remote, engine };
}

export async function startSyncDevice(server, services = {}) {
  const device = await createSyncDevice(server.createRemote(), services);
  device.engine.start(TEST_UID);
  startMaintenance(device.runtime);
  await waitUntilIdle();
  return device;
}

/** Two online devices of one account, which both hold a task with the id "task". */
export async function startDevicePair(taskFields = {}) {
  const server = createMemorySyncServer();
  const deviceA = await startSyncDevice(server);
  const deviceB = await startSyncDevice(server);
  const task = createTask(
    { id: 'task', title: 'Buy milk', source: 'typed', ...taskFields },
    TEST_NOW,
  );
  deviceA.runtime.records.save({ tasks: [task] });
  await waitUntilIdle();
  return { server, deviceA, deviceB };
}

export async function setOnline(devices, isOnline) {
  await waitUntilIdle();
  for (const device of devices) device.remote.setOnline(isOnline);
  await waitUntilIdle();
}

/** Active and archived tasks, sorted by id. */
export async function readAllTasks({ records }) {
  await records.loadHistory();
  return selectAllTasks(records.state.getState()).sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
}

export function createTasks(taskCount, getFields = (_index) => ({})) {
  return Array.from({ length: taskCount }, (_, index) =>
    createTask(
      {
        id: `task-${index}`,
        title: `Task ${index}`,
        source: 'typed',
        order: index,
        ...getFields(index),
      },
      TEST_NOW,
    ),
  );
}
