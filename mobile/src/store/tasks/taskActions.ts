import { createTask, type Task, type TaskInput } from '@dayfern/core/domain/task';
import type { DayString, Timestamp } from '@dayfern/core/domain/time';
import { getNextOrder, moveItemToIndex, ORDER_GAP } from '@dayfern/core/logic/ordering';
import { completeOccurrence, discardHiddenSuccessors } from '@dayfern/core/logic/repeats/series';
import { applyTaskChanges, rescheduleTask } from '@dayfern/core/logic/tasks/rescheduleTask';
import type { Undo } from '../records/recordStore';
import { selectTask, selectTodayTasks } from '../records/selectors';
import type { Runtime } from '../runtime';

export function findTask({ records }: Runtime, id: string): Task | undefined {
  return selectTask(records.state.getState(), id);
}

export function listTodayTasks({ records, clock }: Runtime): readonly Task[] {
  return selectTodayTasks(records.state.getState(), clock.state.getState().today);
}

/** Appends the tasks. An input whose `id` already exists is skipped, which makes a retry safe. */
export function addTasks(runtime: Runtime, inputs: readonly TaskInput[]): Task[] {
  const {
    records,
    services: { device },
  } = runtime;
  const now = device.getNow();
  const firstOrder = getNextOrder(records.state.getState().tasks.values());
  const tasks = inputs
    .filter((input) => input.id === undefined || !findTask(runtime, input.id))
    .map((input, index) =>
      createTask(
        { ...input, id: input.id ?? device.createUuid(), order: firstOrder + index * ORDER_GAP },
        now,
      ),
    );
  records.save({ tasks }, now);
  return tasks;
}

/** Saves `editTask` of each task as one change with one Undo. Unknown and purged ids are skipped. */
export function editTasks(
  runtime: Runtime,
  ids: readonly string[],
  editTask: (task: Task, now: Timestamp) => Task,
): Undo {
  const now = runtime.services.device.getNow();
  const tasks = ids.flatMap((id) => {
    const task = findTask(runtime, id);
    if (!task || task.purged) return [];

    const edited = editTask(task, now);
    const endsSeries =
      task.status === 'open' && (edited.deletedAt !== null || edited.repeat === null);
    if (!endsSeries) return [edited];
    return [
      edited,
      ...discardHiddenSuccessors(task, (successorId) => findTask(runtime, successorId), now),
    ];
  });
  return runtime.records.save({ tasks }, now);
}

export function updateTask(runtime: Runtime, id: string, changes: Partial<Task>): Undo {
  return editTasks(runtime, [id], (task, now) => applyTaskChanges(task, changes, now));
}

export function moveTasksToDay(
  runtime: Runtime,
  ids: readonly string[],
  day: DayString | null,
): Undo {
  return editTasks(runtime, ids, (task, now) => rescheduleTask(task, day, now));
}

export function deleteTask(runtime: Runtime, id: string): Undo {
  return editTasks(runtime, [id], (task, now) => ({ ...task, deletedAt: task.deletedAt ?? now }));
}

export function restoreTask(runtime: Runtime, id: string): Undo {
  return updateTask(runtime, id, { deletedAt: null });
}

export function reopenTask(runtime: Runtime, id: string): Undo {
  return updateTask(runtime, id, { completedAt: null });
}

/** Changes nothing unless the task is open. A repeating task also gets its next occurrence. */
export function completeTask(runtime: Runtime, id: string, completedAt?: Timestamp): Undo {
  const now = runtime.services.device.getNow();
  const task = findTask(runtime, id);
  const tasks =
    task?.status === 'open'
      ? completeOccurrence(
          task,
          (successorId) => findTask(runtime, successorId),
          completedAt ?? now,
          now,
        )
      : [];
  return runtime.records.save({ tasks }, now);
}

export function moveTodayTaskToIndex(runtime: Runtime, id: string, toIndex: number): void {
  runtime.records.save({ tasks: moveItemToIndex(listTodayTasks(runtime), id, toIndex) });
}
