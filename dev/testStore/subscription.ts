import { DAY_MS, type Timestamp } from '@dayfern/core/domain/time';
import { randomUUID } from 'node:crypto';

const PERIOD_MS = 30 * DAY_MS;

export const TEST_PRODUCT = {
  applicationId: 'app.dayfern.test',
  productId: 'plus.monthly',
  acceptsSandbox: true,
};

export type Subscription = {
  originalTransactionId: string;
  status: 'active' | 'cancelled' | 'expired' | 'refunded';
  /** The start of the current billing period. */
  purchaseDate: Timestamp;
  expiresDate: Timestamp;
  revocationDate?: Timestamp;
};

export type StoreAction = 'buy' | 'cancel' | 'expire' | 'refund';

export function createSubscription(now: Timestamp): Subscription {
  return {
    originalTransactionId: randomUUID(),
    status: 'active',
    purchaseDate: now,
    expiresDate: now + PERIOD_MS,
  };
}

export const STORE_ACTIONS: Record<
  StoreAction,
  (subscription: Subscription, now: Timestamp) => Subscription
> = {
  // The App Store keeps the original transaction id when a customer subscribes again.
  buy: ({ originalTransactionId }, now) => ({ ...createSubscription(now), originalTransactionId }),
  cancel: (subscription) => ({ ...subscription, status: 'cancelled' }),
  expire: (subscription, now) => ({ ...subscription, status: 'expired', expiresDate: now }),
  refund: (subscription, now) => ({ ...subscription, status: 'refunded', revocationDate: now }),
};

/** Extends an active subscription by whole periods until it ends after `now`. */
export function applyRenewals(subscription: Subscription, now: Timestamp): Subscription {
  const { status, expiresDate } = subscription;
  if (status !== 'active' || expiresDate > now) return subscription;
  const purchaseDate = now - ((now - expiresDate) % PERIOD_MS);
  return { ...subscription, purchaseDate, expiresDate: purchaseDate + PERIOD_MS };
}

/** The payload of an App Store signed transaction. */
export function toTransaction({ status, ...fields }: Subscription, now: Timestamp): object {
  return {
    ...fields,
    bundleId: TEST_PRODUCT.applicationId,
    productId: TEST_PRODUCT.productId,
    environment: 'Sandbox',
    signedDate: now,
  };
}
