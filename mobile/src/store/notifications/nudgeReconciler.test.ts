import { TONES } from '@dayfern/core/domain/settings';
import {
  createNotificationFixture,
  runReconciler,
} from '@dayfern/test/support/notificationFixture';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { updateSettings } from '../records/settingsActions';
import { startReconciler } from './startReconciler';

const TODAY = '2027-01-07';

let runtime, addTask, listPending, resumeAt, stopReconciler;

beforeEach(async () => {
  ({ runtime, addTask, listPending, resumeAt } = await createNotificationFixture());
  updateSettings(runtime, { proactiveOn: true });
  addTask({ dueDate: TODAY });
  stopReconciler = startReconciler(runtime);
  await runReconciler();
  return stopReconciler;
});

async function restartApp(services = runtime.services) {
  stopReconciler();
  await runtime.database.flush();
  onTestFinished(startReconciler(await createTestRuntime(services)));
  await runReconciler();
}

test('each tone gives the pending nudges different text', async () => {
  const bodies = new Set();
  for (const tone of TONES) {
    updateSettings(runtime, { tone });
    await runReconciler();
    listPending().forEach(({ body }) => bodies.add(body));
  }
  expect(bodies.size).toBe(2 * TONES.length);
});

test('a sent nudge is not sent again when a later task moves its time', async () => {
  await resumeAt('2027-01-07T20:05-05:00');
  addTask({ dueDate: TODAY, dueTime: '20:30' });
  await restartApp();
  expect(listPending()[0].fireAt).toBe(Date.parse('2027-01-08T08:00-05:00'));
});

test('turning proactive reminders off cancels the pending nudges', async () => {
  expect(listPending()).toHaveLength(5);
  updateSettings(runtime, { proactiveOn: false });
  await runReconciler();
  expect(listPending()).toEqual([]);
});

test('a launch cancels the nudges that an erase left pending', async () => {
  await runtime.database.eraseAll([]);
  expect(listPending()).toHaveLength(5);
  await restartApp();
  expect(listPending()).toEqual([]);
});

test('reminders are scheduled without a PushService', async () => {
  const task = addTask({ reminderAt: `${TODAY}T12:00` });
  await restartApp({ ...runtime.services, pushService: null });
  expect(listPending()[0]).toMatchObject({ kind: 'reminder', taskId: task.id });
});
