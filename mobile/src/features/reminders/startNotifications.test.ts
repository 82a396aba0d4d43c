import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';
import {
  createNotificationFixture,
  runReconciler,
} from '@dayfern/test/support/notificationFixture';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { findTask, moveTasksToDay, reopenTask } from '../../store/tasks/taskActions';
import { navigationRef } from '../routes';
import { openTaskDetail } from '../taskDetail/openTaskDetail';
import { startNotifications } from './startNotifications';

vi.mock('../routes', () => ({ navigationRef: { navigate: vi.fn() }, openTab: vi.fn() }));
vi.mock('../taskDetail/openTaskDetail', () => ({ openTaskDetail: vi.fn() }));

const TODAY = '2027-01-07';

let runtime, simulator, listPending, resumeAt, stopNotifications, task, reminder;

beforeEach(async () => {
  const fixture = await createNotificationFixture();
  ({ runtime, simulator, listPending, resumeAt } = fixture);
  stopNotifications = startNotifications(runtime);
  const repeat = createRepeat({ unit: 'day' }, TODAY);
  task = fixture.addTask({ dueDate: TODAY, reminderAt: `${TODAY}T12:00`, repeat });
  await resumeAt('2027-01-07T12:00-05:00');
  reminder = simulator.state.getState().fired[0].notification;
});

afterEach(() => {
  stopNotifications();
  vi.clearAllMocks();
});

async function sendResponse(action, notification = reminder) {
  simulator.sendResponse({ notification, action });
  await runReconciler();
}

async function launchWithResponse(action) {
  stopNotifications();
  await sendResponse(action);
  runtime = await createTestRuntime(runtime.services);
  stopNotifications = startNotifications(runtime);
  await runReconciler();
}

test('a response reported twice opens the task once', async () => {
  simulator.sendResponse({ notification: reminder, action: 'open' });
  await sendResponse('open');
  expect(openTaskDetail.mock.calls).toEqual([[task.id]]);
});

test('Done completes the task from a cold start', async () => {
  await launchWithResponse('done');
  expect(findTask(runtime, task.id).status).toBe('done');
});

test('a Done replayed at the next launch leaves a reopened task open', async () => {
  await sendResponse('done');
  reopenTask(runtime, task.id);
  await launchWithResponse('done');
  expect(findTask(runtime, task.id).status).toBe('open');
});

test('Done on an outdated reminder opens the task instead of completing it', async () => {
  moveTasksToDay(runtime, [task.id], '2027-01-09');
  await sendResponse('done');
  expect(findTask(runtime, task.id).status).toBe('open');
  expect(openTaskDetail).toHaveBeenCalledWith(task.id);
});

test('Snooze from a cold start schedules the reminder ten minutes later', async () => {
  await launchWithResponse('snooze');
  expect(listPending()).toMatchObject([{ fireAt: Date.parse('2027-01-07T12:10-05:00') }]);
});

test('a Snooze replayed at the next launch does not extend the snooze', async () => {
  await sendResponse('snooze');
  await resumeAt('2027-01-07T12:05-05:00');
  await launchWithResponse('snooze');
  expect(listPending()).toMatchObject([{ fireAt: Date.parse('2027-01-07T12:10-05:00') }]);
});

test('a snoozed reminder can be snoozed again', async () => {
  await sendResponse('snooze');
  const [snoozedReminder] = listPending();
  await resumeAt('2027-01-07T12:10-05:00');
  await sendResponse('snooze', snoozedReminder);
  expect(listPending()).toMatchObject([{ fireAt: Date.parse('2027-01-07T12:20-05:00') }]);
});

test('a snooze does not shift the reminder of the next occurrence', async () => {
  await sendResponse('snooze');
  await sendResponse('done', listPending()[0]);
  expect(listPending()).toMatchObject([{ fireAt: Date.parse('2027-01-08T12:00-05:00') }]);
});

test('a response dismisses its notification', async () => {
  await sendResponse('snooze');
  expect(simulator.state.getState().fired).toMatchObject([{ isDismissed: true }]);
});

test('an evening nudge opens its review', async () => {
  const review = { kind: 'evening', periodStart: TODAY };
  await sendResponse('open', { kind: 'nudge', id: 'nudge', fireAt: 0, review });
  expect(navigationRef.navigate).toHaveBeenCalledWith('Review', review);
});
