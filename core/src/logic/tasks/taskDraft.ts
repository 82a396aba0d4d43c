import isEqual from 'fast-deep-equal';
import { MAX_STEP_COUNT, type Step, type Task } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import { compareByOrder, getNextOrder, ORDER_GAP } from '../ordering';
import { pickChangedFields } from '../records/pickChangedFields';
import { applyTaskChanges, type Schedule } from './rescheduleTask';

/** The editable fields of a task, as the Task detail form holds them. */
export type TaskDraft = Pick<Task, 'title' | 'notes' | 'listId' | 'priority' | 'steps'> & {
  schedule: Schedule;
};

export function createTaskDraft(task: Task): TaskDraft {
  const { title, notes, listId, priority, steps, dueDate, dueTime, reminderAt, repeat } = task;
  return {
    title,
    notes,
    listId,
    priority,
    steps,
    schedule: { dueDate, dueTime, reminderAt, repeat },
  };
}

/** Titles beyond MAX_STEP_COUNT are not added. */
export function appendSteps(
  steps: readonly Step[],
  titles: readonly string[],
  createId: () => string,
): Step[] {
  const firstOrder = getNextOrder(steps);
  const newSteps = titles
    .slice(0, Math.max(0, MAX_STEP_COUNT - steps.length))
    .map((title, index) => ({
      id: createId(),
      title,
      done: false,
      order: firstOrder + index * ORDER_GAP,
    }));
  return [...steps, ...newSteps];
}

function applyStepEdits(currentSteps: Step[], initialSteps: Step[], editedSteps: Step[]): Step[] {
  const stepsById = new Map(currentSteps.map((step) => [step.id, step]));
  for (const { id } of initialSteps) {
    if (!editedSteps.some((step) => step.id === id)) stepsById.delete(id);
  }
  for (const step of editedSteps) {
    if (!initialSteps.some((initialStep) => isEqual(initialStep, step)))
      stepsById.set(step.id, step);
  }
  return [...stepsById.values()].filter((step) => step.title !== '').sort(compareByOrder);
}

/** Applies only what the user changed, so edits that synced in while the form was open survive. */
export function applyTaskDraft(
  task: Task,
  initial: TaskDraft,
  edited: TaskDraft,
  now: Timestamp,
): Task {
  const { schedule, steps, ...changes } = pickChangedFields(initial, edited);
  return applyTaskChanges(
    task,
    {
      ...changes,
      ...(schedule && pickChangedFields(initial.schedule, schedule)),
      ...(steps && { steps: applyStepEdits(task.steps, initial.steps, steps) }),
    },
    now,
  );
}
