import { createTask } from '@dayfern/core/domain/task';
import { DAY_MS } from '@dayfern/core/domain/time';
import { ACTIVE_LAYOUTS, getBucketIndex } from '@dayfern/core/logic/storage/bucketLayout';
import { createTombstone } from '@dayfern/core/logic/tasks/tombstones';
import { purgeDeletedTasks } from '@dayfern/mobile/src/store/records/purgeDeletedTasks';
import { selectAllTasks } from '@dayfern/mobile/src/store/records/selectors';
import {
  completeTask,
  deleteTask,
  reopenTask,
  updateTask,
} from '@dayfern/mobile/src/store/tasks/taskActions';
import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { getPropertyParameters, PROPERTY_TEST_OPTIONS } from '../../support/propertyRuns';
import { DAILY_REPEAT } from '../../support/sampleRecords';
import { readAllTasks, waitUntilIdle } from '../../support/syncedDevice';
import { createMemoryStorage, createTestRuntime } from '../../support/testRuntime';

// These ids share three buckets, so that queued writes often coalesce.
const TASK_IDS = Array.from({ length: 5000 }, (_, index) => `task-${index}`).filter(
  (id) => getBucketIndex(ACTIVE_LAYOUTS.tasks, id) < 3,
);

const ACTIONS = {
  /** Half of the tasks repeat, and every third was completed long enough ago to be archived. */
  async importTasks({ runtime: { records, services }, unusedIds, choice }) {
    if (choice % 2 === 0) await records.loadHistory();
    const { now } = services.device;
    const tasks = unusedIds.splice(0, 1 + (choice % 7)).map((id, index) => {
      const isOld = index % 3 === 2;
      const fields = isOld
        ? { completedAt: now - 90 * DAY_MS }
        : { repeat: index % 2 ? null : DAILY_REPEAT };
      return createTask({ id, title: id, source: 'typed', dueDate: '2027-01-07', ...fields }, now);
    });
    records.save({ tasks });
  },
  undoImport: ({ runtime: { records, services }, task }) =>
    records.save({ tasks: [createTombstone(task, services.device.now)] }),
  rename: ({ runtime, task, choice }) => updateTask(runtime, task.id, { title: `Title ${choice}` }),
  complete: ({ runtime, task }) => completeTask(runtime, task.id),
  reopen: ({ runtime, task }) => reopenTask(runtime, task.id),
  delete: ({ runtime, task }) => deleteTask(runtime, task.id),
  acknowledgePush: ({ runtime, task }) =>
    runtime.records.commit({ tasks: [{ ...task, dirty: false }] }),
  async purgeAndArchive({ runtime }) {
    runtime.services.device.now += 20 * DAY_MS;
    await purgeDeletedTasks(runtime);
    await runtime.records.archiveTasks();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  choice: fc.nat(999),
  completedWriteCount: fc.nat(4),
});

/** Returns the storage contents after each write, and the tasks in memory after each step. */
async function runSteps(steps) {
  const storage = createMemoryStorage();
  const pendingWrites = [];
  const storageSnapshots = [];
  const taskSnapshots = [[]];
  const unusedIds = [...TASK_IDS];

  async function setItem(key, value) {
    await new Promise((resolve) => pendingWrites.push(resolve));
    storageSnapshots.push(new Map(storage.values.set(key, value)));
  }

  async function completeWrites(writeCount) {
    for (let index = 0; index < writeCount && pendingWrites.length > 0; index += 1) {
      pendingWrites.shift()();
      await waitUntilIdle();
    }
  }

  const runtime = await createTestRuntime({ storage: { ...storage, setItem } });
  for (const { action, choice, completedWriteCount } of steps) {
    const tasks = taskSnapshots.at(-1);
    const task = tasks[choice % tasks.length];
    await ACTIONS[task ? action : 'importTasks']({ runtime, unusedIds, task, choice });
    // Like a sync cursor, this value claims that everything queued before it is stored.
    runtime.database.writeValue('storedStepCount', taskSnapshots.length);
    taskSnapshots.push(selectAllTasks(runtime.records.state.getState()));
    await completeWrites(completedWriteCount);
  }
  await completeWrites(Infinity);
  return { storageSnapshots, taskSnapshots };
}

async function inspectAfterKill(storedValues, taskSnapshots) {
  const runtime = await createTestRuntime({ storage: createMemoryStorage(storedValues) });
  const [storedStepCount = 0] = await runtime.database.readValues(['storedStepCount']);
  await runtime.records.loadUnsyncedHistory();
  const idsVisibleToSync = selectAllTasks(runtime.records.state.getState()).map(({ id }) => id);
  const tasks = await readAllTasks(runtime);
  const ids = tasks.map(({ id }) => id);
  const allowedTasks = taskSnapshots.slice(storedStepCount).flat();

  return {
    missingTasks: taskSnapshots[storedStepCount].filter(({ id }) => !ids.includes(id)),
    staleTasks: tasks.filter(
      (task) =>
        !allowedTasks.some((allowed) => allowed.id === task.id && isDeepStrictEqual(allowed, task)),
    ),
    tasksHiddenFromSync: tasks.filter(({ id, dirty }) => dirty && !idsVisibleToSync.includes(id)),
    tasksWithoutSuccessor: tasks.filter(
      ({ id, status, repeat, seriesId, seriesIndex }) =>
        status === 'done' && repeat && !ids.includes(`${seriesId ?? id}_${seriesIndex + 1}`),
    ),
  };
}

test(
  'a kill after any write of edits, archiving and import loses nothing stored',
  PROPERTY_TEST_OPTIONS,
  async () => {
    const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 12, maxLength: 12 }));
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { storageSnapshots, taskSnapshots } = await runSteps(steps);
      for (const storedValues of storageSnapshots) {
        expect(await inspectAfterKill(storedValues, taskSnapshots)).toEqual({
          missingTasks: [],
          staleTasks: [],
          tasksHiddenFromSync: [],
          tasksWithoutSuccessor: [],
        });
      }
    });

    await fc.assert(property, getPropertyParameters(40));
  },
);
