import type { Job } from '@dayfern/core/logic/import/job';

export type JobObserver = {
  onProgress?: (percent: number) => void;
  signal?: AbortSignal;
};

const SLICE_DURATION_MS = 30;

/** Returns to the event loop between time slices. Rejects if `signal` is aborted before the end. */
export async function runJobInSlices<Result>(
  job: Job<Result>,
  { onProgress, signal }: JobObserver,
): Promise<Result> {
  while (!signal?.aborted) {
    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = job.next();
    while (!step.done && performance.now() < deadline) step = job.next();
    if (step.done) return step.value;

    onProgress?.(Math.round(100 * step.value));
    await new Promise<void>((resolve) => setTimeout(resolve));
  }
  throw new Error('Job was aborted through its signal');
}
