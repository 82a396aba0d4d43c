import * as v from 'valibot';
import type { Candidate } from '../domain/candidate';
import {
  createRequiredTextSchema,
  createTextSchema,
  daySchema,
  repeatSchema,
  timeSchema,
  wallClockSchema,
} from '../domain/fieldSchemas';
import { MAX_MEMORY_TEXT_LENGTH } from '../domain/memoryItem';
import { MAX_REVIEW_NOTE_LENGTH, REVIEW_KINDS } from '../domain/review';
import { TONES } from '../domain/settings';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../domain/task';
import { defineCallable } from './callable';

export const MAX_SHARED_TASK_COUNT = 60;
export const MAX_SHARED_MEMORY_COUNT = 50;
export const MAX_CHAT_TURN_COUNT = 12;
export const MAX_CHAT_MESSAGE_LENGTH = 2000;
export const MAX_CANDIDATE_COUNT = 50;
export const MAX_ABANDONED_REQUEST_COUNT = 10;
export const MAX_MEDIA_BYTES = 8 * 2 ** 20;

const MAX_TEXT_REQUEST_BYTES = 2 ** 20;
const MAX_MEDIA_REQUEST_BYTES = Math.ceil((MAX_MEDIA_BYTES * 4) / 3) + MAX_TEXT_REQUEST_BYTES;

/** None of these refusals costs a use. */
export type CompanionErrorCode =
  | 'plusRequired'
  | 'dailyLimitReached'
  | 'serviceBusy'
  | 'modelFailed'
  | 'noSpeechFound'
  | 'noTasksFound'
  | 'unreadableMedia'
  | 'recordingTooLong';

const requestIdSchema = v.pipe(v.string(), v.uuid());
// Android can report a zone such as "GMT+02:00".
const identifierSchema = v.pipe(v.string(), v.regex(/^[\w+/:-]{1,64}$/));

const contextSchema = v.strictObject({
  requestId: requestIdSchema,
  timeZone: identifierSchema,
  locale: identifierSchema,
  localDateTime: wallClockSchema,
  tone: v.picklist(TONES),
  memoryOn: v.boolean(),
  memory: v.pipe(
    v.array(createTextSchema(MAX_MEMORY_TEXT_LENGTH)),
    v.maxLength(MAX_SHARED_MEMORY_COUNT),
  ),
});
export type CompanionContext = v.InferOutput<typeof contextSchema>;

/** All that the model may learn of a task. `id` is valid for one request only. */
const sharedTaskSchema = v.strictObject({
  id: identifierSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  dueDate: v.nullable(daySchema),
  dueTime: v.nullable(timeSchema),
});
export type SharedTask = v.InferOutput<typeof sharedTaskSchema>;

const sharedTasksSchema = v.pipe(v.array(sharedTaskSchema), v.maxLength(MAX_SHARED_TASK_COUNT));

const candidatesSchema: v.GenericSchema<Candidate[]> = v.pipe(
  v.array(
    v.object({
      title: createRequiredTextSchema(MAX_TITLE_LENGTH),
      dueDate: v.nullable(daySchema),
      dueTime: v.nullable(timeSchema),
      repeat: v.nullable(repeatSchema),
      sourceText: v.string(),
    }),
  ),
  v.maxLength(MAX_CANDIDATE_COUNT),
);

export const transcribeVoiceCallable = defineCallable({
  group: 'companion',
  name: 'transcribeVoice',
  requestSchema: v.strictObject({ context: contextSchema, audioBase64: v.string() }),
  replySchema: v.object({ candidates: candidatesSchema }),
  maxRequestBytes: MAX_MEDIA_REQUEST_BYTES,
});

export const extractFromImageCallable = defineCallable({
  group: 'companion',
  name: 'extractFromImage',
  requestSchema: v.strictObject({ context: contextSchema, jpegBase64: v.string() }),
  replySchema: v.object({ candidates: candidatesSchema }),
  maxRequestBytes: MAX_MEDIA_REQUEST_BYTES,
});

export const suggestOrderCallable = defineCallable({
  group: 'companion',
  name: 'suggestOrder',
  requestSchema: v.strictObject({ context: contextSchema, tasks: sharedTasksSchema }),
  replySchema: v.object({ taskIds: v.array(v.string()), reason: v.string() }),
  maxRequestBytes: MAX_TEXT_REQUEST_BYTES,
});

export const chatCallable = defineCallable({
  group: 'companion',
  name: 'chat',
  requestSchema: v.strictObject({
    context: contextSchema,
    /** Oldest first. The last turn is the message to answer. */
    turns: v.pipe(
      v.array(
        v.strictObject({
          role: v.picklist(['user', 'companion']),
          text: createTextSchema(MAX_CHAT_MESSAGE_LENGTH),
        }),
      ),
      v.minLength(1),
      v.maxLength(MAX_CHAT_TURN_COUNT),
    ),
    tasks: sharedTasksSchema,
  }),
  replySchema: v.object({
    text: createTextSchema(MAX_CHAT_MESSAGE_LENGTH),
    proposedTasks: candidatesSchema,
    proposedMemory: v.nullable(createRequiredTextSchema(MAX_MEMORY_TEXT_LENGTH)),
  }),
  maxRequestBytes: MAX_TEXT_REQUEST_BYTES,
});

export const generateReviewCallable = defineCallable({
  group: 'companion',
  name: 'generateReview',
  requestSchema: v.strictObject({
    context: contextSchema,
    kind: v.picklist(REVIEW_KINDS),
    periodStart: daySchema,
    periodEnd: daySchema,
    completedTasks: sharedTasksSchema,
    movedTasks: sharedTasksSchema,
    openTasks: sharedTasksSchema,
  }),
  replySchema: v.object({ noteText: createRequiredTextSchema(MAX_REVIEW_NOTE_LENGTH) }),
  maxRequestBytes: MAX_TEXT_REQUEST_BYTES,
});

/** Counts as one chat message. */
export const splitTaskCallable = defineCallable({
  group: 'companion',
  name: 'splitTask',
  requestSchema: v.strictObject({ context: contextSchema, task: sharedTaskSchema }),
  replySchema: v.object({ stepTitles: v.array(createRequiredTextSchema(MAX_TITLE_LENGTH)) }),
  maxRequestBytes: MAX_TEXT_REQUEST_BYTES,
});

/** Refunds the uses of requests whose reply never reached the app. */
export const refundAbandonedRequestsCallable = defineCallable({
  group: 'companion',
  name: 'refundAbandonedRequests',
  requestSchema: v.strictObject({
    requestIds: v.pipe(v.array(requestIdSchema), v.maxLength(MAX_ABANDONED_REQUEST_COUNT)),
  }),
  replySchema: v.null(),
  maxRequestBytes: 1024,
});
