import type { Task } from '@dayfern/core/domain/task';
import type { DayString } from '@dayfern/core/domain/time';
import { findTaskList } from '@dayfern/core/logic/tasks/views';
import type { Runtime } from '../../store/runtime';
import { deleteTask, findTask, moveTasksToDay } from '../../store/tasks/taskActions';
import { commonStrings } from '../../strings/common';
import { taskStrings } from '../../strings/task';
import { showGroupedUndoToast, showToast, showUndoToast } from '../../ui/toast/toastStore';
import { getRuntimeDateFormatter } from '../../store/dateFormatter';

/** Names where an open task can be found: its day, else its list, else the Inbox. */
export function describeTaskLocation(
  runtime: Runtime,
  task: Pick<Task, 'dueDate' | 'listId'>,
): string {
  if (task.dueDate !== null)
    return getRuntimeDateFormatter(runtime).formatRelativeDay(task.dueDate);
  return (
    findTaskList(task, runtime.records.state.getState().lists)?.name ?? commonStrings.tabs.Inbox
  );
}

/** Says where an edit has put an open task, since it may have left the current screen. */
export function showToastIfMoved(runtime: Runtime, taskBeforeEdit: Task): void {
  const task = findTask(runtime, taskBeforeEdit.id);
  if (task?.status !== 'open') return;
  const location = describeTaskLocation(runtime, task);
  if (location !== describeTaskLocation(runtime, taskBeforeEdit))
    showToast(taskStrings.formatMoved(location));
}

export function deleteTaskWithUndo(runtime: Runtime, taskId: string): void {
  showGroupedUndoToast('deleteTask', taskStrings.formatDeleted, deleteTask(runtime, taskId));
}

export function moveTaskWithUndo(runtime: Runtime, taskId: string, day: DayString): void {
  const dayName = getRuntimeDateFormatter(runtime).formatRelativeDay(day);
  showUndoToast(taskStrings.formatMoved(dayName), moveTasksToDay(runtime, [taskId], day));
}
