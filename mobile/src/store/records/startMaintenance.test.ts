import { DAY_MS } from '@dayfern/core/domain/time';
import { toDayString } from '@dayfern/core/logic/days';
import {
  createTasks,
  setOnline,
  startDevicePair,
  waitUntilIdle,
} from '@dayfern/test/support/syncedDevice';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { describe, expect, test } from 'vitest';
import { completeTask, deleteTask, findTask, reopenTask, updateTask } from '../tasks/taskActions';
import { updateSettings } from './settingsActions';
import { startMaintenance } from './startMaintenance';

describe('on the device of a guest', () => {
  /** Applies `editTask`, keeps the app open for `dayCount` days, and returns a restarted runtime. */
  async function restartAfterDays(editTask, dayCount) {
    const runtime = await createTestRuntime();
    startMaintenance(runtime);
    runtime.records.save({ tasks: createTasks(1) });
    editTask(runtime, 'task-0');
    await waitUntilIdle();

    runtime.services.device.now += dayCount * DAY_MS;
    runtime.clock.state.setState({ today: toDayString(runtime.services.device.now) });
    await waitUntilIdle();
    return createTestRuntime(runtime.services);
  }

  test('a task completed 14 days ago is still active', async () => {
    expect(findTask(await restartAfterDays(completeTask, 14), 'task-0').status).toBe('done');
  });

  test('a task completed 16 days ago loads only with the history', async () => {
    const runtime = await restartAfterDays(completeTask, 16);
    expect(findTask(runtime, 'task-0')).toBeUndefined();

    await runtime.records.loadHistory();
    expect(findTask(runtime, 'task-0').status).toBe('done');
  });

  test('an archived task that is reopened loads at start-up again', async () => {
    const runtime = await restartAfterDays(completeTask, 16);
    await runtime.records.loadHistory();
    reopenTask(runtime, 'task-0');
    await runtime.database.flush();

    expect(findTask(await createTestRuntime(runtime.services), 'task-0').status).toBe('open');
  });

  test('a task deleted 29 days ago is still restorable', async () => {
    expect(findTask(await restartAfterDays(deleteTask, 29), 'task-0').title).toBe('Task 0');
  });

  test('a task deleted 30 days ago leaves a tombstone and no content in storage', async () => {
    const runtime = await restartAfterDays(deleteTask, 30);
    await runtime.records.loadHistory();

    expect(findTask(runtime, 'task-0').purged).toBe(true);
    expect([...runtime.services.storage.values.values()].join()).not.toContain('Task 0');
  });
});

describe('on bound devices', () => {
  /** Devices learn the server time from a push. */
  async function advanceServerTime({ server, deviceA }, dayCount) {
    await waitUntilIdle();
    server.now += dayCount * DAY_MS;
    updateSettings(deviceA.runtime, { morningCardDismissedOn: toDayString(server.now) });
    await waitUntilIdle();
  }

  test.each([-365, 365])(
    'a clock that is wrong by %i days purges nothing early',
    async (dayCount) => {
      const pair = await startDevicePair();
      pair.deviceB.runtime.services.device.now += dayCount * DAY_MS;
      deleteTask(pair.deviceB.runtime, 'task');
      await advanceServerTime(pair, 29);

      expect(findTask(pair.deviceA.runtime, 'task')).toMatchObject({
        status: 'deleted',
        title: 'Buy milk',
      });
    },
  );

  test('a deleted task stays deleted when a device returns after 45 days', async () => {
    const pair = await startDevicePair();
    await setOnline([pair.deviceB], false);
    deleteTask(pair.deviceA.runtime, 'task');
    updateTask(pair.deviceB.runtime, 'task', { title: 'Edited once' });
    updateTask(pair.deviceB.runtime, 'task', { title: 'Edited twice' });
    await advanceServerTime(pair, 45);
    await setOnline([pair.deviceB], true);

    for (const { runtime } of [pair.deviceA, pair.deviceB]) {
      expect(findTask(runtime, 'task')).toMatchObject({
        status: 'deleted',
        purged: true,
        title: '',
      });
    }
  });
});
