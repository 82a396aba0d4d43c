import * as v from 'valibot';
import { STORE_NAMES } from './billing';
import { defineCallable } from './callable';

const MAX_RECEIPT_REQUEST_BYTES = 32 * 2 ** 10;

export type BillingErrorCode = 'invalidReceipt' | 'storeUnavailable';

export const verifyReceiptCallable = defineCallable({
  group: 'account',
  name: 'verifyReceipt',
  requestSchema: v.strictObject({
    receipt: v.strictObject({
      store: v.picklist(STORE_NAMES),
      token: v.pipe(v.string(), v.nonEmpty()),
    }),
    /** True for Buy and Restore, which take the purchase from its current owner. */
    transfersOwnership: v.boolean(),
  }),
  replySchema: v.null(),
  maxRequestBytes: MAX_RECEIPT_REQUEST_BYTES,
});
