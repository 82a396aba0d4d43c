import { DAY_MS } from '@dayfern/core/domain/time';
import { isInInbox } from '@dayfern/core/logic/tasks/views';
import { applyTaskDraft, createTaskDraft } from '@dayfern/core/logic/tasks/taskDraft';
import { DAILY_REPEAT } from '@dayfern/test/support/sampleRecords';
import {
  readAllTasks,
  setOnline,
  startDevicePair,
  waitUntilIdle,
} from '@dayfern/test/support/syncedDevice';
import { expect, test } from 'vitest';
import { selectOpenTasks, selectSettings } from '../records/selectors';
import { updateSettings } from '../records/settingsActions';
import { addList, deleteList } from '../tasks/listActions';
import {
  addTasks,
  completeTask,
  editTasks,
  findTask,
  moveTodayTaskToIndex,
  reopenTask,
  updateTask,
} from '../tasks/taskActions';

async function startOfflinePair(taskFields) {
  const { deviceA, deviceB } = await startDevicePair(taskFields);
  const devices = [deviceA, deviceB];
  await setOnline(devices, false);
  return { deviceA, deviceB, devices };
}

function expectTaskOnAll(devices, expectedFields) {
  for (const { runtime } of devices)
    expect(findTask(runtime, 'task')).toMatchObject(expectedFields);
}

test('a completion and two offline edits of the notes both survive', async () => {
  const { deviceA, deviceB, devices } = await startOfflinePair();
  completeTask(deviceA.runtime, 'task');
  updateTask(deviceB.runtime, 'task', { notes: 'Oat' });
  updateTask(deviceB.runtime, 'task', { notes: 'Oat, two cartons' });
  await setOnline(devices, true);

  expectTaskOnAll(devices, { status: 'done', notes: 'Oat, two cartons' });
});

test('of two titles, the higher version wins over the later edit', async () => {
  const { deviceA, deviceB, devices } = await startOfflinePair();
  updateTask(deviceA.runtime, 'task', { title: 'A1' });
  updateTask(deviceA.runtime, 'task', { title: 'A2' });
  deviceB.runtime.services.device.now += 1000;
  updateTask(deviceB.runtime, 'task', { title: 'B1' });
  await setOnline(devices, true);

  expectTaskOnAll(devices, { title: 'A2' });
});

test('of two titles with the same version, the later edit wins', async () => {
  const { deviceA, deviceB, devices } = await startOfflinePair();
  deviceA.runtime.services.device.now += 1000;
  updateTask(deviceA.runtime, 'task', { title: 'A1' });
  updateTask(deviceB.runtime, 'task', { title: 'B1' });
  await setOnline(devices, true);

  expectTaskOnAll(devices, { title: 'A1' });
});

test('a device that only receives a new order writes nothing', async () => {
  const { deviceA, deviceB, devices } = await startOfflinePair({ dueDate: '2027-01-07' });
  addTasks(deviceA.runtime, [
    { id: 'second', title: 'Pay rent', source: 'typed', dueDate: '2027-01-07' },
  ]);
  await setOnline(devices, true);
  await setOnline([deviceB], false);
  moveTodayTaskToIndex(deviceA.runtime, 'second', 0);
  await setOnline([deviceB], true);

  const openTasks = selectOpenTasks(deviceB.runtime.records.state.getState());
  expect(openTasks.map((task) => task.id)).toEqual(['second', 'task']);
  expect(deviceB.remote.writeCount).toBe(0);
});

test('a task added offline to a list that was deleted is in the Inbox', async () => {
  const { deviceA, deviceB } = await startDevicePair();
  const list = addList(deviceA.runtime, { name: 'Home', color: 'green' });
  await setOnline([deviceB], false);
  deleteList(deviceA.runtime, list.id);
  addTasks(deviceB.runtime, [{ id: 'filed', title: 'Fix tap', source: 'typed', listId: list.id }]);
  await setOnline([deviceB], true);

  for (const { runtime } of [deviceA, deviceB]) {
    expect(isInInbox(findTask(runtime, 'filed'), runtime.records.state.getState().lists)).toBe(
      true,
    );
  }
});

test('a task reopened after the reply to its completion was lost stays open', async () => {
  const { deviceA, deviceB } = await startDevicePair();
  const writeCountBefore = deviceA.remote.writeCount;
  deviceA.remote.waitForNetwork = async () => {
    if (deviceA.remote.writeCount > writeCountBefore) deviceA.remote.setOnline(false);
  };
  completeTask(deviceA.runtime, 'task');
  await waitUntilIdle();
  expect(findTask(deviceA.runtime, 'task').dirty).toBe(true);
  expect(findTask(deviceB.runtime, 'task').status).toBe('done');

  reopenTask(deviceA.runtime, 'task');
  deviceA.remote.waitForNetwork = async () => {};
  await setOnline([deviceA], true);

  expectTaskOnAll([deviceA, deviceB], { status: 'open', dirty: false });
});

test('a change that arrives while Task detail is open survives the save', async () => {
  const { deviceA, deviceB } = await startDevicePair();
  const initialDraft = createTaskDraft(findTask(deviceA.runtime, 'task'));
  updateTask(deviceB.runtime, 'task', { priority: 'high' });
  await waitUntilIdle();
  editTasks(deviceA.runtime, ['task'], (task, now) =>
    applyTaskDraft(task, initialDraft, { ...initialDraft, title: 'Buy oat milk' }, now),
  );
  await waitUntilIdle();

  expectTaskOnAll([deviceA, deviceB], { title: 'Buy oat milk', priority: 'high' });
});

test.each([-365, 365])('every edit arrives when a clock is wrong by %i days', async (dayCount) => {
  const { deviceA, deviceB } = await startDevicePair();
  deviceB.runtime.services.device.now += dayCount * DAY_MS;

  for (const [index, { runtime }] of [deviceB, deviceA, deviceB, deviceA].entries()) {
    updateTask(runtime, 'task', { title: `Edit ${index}` });
    await waitUntilIdle();
    expectTaskOnAll([deviceA, deviceB], { title: `Edit ${index}` });
  }
});

test('two offline completions of one occurrence leave one done task and one next', async () => {
  const { devices } = await startOfflinePair({ dueDate: '2027-01-07', repeat: DAILY_REPEAT });
  for (const { runtime } of devices) completeTask(runtime, 'task');
  await setOnline(devices, true);

  for (const { runtime } of devices) {
    expect(await readAllTasks(runtime)).toMatchObject([
      { status: 'done', dueDate: '2027-01-07' },
      { status: 'open', dueDate: '2027-01-08' },
    ]);
  }
});

test('a successor that was discarded returns on both devices when the series resumes', async () => {
  const { deviceA, deviceB } = await startDevicePair({
    dueDate: '2027-01-07',
    repeat: DAILY_REPEAT,
  });
  completeTask(deviceA.runtime, 'task');
  reopenTask(deviceA.runtime, 'task');
  updateTask(deviceA.runtime, 'task', { repeat: null });
  await waitUntilIdle();
  expect(findTask(deviceB.runtime, 'task_1').purged).toBe(true);

  updateTask(deviceB.runtime, 'task', { repeat: DAILY_REPEAT });
  completeTask(deviceB.runtime, 'task');
  await waitUntilIdle();

  expect(findTask(deviceA.runtime, 'task_1')).toMatchObject({ status: 'open', title: 'Buy milk' });
});

test('edits to different steps both survive', async () => {
  const [first, second, third, added] = ['Find', 'Fill', 'Post', 'File'].map((title, order) => ({
    id: title,
    title,
    done: false,
    order,
  }));
  const { deviceA, deviceB, devices } = await startOfflinePair({ steps: [first, second, third] });
  updateTask(deviceA.runtime, 'task', { steps: [{ ...first, done: true }, second] });
  updateTask(deviceB.runtime, 'task', {
    steps: [first, { ...second, title: 'Sign' }, third, added],
  });
  await setOnline(devices, true);

  expectTaskOnAll(devices, {
    steps: [{ ...first, done: true }, { ...second, title: 'Sign' }, added],
  });
});

test('the first changes of different settings on two devices both survive', async () => {
  const { deviceA, deviceB, devices } = await startOfflinePair();
  updateSettings(deviceA.runtime, { tone: 'direct' });
  updateSettings(deviceB.runtime, { memoryOn: false });
  await setOnline(devices, true);

  for (const { runtime } of devices) {
    expect(selectSettings(runtime.records.state.getState())).toMatchObject({
      tone: 'direct',
      memoryOn: false,
    });
  }
});
