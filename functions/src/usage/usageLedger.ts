import { GUEST_ACCOUNT_STATUS, type AccountStatus } from '@dayfern/core/domain/account';
import { countRemainingUses, getPlanLimits, type AiFeature } from '@dayfern/core/domain/planLimits';
import type { DayString, Timestamp } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import {
  MAX_ABANDONED_REQUEST_COUNT,
  type CompanionErrorCode,
} from '@dayfern/core/ports/companion';

/** The server cannot verify that a reply was lost, so these refunds are capped. */
const MAX_DAILY_ABANDONED_REFUND_COUNT = 3;
const MAX_RECENT_CHARGE_COUNT = 30;

export type Charge = { requestId: string; feature: AiFeature };

/** The server's own state for `aiUsage`, stored beside it in the account document. */
export type UsageLedger = {
  /** The IANA zone in which the usage day began; null before the first use. */
  timeZone: string | null;
  recentCharges: Charge[];
  abandonedRefundCount: number;
  /** Reported by the app before the request arrived, as happens with a slow upload. */
  abandonedRequestIds: string[];
};

export const EMPTY_LEDGER: UsageLedger = {
  timeZone: null,
  recentCharges: [],
  abandonedRefundCount: 0,
  abandonedRequestIds: [],
};

export type Usage = { account: AccountStatus; ledger: UsageLedger };

/** A zone that this runtime does not know counts as UTC. */
function getDayInZone(now: Timestamp, timeZone: string): DayString {
  try {
    // The Swedish short date format is ISO 8601.
    return new Date(now).toLocaleDateString('sv-SE', { timeZone });
  } catch {
    return new Date(now).toISOString().slice(0, 10);
  }
}

/** The day must have ended in both the stored zone and `timeZone`, so a zone change resets nothing. */
function advanceUsageDay(usage: Usage, timeZone: string, now: Timestamp): Usage {
  const { account, ledger } = usage;
  const hasDayEnded = [timeZone, ledger.timeZone ?? timeZone].every(
    (zone) => getDayInZone(now, zone) > account.aiUsage.date,
  );
  if (!hasDayEnded) return usage;

  const aiUsage = { ...GUEST_ACCOUNT_STATUS.aiUsage, date: getDayInZone(now, timeZone) };
  return {
    account: { ...account, aiUsage },
    ledger: { ...ledger, timeZone, recentCharges: [], abandonedRefundCount: 0 },
  };
}

function addToUseCount(account: AccountStatus, feature: AiFeature, delta: number): AccountStatus {
  const countField = `${feature}Count` as const;
  const useCount = account.aiUsage[countField] + delta;
  return { ...account, aiUsage: { ...account.aiUsage, [countField]: useCount } };
}

function findCharge(ledger: UsageLedger, requestId: string): Charge | undefined {
  return ledger.recentCharges.find((charge) => charge.requestId === requestId);
}

function assertChargeAllowed(
  { account, ledger }: Usage,
  { requestId, feature }: Charge,
  now: Timestamp,
): void {
  if (getPlanLimits(account, now).dailyUses[feature] === 0) {
    throw new CallError<CompanionErrorCode>('plusRequired', `Feature ${feature} requires Plus`);
  }
  if (countRemainingUses(account, feature, account.aiUsage.date, now) === 0) {
    throw new CallError<CompanionErrorCode>(
      'dailyLimitReached',
      `Feature ${feature} has no uses left on ${account.aiUsage.date}`,
    );
  }
  if (findCharge(ledger, requestId)) {
    throw new CallError('invalidRequest', `requestId ${requestId} is already charged`);
  }
  if (ledger.abandonedRequestIds.includes(requestId)) {
    throw new CallError('timeout', `requestId ${requestId} was abandoned before it arrived`);
  }
}

/** Throws a CallError when the plan or today's limit does not allow `charge`. */
export function addCharge(usage: Usage, charge: Charge, timeZone: string, now: Timestamp): Usage {
  const { account, ledger } = advanceUsageDay(usage, timeZone, now);
  assertChargeAllowed({ account, ledger }, charge, now);
  const recentCharges = [...ledger.recentCharges, charge].slice(-MAX_RECENT_CHARGE_COUNT);
  return {
    account: addToUseCount(account, charge.feature, 1),
    ledger: { ...ledger, recentCharges },
  };
}

/** Does nothing for a request that is already refunded or was charged on an earlier day. */
export function removeCharge(usage: Usage, requestId: string): Usage {
  const { account, ledger } = usage;
  const charge = findCharge(ledger, requestId);
  if (!charge) return usage;
  return {
    account: addToUseCount(account, charge.feature, -1),
    ledger: { ...ledger, recentCharges: ledger.recentCharges.filter((other) => other !== charge) },
  };
}

export function removeAbandonedCharge(usage: Usage, requestId: string): Usage {
  const { account, ledger } = usage;
  if (!findCharge(ledger, requestId)) {
    const abandonedRequestIds = [...ledger.abandonedRequestIds, requestId].slice(
      -MAX_ABANDONED_REQUEST_COUNT,
    );
    return { account, ledger: { ...ledger, abandonedRequestIds } };
  }
  if (ledger.abandonedRefundCount >= MAX_DAILY_ABANDONED_REFUND_COUNT) return usage;

  const abandonedRefundCount = ledger.abandonedRefundCount + 1;
  return removeCharge({ account, ledger: { ...ledger, abandonedRefundCount } }, requestId);
}
