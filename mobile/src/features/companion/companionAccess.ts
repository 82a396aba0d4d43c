import type { AiFeature } from '@dayfern/core/domain/planLimits';
import { CallError } from '@dayfern/core/ports/callable';
import type { CompanionErrorCode } from '@dayfern/core/ports/companion';
import { refundAbandonedRequests } from '../../store/companion/abandonedRequests';
import { readAllowance } from '../../store/companion/allowance';
import { requireConnection } from '../../store/companion/connection';
import { getCompanionConsent } from '../../store/companion/consent';
import type { Runtime } from '../../store/runtime';
import { openUpgradeSheet } from '../plus/openUpgradeSheet';
import { askForConsent } from './askForConsent';

/** Offers Plus when the plan has no use left. Resolves with true if the action may go on. */
export async function ensureAllowance(runtime: Runtime, feature: AiFeature): Promise<boolean> {
  const refund = refundAbandonedRequests(runtime);
  if ((await readAllowance(runtime, feature)).hasUse) return true;

  await refund;
  const { hasUse, isPlus } = await readAllowance(runtime, feature);
  if (hasUse) return true;
  if (isPlus)
    throw new CallError<CompanionErrorCode>('dailyLimitReached', `No ${feature} use is left today`);

  await openUpgradeSheet(feature);
  return (await readAllowance(runtime, feature)).hasUse;
}

export async function ensureConsent(runtime: Runtime): Promise<boolean> {
  const consent = getCompanionConsent(runtime);
  if (await consent.read()) return true;

  const isAllowed = await askForConsent();
  await consent.update(() => isAllowed);
  return isAllowed;
}

/**
 * The checks before an AI action, in order: plan, connection, consent. Resolves with false when the
 * user declines, and rejects with CallError when the server is out of reach.
 */
export async function ensureCompanionAccess(
  runtime: Runtime,
  feature: AiFeature,
): Promise<boolean> {
  if (!(await ensureAllowance(runtime, feature))) return false;
  // With consent given, the request itself is the connection check.
  if (await getCompanionConsent(runtime).read()) return true;

  await requireConnection(runtime);
  return ensureConsent(runtime);
}
