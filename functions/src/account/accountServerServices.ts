import type { Timestamp } from '@dayfern/core/domain/time';
import type { StoreName } from '@dayfern/core/ports/billing';
import type { VerifyReceipt } from '../billing/verifiedPurchase';
import type { CallContext } from '../callable/runHandler';
import type { ServerServices } from '../serverServices';
import type { Mailer } from './mailer';

export interface AccountServerServices extends ServerServices {
  mailer: Mailer;
  dailyCodeLimitPerIp: number;
  receiptVerifiers: Record<StoreName, VerifyReceipt>;
  /** The Google Play tokens with an order that was refunded or charged back since `startTime`. */
  listVoidedTokens(startTime: Timestamp): Promise<string[]>;
}

export type AccountCallContext = CallContext<AccountServerServices>;
