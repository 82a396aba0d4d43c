import type { Task } from '../../domain/task';
import type { DayString } from '../../domain/time';
import type { TaskSummary, WidgetEntry } from '../../ports/systemServices';
import { getDayBounds, listWeekDays, shiftDay } from '../days';

/** Done moves through this many tasks while the app stays closed. */
export const MAX_WIDGET_TASK_COUNT = 12;

/** What Today will hold on each day of the week, then an empty entry that stays on screen. */
export function planWidgetTimeline(
  openTasks: readonly Task[],
  today: DayString,
  summarizeTask: (task: Task, day: DayString) => TaskSummary,
): WidgetEntry[] {
  const days = listWeekDays(today);
  const dayEntries = days.map((day) => {
    const tasks = openTasks.filter((task) => task.dueDate !== null && task.dueDate <= day);
    return {
      startsAt: getDayBounds(day).start,
      tasks: tasks.slice(0, MAX_WIDGET_TASK_COUNT).map((task) => summarizeTask(task, day)),
      hasMoreTasks: tasks.length > MAX_WIDGET_TASK_COUNT,
    };
  });
  const finalEntry = {
    startsAt: getDayBounds(shiftDay(today, days.length)).start,
    tasks: [],
    hasMoreTasks: openTasks.some((task) => task.dueDate !== null),
  };
  return [...dayEntries, finalEntry];
}
