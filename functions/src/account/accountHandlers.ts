import { verifyReceiptHandler } from '../billing/verifyReceiptHandler';
import type { Handler } from '../callable/runHandler';
import type { AccountServerServices } from './accountServerServices';

export const accountHandlers: Handler<AccountServerServices>[] = [verifyReceiptHandler];
