import type { Task } from '../domain/task';
import { MAX_SHARED_TASK_COUNT, type SharedTask } from '../ports/companion';
import { truncateText } from './textLength';

// Keeps a full list of tasks within the context window of a small model.
const MAX_LISTED_NOTES_LENGTH = 200;

/** The only task fields that leave the device for Lisa. The id is the 1-based index in `tasks`. */
export function toSharedTasks(tasks: readonly Task[]): SharedTask[] {
  return tasks.slice(0, MAX_SHARED_TASK_COUNT).map(({ title, notes, dueDate, dueTime }, index) => ({
    id: String(index + 1),
    title,
    notes: truncateText(notes, MAX_LISTED_NOTES_LENGTH),
    dueDate,
    dueTime,
  }));
}
