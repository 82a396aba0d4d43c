import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

/** Oldest first. */
export const getCaptureJobs = definePerRuntime(({ database }) =>
  createPersistedValue<CaptureJob[]>(database, 'captureJobs', []),
);

export function listUnfinishedJobs(runtime: Runtime): CaptureJob[] {
  const jobs = getCaptureJobs(runtime).state.getState().value;
  return jobs.filter((job) => job.status !== 'done');
}

export function findUnfinishedJob(runtime: Runtime, jobId: string): CaptureJob | undefined {
  return listUnfinishedJobs(runtime).find((job) => job.id === jobId);
}

/** Changes nothing once the job is finished, so a late reply cannot restore it. */
export function updateCaptureJob(
  runtime: Runtime,
  jobId: string,
  changes: Partial<CaptureJob>,
): Promise<void> {
  return getCaptureJobs(runtime).update((jobs) => {
    if (!findUnfinishedJob(runtime, jobId)) return jobs;
    return jobs.map((job) => (job.id === jobId ? { ...job, ...changes } : job));
  });
}

export function removeCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  return getCaptureJobs(runtime).update((jobs) => jobs.filter((job) => job.id !== jobId));
}
