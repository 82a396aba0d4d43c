import { hasPlus } from '@dayfern/core/domain/account';
import type { AiFeature } from '@dayfern/core/domain/planLimits';
import type { Callable } from '@dayfern/core/ports/callable';
import type { CompanionContext } from '@dayfern/core/ports/companion';
import { addErrorDetails } from '../callable/addErrorDetails';
import type { CallContext, Handler } from '../callable/runHandler';
import { toRateLimits } from '../usage/ceilings';
import { refundUse, reserveUse } from '../usage/usageTransactions';
import type { JobContext } from './assistant';
import type { CompanionServices } from './companionServices';
import { runWithTimeout } from './runWithTimeout';

/** The handler reserves one use, runs the job, and refunds the use if the job fails or times out. */
export function defineMeteredHandler<Request extends { context: CompanionContext }, Reply>(
  callable: Callable<Request, Reply>,
  getFeature: (request: Request) => AiFeature,
  runJob: (
    input: Omit<Request, 'context'>,
    context: JobContext,
    call: CallContext<CompanionServices>,
  ) => Promise<NoInfer<Reply>>,
): Handler<CompanionServices, Request, Reply> {
  return {
    callable,
    async handleRequest(request, call) {
      const { ipAddress, services } = call;
      const { context, ...input } = request;
      const { requestId, timeZone, localDateTime, locale, tone } = context;
      const { account, serverTime } = await reserveUse(services, call, {
        charge: { requestId, feature: getFeature(request) },
        timeZone,
        rateLimits: toRateLimits(services.ceilings, ipAddress),
      });
      const memory =
        context.memoryOn && hasPlus(account, services.getNow()) ? context.memory : null;

      try {
        const reply = await runWithTimeout(services.jobTimeoutMs, (signal) =>
          runJob(input, { localDateTime, locale, tone, memory, signal }, { ...call, account }),
        );
        return { reply, account, serverTime };
      } catch (error) {
        throw addErrorDetails(error, await refundUse(services, call, requestId));
      }
    },
  };
}
