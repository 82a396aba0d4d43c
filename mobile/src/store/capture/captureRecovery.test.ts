import { addVoiceJob, createCaptureRuntime } from '@dayfern/test/support/captureRuntime';
import { restartRuntime } from '@dayfern/test/support/testRuntime';
import { afterEach, expect, test, vi } from 'vitest';
import { finishCaptureJob } from './captureActions';
import { listUnfinishedJobs } from './captureJobs';
import { recoverCaptureJobs } from './captureRecovery';

afterEach(() => vi.restoreAllMocks());

async function restartAndRecover(runtime) {
  const restartedRuntime = await restartRuntime(runtime);
  await recoverCaptureJobs(restartedRuntime);
  return restartedRuntime;
}

test('a job survives a restart with a relative reference to its file', async () => {
  const { runtime, files } = await createCaptureRuntime();
  const jobId = await addVoiceJob(runtime);

  const [job] = listUnfinishedJobs(await restartAndRecover(runtime));

  expect(job).toMatchObject({ status: 'queued', localFileUri: `${jobId}.m4a` });
  expect(files.get(job.localFileUri)).toBe('recording');
});

test('a job killed while processing goes back to queued', async () => {
  const { runtime } = await createCaptureRuntime();
  await addVoiceJob(runtime, { status: 'processing', requestId: 'request-1' });
  expect(listUnfinishedJobs(await restartAndRecover(runtime))).toMatchObject([
    { status: 'queued' },
  ]);
});

test('the request of a job killed while processing is refunded', async () => {
  const { runtime, backend } = await createCaptureRuntime();
  await addVoiceJob(runtime, { status: 'processing', requestId: 'request-1' });
  await restartAndRecover(runtime);
  await vi.waitFor(() => expect(backend.handleRefund).toHaveBeenCalledWith(['request-1']));
});

test('a file that failed to delete is deleted at the next launch', async () => {
  const { runtime, files } = await createCaptureRuntime();
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  vi.spyOn(runtime.services.captureFiles, 'deleteFile').mockRejectedValueOnce(new Error('Busy'));
  await finishCaptureJob(runtime, await addVoiceJob(runtime));
  expect(files.size).toBe(1);

  await restartAndRecover(runtime);

  expect(files.size).toBe(0);
});

test('recovery deletes an orphaned file but not one that is being added', async () => {
  const { runtime, files } = await createCaptureRuntime();
  files.set('orphan.m4a', 'recording');
  const [jobId] = await Promise.all([addVoiceJob(runtime), recoverCaptureJobs(runtime)]);
  expect([...files.keys()]).toEqual([`${jobId}.m4a`]);
});
