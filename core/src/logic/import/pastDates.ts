import { MAX_NOTES_LENGTH, type Task } from '../../domain/task';
import type { DayString } from '../../domain/time';
import { shiftDay } from '../days';
import { nextDueDate } from '../repeats/nextDueDate';
import { changeDueDate } from '../tasks/rescheduleTask';
import { isOverdue } from '../tasks/views';
import { isWithinLength } from '../textLength';
import { formatDetails } from './sourceTask';

/**
 * Keeps an overdue task out of Today. A repeating task moves to its next occurrence from `today`.
 * Any other becomes undated, and its notes record the date if they have room.
 */
export function clearPastDate(task: Task, today: DayString): Task {
  if (task.dueDate === null || !isOverdue(task, today)) return task;
  if (task.repeat) {
    return {
      ...task,
      ...changeDueDate(task, nextDueDate(task.repeat, task.dueDate, shiftDay(today, -1))),
    };
  }
  const details = formatDetails({ pastDate: `${task.dueDate} ${task.dueTime ?? ''}` });
  const notes = [task.notes, ...details].join('\n\n').trimStart();
  return {
    ...task,
    ...changeDueDate(task, null),
    notes: isWithinLength(notes, MAX_NOTES_LENGTH) ? notes : task.notes,
  };
}
