import type { AccountStatus } from '@dayfern/core/domain/account';
import { CallError } from '@dayfern/core/ports/callable';
import { getAccountReference, toAccountStatus } from '../account/accountDocument';
import type { ServerServices } from '../serverServices';
import { readWithRateLimits, type RateLimit } from './rateLimit';
import {
  addCharge,
  EMPTY_LEDGER,
  removeAbandonedCharge,
  removeCharge,
  type Charge,
  type Usage,
} from './usageLedger';

/** One transaction of two round trips: a batched read and the commit. */
function updateUsage(
  { firestore, getNow }: ServerServices,
  uid: string,
  computeUsage: (usage: Usage) => Usage,
  rateLimits: readonly RateLimit[] = [],
): Promise<AccountStatus> {
  const reference = getAccountReference(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    const { snapshots, incrementCounters } = await readWithRateLimits(
      firestore,
      transaction,
      rateLimits,
      [reference],
    );
    const accountData = snapshots[0]?.data();
    if (!accountData) throw new CallError('accountDeleted', 'The account was deleted mid-request');

    const { account, ledger } = computeUsage({
      account: toAccountStatus(accountData),
      ledger: accountData.usageLedger ?? EMPTY_LEDGER,
    });
    incrementCounters(getNow());
    transaction.update(reference, { aiUsage: account.aiUsage, usageLedger: ledger });
    return account;
  });
}

export function reserveUse(
  services: ServerServices,
  uid: string,
  reservation: { charge: Charge; timeZone: string; rateLimits: readonly RateLimit[] },
): Promise<AccountStatus> {
  const { charge, timeZone, rateLimits } = reservation;
  return updateUsage(
    services,
    uid,
    (usage) => addCharge(usage, charge, timeZone, services.getNow()),
    rateLimits,
  );
}

/** Rate limits are not refunded: a failed request costs the operator as much as any other. */
export function refundUse(
  services: ServerServices,
  uid: string,
  requestId: string,
): Promise<AccountStatus> {
  return updateUsage(services, uid, (usage) => removeCharge(usage, requestId));
}

export function refundAbandonedUses(
  services: ServerServices,
  uid: string,
  requestIds: readonly string[],
): Promise<AccountStatus> {
  return updateUsage(services, uid, (usage) => requestIds.reduce(removeAbandonedCharge, usage));
}
