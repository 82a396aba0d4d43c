import { DAY_MS, HOUR_MS } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import {
  addVoiceJob,
  cacheAccount,
  createCaptureRuntime,
  PLUS_ACCOUNT,
  VOICE_LIMIT_ACCOUNT,
} from '@dayfern/test/support/captureRuntime';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { getCompanionConsent } from '../companion/consent';
import { getSyncEngine } from '../sync/syncEngine';
import { cancelCaptureJob, finishCaptureJob, retryCaptureJob } from './captureActions';
import { listUnfinishedJobs } from './captureJobs';
import { startCaptureWorker } from './captureWorker';
import { enqueueSharedImage } from './sharedCaptures';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startWorker(options) {
  const fixture = await createCaptureRuntime(options);
  onTestFinished(fixture.runtime.clock.start());
  onTestFinished(startCaptureWorker(fixture.runtime));
  await vi.advanceTimersByTimeAsync(0);
  return fixture;
}

async function expectJobsAfter(delayMs, runtime, expectedJobs) {
  await vi.advanceTimersByTimeAsync(delayMs);
  expect(listUnfinishedJobs(runtime)).toMatchObject(expectedJobs);
}

test('a job that was offline for an hour is sent within 15 s of reconnecting', async () => {
  const { runtime, backend } = await startWorker();
  backend.isOnline = false;
  await addVoiceJob(runtime);
  await expectJobsAfter(HOUR_MS, runtime, [{ status: 'queued', error: 'offline' }]);

  backend.isOnline = true;

  await expectJobsAfter(15_000, runtime, [{ status: 'review' }]);
});

test('an offline job is sent as soon as sync reconnects', async () => {
  const { runtime, backend } = await startWorker();
  backend.isOnline = false;
  getSyncEngine(runtime).state.setState({ status: 'offline' });
  await addVoiceJob(runtime);
  await expectJobsAfter(0, runtime, [{ error: 'offline' }]);

  backend.isOnline = true;
  getSyncEngine(runtime).state.setState({ status: 'synced' });

  await expectJobsAfter(0, runtime, [{ status: 'review' }]);
});

test('a job is sent once consent is given', async () => {
  const { runtime } = await startWorker({ hasConsent: false });
  await addVoiceJob(runtime);
  await expectJobsAfter(0, runtime, [{ error: 'consentRequired' }]);

  await getCompanionConsent(runtime).update(() => true);

  await expectJobsAfter(0, runtime, [{ status: 'review', error: null }]);
});

test('a job over the daily limit is sent on the next day', async () => {
  const { runtime } = await startWorker({ account: VOICE_LIMIT_ACCOUNT });
  await addVoiceJob(runtime);
  await expectJobsAfter(0, runtime, [{ error: 'dailyLimitReached' }]);

  runtime.services.device.now += DAY_MS;

  await expectJobsAfter(60_000, runtime, [{ status: 'review' }]);
});

test('a free user’s shared image is sent after an upgrade', async () => {
  const { runtime, backend } = await startWorker();
  await enqueueSharedImage(runtime, { id: 'share-1', uri: 'screenshot' });
  await expectJobsAfter(0, runtime, [{ status: 'queued', error: 'plusRequired' }]);

  await cacheAccount(runtime, PLUS_ACCOUNT);

  await expectJobsAfter(0, runtime, [{ status: 'review' }]);
  expect(backend.handleRequest).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ jpegBase64: 'screenshot.jpg' }),
    'companion-extractFromImage',
  );
});

test('a refusal that the cached status does not explain causes no upload loop', async () => {
  const { runtime, backend } = await startWorker();
  const details = { account: backend.account, serverTime: 1 };
  backend.handleRequest.mockRejectedValue(new CallError('dailyLimitReached', 'Refused', details));
  await addVoiceJob(runtime);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(backend.handleRequest).toHaveBeenCalledOnce();
});

test('a failed job is sent again only on Retry', async () => {
  const { runtime, backend } = await startWorker();
  backend.handleRequest.mockRejectedValueOnce(new CallError('modelFailed', 'Failed'));
  const jobId = await addVoiceJob(runtime);
  await expectJobsAfter(HOUR_MS, runtime, [{ status: 'failed' }]);

  await retryCaptureJob(runtime, jobId);

  await expectJobsAfter(0, runtime, [{ status: 'review' }]);
});

test('a failed job does not block the next one', async () => {
  const { runtime, backend } = await startWorker();
  backend.handleRequest.mockRejectedValueOnce(new CallError('modelFailed', 'Failed'));
  await addVoiceJob(runtime);
  await addVoiceJob(runtime);
  await expectJobsAfter(0, runtime, [{ status: 'failed' }, { status: 'review' }]);
});

test.each([
  ['cancelled', cancelCaptureJob],
  ['discarded', finishCaptureJob],
])('a job %s during an unanswered request does not block the next one', async (_name, stopJob) => {
  const { runtime, backend } = await startWorker();
  backend.handleRequest.mockReturnValueOnce(new Promise(() => undefined));
  const firstJobId = await addVoiceJob(runtime);
  await addVoiceJob(runtime);
  await expectJobsAfter(0, runtime, [{ status: 'processing' }, { status: 'queued' }]);

  await stopJob(runtime, firstJobId);
  await vi.advanceTimersByTimeAsync(0);

  expect(listUnfinishedJobs(runtime).at(-1).status).toBe('review');
});

test('erasing the database deletes the files', async () => {
  const { runtime, files } = await startWorker({ hasConsent: false });
  await addVoiceJob(runtime);
  await runtime.database.eraseAll();
  expect(files.size).toBe(0);
});
