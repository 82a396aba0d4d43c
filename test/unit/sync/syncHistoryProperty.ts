import { DAY_MS } from '@dayfern/core/domain/time';
import { shiftDay } from '@dayfern/core/logic/days';
import { compareByOrder } from '@dayfern/core/logic/ordering';
import { selectAllTasks } from '@dayfern/mobile/src/store/records/selectors';
import { updateSettings } from '@dayfern/mobile/src/store/records/settingsActions';
import {
  addTasks,
  completeTask,
  deleteTask,
  moveTasksToDay,
  reopenTask,
  restoreTask,
  updateTask,
} from '@dayfern/mobile/src/store/tasks/taskActions';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createMemorySyncServer } from '../../support/memorySyncServer';
import { DAILY_REPEAT } from '../../support/sampleRecords';
import { readAllTasks, TEST_UID, waitUntilIdle } from '../../support/syncedDevice';
import { createEditLog } from './editLog';
import { createSimulatedDevice } from './simulatedDevice';

const DEVICE_COUNT = 3;
const STEPS = ['first', 'second'].map((id, order) => ({ id, title: id, done: false, order }));

function replaceStep(runtime, task, stepId, replacements) {
  const otherSteps = task.steps.filter((step) => step.id !== stepId);
  updateTask(runtime, task.id, { steps: [...otherSteps, ...replacements].sort(compareByOrder) });
}

const TASK_EDITS = [
  (runtime, { id }, value) => updateTask(runtime, id, { title: `Title ${value}` }),
  (runtime, { id }, value) => updateTask(runtime, id, { notes: `Notes ${value}` }),
  (runtime, { id }, value) => moveTasksToDay(runtime, [id], shiftDay('2027-01-07', value)),
  (runtime, { id, status }) => (status === 'open' ? completeTask : reopenTask)(runtime, id),
  (runtime, { id, status }) => (status === 'deleted' ? restoreTask : deleteTask)(runtime, id),
  (runtime, task, value) => replaceStep(runtime, task, STEPS[value % 2].id, []),
  (runtime, task, value) =>
    replaceStep(runtime, task, STEPS[value % 2].id, [
      { ...STEPS[value % 2], title: `Step ${value}` },
    ]),
];

/** Event name to its relative frequency and its effect. */
const EVENTS = {
  runSteps: {
    weight: 40,
    async apply({ device, choice, value }) {
      for (
        let stepCount = 0;
        stepCount <= value % 12 && device.pendingSteps.length > 0;
        stepCount += 1
      ) {
        device.runStep(choice);
        await waitUntilIdle();
      }
    },
  },
  addTask: {
    weight: 4,
    apply({ device: { runtime }, server, editLog, value }) {
      const id = `task-${server.now}`;
      const repeat = value % 4 === 0 ? DAILY_REPEAT : null;
      const input = { id, title: id, source: 'typed', dueDate: '2027-01-07', steps: STEPS, repeat };
      editLog.recordEdit(runtime, id, () => addTasks(runtime, [input]));
    },
  },
  editTask: {
    weight: 30,
    apply({ device: { runtime }, editLog, choice, editIndex, value }) {
      const tasks = selectAllTasks(runtime.records.state.getState()).filter((task) => !task.purged);
      const task = tasks[choice % tasks.length];
      if (task)
        editLog.recordEdit(runtime, task.id, () => TASK_EDITS[editIndex](runtime, task, value));
    },
  },
  editSettings: {
    weight: 2,
    apply: ({ device, value }) =>
      updateSettings(device.runtime, { morningCardDismissedOn: shiftDay('2027-01-07', value) }),
  },
  loadHistory: { weight: 2, apply: ({ device }) => device.runtime.records.loadHistory() },
  disconnect: { weight: 3, apply: ({ device }) => device.setOnline(false) },
  reconnect: { weight: 7, apply: ({ device }) => device.setOnline(true) },
  kill: { weight: 5, apply: ({ device }) => device.restart() },
  setClock: {
    weight: 2,
    apply({ device, choice }) {
      device.clockOffsetMs = [-365, 0, 365][choice % 3] * DAY_MS;
    },
  },
  leaveFor45Days: {
    weight: 2,
    apply({ device, server }) {
      device.setOnline(false);
      server.now += 45 * DAY_MS;
    },
  },
};

const eventArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(EVENTS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  editIndex: fc.nat(TASK_EDITS.length - 1),
  choice: fc.nat(999),
  value: fc.nat(999),
});

async function expectConvergence(server, devices) {
  const { collections } = server.getAccount(TEST_UID);
  const toRecords = (documents) =>
    new Map([...documents].map(([id, { seq, ...fields }]) => [id, { ...fields, dirty: false }]));

  for (const { runtime } of devices) {
    const tasks = await readAllTasks(runtime);
    expect(new Map(tasks.map((task) => [task.id, task]))).toEqual(toRecords(collections.tasks));
    expect(runtime.records.state.getState().settings).toEqual(toRecords(collections.settings));
  }
}

async function runHistory(events) {
  const server = createMemorySyncServer();
  const editLog = createEditLog();
  const purgedIds = new Set();

  function collectPurgedIds(state) {
    for (const task of selectAllTasks(state)) if (task.purged) purgedIds.add(task.id);
  }

  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createSimulatedDevice(server, collectPurgedIds)),
  );
  for (const { name, deviceIndex, ...parameters } of events) {
    server.now += 1;
    await EVENTS[name].apply({ ...parameters, server, editLog, device: devices[deviceIndex] });
    await waitUntilIdle();
  }
  for (const device of devices) {
    device.setOnline(true);
    device.runFreely();
  }
  await waitUntilIdle();
  devices.forEach(({ engine }) => engine.stop());

  await expectConvergence(server, devices);
  editLog.expectNoLostEdit(await readAllTasks(devices[0].runtime), purgedIds);
}

/** Once all devices are online, they agree with the server and no stored edit is lost. */
export const syncHistoryProperty = fc.asyncProperty(
  fc.noBias(fc.array(eventArbitrary, { minLength: 150, maxLength: 150 })),
  runHistory,
);
