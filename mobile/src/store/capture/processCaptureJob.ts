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
import type { Runtime } from '../runtime';
import { findUnfinishedJob, getCaptureJobs, updateCaptureJob } from './captureJobs';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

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
    if (signal.aborted) return {};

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

/**
 * Moves a queued job to review or failed, or records why it is still queued. Resolves at once if the
 * job is cancelled or discarded meanwhile, so that its request does not block the queue.
 */
export async function processCaptureJob(runtime: Runtime, jobId: string): Promise<void> {
  const job = findUnfinishedJob(runtime, jobId);
  if (job?.status !== 'queued') return;

  const controller = new AbortController();
  const unsubscribe = getCaptureJobs(runtime).state.subscribe(() => {
    const currentJob = findUnfinishedJob(runtime, jobId);
    if (!currentJob || currentJob.status === 'failed') controller.abort();
  });
  const changes = await Promise.race([
    waitForAbort(controller.signal),
    attemptUpload(runtime, job, controller.signal),
  ]);
  unsubscribe();
  if (changes) await updateCaptureJob(runtime, jobId, changes);
}
