import { countRemainingUses } from '@dayfern/core/domain/planLimits';
import { isWaitingForConnection } from '@dayfern/core/logic/capture/jobStatus';
import { createSerialRunner } from '@dayfern/core/logic/serialRunner';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import { getServerStateCache } from '../account/serverClient';
import { getCompanionConsent } from '../companion/consent';
import type { Runtime } from '../runtime';
import {
  deleteOrphanedFiles,
  getCaptureJobs,
  listUnfinishedJobs,
  recoverCaptureJobs,
} from './captureJobs';
import { processCaptureJob } from './processCaptureJob';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Names each current reason why a queued job could be sent. The worker runs only when a reason is
 * added, so a refusal by the server that the cached status does not explain causes no loop.
 */
function listRunConditions(runtime: Runtime): string[] {
  const { account } = getServerStateCache(runtime).state.getState().value;
  const { today } = runtime.clock.state.getState();
  const now = runtime.services.device.getNow();
  const allowedFeatures = (['voice', 'image'] as const).filter(
    (feature) => countRemainingUses(account, feature, today, now) > 0,
  );
  const newJobIds = listUnfinishedJobs(runtime)
    .filter((job) => job.status === 'queued' && job.error === null)
    .map((job) => job.id);
  const hasConsent = getCompanionConsent(runtime).state.getState().value;
  return [today, ...allowedFeatures, ...newJobIds, ...(hasConsent ? ['consent'] : [])];
}

/** Sends queued jobs one at a time, oldest first, and retries while the server is unreachable. */
export function startCaptureWorker(runtime: Runtime): Unsubscribe {
  const runner = createSerialRunner();
  let conditions = listRunConditions(runtime);
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    const isOffline = listUnfinishedJobs(runtime).some(isWaitingForConnection);
    if (isOffline && !isStopped) retryTimer = setTimeout(requestRun, retryDelayMs);
    retryDelayMs = isOffline ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
  }

  async function processQueuedJobs(): Promise<void> {
    await recoverCaptureJobs(runtime);
    for (const { id } of listUnfinishedJobs(runtime)) {
      if (!isStopped) await processCaptureJob(runtime, id);
    }
    scheduleRetry();
  }

  function requestRun(): void {
    runner
      .run(processQueuedJobs)
      .catch((error: unknown) => console.warn('Failed to process capture jobs', error));
  }

  function runOnNewCondition(): void {
    const previousConditions = conditions;
    conditions = listRunConditions(runtime);
    if (conditions.some((condition) => !previousConditions.includes(condition))) requestRun();
  }

  const unsubscribeCallbacks = [
    getCaptureJobs(runtime).state.subscribe(runOnNewCondition),
    getServerStateCache(runtime).state.subscribe(runOnNewCondition),
    getCompanionConsent(runtime).state.subscribe(runOnNewCondition),
    runtime.clock.state.subscribe(runOnNewCondition),
    runtime.services.device.subscribeToResume(requestRun),
    runtime.database.subscribeToErase(() => deleteOrphanedFiles(runtime)),
  ];
  requestRun();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
