import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { Runtime } from '../runtime';
import { createDelayedCall, createSerialJob } from '../scheduling';
import { createNudgeReconciler } from './nudgeReconciler';
import { getNotificationStatus, refreshPermission } from './permission';
import { createReminderReconciler } from './reminderReconciler';
import { getSnoozes } from './reminderResponses';

/** Lets the change that requested a pass paint first, and batches a burst of changes. */
const RECONCILE_DELAY_MS = 250;

/** Keeps the pending reminders and nudges equal to their plans. Passes never overlap. */
export function startReconciler(runtime: Runtime): Unsubscribe {
  const reconcileReminders = createReminderReconciler(runtime);
  const reconcileNudges = createNudgeReconciler(runtime);
  const enqueuePass = createSerialJob('notifications', async () => {
    const isPermissionGranted = (await refreshPermission(runtime)) === 'granted';
    await reconcileReminders(isPermissionGranted);
    await reconcileNudges(isPermissionGranted);
  });
  const delayedPass = createDelayedCall(enqueuePass, RECONCILE_DELAY_MS);

  const unsubscribeCallbacks = [
    runtime.records.state.subscribe(delayedPass.schedule),
    // The clock updates on resume and each minute, which covers a change of zone and retries.
    runtime.clock.state.subscribe(delayedPass.schedule),
    getSnoozes(runtime).state.subscribe(delayedPass.schedule),
    getNotificationStatus(runtime).subscribe((status, previousStatus) => {
      if (status.permission !== previousStatus.permission) delayedPass.schedule();
    }),
  ];
  enqueuePass();

  return () => {
    delayedPass.cancel();
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
