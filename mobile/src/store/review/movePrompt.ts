import type { Task } from '@dayfern/core/domain/task';
import type { Timestamp } from '@dayfern/core/domain/time';
import { rescheduleTask } from '@dayfern/core/logic/tasks/rescheduleTask';
import { appendSteps } from '@dayfern/core/logic/tasks/taskDraft';
import type { Undo } from '../records/recordStore';
import type { Runtime } from '../runtime';
import { editTasks } from '../tasks/taskActions';

function answerMovePrompt(
  runtime: Runtime,
  taskId: string,
  editTask: (task: Task, now: Timestamp) => Task,
): Undo {
  return editTasks(runtime, [taskId], (task, now) => ({
    ...editTask(task, now),
    movePromptAnswered: true,
  }));
}

export function dismissMovePrompt(runtime: Runtime, taskId: string): void {
  answerMovePrompt(runtime, taskId, (task) => task);
}

export function answerWithNoDate(runtime: Runtime, taskId: string): Undo {
  return answerMovePrompt(runtime, taskId, (task, now) => rescheduleTask(task, null, now));
}

export function answerWithSteps(
  runtime: Runtime,
  taskId: string,
  stepTitles: readonly string[],
): Undo {
  return answerMovePrompt(runtime, taskId, (task) => ({
    ...task,
    steps: appendSteps(task.steps, stepTitles, runtime.services.device.createUuid),
  }));
}
