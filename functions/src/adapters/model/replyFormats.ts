import { REPEAT_UNITS } from '@dayfern/core/domain/repeat';
import * as v from 'valibot';
import type { ChatReply, OrderReply, ProposedTask } from '../../companion/assistant';

/**
 * The schemas have no pattern or length, since llama.cpp cannot compile some of those into a
 * grammar. The handlers enforce ranges and lengths afterwards.
 */
export type ReplyFormat<Reply> = {
  name: string;
  schema: v.GenericSchema<unknown, Reply>;
  /** The shape as the prompt states it: not every server shows the schema to the model. */
  shape: string;
  maxTokens: number;
};

const nullableTextSchema = v.fallback(v.nullable(v.string()), null);

const repeatSchema = v.object({
  unit: v.picklist(REPEAT_UNITS),
  interval: v.number(),
  weekdays: v.fallback(v.array(v.number()), []),
});

// sourceText comes first, so that the model quotes the evidence before it derives the task.
const proposedTasksSchema = v.array(
  v.object({
    sourceText: v.fallback(v.string(), ''),
    title: v.string(),
    dueDate: nullableTextSchema,
    dueTime: nullableTextSchema,
    repeat: v.fallback(v.nullable(repeatSchema), null),
  }),
);

const TASK_SHAPE =
  '{"sourceText": string, "title": string, "dueDate": "YYYY-MM-DD" or null, "dueTime": "HH:mm" or null, "repeat": {"unit": "day" or "week" or "month" or "year", "interval": number, "weekdays": [number]} or null}';

export const CAPTURE_FORMAT: ReplyFormat<{ tasks: ProposedTask[] }> = {
  name: 'capture',
  schema: v.object({ tasks: proposedTasksSchema }),
  shape: `{"tasks": [${TASK_SHAPE}]}`,
  maxTokens: 3000,
};

export const ORDER_FORMAT: ReplyFormat<OrderReply> = {
  name: 'order',
  schema: v.object({
    // The ids are numerals, which models often return without quotes.
    taskIds: v.array(v.pipe(v.union([v.string(), v.number()]), v.transform(String))),
    reason: v.string(),
  }),
  shape: '{"taskIds": [string], "reason": string}',
  maxTokens: 600,
};

export const CHAT_FORMAT: ReplyFormat<ChatReply> = {
  name: 'chat',
  schema: v.object({
    text: v.string(),
    proposedTasks: v.fallback(proposedTasksSchema, []),
    proposedMemory: nullableTextSchema,
  }),
  shape: `{"text": string, "proposedTasks": [${TASK_SHAPE}], "proposedMemory": string or null}`,
  maxTokens: 2000,
};

export const REVIEW_FORMAT: ReplyFormat<{ noteText: string }> = {
  name: 'review',
  schema: v.object({ noteText: v.string() }),
  shape: '{"noteText": string}',
  maxTokens: 800,
};

export const STEPS_FORMAT: ReplyFormat<{ stepTitles: string[] }> = {
  name: 'steps',
  schema: v.object({ stepTitles: v.array(v.string()) }),
  shape: '{"stepTitles": [string]}',
  maxTokens: 500,
};
