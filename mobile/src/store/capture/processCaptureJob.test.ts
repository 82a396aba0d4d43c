import { DAY_MS } from '@dayfern/core/domain/time';
import { MAX_UPLOAD_COUNT } from '@dayfern/core/logic/capture/jobStatus';
import { CallError } from '@dayfern/core/ports/callable';
import { MAX_MEDIA_BYTES } from '@dayfern/core/ports/companion';
import {
  addVoiceJob,
  createCandidate,
  createCaptureRuntime,
  VOICE_LIMIT_ACCOUNT,
} from '@dayfern/test/support/captureRuntime';
import { expect, test, vi } from 'vitest';
import { cancelCaptureJob, finishCaptureJob } from './captureActions';
import { findUnfinishedJob } from './captureJobs';
import { processCaptureJob } from './processCaptureJob';

async function queueRecording(options) {
  const { runtime, backend, files } = await createCaptureRuntime(options);
  const jobId = await addVoiceJob(runtime, { defaults: { dueDate: '2027-01-07' } });
  async function processJob() {
    await processCaptureJob(runtime, jobId);
    return findUnfinishedJob(runtime, jobId);
  }
  return { runtime, backend, files, jobId, processJob };
}

function runBeforeReply(backend, action) {
  backend.handleRequest.mockImplementationOnce(async () => {
    await action();
    return { candidates: [createCandidate('Buy milk')] };
  });
}

test('a reply becomes candidates on the default day, and no task is saved', async () => {
  const { runtime, processJob } = await queueRecording();
  expect(await processJob()).toMatchObject({
    status: 'review',
    candidates: [{ title: 'Buy milk', dueDate: '2027-01-07', isSelected: true }],
  });
  expect(runtime.records.state.getState().tasks.size).toBe(0);
});

test('a delayed upload carries the local time of the recording', async () => {
  const { runtime, backend, processJob } = await queueRecording();
  runtime.services.device.now += 2 * DAY_MS;
  runtime.clock.state.setState({ today: '2027-01-09' });
  await processJob();
  const [request] = backend.handleRequest.mock.lastCall;
  expect(request.context.localDateTime).toBe('2027-01-07T09:00');
});

test.each([
  ['dailyLimitReached', { account: VOICE_LIMIT_ACCOUNT, isOnline: false }],
  ['offline', { isOnline: false }],
  ['consentRequired', { isOnline: true }],
])('without consent, the first unmet check is %s', async (error, { account, isOnline }) => {
  const { backend, processJob } = await queueRecording({ account, hasConsent: false });
  backend.isOnline = isOnline;
  expect(await processJob()).toMatchObject({ status: 'queued', error });
  expect(backend.handleRequest).not.toHaveBeenCalled();
});

test.each([
  ['offline', 'queued'],
  ['dailyLimitReached', 'queued'],
  ['plusRequired', 'queued'],
  ['timeout', 'failed'],
  ['modelFailed', 'failed'],
  ['noSpeechFound', 'failed'],
  ['noTasksFound', 'failed'],
  ['unreadableMedia', 'failed'],
])('the error %s leaves the job %s with its file', async (error, status) => {
  const { backend, files, processJob } = await queueRecording();
  backend.handleRequest.mockRejectedValue(new CallError(error, error));
  expect(await processJob()).toMatchObject({ status, error });
  expect(files.size).toBe(1);
});

test('an upload that keeps breaking while pings succeed fails after MAX_UPLOAD_COUNT', async () => {
  const { backend, processJob } = await queueRecording();
  backend.handleRequest.mockRejectedValue(new CallError('offline', 'Connection reset'));
  for (let attempt = 0; attempt < MAX_UPLOAD_COUNT; attempt += 1) await processJob();
  expect(await processJob()).toMatchObject({ status: 'failed' });
  expect(backend.handleRequest).toHaveBeenCalledTimes(MAX_UPLOAD_COUNT);
});

test('a job stays queued for as long as pings fail', async () => {
  const { backend, processJob } = await queueRecording();
  backend.isOnline = false;
  for (let attempt = 0; attempt < MAX_UPLOAD_COUNT; attempt += 1) await processJob();
  expect(await processJob()).toMatchObject({ status: 'queued', error: 'offline' });
});

test('an oversize file fails without an upload', async () => {
  const { backend, files, jobId, processJob } = await queueRecording();
  files.set(`${jobId}.m4a`, Buffer.alloc(MAX_MEDIA_BYTES + 1).toString('base64'));
  expect(await processJob()).toMatchObject({ status: 'failed', error: 'requestTooLarge' });
  expect(backend.handleRequest).not.toHaveBeenCalled();
});

test('a missing file fails as unreadable', async () => {
  const { files, processJob } = await queueRecording();
  files.clear();
  expect(await processJob()).toMatchObject({ status: 'failed', error: 'unreadableMedia' });
});

test('a reply does not restore a job that was discarded meanwhile', async () => {
  const { runtime, backend, jobId, processJob } = await queueRecording();
  runBeforeReply(backend, () => finishCaptureJob(runtime, jobId));
  expect(await processJob()).toBeUndefined();
});

test('the reply to a cancelled job is ignored and refunded', async () => {
  const { runtime, backend, jobId, processJob } = await queueRecording();
  runBeforeReply(backend, () => cancelCaptureJob(runtime, jobId));
  const job = await processJob();
  expect(job).toMatchObject({ status: 'failed', error: 'cancelled', candidates: [] });
  await vi.waitFor(() => expect(backend.handleRefund).toHaveBeenCalledWith([job.requestId]));
});
