import type { ServerState } from '@dayfern/core/ports/callable';
import type { Transaction } from 'firebase-admin/firestore';
import {
  getAccountReference,
  readOrCreateAccount,
  toAccountStatus,
} from '../account/accountDocument';
import { assertSessionActive, type Caller } from '../account/caller';
import { addErrorDetails } from '../callable/addErrorDetails';
import type { ServerServices } from '../serverServices';
import { createKeyedQueue } from './keyedQueue';
import { readWithRateLimits, type RateLimit } from './rateLimit';
import {
  addCharge,
  EMPTY_LEDGER,
  removeAbandonedCharge,
  removeCharge,
  type Charge,
  type Usage,
} from './usageLedger';

// Concurrent transactions on one document abort each other until they run out of retries.
const enqueueForAccount = createKeyedQueue();

/** For an existing account this takes two round trips: one batched read and the commit. */
function updateUsage(
  { firestore, getNow }: ServerServices,
  caller: Caller,
  computeUsage: (usage: Usage) => Usage,
  rateLimits: readonly RateLimit[] = [],
): Promise<ServerState> {
  const reference = getAccountReference(firestore, caller.uid);

  /** Resolves to null if the account document does not exist. */
  async function applyUpdate(transaction: Transaction): Promise<ServerState | null> {
    const { data: accountData, incrementCounters } = await readWithRateLimits(
      firestore,
      transaction,
      rateLimits,
      reference,
    );
    if (!accountData) return null;
    assertSessionActive(accountData, caller);

    const storedUsage = {
      account: toAccountStatus(accountData),
      ledger: accountData.usageLedger ?? EMPTY_LEDGER,
    };
    const serverTime = getNow();
    try {
      const { account, ledger } = computeUsage(storedUsage);
      incrementCounters(serverTime);
      transaction.update(reference, { aiUsage: account.aiUsage, usageLedger: ledger });
      return { account, serverTime };
    } catch (error) {
      throw addErrorDetails(error, { account: storedUsage.account, serverTime });
    }
  }

  async function runUpdate(): Promise<ServerState> {
    const state = await firestore.runTransaction(applyUpdate);
    if (state) return state;
    // Creates the document of a new guest, and refuses a deleted account.
    await readOrCreateAccount(firestore, caller);
    return runUpdate();
  }

  return enqueueForAccount(caller.uid, runUpdate);
}

export function reserveUse(
  services: ServerServices,
  caller: Caller,
  reservation: { charge: Charge; timeZone: string; rateLimits: readonly RateLimit[] },
): Promise<ServerState> {
  const { charge, timeZone, rateLimits } = reservation;
  return updateUsage(
    services,
    caller,
    (usage) => addCharge(usage, charge, timeZone, services.getNow()),
    rateLimits,
  );
}

/** Rate limits are not refunded: a failed request costs the operator as much as any other. */
export function refundUse(
  services: ServerServices,
  caller: Caller,
  requestId: string,
): Promise<ServerState> {
  return updateUsage(services, caller, (usage) => removeCharge(usage, requestId));
}

export function refundAbandonedUses(
  services: ServerServices,
  caller: Caller,
  requestIds: readonly string[],
): Promise<ServerState> {
  return updateUsage(services, caller, (usage) => requestIds.reduce(removeAbandonedCharge, usage));
}
