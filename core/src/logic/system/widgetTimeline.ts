import type { Task } from '../../domain/task';
import type { DayString } from '../../domain/time';
import type { TaskSummary, WidgetEntry } from '../../ports/systemServices';
import { getDayBounds, listWeekDays, shiftDay } from '../days';
import { listTasksForDay } from '../tasks/views';

/** Done moves through this many tasks a day while the app stays closed. */
export const MAX_WIDGET_TASK_COUNT = 12;

/**
 * One entry for each day of the week from `today`, then an empty one that stays on screen.
 *
 * expo-widgets records a press of Done only in the entry on screen, and no entry can read another.
 * A task is therefore listed in one entry only, or it would reappear after it was completed.
 */
export function planWidgetTimeline(
  openTasks: readonly Task[],
  today: DayString,
  summarizeTask: (task: Task, day: DayString) => TaskSummary,
): WidgetEntry[] {
  const days = listWeekDays(today);
  let dueTaskCount = 0;
  const dayEntries = days.map((day) => {
    const dayTasks = listTasksForDay(openTasks, day, today);
    const listedTasks = dayTasks.slice(0, MAX_WIDGET_TASK_COUNT);
    dueTaskCount += dayTasks.length;
    return {
      startsAt: getDayBounds(day).start,
      tasks: listedTasks.map((task) => summarizeTask(task, day)),
      hasMoreTasks: dueTaskCount > listedTasks.length,
    };
  });
  const finalEntry = {
    startsAt: getDayBounds(shiftDay(today, days.length)).start,
    tasks: [],
    hasMoreTasks: openTasks.some((task) => task.dueDate !== null),
  };
  return [...dayEntries, finalEntry];
}
