import { hasPlus } from '@dayfern/core/domain/account';
import { countRemainingUses, getPlanLimits, type AiFeature } from '@dayfern/core/domain/planLimits';
import { CallError } from '@dayfern/core/ports/callable';
import type { CompanionErrorCode } from '@dayfern/core/ports/companion';
import { getServerStateCache } from '../account/serverClient';
import type { Runtime } from '../runtime';

type Allowance = { hasUse: boolean; isInPlan: boolean; isPlus: boolean };

/** What the cached account status allows today. The server enforces the same limits. */
export async function readAllowance(runtime: Runtime, feature: AiFeature): Promise<Allowance> {
  const { account } = await getServerStateCache(runtime).read();
  const now = runtime.services.device.getNow();
  const { today } = runtime.clock.state.getState();
  return {
    hasUse: countRemainingUses(account, feature, today, now) > 0,
    isInPlan: getPlanLimits(account, now).dailyUses[feature] > 0,
    isPlus: hasPlus(account, now),
  };
}

/** Rejects with the refusal that the server would send. */
export async function requireAllowance(runtime: Runtime, feature: AiFeature): Promise<void> {
  const { hasUse, isInPlan } = await readAllowance(runtime, feature);
  if (hasUse) return;
  const code = isInPlan ? 'dailyLimitReached' : 'plusRequired';
  throw new CallError<CompanionErrorCode>(code, `No ${feature} use is left today`);
}
