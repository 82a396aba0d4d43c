import type { Receipt } from '@dayfern/core/ports/billing';
import type { AccountServerServices } from '../account/accountServerServices';
import { hashIdentifier } from '../hashIdentifier';
import { recordPurchase, type PurchaseClaim } from './purchaseOwnership';

/** Verifies a receipt and updates Plus. A receipt that comes from the store itself has no `claim`. */
export async function applyReceipt(
  services: AccountServerServices,
  { store, token }: Receipt,
  claim?: PurchaseClaim,
): Promise<void> {
  const now = services.getNow();
  const purchase = await services.receiptVerifiers[store](token, now);
  await recordPurchase(services, hashIdentifier(store, purchase.storeId), purchase, claim);

  if (purchase.replacedStoreId !== undefined) {
    // Google Play may still report a replaced token as active, so this statement is final.
    await recordPurchase(services, hashIdentifier(store, purchase.replacedStoreId), {
      expiresAt: now,
      effectiveAt: Number.MAX_SAFE_INTEGER,
      attestedAt: now,
    });
  }
}
