import { MAX_REVIEW_NOTE_LENGTH } from '@dayfern/core/domain/review';
import {
  chatCallable,
  generateReviewCallable,
  splitTaskCallable,
  suggestOrderCallable,
} from '@dayfern/core/ports/companion';
import { clampChatReply, clampOrderReply, clampProse, clampStepTitles } from './clampReplies';
import { defineMeteredHandler } from './defineMeteredHandler';

export const suggestOrderHandler = defineMeteredHandler(
  suggestOrderCallable,
  () => 'order',
  async ({ tasks }, context, { services }) =>
    clampOrderReply(await services.assistant.suggestOrder(tasks, context), tasks),
);

export const chatHandler = defineMeteredHandler(
  chatCallable,
  () => 'chat',
  async (input, context, { services }) =>
    clampChatReply(await services.assistant.replyToChat(input, context), context),
);

export const generateReviewHandler = defineMeteredHandler(
  generateReviewCallable,
  ({ kind }) => `${kind}Review`,
  async (input, context, { services }) => {
    const noteText = await services.assistant.writeReviewNote(input, context);
    return { noteText: clampProse(noteText, MAX_REVIEW_NOTE_LENGTH) };
  },
);

export const splitTaskHandler = defineMeteredHandler(
  splitTaskCallable,
  () => 'chat',
  async ({ task }, context, { services }) => ({
    stepTitles: clampStepTitles(await services.assistant.splitTask(task, context)),
  }),
);
