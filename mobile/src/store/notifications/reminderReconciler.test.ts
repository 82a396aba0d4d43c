import { createTask } from '@dayfern/core/domain/task';
import { shiftWallClock } from '@dayfern/core/logic/days';
import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';
import {
  createNotificationFixture,
  runReconciler,
} from '@dayfern/test/support/notificationFixture';
import { beforeEach, expect, test, vi } from 'vitest';
import { updateSettings } from '../records/settingsActions';
import { completeTask, deleteTask, moveTasksToDay, updateTask } from '../tasks/taskActions';
import { requestPermission } from './permission';
import { startReconciler } from './startReconciler';

const TODAY = '2027-01-07';
const NOON = `${TODAY}T12:00`;
const HUNDRED_TIMES = Array.from({ length: 100 }, (_, index) => shiftWallClock(NOON, index));

let runtime, simulator, addTask, listPending, resumeAt;

beforeEach(async () => {
  ({ runtime, simulator, addTask, listPending, resumeAt } = await createNotificationFixture());
  const stopReconciler = startReconciler(runtime);
  await runReconciler();
  return stopReconciler;
});

async function expectFireTimes(...isoTimes) {
  await runReconciler();
  expect(listPending().map(({ fireAt }) => fireAt)).toEqual(isoTimes.map(Date.parse));
}

test('a 12:00 reminder set in Toronto fires at 12:00 in Winnipeg', async () => {
  addTask({ reminderAt: NOON });
  await runReconciler();
  vi.stubEnv('TZ', 'America/Winnipeg');
  await resumeAt('2027-01-07T10:00-06:00');
  await expectFireTimes('2027-01-07T12:00-06:00');
});

test('a reminder whose time a change of zone skips stays pending', async () => {
  addTask({ reminderAt: NOON });
  await runReconciler();
  vi.stubEnv('TZ', 'America/Halifax');
  await resumeAt('2027-01-07T12:30-04:00');
  await expectFireTimes('2027-01-07T13:00-04:00');
});

test('a task moved to Friday takes its reminder along', async () => {
  const task = addTask({ dueDate: TODAY, dueTime: '19:00', reminderAt: `${TODAY}T19:00` });
  await runReconciler();
  moveTasksToDay(runtime, [task.id], '2027-01-08');
  await expectFireTimes('2027-01-08T19:00-05:00');
});

test('a daily 09:00 reminder stays at 09:00 across a clock change', async () => {
  const repeat = createRepeat({ unit: 'day' }, '2027-03-13');
  const task = addTask({ dueDate: '2027-03-13', reminderAt: '2027-03-13T09:00', repeat });
  await resumeAt('2027-03-13T09:05-05:00');
  completeTask(runtime, task.id);
  await expectFireTimes('2027-03-14T09:00-04:00');
});

test('100 reminders and the nudges fill the limit of 64 without exceeding it', async () => {
  updateSettings(runtime, { proactiveOn: true });
  HUNDRED_TIMES.forEach(() => addTask({ dueDate: TODAY, reminderAt: '2027-02-01T12:00' }));
  await resumeAt('2027-01-08T06:00-05:00');
  expect(listPending()).toHaveLength(64);
});

test('the soonest of 100 reminders are topped up on resume', async () => {
  [...HUNDRED_TIMES].reverse().forEach((reminderAt) => addTask({ reminderAt }));
  await resumeAt('2027-01-07T12:09-05:00');
  expect(listPending().map(({ reminderAt }) => reminderAt)).toEqual(HUNDRED_TIMES.slice(10, 68));
});

test('three reminders that arrive by sync are scheduled', async () => {
  const tasks = HUNDRED_TIMES.slice(0, 3).map((reminderAt, index) =>
    createTask({ id: `task-${index}`, title: 'Call', source: 'typed', version: 1, reminderAt }, 0),
  );
  runtime.records.commit({ tasks });
  await runReconciler();
  expect(listPending().map(({ taskId }) => taskId)).toEqual(['task-0', 'task-1', 'task-2']);
});

test.each([
  ['completing the task', (task) => completeTask(runtime, task.id)],
  ['deleting the task', (task) => deleteTask(runtime, task.id)],
  ['erasing the device', () => runtime.database.eraseAll([])],
])('%s cancels the reminder', async (_name, removeTask) => {
  const task = addTask({ reminderAt: NOON });
  await expectFireTimes('2027-01-07T12:00-05:00');
  await removeTask(task);
  await runReconciler();
  expect(listPending()).toEqual([]);
});

test('an edit reschedules only the reminder that changed', async () => {
  const [task] = [addTask({ reminderAt: NOON }), addTask({ reminderAt: NOON })];
  await runReconciler();
  const scheduleReminder = vi.spyOn(runtime.services.notificationCenter, 'scheduleReminder');
  updateTask(runtime, task.id, { title: 'Call Jo' });
  await runReconciler();
  expect(scheduleReminder.mock.calls).toMatchObject([[{ title: 'Call Jo' }]]);
});

test('a launch schedules a reminder again although it is listed as pending', async () => {
  const task = addTask({ reminderAt: NOON });
  await runReconciler();
  const scheduleReminder = vi.spyOn(runtime.services.notificationCenter, 'scheduleReminder');
  const stopReconciler = startReconciler(runtime);
  await runReconciler();
  stopReconciler();
  expect(scheduleReminder.mock.calls).toMatchObject([[{ taskId: task.id }]]);
});

test('a delivered reminder stays until its task is completed', async () => {
  const { listDeliveredReminders } = runtime.services.notificationCenter;
  const task = addTask({ reminderAt: NOON });
  await resumeAt('2027-01-07T12:05-05:00');
  expect(await listDeliveredReminders()).toHaveLength(1);
  completeTask(runtime, task.id);
  await runReconciler();
  expect(await listDeliveredReminders()).toEqual([]);
});

test('an existing reminder is scheduled once the permission is granted', async () => {
  simulator.state.setState({ permission: 'requestable' });
  addTask({ reminderAt: NOON });
  await runReconciler();
  expect(listPending()).toEqual([]);
  await requestPermission(runtime);
  await expectFireTimes('2027-01-07T12:00-05:00');
});

test('a reminder that failed to schedule is retried within a minute', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const scheduleReminder = vi.spyOn(runtime.services.notificationCenter, 'scheduleReminder');
  scheduleReminder.mockRejectedValueOnce(new Error('Failed to schedule'));
  addTask({ reminderAt: NOON });
  await vi.advanceTimersByTimeAsync(60_000);
  await expectFireTimes('2027-01-07T12:00-05:00');
});

test.each([
  ['2027-01-09T14:00', /^Today, 3:00\sPM$/],
  ['2027-01-08T14:00', /^Saturday, January\s9, 3:00\sPM$/],
])('a reminder at %s names the due day as seen when it fires', async (reminderAt, expectedBody) => {
  addTask({ dueDate: '2027-01-09', dueTime: '15:00', reminderAt });
  await runReconciler();
  expect(listPending()[0].body).toMatch(expectedBody);
});
