import type { CaptureJob } from '../../domain/captureJob';
import type { AiFeature } from '../../domain/planLimits';

/** Stops an upload that always breaks, on a network that still answers pings, from repeating forever. */
export const MAX_UPLOAD_COUNT = 5;

const ACCESS_ERROR_CODES = ['consentRequired', 'dailyLimitReached', 'plusRequired'];

/** A queued job resumes by itself once the cause is gone. A failed job needs Retry. */
export function getStatusAfterError(errorCode: string, uploadCount: number): 'queued' | 'failed' {
  if (errorCode === 'offline') return uploadCount < MAX_UPLOAD_COUNT ? 'queued' : 'failed';
  return ACCESS_ERROR_CODES.includes(errorCode) ? 'queued' : 'failed';
}

export function isWaitingForConnection({ status, error }: CaptureJob): boolean {
  return status === 'queued' && error === 'offline';
}

export function isWaitingForAccess({ error }: CaptureJob): boolean {
  return error !== null && ACCESS_ERROR_CODES.includes(error);
}

export function canRetryJob({ status, localFileUri }: CaptureJob): boolean {
  return status === 'failed' && localFileUri !== null;
}

/** The daily limit that an upload of the job counts against. A text job is never uploaded. */
export function getJobFeature({ kind }: CaptureJob): AiFeature {
  return kind === 'image' ? 'image' : 'voice';
}
