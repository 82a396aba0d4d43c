import { verifyReceiptCallable } from '@dayfern/core/ports/accountCallables';
import { readAccountStatus } from '../account/accountDocument';
import type { AccountCallContext } from '../account/accountServerServices';
import { hashIdentifier } from '../hashIdentifier';
import { defineHandler } from '../callable/runHandler';
import { recordPurchase } from './purchaseOwnership';

export const verifyReceiptHandler = defineHandler(
  verifyReceiptCallable,
  async (
    { receipt: { store, token }, transfersOwnership },
    { uid, services }: AccountCallContext,
  ) => {
    const now = services.getNow();
    const purchase = await services.receiptVerifiers[store](token, now);
    await recordPurchase(services, hashIdentifier(store, purchase.storeId), purchase, {
      uid,
      transfersOwnership,
    });

    if (purchase.replacedStoreId !== undefined) {
      // Google Play may still report a replaced token as active, so this statement is final.
      await recordPurchase(
        services,
        hashIdentifier(store, purchase.replacedStoreId),
        { expiresAt: now, attestedAt: Number.MAX_SAFE_INTEGER },
        { uid, transfersOwnership: false },
      );
    }
    return { reply: null, account: await readAccountStatus(services.firestore, uid) };
  },
);
