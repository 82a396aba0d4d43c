import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { Runtime } from '../runtime';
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
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastPass = Promise.resolve();

  async function runPass(): Promise<void> {
    const isPermissionGranted = (await refreshPermission(runtime)) === 'granted';
    await reconcileReminders(isPermissionGranted);
    await reconcileNudges(isPermissionGranted);
  }

  function enqueuePass(): void {
    timer = undefined;
    lastPass = lastPass
      .then(runPass)
      .catch((error: unknown) => console.warn('Failed to reconcile notifications', error));
  }

  function requestPass(): void {
    timer ??= setTimeout(enqueuePass, RECONCILE_DELAY_MS);
  }

  const unsubscribeCallbacks = [
    runtime.records.state.subscribe(requestPass),
    // The clock updates on resume and each minute, which covers a change of zone and retries.
    runtime.clock.state.subscribe(requestPass),
    getSnoozes(runtime).state.subscribe(requestPass),
    getNotificationStatus(runtime).subscribe((status, previousStatus) => {
      if (status.permission !== previousStatus.permission) requestPass();
    }),
  ];
  enqueuePass();

  return () => {
    clearTimeout(timer);
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
