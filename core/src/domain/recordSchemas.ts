import * as v from 'valibot';
import type { CollectionName, RecordTypes } from './collections';
import {
  createIntegerSchema,
  createTextSchema,
  daySchema,
  repeatSchema,
  timeSchema,
  wallClockSchema,
} from './fieldSchemas';
import { MAX_MEMORY_TEXT_LENGTH, MEMORY_SOURCES } from './memoryItem';
import { MAX_REVIEW_NOTE_LENGTH, REVIEW_KINDS } from './review';
import { TONES } from './settings';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  PRIORITIES,
  TASK_SOURCES,
  TASK_STATUSES,
} from './task';
import { LIST_COLORS, MAX_LIST_NAME_LENGTH } from './taskList';

const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,79}$/));
const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const safeIntegerSchema = v.pipe(v.number(), v.safeInteger());

const syncedRecordEntries = {
  id: idSchema,
  createdAt: safeIntegerSchema,
  updatedAt: safeIntegerSchema,
  version: countSchema,
  stamps: v.record(v.string(), v.object({ version: countSchema, updatedAt: safeIntegerSchema })),
};

/** Validates a record from outside the device: a pulled document or an entry of a backup. */
export const RECORD_SCHEMAS: {
  [Name in CollectionName]: v.GenericSchema<Omit<RecordTypes[Name], 'dirty'>>;
} = {
  tasks: v.object({
    ...syncedRecordEntries,
    title: createTextSchema(MAX_TITLE_LENGTH),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    listId: v.nullable(idSchema),
    dueDate: v.nullable(daySchema),
    dueTime: v.nullable(timeSchema),
    reminderAt: v.nullable(wallClockSchema),
    movedFrom: v.nullable(daySchema),
    movedAt: v.nullable(safeIntegerSchema),
    moveCount: countSchema,
    originalDueDate: v.nullable(daySchema),
    movePromptAnswered: v.boolean(),
    priority: v.picklist(PRIORITIES),
    status: v.picklist(TASK_STATUSES),
    order: safeIntegerSchema,
    source: v.picklist(TASK_SOURCES),
    completedAt: v.nullable(safeIntegerSchema),
    deletedAt: v.nullable(safeIntegerSchema),
    purged: v.boolean(),
    repeat: v.nullable(repeatSchema),
    seriesId: v.nullable(idSchema),
    seriesIndex: countSchema,
    steps: v.array(
      v.object({
        id: idSchema,
        title: createTextSchema(MAX_TITLE_LENGTH),
        done: v.boolean(),
        order: safeIntegerSchema,
      }),
    ),
  }),
  lists: v.object({
    ...syncedRecordEntries,
    name: createTextSchema(MAX_LIST_NAME_LENGTH),
    color: v.picklist(LIST_COLORS),
    order: safeIntegerSchema,
    deleted: v.boolean(),
  }),
  reviews: v.object({
    ...syncedRecordEntries,
    kind: v.picklist(REVIEW_KINDS),
    periodStart: daySchema,
    periodEnd: daySchema,
    noteText: createTextSchema(MAX_REVIEW_NOTE_LENGTH),
    generatedAt: safeIntegerSchema,
    edited: v.boolean(),
  }),
  memory: v.object({
    ...syncedRecordEntries,
    text: createTextSchema(MAX_MEMORY_TEXT_LENGTH),
    source: v.picklist(MEMORY_SOURCES),
    deleted: v.boolean(),
  }),
  settings: v.object({
    ...syncedRecordEntries,
    tone: v.picklist(TONES),
    memoryOn: v.boolean(),
    proactiveOn: v.boolean(),
    quietStart: timeSchema,
    quietEnd: timeSchema,
    morningCardDismissedOn: v.nullable(daySchema),
  }),
};
