import type { Task } from '../../domain/task';
import type { TaskList } from '../../domain/taskList';
import type { DayString } from '../../domain/time';
import { getDayBounds, getLastWeekDay } from '../days';
import { memoizeLatest } from '../memoize';
import { compareByOrder, insertByOrder } from '../ordering';

type ListsById = ReadonlyMap<string, TaskList>;

/** In display order, with the hidden occurrences of repeats. */
export function listOpenTasks(tasks: Iterable<Task>): Task[] {
  return [...tasks].filter((task) => task.status === 'open').sort(compareByOrder);
}

/** Applies `changedTasks`, which have unique ids and any status, to a result of `listOpenTasks`. */
export function updateOpenTasks(
  openTasks: readonly Task[],
  changedTasks: readonly Task[],
): readonly Task[] {
  if (changedTasks.length === 0) return openTasks;
  const changedIds = new Set(changedTasks.map((task) => task.id));
  return insertByOrder(
    openTasks.filter((task) => !changedIds.has(task.id)),
    listOpenTasks(changedTasks),
  );
}

export function isOverdue(task: Task, today: DayString): boolean {
  return task.status === 'open' && task.dueDate !== null && task.dueDate < today;
}

// Today and every Week column ask on each edit, so they share one pass over the tasks.
const groupTasksByDay = memoizeLatest((openTasks: readonly Task[], today: DayString) => {
  const tasksByDay = new Map<DayString | null, Task[]>();
  for (const task of openTasks) {
    const day = isOverdue(task, today) ? today : task.dueDate;
    const dayTasks = tasksByDay.get(day);
    if (dayTasks) dayTasks.push(task);
    else tasksByDay.set(day, [task]);
  }
  return tasksByDay;
});

/** The tasks of one Week column. Today also holds the overdue tasks. */
export function listTasksForDay(
  openTasks: readonly Task[],
  day: DayString,
  today: DayString,
): Task[] {
  return groupTasksByDay(openTasks, today).get(day)?.slice() ?? [];
}

/** The list of `task`, unless it has none or the list is deleted. */
export function findTaskList(task: Pick<Task, 'listId'>, lists: ListsById): TaskList | undefined {
  const list = task.listId === null ? undefined : lists.get(task.listId);
  return list?.deleted ? undefined : list;
}

/** The tasks of a deleted list are in the Inbox even when dated, until the user refiles them. */
export function isInInbox(task: Task, lists: ListsById): boolean {
  return task.listId === null ? task.dueDate === null : findTaskList(task, lists) === undefined;
}

export function isDueAfter(task: Task, day: DayString): boolean {
  return task.dueDate !== null && task.dueDate > day;
}

export function listLaterTasks(openTasks: readonly Task[], today: DayString): Task[] {
  const lastWeekDay = getLastWeekDay(today);
  return openTasks.filter((task) => isDueAfter(task, lastWeekDay)).sort(compareByDueDate);
}

/** Earliest first, undated last. */
export function compareByDueDate(first: Task, second: Task): number {
  if (first.dueDate === second.dueDate) return 0;
  if (first.dueDate === null) return 1;
  return second.dueDate === null || first.dueDate < second.dueDate ? -1 : 1;
}

/** Most recently completed first. */
export function listDoneTasks(tasks: Iterable<Task>): Task[] {
  return [...tasks]
    .filter((task) => task.status === 'done')
    .sort((first, second) => (second.completedAt ?? 0) - (first.completedAt ?? 0));
}

export function listTasksDoneOn(tasks: Iterable<Task>, day: DayString): Task[] {
  const { start, end } = getDayBounds(day);
  return listDoneTasks(
    [...tasks].filter(
      ({ completedAt }) => completedAt !== null && completedAt >= start && completedAt < end,
    ),
  );
}

/** Restorable tasks, most recently deleted first. */
export function listDeletedTasks(tasks: Iterable<Task>): Task[] {
  return [...tasks]
    .filter((task) => task.status === 'deleted' && !task.purged)
    .sort((first, second) => (second.deletedAt ?? 0) - (first.deletedAt ?? 0));
}

export function listActiveLists(lists: ListsById): TaskList[] {
  return [...lists.values()].filter((list) => !list.deleted).sort(compareByOrder);
}
