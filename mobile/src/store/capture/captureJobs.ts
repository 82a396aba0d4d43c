import {
  createCaptureJob,
  type CaptureJob,
  type CaptureJobInput,
} from '@dayfern/core/domain/captureJob';
import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { abandonRequest } from '../companion/abandonedRequests';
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

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export async function deleteOrphanedFiles(runtime: Runtime): Promise<void> {
  const { captureFiles } = runtime.services;
  try {
    const fileNames = await captureFiles.listFileNames();
    const jobs = await getCaptureJobs(runtime).read();
    for (const fileName of fileNames) {
      if (!jobs.some((job) => job.localFileUri === fileName))
        await captureFiles.deleteFile(fileName);
    }
  } catch (error) {
    console.warn('Failed to delete orphaned capture files', error);
  }
}

const getRecovery = definePerRuntime((runtime) =>
  memoizeAsync(async () => {
    const storedJobs = getCaptureJobs(runtime);
    for (const { id, status, requestId } of await storedJobs.read()) {
      if (status === 'done') await removeJob(runtime, id);
      if (status !== 'processing') continue;
      if (requestId !== null) await abandonRequest(runtime, requestId);
      await updateCaptureJob(runtime, id, { status: 'queued' });
    }
    await deleteOrphanedFiles(runtime);
  }),
);

/** Loads the jobs and repairs what a kill left unfinished. It runs once per launch. */
export function recoverCaptureJobs(runtime: Runtime): Promise<void> {
  return getRecovery(runtime)();
}

/** Moves `temporaryUri` into the file store. Resolves with the job's id once its write is queued. */
export async function addCaptureJob(
  runtime: Runtime,
  input: CaptureJobInput,
  temporaryUri?: string,
): Promise<string> {
  // Recovery would otherwise delete the file as an orphan before its job is added.
  await recoverCaptureJobs(runtime);

  const { device, captureFiles } = runtime.services;
  const job = createCaptureJob(device.createUuid(), input, device.getNow());
  if (temporaryUri !== undefined) {
    job.localFileUri = `${job.id}.${job.kind === 'image' ? 'jpg' : 'm4a'}`;
    await captureFiles.storeFile(temporaryUri, job.localFileUri);
  }
  await getCaptureJobs(runtime).update((jobs) => [...jobs, job]);
  return job.id;
}

function removeJob(runtime: Runtime, jobId: string): Promise<void> {
  return getCaptureJobs(runtime).update((jobs) => jobs.filter((job) => job.id !== jobId));
}

/** Deletes a saved or discarded job with its file. After a failure, the next launch deletes them. */
export async function finishCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  const job = findUnfinishedJob(runtime, jobId);
  if (!job) return;

  await updateCaptureJob(runtime, jobId, { status: 'done' });
  try {
    if (job.localFileUri !== null) await runtime.services.captureFiles.deleteFile(job.localFileUri);
    await removeJob(runtime, jobId);
  } catch (error) {
    console.warn(`Failed to delete the file of capture job ${jobId}`, error);
  }
}
