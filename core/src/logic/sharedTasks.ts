import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type Task } from '../domain/task';
import { MAX_SHARED_TASK_COUNT, type SharedTask } from '../ports/companion';
import { truncateText } from './textLength';

/** The only task fields that leave the device for Lisa. */
export type SharedTaskFields = Omit<SharedTask, 'id'>;

// Keeps a full list of tasks within the context window of a small model.
const MAX_LISTED_NOTES_LENGTH = 200;

function getSharedId(index: number): string {
  return String(index + 1);
}

/** Truncates the title and notes, because the fields of an unsaved form can exceed their limits. */
export function toSharedTask(
  { title, notes, dueDate, dueTime }: SharedTaskFields,
  index = 0,
  maxNotesLength = MAX_NOTES_LENGTH,
): SharedTask {
  return {
    id: getSharedId(index),
    title: truncateText(title, MAX_TITLE_LENGTH),
    notes: truncateText(notes, maxNotesLength),
    dueDate,
    dueTime,
  };
}

/** The first MAX_SHARED_TASK_COUNT of `tasks`, each under its 1-based index as its id. */
export function toSharedTasks(tasks: readonly Task[]): SharedTask[] {
  return tasks
    .slice(0, MAX_SHARED_TASK_COUNT)
    .map((task, index) => toSharedTask(task, index, MAX_LISTED_NOTES_LENGTH));
}

/** Maps ids from `toSharedTasks(tasks)` back to task ids. Unknown and repeated ids are dropped. */
export function resolveSharedIds(tasks: readonly Task[], sharedIds: readonly string[]): string[] {
  const taskIds = new Map(
    tasks.slice(0, MAX_SHARED_TASK_COUNT).map((task, index) => [getSharedId(index), task.id]),
  );
  return [...new Set(sharedIds)].flatMap((sharedId) => taskIds.get(sharedId) ?? []);
}
