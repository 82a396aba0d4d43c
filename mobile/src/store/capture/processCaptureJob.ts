import type { Candidate } from '@dayfern/core/domain/candidate';
import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { createCandidateDrafts } from '@dayfern/core/logic/capture/candidates';
import { getJobFeature, getStatusAfterError } from '@dayfern/core/logic/capture/jobStatus';
import { toWallClock } from '@dayfern/core/logic/days';
import { CallError } from '@dayfern/core/ports/callable';
import {
  extractFromImageCallable,
  MAX_MEDIA_BYTES,
  transcribeVoiceCallable,
  type CompanionErrorCode,
} from '@dayfern/core/ports/companion';
import { refundAbandonedRequests } from '../companion/abandonedRequests';
import { requireAllowance } from '../companion/allowance';
import { askCompanion } from '../companion/askCompanion';
import { requireConnection } from '../companion/connection';
import { getCompanionConsent, requireConsent } from '../companion/consent';
import { definePerRuntime, type Runtime } from '../runtime';
import { findUnfinishedJob, updateCaptureJob } from './captureJobs';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

const getAbortControllers = definePerRuntime(() => new Map<string, AbortController>());

/** Checks the plan, the connection and consent, in that order, without showing anything. */
async function requireAccess(runtime: Runtime, job: CaptureJob): Promise<void> {
  await refundAbandonedRequests(runtime);
  await requireAllowance(runtime, getJobFeature(job));
  // A ping is cheaper than another failed upload.
  const hasConsent = await getCompanionConsent(runtime).read();
  if (!hasConsent || job.error === 'offline') await requireConnection(runtime);
  await requireConsent(runtime);
}

async function readMedia({ services }: Runtime, { localFileUri }: CaptureJob): Promise<string> {
  const base64 =
    localFileUri && (await services.captureFiles.readBase64(localFileUri).catch(() => null));
  if (!base64)
    throw new CallError<CompanionErrorCode>('unreadableMedia', `Failed to read "${localFileUri}"`);
  if (base64.length * BYTES_PER_BASE64_CHARACTER > MAX_MEDIA_BYTES)
    throw new CallError('requestTooLarge', `"${localFileUri}" exceeds ${MAX_MEDIA_BYTES} bytes`);
  return base64;
}

async function requestCandidates(
  runtime: Runtime,
  job: CaptureJob,
  requestId: string,
  signal: AbortSignal,
): Promise<{ candidates: Candidate[] }> {
  const base64 = await readMedia(runtime, job);
  const context = { requestId, localDateTime: toWallClock(job.createdAt) };
  return job.kind === 'image'
    ? askCompanion(runtime, extractFromImageCallable, { context, jpegBase64: base64 }, signal)
    : askCompanion(runtime, transcribeVoiceCallable, { context, audioBase64: base64 }, signal);
}

/** Resolves with the changes that the attempt's result makes to the job. */
async function attemptUpload(
  runtime: Runtime,
  job: CaptureJob,
  signal: AbortSignal,
): Promise<Partial<CaptureJob>> {
  let { uploadCount } = job;
  try {
    await requireAccess(runtime, job);
    // The job may have been discarded during the checks.
    if (!findUnfinishedJob(runtime, job.id)) return {};

    const requestId = runtime.services.device.createUuid();
    uploadCount += 1;
    await updateCaptureJob(runtime, job.id, { status: 'processing', error: null, requestId });
    const { candidates } = await requestCandidates(runtime, job, requestId, signal);
    if (candidates.length === 0) return { status: 'failed', error: 'noTasksFound' };

    const { today } = runtime.clock.state.getState();
    const drafts = createCandidateDrafts(candidates, job.defaults.dueDate ?? null, today);
    return { status: 'review', candidates: drafts };
  } catch (error) {
    const code: string = error instanceof CallError ? error.code : 'internal';
    return { status: getStatusAfterError(code, uploadCount), error: code, uploadCount };
  }
}

/** Moves a queued job to review or failed, or records why it is still queued. */
export async function processCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  const job = findUnfinishedJob(runtime, jobId);
  if (job?.status !== 'queued') return;

  const controller = new AbortController();
  getAbortControllers(runtime).set(jobId, controller);
  const changes = await attemptUpload(runtime, job, controller.signal);
  getAbortControllers(runtime).delete(jobId);
  if (!controller.signal.aborted) await updateCaptureJob(runtime, jobId, changes);
}

/** Stops waiting for the reply. The job keeps its file and can be retried. */
export function cancelCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  getAbortControllers(runtime).get(jobId)?.abort();
  return updateCaptureJob(runtime, jobId, { status: 'failed', error: 'cancelled' });
}

export function retryCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  return updateCaptureJob(runtime, jobId, { status: 'queued', error: null, uploadCount: 0 });
}
