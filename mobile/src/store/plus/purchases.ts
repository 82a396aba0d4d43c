import { hasPlus } from '@dayfern/core/domain/account';
import type { Timestamp } from '@dayfern/core/domain/time';
import { isReceiptCheckDue } from '@dayfern/core/logic/receiptCheck';
import { verifyReceiptCallable } from '@dayfern/core/ports/accountCallables';
import type { Billing } from '@dayfern/core/ports/billing';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import { hasErrorCode } from '../account/hasErrorCode';
import { callServer, getServerStateCache } from '../account/serverClient';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

/** `unconfirmed`: the store took the payment, and the server has not seen the receipt yet. */
export type PurchaseOutcome = 'active' | 'inactive' | 'cancelled' | 'pending' | 'unconfirmed';

type ReceiptCheck = { checkedAt: Timestamp | null; hasUnconfirmedPurchase: boolean };

const getReceiptCheck = definePerRuntime(({ database }) =>
  createPersistedValue<ReceiptCheck>(database, 'receiptCheck', {
    checkedAt: null,
    hasUnconfirmedPurchase: false,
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

  const completedCheck = { checkedAt, hasUnconfirmedPurchase: false };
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
  await updateReceiptCheck(runtime, { hasUnconfirmedPurchase: true });
  await runtime.database.flush();

  const paymentResult = await billing.buy();
  await updateReceiptCheck(runtime, {
    hasUnconfirmedPurchase: paymentResult !== 'cancelled' || previousCheck.hasUnconfirmedPurchase,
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

async function presentReceiptIfDue(runtime: Runtime, billing: Billing): Promise<void> {
  const { account } = await getServerStateCache(runtime).read();
  const { checkedAt, hasUnconfirmedPurchase } = await getReceiptCheck(runtime).read();
  const now = runtime.services.device.getNow();
  if (hasUnconfirmedPurchase || isReceiptCheckDue(account.plusExpiresAt, checkedAt, now))
    await presentReceipt(runtime, billing, { transfersOwnership: hasUnconfirmedPurchase });
}

/** Reports renewals and refunds to the server. A failed check is repeated on the next clock tick. */
export function startReceiptChecks(runtime: Runtime, billing: Billing): Unsubscribe {
  function checkReceipt(): void {
    presentReceiptIfDue(runtime, billing).catch((error: unknown) =>
      console.warn('Failed to present the receipt', error),
    );
  }

  checkReceipt();
  const unsubscribeFromClock = runtime.clock.state.subscribe(checkReceipt);
  const unsubscribeFromBilling = billing.subscribeToReceiptChanges(
    () => void updateReceiptCheck(runtime, { checkedAt: null }).then(checkReceipt),
  );
  return () => {
    unsubscribeFromClock();
    unsubscribeFromBilling();
  };
}
