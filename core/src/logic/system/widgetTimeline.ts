import type { Task } from '../../domain/task';
import type { DayString } from '../../domain/time';
import type { TaskSummary, WidgetEntry } from '../../ports/systemServices';
import { getDayBounds, shiftDay } from '../days';
import { listTasksForDay } from '../tasks/views';

const TIMELINE_DAY_COUNT = 8;
/** Done moves through this many tasks while the app stays closed. */
export const MAX_WIDGET_TASK_COUNT = 12;

/**
 * A press of Done is recorded in one entry only, so a later entry can carry over a task that is
 * already done. Later entries therefore list the tasks of their own day first.
 */
function listEntryTasks(openTasks: readonly Task[], day: DayString, today: DayString): Task[] {
  const tasks = listTasksForDay(openTasks, day, day);
  if (day === today) return tasks;
  return [
    ...tasks.filter((task) => task.dueDate === day),
    ...tasks.filter((task) => task.dueDate !== day),
  ];
}

/** One entry for each midnight from the start of `today`. */
export function planWidgetTimeline(
  openTasks: readonly Task[],
  today: DayString,
  summarizeTask: (task: Task, day: DayString) => TaskSummary,
): WidgetEntry[] {
  return Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayIndex) => {
    const day = shiftDay(today, dayIndex);
    const tasks = listEntryTasks(openTasks, day, today);
    return {
      startsAt: getDayBounds(day).start,
      tasks: tasks.slice(0, MAX_WIDGET_TASK_COUNT).map((task) => summarizeTask(task, day)),
      hasMoreTasks: tasks.length > MAX_WIDGET_TASK_COUNT,
    };
  });
}
