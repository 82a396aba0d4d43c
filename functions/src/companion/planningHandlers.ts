import { MAX_REVIEW_NOTE_LENGTH } from '@dayfern/core/domain/review';
import {
  chatCallable,
  generateReviewCallable,
  splitTaskCallable,
  suggestOrderCallable,
} from '@dayfern/core/ports/companion';
import { defineHandler, type CallContext } from '../callable/runHandler';
import { clampChatReply, clampOrderReply, clampProse, clampStepTitles } from './clampReplies';
import type { CompanionServices } from './companionServices';
import { runMeteredJob } from './runMeteredJob';

export const suggestOrderHandler = defineHandler(
  suggestOrderCallable,
  (request, call: CallContext<CompanionServices>) =>
    runMeteredJob('order', request.context, call, async (context) => {
      const reply = await call.services.assistant.suggestOrder(request.tasks, context);
      return clampOrderReply(reply, request.tasks);
    }),
);

export const chatHandler = defineHandler(
  chatCallable,
  ({ context: requestContext, ...input }, call: CallContext<CompanionServices>) =>
    runMeteredJob('chat', requestContext, call, async (context) =>
      clampChatReply(await call.services.assistant.replyToChat(input, context), context),
    ),
);

export const generateReviewHandler = defineHandler(
  generateReviewCallable,
  ({ context: requestContext, ...input }, call: CallContext<CompanionServices>) =>
    runMeteredJob(`${input.kind}Review`, requestContext, call, async (context) => {
      const noteText = await call.services.assistant.writeReviewNote(input, context);
      return { noteText: clampProse(noteText, MAX_REVIEW_NOTE_LENGTH) };
    }),
);

export const splitTaskHandler = defineHandler(
  splitTaskCallable,
  (request, call: CallContext<CompanionServices>) =>
    runMeteredJob('chat', request.context, call, async (context) => {
      const stepTitles = await call.services.assistant.splitTask(request.task, context);
      return { stepTitles: clampStepTitles(stepTitles) };
    }),
);
