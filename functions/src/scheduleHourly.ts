import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

const JOB_TIMEOUT_SECONDS = 540;

export function scheduleHourly(runJob: () => Promise<void>): ScheduleFunction {
  return onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: JOB_TIMEOUT_SECONDS }, runJob);
}
