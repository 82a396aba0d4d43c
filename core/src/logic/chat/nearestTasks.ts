import type { Task } from '../../domain/task';
import type { DayString } from '../../domain/time';

/**
 * Sorts by distance from `today` in either direction, so that long-overdue tasks do not displace
 * tomorrow's. Undated tasks come last. Ties keep the order of `tasks`.
 */
export function sortByNearestDueDate(tasks: readonly Task[], today: DayString): Task[] {
  const todayStart = Date.parse(today);
  return tasks
    .map((task) => ({
      task,
      distance:
        task.dueDate === null
          ? Number.MAX_SAFE_INTEGER
          : Math.abs(Date.parse(task.dueDate) - todayStart),
    }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ task }) => task);
}
