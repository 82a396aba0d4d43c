import type { TaskInput } from '@dayfern/core/domain/task';
import { compareByDueDate } from '@dayfern/core/logic/tasks/views';
import type { Runtime } from '../../store/runtime';
import { addTasks, editTasks } from '../../store/tasks/taskActions';
import { captureStrings } from '../../strings/capture';
import { showUndoToast } from '../../ui/toast/toastStore';
import { describeTaskLocation } from '../task/taskFeedback';

/** Adds the tasks, and shows a toast that says where they went. */
export function saveCapturedTasks(runtime: Runtime, inputs: readonly TaskInput[]): void {
  const tasks = addTasks(runtime, inputs);
  if (tasks.length === 0) return;

  const taskIds = tasks.map((task) => task.id);
  const locations = [...tasks]
    .sort(compareByDueDate)
    .map((task) => describeTaskLocation(runtime, task));
  showUndoToast(captureStrings.formatSaved(tasks.length, [...new Set(locations)]), () =>
    editTasks(runtime, taskIds, (task, now) => ({ ...task, deletedAt: now })),
  );
}
