import { toDayString } from '@dayfern/core/logic/days';
import { omitSentNudges, type NudgeLog } from '@dayfern/core/logic/nudges/nudgeLog';
import { planNudges } from '@dayfern/core/logic/nudges/planNudges';
import { diffNotifications } from '@dayfern/core/logic/reminders/diffNotifications';
import { listTasksDoneOn } from '@dayfern/core/logic/tasks/views';
import type { Nudge } from '@dayfern/core/ports/notificationServices';
import isEqual from 'fast-deep-equal';
import { nudgeStrings } from '../../strings/notifications';
import { getServerStateCache } from '../account/serverClient';
import { selectOpenTasks, selectSettings } from '../records/selectors';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

const getNudgeLog = definePerRuntime(({ database }) =>
  createPersistedValue<NudgeLog>(database, 'nudgeLog', []),
);

async function planAndLogNudges(runtime: Runtime): Promise<Nudge[]> {
  const [{ account }, log] = await Promise.all([
    getServerStateCache(runtime).read(),
    getNudgeLog(runtime).read(),
    runtime.records.loadReviews(),
  ]);
  const now = runtime.services.device.getNow();
  const records = runtime.records.state.getState();
  const planned = planNudges({
    openTasks: selectOpenTasks(records),
    hasTasksDoneToday: listTasksDoneOn(records.tasks.values(), toDayString(now)).length > 0,
    reviews: records.reviews,
    settings: selectSettings(records),
    account,
    now,
    texts: nudgeStrings,
  });

  const { nudges, nextLog } = omitSentNudges(planned, log, now);
  if (!isEqual(log, nextLog)) await getNudgeLog(runtime).update(() => nextLog);
  return nudges;
}

export function createNudgeReconciler(
  runtime: Runtime,
): (isPermissionGranted: boolean) => Promise<void> {
  const { pushService } = runtime.services;
  // Undefined before the first pass and after a failed one, so that the next pass registers again.
  let knownPending: Nudge[] | undefined;

  return async (isPermissionGranted) => {
    if (!pushService) return;
    const pending = knownPending ?? (await pushService.register());
    knownPending = undefined;

    const planned = isPermissionGranted ? await planAndLogNudges(runtime) : [];
    const { toCancel, toSchedule } = diffNotifications(planned, pending);
    await Promise.all(toCancel.map(({ id }) => pushService.cancel(id)));
    await Promise.all(toSchedule.map((nudge) => pushService.schedule(nudge)));
    knownPending = planned;
  };
}
