import type { StoreName } from '@dayfern/core/ports/billing';
import type { VerifyReceipt } from '../billing/verifiedPurchase';
import type { CallContext } from '../callable/runHandler';
import type { ServerServices } from '../serverServices';
import type { Mailer } from './mailer';

export interface AccountServerServices extends ServerServices {
  mailer: Mailer;
  dailyCodeLimitPerIp: number;
  receiptVerifiers: Record<StoreName, VerifyReceipt>;
}

export type AccountCallContext = CallContext<AccountServerServices>;
