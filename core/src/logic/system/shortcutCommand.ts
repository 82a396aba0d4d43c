import * as v from 'valibot';
import { createRequiredTextSchema, daySchema } from '../../domain/fieldSchemas';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type TaskInput } from '../../domain/task';
import { truncateText } from '../textLength';

/** The file format of AddTaskIntent.swift. */
const commandSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.pipe(v.string(), v.uuid(), v.toLowerCase()),
    title: createRequiredTextSchema(MAX_NOTES_LENGTH),
    day: v.nullish(daySchema, null),
  }),
);

/**
 * The task that a command asks for, or null if the command is malformed. The task takes the id of
 * the command, so applying it twice adds one task. An overlong title is kept whole in the notes.
 */
export function parseShortcutCommand(json: string): (TaskInput & { id: string }) | null {
  const result = v.safeParse(commandSchema, json);
  if (!result.success) return null;

  const { id, day } = result.output;
  const fullTitle = result.output.title.replace(/\s+/g, ' ');
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH).trimEnd();
  const notes = title === fullTitle ? '' : fullTitle;
  return { id, title, notes, dueDate: day, source: 'shortcut' };
}
