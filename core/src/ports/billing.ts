import type { Unsubscribe } from './device';

export const STORE_NAMES = ['appStore', 'googlePlay'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** `token` is an App Store signed transaction (JWS) or a Google Play purchase token. */
export type Receipt = { store: StoreName; token: string };

/** The platform's in-app purchase of the monthly Plus subscription. */
export interface Billing {
  /** The price of one month, formatted by the store. */
  getPrice(): Promise<string>;
  /** Shows the store's payment dialog. `pending` means that the payment awaits approval. */
  buy(): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Reloads the customer's purchases from the store, which may ask them to sign in. */
  restore(): Promise<void>;
  /** The latest receipt, including an expired or refunded one. It never prompts the user. */
  getReceipt(): Promise<Receipt | null>;
  /** Reports changes made outside `buy` and `restore`: renewals, refunds and approvals. */
  subscribeToReceiptChanges(listener: () => void): Unsubscribe;
}
