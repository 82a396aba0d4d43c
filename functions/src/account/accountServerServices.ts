import type { StoreName } from '@dayfern/core/ports/billing';
import type { VerifyReceipt } from '../billing/verifiedPurchase';
import type { ServerServices } from '../serverServices';

export interface AccountServerServices extends ServerServices {
  receiptVerifiers: Record<StoreName, VerifyReceipt>;
}
