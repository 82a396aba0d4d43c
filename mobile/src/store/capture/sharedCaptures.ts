import type { CaptureJobInput } from '@dayfern/core/domain/captureJob';
import { createCandidateDrafts, parseSharedText } from '@dayfern/core/logic/capture/candidates';
import { definePerRuntime, type Runtime } from '../runtime';
import { createSerialRunner } from '../scheduling';
import { addCaptureJob } from './captureActions';
import { listUnfinishedJobs } from './captureJobs';
import { recoverCaptureJobs } from './captureRecovery';

type PreparedShare = { input: CaptureJobInput; temporaryUri?: string };

// Two concurrent calls with one id would otherwise both pass the duplicate check.
const getShareRunner = definePerRuntime(createSerialRunner);

function enqueueShare(
  runtime: Runtime,
  shareId: string,
  prepareShare: () => Promise<PreparedShare>,
): Promise<void> {
  const runSerially = getShareRunner(runtime);
  return runSerially(async () => {
    await recoverCaptureJobs(runtime);
    if (!listUnfinishedJobs(runtime).some((job) => job.shareId === shareId)) {
      const { input, temporaryUri } = await prepareShare();
      await addCaptureJob(runtime, { ...input, shareId, isAutoOpenPending: true }, temporaryUri);
    }
    await runtime.database.flush();
  });
}

/**
 * Resolves once the job and its copy of the image are durable. An `id` that an unfinished job
 * already has is ignored. An image that cannot be decoded becomes a failed job.
 */
export function enqueueSharedImage(
  runtime: Runtime,
  { id, uri }: { id: string; uri: string },
): Promise<void> {
  return enqueueShare(runtime, id, async () => {
    try {
      const temporaryUri = await runtime.services.imageLibrary.convertToJpeg(uri);
      return { input: { kind: 'image' }, temporaryUri };
    } catch {
      return { input: { kind: 'image', status: 'failed', error: 'unreadableMedia' } };
    }
  });
}

/** Parses `text` on the device. Durable and idempotent like enqueueSharedImage. */
export function enqueueSharedText(
  runtime: Runtime,
  { id, text }: { id: string; text: string },
): Promise<void> {
  return enqueueShare(runtime, id, async () => {
    const { device } = runtime.services;
    const { candidates, isTruncated } = parseSharedText(text, {
      now: new Date(device.getNow()),
      locale: device.getLocale(),
    });
    if (candidates.length === 0)
      return { input: { kind: 'text', status: 'failed', error: 'noTasksFound' } };

    return {
      input: {
        kind: 'text',
        status: 'review',
        candidates: createCandidateDrafts(candidates, null, runtime.clock.state.getState().today),
        error: isTruncated ? 'textTruncated' : null,
      },
    };
  });
}
