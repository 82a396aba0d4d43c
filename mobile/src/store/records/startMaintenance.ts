import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { Runtime } from '../runtime';
import { getSyncEngine } from '../sync/syncEngine';
import { purgeDeletedTasks } from './purgeDeletedTasks';

async function runMaintenance(runtime: Runtime): Promise<void> {
  try {
    await runtime.records.loadReviews();
    await purgeDeletedTasks(runtime);
    await runtime.records.archiveTasks();
  } catch (error) {
    console.warn('Maintenance failed, and runs again at its next trigger', error);
  }
}

/** Loads the reviews, then purges and archives: now, on each new day, and at each new server time. */
export function startMaintenance(runtime: Runtime): Unsubscribe {
  void runMaintenance(runtime);
  const unsubscribeFromClock = runtime.clock.state.subscribe(({ today }, previous) => {
    if (today !== previous.today) void runMaintenance(runtime);
  });
  const unsubscribeFromSync = getSyncEngine(runtime).state.subscribe(({ serverTime }, previous) => {
    if (serverTime !== null && serverTime !== previous.serverTime) void runMaintenance(runtime);
  });
  return () => {
    unsubscribeFromClock();
    unsubscribeFromSync();
  };
}
