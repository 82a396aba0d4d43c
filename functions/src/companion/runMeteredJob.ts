import { hasPlus } from '@dayfern/core/domain/account';
import type { AiFeature } from '@dayfern/core/domain/planLimits';
import { CallError } from '@dayfern/core/ports/callable';
import type { CompanionContext } from '@dayfern/core/ports/companion';
import type { CallContext, HandlerResult } from '../callable/runHandler';
import { toRateLimits } from '../usage/ceilings';
import { refundUse, reserveUse } from '../usage/usageTransactions';
import type { JobContext } from './assistant';
import type { CompanionServices } from './companionServices';
import { runWithTimeout } from './runWithTimeout';

/** Reserves one use of `feature`, runs the job, and refunds the use if the job fails or times out. */
export async function runMeteredJob<Reply>(
  feature: AiFeature,
  { requestId, timeZone, localDateTime, locale, tone, memoryOn, memory }: CompanionContext,
  { uid, ipAddress, services }: CallContext<CompanionServices>,
  runJob: (context: JobContext) => Promise<Reply>,
): Promise<HandlerResult<Reply>> {
  const account = await reserveUse(services, uid, {
    charge: { requestId, feature },
    timeZone,
    rateLimits: toRateLimits(services.ceilings, ipAddress),
  });
  const allowedMemory = memoryOn && hasPlus(account, services.getNow()) ? memory : null;

  try {
    const reply = await runWithTimeout(services.jobTimeoutMs, (signal) =>
      runJob({ localDateTime, locale, tone, memory: allowedMemory, signal }),
    );
    return { reply, account };
  } catch (error) {
    const refundedAccount = await refundUse(services, uid, requestId);
    if (!(error instanceof CallError)) throw error;
    throw new CallError<string>(error.code, error.message, {
      ...error.details,
      account: refundedAccount,
    });
  }
}
