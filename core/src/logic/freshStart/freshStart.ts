import type { Priority, Task } from '../../domain/task';
import type { DayString, Timestamp } from '../../domain/time';
import { listWeekDays } from '../days';
import { resolveWallClock } from '../reminders/resolveWallClock';
import { rescheduleTask } from '../tasks/rescheduleTask';
import { compareByDueDate, isOverdue, listTasksForDay } from '../tasks/views';

const MIN_OVERDUE_COUNT = 7;
const TODAY_TASK_COUNT = 3;
/** A day with fewer tasks than this is light. */
const BUSY_DAY_TASK_COUNT = 3;

const PRIORITY_RANKS: Record<Priority, number> = { high: 0, none: 1, low: 2 };

export type FreshStartMove = { task: Task; dueDate: DayString | null };

type DayLoad = { day: DayString; taskCount: number };

/** Tasks that were already overdue on `dismissedOn` do not count, so one backlog gets one offer. */
export function shouldOfferFreshStart(
  openTasks: readonly Task[],
  today: DayString,
  dismissedOn: DayString | null,
): boolean {
  let overdueCount = 0;
  for (const task of openTasks) {
    const wasDismissed = dismissedOn !== null && isOverdue(task, dismissedOn);
    if (isOverdue(task, today) && !wasDismissed) overdueCount += 1;
    if (overdueCount === MIN_OVERDUE_COUNT) return true;
  }
  return false;
}

/** Highest priority first, then the most recent due date. */
function compareByRelevance(first: Task, second: Task): number {
  return (
    PRIORITY_RANKS[first.priority] - PRIORITY_RANKS[second.priority] ||
    compareByDueDate(second, first)
  );
}

/**
 * One move per overdue task, most relevant first: a few stay on today, each light day of the week
 * takes one, and the rest become undated. A repeat needs a day, so it takes the lightest instead.
 */
export function proposeFreshStart(openTasks: readonly Task[], today: DayString): FreshStartMove[] {
  const dayLoads: DayLoad[] = listWeekDays(today)
    .slice(1)
    .map((day) => ({ day, taskCount: listTasksForDay(openTasks, day, today).length }));
  const unusedLightDays = dayLoads
    .filter(({ taskCount }) => taskCount < BUSY_DAY_TASK_COUNT)
    .sort((first, second) => first.taskCount - second.taskCount);

  function findLightestDay(): DayLoad {
    return dayLoads.reduce((lightest, load) =>
      load.taskCount < lightest.taskCount ? load : lightest,
    );
  }

  function assignLaterDay(task: Task): DayString | null {
    const load = unusedLightDays.shift() ?? (task.repeat ? findLightestDay() : undefined);
    if (!load) return null;
    load.taskCount += 1;
    return load.day;
  }

  return openTasks
    .filter((task) => isOverdue(task, today))
    .sort(compareByRelevance)
    .map((task, index) => ({
      task,
      dueDate: index < TODAY_TASK_COUNT ? today : assignLaterDay(task),
    }));
}

/**
 * `task` is the current record, which may have changed since the proposal. Unlike an ordinary move,
 * this never removes a repeat and never shifts or removes a reminder that is still ahead.
 */
export function applyFreshStartMove(
  task: Task,
  dueDate: DayString | null,
  today: DayString,
  now: Timestamp,
): Task {
  if (!isOverdue(task, today)) return task;

  const movedTask = rescheduleTask(task, task.repeat ? (dueDate ?? today) : dueDate, now);
  const hasUpcomingReminder = task.reminderAt !== null && resolveWallClock(task.reminderAt) > now;
  return hasUpcomingReminder ? { ...movedTask, reminderAt: task.reminderAt } : movedTask;
}
