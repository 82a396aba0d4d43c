import { hasPlus } from '@dayfern/core/domain/account';
import { joinWallClock } from '@dayfern/core/logic/days';
import { type Callable } from '@dayfern/core/ports/callable';
import { MAX_SHARED_MEMORY_COUNT, type CompanionContext } from '@dayfern/core/ports/companion';
import { hasErrorCode } from '../account/hasErrorCode';
import { callServer, getServerStateCache } from '../account/serverClient';
import { selectMemoryItems } from '../memory/memoryItems';
import { selectSettings } from '../records/selectors';
import type { Runtime } from '../runtime';
import { abandonRequest } from './abandonedRequests';
import { requireConsent } from './consent';

function listNewestMemoryTexts({ records }: Runtime): string[] {
  return selectMemoryItems(records.state.getState())
    .slice(0, MAX_SHARED_MEMORY_COUNT)
    .map((item) => item.text);
}

async function buildContext(runtime: Runtime): Promise<CompanionContext> {
  const { device } = runtime.services;
  const { account } = await getServerStateCache(runtime).read();
  const { today, time, timeZone } = runtime.clock.state.getState();
  const settings = selectSettings(runtime.records.state.getState());
  const memoryOn = settings.memoryOn && hasPlus(account, device.getNow());
  return {
    requestId: device.createUuid(),
    timeZone,
    locale: device.getLocale(),
    localDateTime: joinWallClock(today, time),
    tone: settings.tone,
    memoryOn,
    memory: memoryOn ? listNewestMemoryTexts(runtime) : [],
  };
}

/** A queued capture stores its request id, and its "tomorrow" counts from when it was made. */
type ContextOverrides = Pick<CompanionContext, 'requestId' | 'localDateTime'>;

/**
 * The only path from the app to Lisa. Rejects with `consentRequired` until the user has allowed it.
 * A request cannot be recalled, so if `signal` is aborted when the reply arrives, its use is refunded.
 */
export async function askCompanion<Request extends { context: CompanionContext }, Reply>(
  runtime: Runtime,
  callable: Callable<Request, Reply>,
  fields: Omit<Request, 'context'> & { context?: ContextOverrides },
  signal?: AbortSignal,
): Promise<Reply> {
  const eraseSignal = runtime.database.getEraseSignal();
  await requireConsent(runtime);
  const context = { ...(await buildContext(runtime)), ...fields.context };

  async function requestRefund(): Promise<void> {
    // After a sign-out or a deletion, the refund call would create a new guest account.
    if (!eraseSignal.aborted) await abandonRequest(runtime, context.requestId);
  }

  try {
    const reply = await callServer(runtime, callable, { ...fields, context } as Request);
    if (signal?.aborted) await requestRefund();
    return reply;
  } catch (error) {
    if (hasErrorCode(error, 'timeout') || hasErrorCode(error, 'offline')) await requestRefund();
    throw error;
  }
}
