import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { abandonRequest } from '../companion/abandonedRequests';
import { definePerRuntime, type Runtime } from '../runtime';
import { getCaptureJobs, removeCaptureJob, updateCaptureJob } from './captureJobs';

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export async function deleteOrphanedFiles(runtime: Runtime): Promise<void> {
  const { captureFiles } = runtime.services;
  try {
    const fileNames = await captureFiles.listFileNames();
    const jobs = await getCaptureJobs(runtime).read();
    for (const fileName of fileNames) {
      if (!jobs.some((job) => job.localFileUri === fileName))
        await captureFiles.deleteFile(fileName);
    }
  } catch (error) {
    console.warn('Failed to delete orphaned capture files', error);
  }
}

const getRecovery = definePerRuntime((runtime) =>
  memoizeAsync(async () => {
    const storedJobs = getCaptureJobs(runtime);
    for (const { id, status, requestId } of await storedJobs.read()) {
      if (status === 'done') await removeCaptureJob(runtime, id);
      if (status !== 'processing') continue;
      if (requestId !== null) await abandonRequest(runtime, requestId);
      await updateCaptureJob(runtime, id, { status: 'queued' });
    }
    await deleteOrphanedFiles(runtime);
  }),
);

/** Loads the jobs and repairs what a kill left unfinished. It runs once per launch. */
export function recoverCaptureJobs(runtime: Runtime): Promise<void> {
  return getRecovery(runtime)();
}
