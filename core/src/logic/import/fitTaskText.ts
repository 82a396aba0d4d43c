import { MAX_NOTES_LENGTH, MAX_STEP_COUNT, MAX_TITLE_LENGTH, type Task } from '../../domain/task';
import { ORDER_GAP } from '../ordering';
import { isWithinLength, truncateText } from '../textLength';
import { formatDetails, isDone, type SourceTask } from './sourceTask';

type FittedText = Pick<Task, 'title' | 'notes' | 'steps'> & { isTruncated: boolean };

function joinText(parts: readonly string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

/** `tail` is what exceeds the title limit, marked as a continuation. */
function splitTitle(text: string): { title: string; tail: string } {
  const singleLine = text.replace(/\s+/g, ' ').trim();
  const title = truncateText(singleLine, MAX_TITLE_LENGTH);
  const tail = singleLine.slice(title.length);
  return { title: title.trimEnd(), tail: tail && `…${tail}` };
}

/** What a step cannot hold, under the step's title. A subtask beyond the step limit is all text. */
function describeSubtask(subtask: SourceTask, index: number): string {
  const { title, tail } = splitTitle(subtask.title);
  const { dueDate, reminderAt, priority = 'none' } = subtask.fields;
  const fieldDetails = formatDetails({
    date: dueDate ? subtask.scheduleText : '',
    reminder: reminderAt?.replace('T', ' ') ?? '',
    priority: priority === 'none' ? '' : priority,
  });
  const text = joinText([tail, ...subtask.paragraphs, ...fieldDetails, ...subtask.details], '\n');
  if (index >= MAX_STEP_COUNT)
    return joinText([`${isDone(subtask) ? '☑' : '☐'} ${title}`, text], '\n');
  return text && `${title}\n${text}`;
}

/** Fits the text of `source` into a title, steps and notes. Only the notes can lose text. */
export function fitTaskText(source: SourceTask): FittedText {
  const { title, tail } = splitTitle(source.title);
  const steps = source.subtasks.slice(0, MAX_STEP_COUNT).map((subtask, index) => ({
    id: `imported-${index + 1}`,
    title: splitTitle(subtask.title).title,
    done: isDone(subtask),
    order: (index + 1) * ORDER_GAP,
  }));

  const details = source.details.join('\n');
  const body = joinText([...source.paragraphs, ...source.subtasks.map(describeSubtask)], '\n\n');
  const notes = joinText([tail, body, details], '\n\n');
  if (isWithinLength(notes, MAX_NOTES_LENGTH)) return { title, steps, notes, isTruncated: false };

  // The details are short and can hold a date, so they go first when the end is cut.
  const truncatedNotes = truncateText(joinText([tail, details, body], '\n\n'), MAX_NOTES_LENGTH);
  return { title, steps, notes: truncatedNotes, isTruncated: true };
}
