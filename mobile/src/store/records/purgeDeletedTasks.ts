import type { Task } from '@dayfern/core/domain/task';
import type { Timestamp } from '@dayfern/core/domain/time';
import { isRetentionOver, purgeTask } from '@dayfern/core/logic/tasks/tombstones';
import { listDeletedTasks } from '@dayfern/core/logic/tasks/views';
import isEqual from 'fast-deep-equal';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';
import { getSyncCheckpoint } from '../sync/syncCheckpoint';
import { getSyncEngine } from '../sync/syncEngine';

/** Deletion key to the server time at which this device first found that deletion synced. */
const getDeletionTimes = definePerRuntime(({ database }) =>
  createPersistedValue<Record<string, Timestamp>>(database, 'deletionTimes', {}),
);

/** Includes `deletedAt`, so that the retention starts again when a restored task is deleted. */
function getDeletionKey(task: Task): string {
  return `${task.id}@${task.deletedAt}`;
}

function purgeByDeviceTime({ records, services }: Runtime): void {
  const now = services.device.getNow();
  const expiredTasks = listDeletedTasks(records.state.getState().tasks.values()).filter((task) =>
    isRetentionOver(task.deletedAt ?? now, now),
  );
  records.commit({ tasks: expiredTasks.map((task) => purgeTask(task, now)) });
}

/** Trusts neither this device's clock nor `deletedAt`, which comes from the deleting device's. */
async function purgeByServerTime(runtime: Runtime): Promise<void> {
  const knownTimes = await getDeletionTimes(runtime).read();
  const { status, serverTime } = getSyncEngine(runtime).state.getState();
  if (status !== 'synced' || serverTime === null) return;

  const deletionTimes: Record<string, Timestamp> = {};
  const tombstones: Task[] = [];
  for (const task of listDeletedTasks(runtime.records.state.getState().tasks.values())) {
    if (task.dirty) continue;
    const deletionTime = knownTimes[getDeletionKey(task)] ?? serverTime;
    if (isRetentionOver(deletionTime, serverTime)) tombstones.push(purgeTask(task, serverTime));
    else deletionTimes[getDeletionKey(task)] = deletionTime;
  }
  runtime.records.commit({ tasks: tombstones });
  if (!isEqual(deletionTimes, knownTimes))
    await getDeletionTimes(runtime).update(() => deletionTimes);
}

export async function purgeDeletedTasks(runtime: Runtime): Promise<void> {
  const { uid } = await getSyncCheckpoint(runtime).read();
  if (uid === null) purgeByDeviceTime(runtime);
  else await purgeByServerTime(runtime);
}
