import type { Unsubscribe } from '@dayfern/core/ports/device';
import { startMaintenance } from '../store/records/startMaintenance';
import type { Runtime } from '../store/runtime';
import { startAccountSession } from './account/startAccountSession';
import { startCaptureQueue } from './capture/startCaptureQueue';
import { startNotifications } from './reminders/startNotifications';
import { startSystemSurfaces } from './system/startSystemSurfaces';

/** Runs once the records are loaded and the navigator is mounted. */
export function startBackgroundWorkers(runtime: Runtime): Unsubscribe {
  const stopCallbacks = [
    startSystemSurfaces(runtime),
    startNotifications(runtime),
    startCaptureQueue(runtime),
    startAccountSession(runtime),
    startMaintenance(runtime),
  ];
  return () => stopCallbacks.forEach((stop) => stop());
}
