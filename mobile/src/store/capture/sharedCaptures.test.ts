import { createCaptureRuntime } from '@dayfern/test/support/captureRuntime';
import { restartRuntime } from '@dayfern/test/support/testRuntime';
import { afterEach, expect, test, vi } from 'vitest';
import { finishCaptureJob } from './captureActions';
import { listUnfinishedJobs } from './captureJobs';
import { enqueueSharedImage, enqueueSharedText } from './sharedCaptures';

const IMAGE_SHARE = { id: 'share-1', uri: 'screenshot.png' };

afterEach(() => vi.restoreAllMocks());

test('a shared image is queued with its own JPEG copy', async () => {
  const { runtime, files } = await createCaptureRuntime();
  await enqueueSharedImage(runtime, IMAGE_SHARE);

  const [job] = listUnfinishedJobs(runtime);

  expect(job).toMatchObject({ kind: 'image', status: 'queued', isAutoOpenPending: true });
  expect(files.get(job.localFileUri)).toBe('screenshot.png.jpg');
});

test('concurrent calls with one id add one job', async () => {
  const { runtime } = await createCaptureRuntime();
  await Promise.all([
    enqueueSharedImage(runtime, IMAGE_SHARE),
    enqueueSharedImage(runtime, IMAGE_SHARE),
  ]);
  expect(listUnfinishedJobs(runtime)).toHaveLength(1);
});

test('a share delivered again after a restart adds no job', async () => {
  const { runtime } = await createCaptureRuntime();
  await enqueueSharedImage(runtime, IMAGE_SHARE);
  const restartedRuntime = await restartRuntime(runtime);
  await enqueueSharedImage(restartedRuntime, IMAGE_SHARE);
  expect(listUnfinishedJobs(restartedRuntime)).toHaveLength(1);
});

test('an item can be shared again once its job is finished', async () => {
  const { runtime } = await createCaptureRuntime();
  await enqueueSharedImage(runtime, IMAGE_SHARE);
  await finishCaptureJob(runtime, listUnfinishedJobs(runtime)[0].id);
  await enqueueSharedImage(runtime, IMAGE_SHARE);
  expect(listUnfinishedJobs(runtime)).toHaveLength(1);
});

test('a share is rejected while its job cannot be stored', async () => {
  const { runtime } = await createCaptureRuntime();
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  vi.spyOn(runtime.services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  await expect(enqueueSharedImage(runtime, IMAGE_SHARE)).rejects.toThrow('Storage is full');
});

test('an image that cannot be decoded becomes a failed job', async () => {
  const { runtime } = await createCaptureRuntime();
  runtime.services.imageLibrary.convertToJpeg.mockRejectedValue(new Error('Corrupt'));
  await enqueueSharedImage(runtime, IMAGE_SHARE);
  expect(listUnfinishedJobs(runtime)).toMatchObject([
    { status: 'failed', error: 'unreadableMedia', localFileUri: null },
  ]);
});

test('shared text is ready for review without consent, and undated lines stay undated', async () => {
  const { runtime } = await createCaptureRuntime({ hasConsent: false });
  await enqueueSharedText(runtime, { id: 'share-1', text: 'Buy milk\nCall mum tomorrow' });
  expect(listUnfinishedJobs(runtime)).toMatchObject([
    {
      status: 'review',
      candidates: [
        { title: 'Buy milk', dueDate: null },
        { title: 'Call mum', dueDate: '2027-01-08' },
      ],
    },
  ]);
});

test('blank shared text becomes a failed job', async () => {
  const { runtime } = await createCaptureRuntime();
  await enqueueSharedText(runtime, { id: 'share-1', text: ' \n- ' });
  expect(listUnfinishedJobs(runtime)).toMatchObject([{ status: 'failed', error: 'noTasksFound' }]);
});
