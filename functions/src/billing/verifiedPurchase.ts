import type { Timestamp } from '@dayfern/core/domain/time';
import type { BillingErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';

/** What a store attests about one Plus subscription. */
export type PurchaseStatement = {
  /** When Plus ends. It is in the past for an expired, refunded or suspended subscription. */
  expiresAt: Timestamp;
  /** The time that the statement is about. An App Store receipt covers one billing period. */
  effectiveAt: Timestamp;
  /** When the store made this statement. */
  attestedAt: Timestamp;
};

export type VerifiedPurchase = PurchaseStatement & {
  /** The original transaction id or the purchase token. It is constant across renewals. */
  storeId: string;
  /** The `storeId` of an earlier purchase that this one invalidates. */
  replacedStoreId?: string;
};

/** Rejects with `invalidReceipt` unless `token` is the store's receipt for Plus in this app. */
export type VerifyReceipt = (token: string, now: Timestamp) => Promise<VerifiedPurchase>;

/** The product that a receipt must name. */
export type ProductSettings = {
  /** The bundle id or the package name. */
  applicationId: string;
  productId: string;
  acceptsSandbox: boolean;
};

export function assertReceipt(condition: boolean, message: string): asserts condition {
  if (!condition) throw new CallError<BillingErrorCode>('invalidReceipt', message);
}
