import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { countRemainingUses } from '@dayfern/core/domain/planLimits';
import { isWaitingForAccess, isWaitingForConnection } from '@dayfern/core/logic/capture/jobStatus';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import { getServerStateCache } from '../account/serverClient';
import { getCompanionConsent } from '../companion/consent';
import type { Runtime } from '../runtime';
import { createBackoffRetry, createSerialJob } from '../scheduling';
import { getSyncEngine } from '../sync/syncEngine';
import { getCaptureJobs, listUnfinishedJobs, updateCaptureJob } from './captureJobs';
import { deleteOrphanedFiles, recoverCaptureJobs } from './captureRecovery';
import { processCaptureJob } from './processCaptureJob';

const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Changes when the day, an allowance or consent changes. Reacting to every server response instead
 * would repeat a refused upload in a loop.
 */
function getAccessKey(runtime: Runtime): string {
  const { account } = getServerStateCache(runtime).state.getState().value;
  const { today } = runtime.clock.state.getState();
  const now = runtime.services.device.getNow();
  const hasVoiceUse = countRemainingUses(account, 'voice', today, now) > 0;
  const hasImageUse = countRemainingUses(account, 'image', today, now) > 0;
  const hasConsent = getCompanionConsent(runtime).state.getState().value;
  return [today, hasVoiceUse, hasImageUse, hasConsent].join();
}

function listSendableJobIds(jobs: readonly CaptureJob[]): string[] {
  return jobs.filter((job) => job.status === 'queued' && job.error === null).map((job) => job.id);
}

/** Sends queued jobs one at a time, oldest first, and retries while the server is unreachable. */
export function startCaptureWorker(runtime: Runtime): Unsubscribe {
  const requestRun = createSerialJob('captureQueue', processQueuedJobs);
  const retry = createBackoffRetry(requestRun, MAX_RETRY_DELAY_MS);
  let accessKey = getAccessKey(runtime);
  let isStopped = false;

  async function processQueuedJobs(): Promise<void> {
    await recoverCaptureJobs(runtime);
    for (const { id } of listUnfinishedJobs(runtime)) {
      if (!isStopped) await processCaptureJob(runtime, id);
    }
    if (!isStopped && listUnfinishedJobs(runtime).some(isWaitingForConnection)) retry.schedule();
    else retry.cancel();
  }

  function runIfJobBecameSendable(jobs: CaptureJob[], previousJobs: CaptureJob[]): void {
    const previousIds = listSendableJobIds(previousJobs);
    if (listSendableJobIds(jobs).some((id) => !previousIds.includes(id))) requestRun();
  }

  function recheckWaitingJobs(): void {
    const previousKey = accessKey;
    accessKey = getAccessKey(runtime);
    if (accessKey === previousKey) return;
    for (const job of listUnfinishedJobs(runtime).filter(isWaitingForAccess))
      void updateCaptureJob(runtime, job.id, { error: null });
  }

  const unsubscribeCallbacks = [
    getCaptureJobs(runtime).state.subscribe((state, previousState) =>
      runIfJobBecameSendable(state.value, previousState.value),
    ),
    getServerStateCache(runtime).state.subscribe(recheckWaitingJobs),
    getCompanionConsent(runtime).state.subscribe(recheckWaitingJobs),
    runtime.clock.state.subscribe(recheckWaitingJobs),
    runtime.services.device.subscribeToResume(requestRun),
    getSyncEngine(runtime).state.subscribe(({ status }, previous) => {
      if (previous.status === 'offline' && status === 'synced') requestRun();
    }),
    runtime.database.subscribeToErase(() => deleteOrphanedFiles(runtime)),
  ];
  requestRun();

  return () => {
    isStopped = true;
    retry.cancel();
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
