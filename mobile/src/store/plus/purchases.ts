import { hasPlus } from '@dayfern/core/domain/account';
import type { Timestamp } from '@dayfern/core/domain/time';
import { isReceiptCheckDue } from '@dayfern/core/logic/receiptCheck';
import { verifyReceiptCallable } from '@dayfern/core/ports/accountCallables';
import type { Billing } from '@dayfern/core/ports/billing';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import { getAccountSession } from '../account/accountSession';
import { hasErrorCode } from '../account/hasErrorCode';
import { callServer, getServerStateCache } from '../account/serverClient';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

/** `unconfirmed`: the store took the payment, and the server has not seen the receipt yet. */
export type PurchaseOutcome = 'active' | 'inactive' | 'cancelled' | 'pending' | 'unconfirmed';

type ReceiptCheck = {
  checkedAt: Timestamp | null;
  /** The next check is due at once, and takes the purchase from its current owner. */
  isClaimPending: boolean;
};

const getReceiptCheck = definePerRuntime(({ database }) =>
  createPersistedValue<ReceiptCheck>(database, 'receiptCheck', {
    checkedAt: null,
    isClaimPending: false,
  }),
);

function updateReceiptCheck(runtime: Runtime, changes: Partial<ReceiptCheck>): Promise<void> {
  return getReceiptCheck(runtime).update((check) => ({ ...check, ...changes }));
}

async function presentReceipt(
  runtime: Runtime,
  billing: Billing,
  { transfersOwnership }: { transfersOwnership: boolean },
): Promise<PurchaseOutcome> {
  const checkedAt = runtime.services.device.getNow();
  const receipt = await billing.getReceipt();
  if (!receipt) {
    await updateReceiptCheck(runtime, { checkedAt });
    return 'inactive';
  }

  const completedCheck = { checkedAt, isClaimPending: false };
  try {
    await callServer(runtime, verifyReceiptCallable, { receipt, transfersOwnership });
  } catch (error) {
    if (hasErrorCode(error, 'invalidReceipt')) await updateReceiptCheck(runtime, completedCheck);
    throw error;
  }
  await updateReceiptCheck(runtime, completedCheck);

  const { account } = await getServerStateCache(runtime).read();
  return hasPlus(account, checkedAt) ? 'active' : 'inactive';
}

export async function buyPlus(runtime: Runtime, billing: Billing): Promise<PurchaseOutcome> {
  const previousCheck = await getReceiptCheck(runtime).read();
  // Stored before the payment, so that its receipt is presented even if the app is killed.
  await updateReceiptCheck(runtime, { isClaimPending: true });
  await runtime.database.flush();

  const paymentResult = await billing.buy();
  await updateReceiptCheck(runtime, {
    isClaimPending: paymentResult !== 'cancelled' || previousCheck.isClaimPending,
  });
  if (paymentResult !== 'purchased') return paymentResult;

  try {
    return await presentReceipt(runtime, billing, { transfersOwnership: true });
  } catch (error) {
    if (hasErrorCode(error, 'invalidReceipt')) throw error;
    return 'unconfirmed';
  }
}

export async function restorePlus(runtime: Runtime, billing: Billing): Promise<PurchaseOutcome> {
  await billing.restore();
  return presentReceipt(runtime, billing, { transfersOwnership: true });
}

/** A sign-in that is cancelled or expires ends as a new guest, which must get this guest's Plus. */
export async function claimPlusAfterSignIn(runtime: Runtime): Promise<void> {
  const { account } = await getServerStateCache(runtime).read();
  if (account.plusActive) await updateReceiptCheck(runtime, { isClaimPending: true });
}

async function presentReceiptIfDue(runtime: Runtime, billing: Billing): Promise<void> {
  const { phase } = await getAccountSession(runtime).read();
  if (phase !== 'guest' && phase !== 'bound') return;

  const { account } = await getServerStateCache(runtime).read();
  const { checkedAt, isClaimPending } = await getReceiptCheck(runtime).read();
  const now = runtime.services.device.getNow();
  if (isClaimPending || isReceiptCheckDue(account.plusExpiresAt, checkedAt, now))
    await presentReceipt(runtime, billing, { transfersOwnership: isClaimPending });
}

/** Reports renewals and refunds to the server. A failed check is repeated on the next clock tick. */
export function startReceiptChecks(runtime: Runtime, billing: Billing): Unsubscribe {
  function checkReceipt(): void {
    presentReceiptIfDue(runtime, billing).catch((error: unknown) =>
      console.warn('Failed to present the receipt', error),
    );
  }

  checkReceipt();
  const stopCallbacks = [
    runtime.clock.state.subscribe(checkReceipt),
    getAccountSession(runtime).state.subscribe(({ value }, previous) => {
      if (previous.isLoaded && value.phase !== previous.value.phase) checkReceipt();
    }),
    billing.subscribeToReceiptChanges(
      () => void updateReceiptCheck(runtime, { checkedAt: null }).then(checkReceipt),
    ),
  ];
  return () => stopCallbacks.forEach((stop) => stop());
}
