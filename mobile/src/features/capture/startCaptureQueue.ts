import type { Unsubscribe } from '@dayfern/core/ports/device';
import {
  findUnfinishedJob,
  getCaptureJobs,
  listUnfinishedJobs,
  updateCaptureJob,
} from '../../store/capture/captureJobs';
import { startCaptureWorker } from '../../store/capture/captureWorker';
import type { Runtime } from '../../store/runtime';
import { openCaptureReview } from './openCaptureReview';

function findPendingJobId(runtime: Runtime): string | undefined {
  return listUnfinishedJobs(runtime).find((job) => job.isAutoOpenPending)?.id;
}

/** Opens new shares one after another. Once the user postpones one, the rest wait on Today too. */
async function reviewNewShares(runtime: Runtime): Promise<void> {
  let isPostponed = false;
  for (let jobId = findPendingJobId(runtime); jobId; jobId = findPendingJobId(runtime)) {
    await updateCaptureJob(runtime, jobId, { isAutoOpenPending: false });
    if (isPostponed) continue;
    await openCaptureReview(runtime, jobId);
    isPostponed = findUnfinishedJob(runtime, jobId) !== undefined;
  }
}

export function startCaptureQueue(runtime: Runtime): Unsubscribe {
  let isReviewing = false;

  async function reviewUnlessBusy(): Promise<void> {
    if (isReviewing || !findPendingJobId(runtime)) return;
    isReviewing = true;
    await reviewNewShares(runtime);
    isReviewing = false;
  }

  const stopWorker = startCaptureWorker(runtime);
  const unsubscribe = getCaptureJobs(runtime).state.subscribe(reviewUnlessBusy);
  void reviewUnlessBusy();

  return () => {
    unsubscribe();
    stopWorker();
  };
}
