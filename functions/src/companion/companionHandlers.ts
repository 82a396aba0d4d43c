import { refundAbandonedRequestsCallable } from '@dayfern/core/ports/companion';
import { defineHandler, type CallContext, type Handler } from '../callable/runHandler';
import { refundAbandonedUses } from '../usage/usageTransactions';
import { extractFromImageHandler, transcribeVoiceHandler } from './captureHandlers';
import type { CompanionServices } from './companionServices';
import {
  chatHandler,
  generateReviewHandler,
  splitTaskHandler,
  suggestOrderHandler,
} from './planningHandlers';

const refundAbandonedRequestsHandler = defineHandler(
  refundAbandonedRequestsCallable,
  async ({ requestIds }, call: CallContext<CompanionServices>) => {
    const { account } = await refundAbandonedUses(call.services, call, requestIds);
    return { reply: null, account };
  },
);

export const companionHandlers: Handler<CompanionServices>[] = [
  transcribeVoiceHandler,
  extractFromImageHandler,
  suggestOrderHandler,
  chatHandler,
  generateReviewHandler,
  splitTaskHandler,
  refundAbandonedRequestsHandler,
];
