import type { Task } from '@dayfern/core/domain/task';
import type { DayString } from '@dayfern/core/domain/time';
import { buildTaskLink } from '@dayfern/core/logic/system/appLinks';
import { isOverdue } from '@dayfern/core/logic/tasks/views';
import type { TaskSummary } from '@dayfern/core/ports/systemServices';
import { taskStrings } from '../../strings/task';
import { getRuntimeDateFormatter } from '../dateFormatter';
import type { Runtime } from '../runtime';

/** How `task` reads on a system surface during `day`. */
export function summarizeTask(runtime: Runtime, task: Task, day: DayString): TaskSummary {
  const { id, title, dueTime } = task;
  const time = dueTime === null ? '' : getRuntimeDateFormatter(runtime).formatTime(dueTime);
  const detail = isOverdue(task, day) ? taskStrings.fromEarlier : time;
  return { id, title, detail, link: buildTaskLink(id) };
}
