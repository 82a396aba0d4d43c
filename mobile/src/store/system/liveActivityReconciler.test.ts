import { HOUR_MS } from '@dayfern/core/domain/time';
import { parseAppLink } from '@dayfern/core/logic/system/appLinks';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { expect, test, vi } from 'vitest';
import { addTasks } from '../tasks/taskActions';
import { redeemDoneToken } from './doneToken';
import { createLiveActivityReconciler } from './liveActivityReconciler';

async function createFixture() {
  const liveActivity = { show: vi.fn(), end: vi.fn() };
  const runtime = await createTestRuntime({ liveActivity });
  addTasks(runtime, [
    { title: 'Call Jo', source: 'typed', dueDate: '2027-01-07', dueTime: '09:00' },
  ]);
  return { runtime, liveActivity, reconcileActivity: createLiveActivityReconciler(runtime) };
}

test('unchanged content is shown once', async () => {
  const { liveActivity, reconcileActivity } = await createFixture();
  await reconcileActivity();
  await reconcileActivity();
  expect(liveActivity.show).toHaveBeenCalledOnce();
});

test('a refused start is tried again', async () => {
  const { liveActivity, reconcileActivity } = await createFixture();
  liveActivity.show.mockRejectedValueOnce(new Error('Target is not foreground'));
  await expect(reconcileActivity()).rejects.toThrow();
  await reconcileActivity();
  expect(liveActivity.show).toHaveBeenCalledTimes(2);
});

test('the activity ends after an hour', async () => {
  const { runtime, liveActivity, reconcileActivity } = await createFixture();
  await reconcileActivity();
  runtime.services.device.now += HOUR_MS;
  await reconcileActivity();
  expect(liveActivity.end).toHaveBeenCalledOnce();
});

test('the token of the Done link can be redeemed once after a restart', async () => {
  const { runtime, liveActivity, reconcileActivity } = await createFixture();
  await reconcileActivity();
  await runtime.database.flush();
  const { doneToken } = parseAppLink(liveActivity.show.mock.lastCall[0].doneLink);

  const restarted = await createTestRuntime(runtime.services);
  expect(await redeemDoneToken(restarted, doneToken)).toBe(true);
  expect(await redeemDoneToken(restarted, doneToken)).toBe(false);
});
