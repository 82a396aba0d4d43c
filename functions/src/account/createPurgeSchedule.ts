import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { ServerServices } from '../serverServices';
import { purgeClosedAccounts } from './accountDeletion';

const PURGE_TIMEOUT_SECONDS = 540;

export function createPurgeSchedule(createServices: () => ServerServices): ScheduleFunction {
  return onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: PURGE_TIMEOUT_SECONDS }, () =>
    purgeClosedAccounts(createServices()),
  );
}
