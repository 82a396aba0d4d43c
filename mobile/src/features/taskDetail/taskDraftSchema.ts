import {
  createRequiredTextSchema,
  createTextSchema,
  daySchema,
  repeatSchema,
  timeSchema,
  wallClockSchema,
} from '@dayfern/core/domain/fieldSchemas';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, PRIORITIES } from '@dayfern/core/domain/task';
import type { TaskDraft } from '@dayfern/core/logic/tasks/taskDraft';
import * as v from 'valibot';
import { taskDetailStrings, taskStrings } from '../../strings/task';

export const taskDraftSchema: v.GenericSchema<TaskDraft> = v.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, taskStrings.titleErrors),
  notes: createTextSchema(MAX_NOTES_LENGTH, taskDetailStrings.notesTooLong),
  listId: v.nullable(v.string()),
  priority: v.picklist(PRIORITIES),
  schedule: v.object({
    dueDate: v.nullable(daySchema),
    dueTime: v.nullable(timeSchema),
    reminderAt: v.nullable(wallClockSchema),
    repeat: v.nullable(repeatSchema),
  }),
  steps: v.array(
    v.object({
      id: v.string(),
      title: v.pipe(
        v.string(),
        v.trim(),
        createTextSchema(MAX_TITLE_LENGTH, taskDetailStrings.stepTooLong),
      ),
      done: v.boolean(),
      order: v.number(),
    }),
  ),
});
