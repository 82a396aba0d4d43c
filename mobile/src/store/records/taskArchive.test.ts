import { DAY_MS } from '@dayfern/core/domain/time';
import { createMemorySyncServer } from '@dayfern/test/support/memorySyncServer';
import { DAILY_REPEAT } from '@dayfern/test/support/sampleRecords';
import { startSyncDevice, waitUntilIdle } from '@dayfern/test/support/syncedDevice';
import { createTestRuntime, restartRuntime } from '@dayfern/test/support/testRuntime';
import { expect, test } from 'vitest';
import { addTasks, completeTask, findTask, reopenTask, updateTask } from '../tasks/taskActions';
import { selectOpenTasks } from './selectors';

/** Archives the occurrences "walk" and "walk_1". "walk_2" stays open. */
async function archiveTwoOccurrences(runtime) {
  addTasks(runtime, [
    { id: 'walk', title: 'Walk', source: 'typed', dueDate: '2027-01-07', repeat: DAILY_REPEAT },
  ]);
  completeTask(runtime, 'walk');
  runtime.services.device.now += DAY_MS;
  completeTask(runtime, 'walk_1');
  runtime.services.device.now += 20 * DAY_MS;
  await runtime.records.archiveTasks();
  await waitUntilIdle();
}

async function restartWithReopenedOccurrence() {
  const runtime = await createTestRuntime();
  await archiveTwoOccurrences(runtime);
  reopenTask(runtime, 'walk');
  return restartRuntime(runtime);
}

function listOpenIds({ records }) {
  return selectOpenTasks(records.state.getState()).map((task) => task.id);
}

test('completing a reopened occurrence does not reopen its archived successor', async () => {
  const runtime = await restartWithReopenedOccurrence();
  completeTask(runtime, 'walk');
  expect(listOpenIds(runtime)).toEqual(['walk_2']);
});

test('an edit of a reopened occurrence does not reach its archived successor', async () => {
  const runtime = await restartWithReopenedOccurrence();
  updateTask(runtime, 'walk', { title: 'Run' });
  completeTask(runtime, 'walk');
  await runtime.records.loadHistory();
  expect(findTask(runtime, 'walk_1')).toMatchObject({ title: 'Walk', dueDate: '2027-01-08' });
});

test('an occurrence reopened on another device does not reopen its archived successor', async () => {
  const server = createMemorySyncServer();
  const deviceA = await startSyncDevice(server);
  const deviceB = await startSyncDevice(server);
  await archiveTwoOccurrences(deviceB.runtime);
  deviceB.engine.stop();
  reopenTask(deviceA.runtime, 'walk');

  const { runtime } = await startSyncDevice(server, deviceB.runtime.services);
  completeTask(runtime, 'walk');
  expect(listOpenIds(runtime)).toEqual(['walk_2']);
});
