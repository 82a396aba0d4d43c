import {
  createCaptureJob,
  type CandidateDraft,
  type CaptureDefaults,
  type CaptureJobInput,
} from '@dayfern/core/domain/captureJob';
import type { Runtime } from '../runtime';
import {
  findUnfinishedJob,
  getCaptureJobs,
  removeCaptureJob,
  updateCaptureJob,
} from './captureJobs';
import { recoverCaptureJobs } from './captureRecovery';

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

/** Resolves with the job's id. The picker's copy still has its metadata, so it is always deleted. */
export async function enqueuePickedImage(
  runtime: Runtime,
  pickedUri: string,
  defaults: CaptureDefaults,
): Promise<string> {
  const { imageLibrary, captureFiles } = runtime.services;
  const jpegUri = await imageLibrary
    .convertToJpeg(pickedUri)
    .finally(() => captureFiles.deleteTemporaryFile(pickedUri));
  return addCaptureJob(runtime, { kind: 'image', defaults }, jpegUri);
}

export async function editCandidate(
  runtime: Runtime,
  jobId: string,
  candidateIndex: number,
  changes: Partial<CandidateDraft>,
): Promise<void> {
  const candidates = findUnfinishedJob(runtime, jobId)?.candidates.map((candidate, index) =>
    index === candidateIndex ? { ...candidate, ...changes } : candidate,
  );
  if (candidates) await updateCaptureJob(runtime, jobId, { candidates });
}

/** Deletes a saved or discarded job with its file. After a failure, the next launch deletes them. */
export async function finishCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  const job = findUnfinishedJob(runtime, jobId);
  if (!job) return;

  await updateCaptureJob(runtime, jobId, { status: 'done' });
  try {
    if (job.localFileUri !== null) await runtime.services.captureFiles.deleteFile(job.localFileUri);
    await removeCaptureJob(runtime, jobId);
  } catch (error) {
    console.warn(`Failed to delete the file of capture job ${jobId}`, error);
  }
}

/** Call after adding the job's tasks. The job is kept unless those tasks reach storage. */
export async function finishSavedJob(runtime: Runtime, jobId: string): Promise<void> {
  try {
    await runtime.database.flush();
    await finishCaptureJob(runtime, jobId);
  } catch (error) {
    console.warn(`Failed to store the tasks of capture job ${jobId}`, error);
  }
}

/** Stops waiting for the reply. The job keeps its file and can be retried. */
export function cancelCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  return updateCaptureJob(runtime, jobId, { status: 'failed', error: 'cancelled' });
}

export function retryCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  return updateCaptureJob(runtime, jobId, { status: 'queued', error: null, uploadCount: 0 });
}
