import { listTaskInputs } from '@dayfern/core/logic/capture/candidates';
import {
  addVoiceJob,
  createCandidate,
  createCaptureRuntime,
} from '@dayfern/test/support/captureRuntime';
import { restartRuntime } from '@dayfern/test/support/testRuntime';
import { afterEach, expect, test, vi } from 'vitest';
import { addTasks } from '../tasks/taskActions';
import {
  editCandidate,
  enqueuePickedImage,
  finishCaptureJob,
  finishSavedJob,
} from './captureActions';
import { findUnfinishedJob, getCaptureJobs, listUnfinishedJobs } from './captureJobs';

afterEach(() => vi.restoreAllMocks());

async function createReviewJob() {
  const { runtime, files } = await createCaptureRuntime();
  const candidates = ['Call dentist', 'Pay rent'].map((title) =>
    createCandidate(title, { isSelected: true }),
  );
  const jobId = await addVoiceJob(runtime, { status: 'review', candidates });
  return { runtime, files, job: findUnfinishedJob(runtime, jobId) };
}

test('a picked image is stored as a JPEG and the picker’s copy is deleted', async () => {
  const { runtime, files } = await createCaptureRuntime();
  await enqueuePickedImage(runtime, 'photo.heic', {});
  expect([...files.values()]).toEqual(['photo.heic.jpg']);
  expect(runtime.services.captureFiles.deleteTemporaryFile).toHaveBeenCalledWith('photo.heic');
});

test('a picked image that cannot be decoded adds no job', async () => {
  const { runtime } = await createCaptureRuntime();
  runtime.services.imageLibrary.convertToJpeg.mockRejectedValue(new Error('Corrupt'));
  await expect(enqueuePickedImage(runtime, 'photo.png', {})).rejects.toThrow('Corrupt');
  expect(listUnfinishedJobs(runtime)).toEqual([]);
});

test('an edit of one candidate survives a restart', async () => {
  const { runtime, job } = await createReviewJob();
  await editCandidate(runtime, job.id, 1, { title: 'Pay the rent' });

  const [{ candidates }] = await getCaptureJobs(await restartRuntime(runtime)).read();

  expect(candidates.map(({ title }) => title)).toEqual(['Call dentist', 'Pay the rent']);
});

test('saving again after a kill that left the job unfinished adds no task', async () => {
  const { runtime, job } = await createReviewJob();
  addTasks(runtime, listTaskInputs(job));
  const restartedRuntime = await restartRuntime(runtime);
  const [storedJob] = await getCaptureJobs(restartedRuntime).read();

  addTasks(restartedRuntime, listTaskInputs(storedJob));

  expect(restartedRuntime.records.state.getState().tasks.size).toBe(2);
});

test('a job is kept with its file when its tasks fail to reach storage', async () => {
  const { runtime, files, job } = await createReviewJob();
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  vi.spyOn(runtime.services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
  addTasks(runtime, listTaskInputs(job));

  await finishSavedJob(runtime, job.id);

  expect(listUnfinishedJobs(runtime)).toEqual([job]);
  expect(files.size).toBe(1);
});

test('finishing a job removes it and its file', async () => {
  const { runtime, files } = await createCaptureRuntime();
  await finishCaptureJob(runtime, await addVoiceJob(runtime));
  expect(await getCaptureJobs(runtime).read()).toEqual([]);
  expect(files.size).toBe(0);
});
