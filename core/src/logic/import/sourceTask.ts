import type { Task } from '../../domain/task';
import type { SkippedItem } from './importResult';

/** A task as another app describes it, before it is fitted to the limits of a Task. */
export type SourceTask = {
  title: string;
  /** Empty for the Inbox. */
  listName: string;
  /** The description, then the comments. */
  paragraphs: string[];
  /** Lines from `formatDetails`, for values that a Task has no field for. */
  details: string[];
  fields: Partial<
    Pick<
      Task,
      'dueDate' | 'dueTime' | 'reminderAt' | 'repeat' | 'priority' | 'createdAt' | 'completedAt'
    >
  >;
  /** The schedule as text, which goes into the parent's notes if this task becomes a step. */
  scheduleText: string;
  /** All descendants, flattened. */
  subtasks: SourceTask[];
};

export type SourceFile = { tasks: SourceTask[]; listNames: string[]; skipped: SkippedItem[] };

// These words are stored in the notes of imported tasks, where the user reads them.
const DETAIL_LABELS = {
  assignee: 'Assigned to',
  completion: 'Done',
  date: 'Date',
  deadline: 'Deadline',
  duration: 'Duration',
  pastDate: 'Was planned for',
  priority: 'Priority',
  reminder: 'Reminder',
  repeat: 'Repeat',
  section: 'Section',
  start: 'Starts',
  tags: 'Tags',
};

/** One labelled line for each value that is not empty. */
export function formatDetails(
  values: Partial<Record<keyof typeof DETAIL_LABELS, string>>,
): string[] {
  const labels: Record<string, string> = DETAIL_LABELS;
  return Object.entries(values).flatMap(([name, value]) =>
    value.trim() ? `${labels[name]}: ${value.trim()}` : [],
  );
}

export function createSourceTask(
  values: Pick<SourceTask, 'title'> & Partial<SourceTask>,
): SourceTask {
  return {
    listName: '',
    paragraphs: [],
    details: [],
    fields: {},
    scheduleText: '',
    subtasks: [],
    ...values,
  };
}

export function isDone(task: SourceTask): boolean {
  return typeof task.fields.completedAt === 'number';
}
