import type { Candidate } from './candidate';
import type { TaskInput } from './task';
import type { Timestamp } from './time';

/** The most tasks that one typed or shared text can hold. */
export const MAX_CAPTURE_LINE_COUNT = 100;

export type CaptureKind = 'voice' | 'image' | 'text';

/** `dueDate` applies only to tasks whose own words name no day. */
export type CaptureDefaults = Partial<Pick<TaskInput, 'dueDate' | 'listId' | 'source'>>;

/** A candidate with the user's edits. Its title is validated only on save. */
export type CandidateDraft = Candidate & { isSelected: boolean };

export type CaptureJob = {
  id: string;
  kind: CaptureKind;
  /**
   * Relative to the capture directory, because iOS moves an app's container on update. Null for
   * text, and for an image that could not be decoded.
   */
  localFileUri: string | null;
  /** A `done` job is removed as soon as its file is deleted. */
  status: 'queued' | 'processing' | 'review' | 'done' | 'failed';
  candidates: CandidateDraft[];
  /** An error code: why the job is still queued, why it failed, or what its review lacks. */
  error: string | null;
  createdAt: Timestamp;
  defaults: CaptureDefaults;
  /** The id of the latest request, so that its use can be refunded after a kill. */
  requestId: string | null;
  /** Uploads since the job was created or retried by the user. */
  uploadCount: number;
  /** The idempotency key of a share from another app. */
  shareId: string | null;
  /** True until Capture review has opened by itself for this job. */
  isAutoOpenPending: boolean;
};

export type CaptureJobInput = Pick<CaptureJob, 'kind'> &
  Partial<Omit<CaptureJob, 'id' | 'createdAt'>>;

export function createCaptureJob(id: string, input: CaptureJobInput, now: Timestamp): CaptureJob {
  return {
    id,
    localFileUri: null,
    status: 'queued',
    candidates: [],
    error: null,
    createdAt: now,
    defaults: {},
    requestId: null,
    uploadCount: 0,
    shareId: null,
    isAutoOpenPending: false,
    ...input,
  };
}
