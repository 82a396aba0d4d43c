import type { CandidateDraft, CaptureDefaults } from '@dayfern/core/domain/captureJob';
import type { Runtime } from '../runtime';
import {
  addCaptureJob,
  findUnfinishedJob,
  finishCaptureJob,
  updateCaptureJob,
} from './captureJobs';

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

/** Call after adding the job's tasks. The job is kept unless those tasks reach storage. */
export async function finishSavedJob(runtime: Runtime, jobId: string): Promise<void> {
  try {
    await runtime.database.flush();
    await finishCaptureJob(runtime, jobId);
  } catch (error) {
    console.warn(`Failed to store the tasks of capture job ${jobId}`, error);
  }
}
