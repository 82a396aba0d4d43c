import { createCaptureRuntime } from '@dayfern/test/support/captureRuntime';
import { restartRuntime } from '@dayfern/test/support/testRuntime';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { finishCaptureJob } from '../../store/capture/captureActions';
import { listUnfinishedJobs } from '../../store/capture/captureJobs';
import { enqueueSharedText } from '../../store/capture/sharedCaptures';
import { openCaptureReview } from './openCaptureReview';
import { startCaptureQueue } from './startCaptureQueue';

vi.mock('./openCaptureReview', () => ({ openCaptureReview: vi.fn() }));

beforeEach(() => void vi.resetAllMocks());

async function launchWithTwoShares() {
  const { runtime: previousRuntime } = await createCaptureRuntime();
  await enqueueSharedText(previousRuntime, { id: 'share-1', text: 'Buy milk' });
  await enqueueSharedText(previousRuntime, { id: 'share-2', text: 'Pay rent' });
  const runtime = await restartRuntime(previousRuntime);
  onTestFinished(startCaptureQueue(runtime));
  return { runtime, jobIds: listUnfinishedJobs(previousRuntime).map((job) => job.id) };
}

test('unseen shares open one after another at the next launch', async () => {
  openCaptureReview.mockImplementation(finishCaptureJob);
  const { jobIds } = await launchWithTwoShares();
  await expect.poll(() => openCaptureReview.mock.calls.map(([, jobId]) => jobId)).toEqual(jobIds);
});

test('postponing one share keeps the others from opening', async () => {
  const { runtime } = await launchWithTwoShares();
  await expect
    .poll(() => listUnfinishedJobs(runtime).map((job) => job.isAutoOpenPending))
    .toEqual([false, false]);
  expect(openCaptureReview).toHaveBeenCalledOnce();
});
