import type { Repeat } from '../../domain/repeat';
import type { Task } from '../../domain/task';
import type { DayString, Timestamp } from '../../domain/time';
import { getLaterDay, toDayString } from '../days';
import { STEP_GROUP_PREFIX } from '../records/fieldGroups';
import { shiftReminder } from '../tasks/rescheduleTask';
import { createTombstone } from '../tasks/tombstones';
import { nextDueDate } from './nextDueDate';

type FindTask = (id: string) => Task | undefined;

function getSeriesId(task: Task): string {
  return task.seriesId ?? task.id;
}

/** Deterministic, so two devices that complete the same occurrence create one successor. */
export function getSuccessorId(task: Task): string {
  return `${getSeriesId(task)}_${task.seriesIndex + 1}`;
}

/** Leaves out the stamps of this occurrence's own status and of its removed steps. */
function pickInheritedStamps(task: Task): Task['stamps'] {
  const { done, deleted, ...contentStamps } = task.stamps;
  const stepGroups = new Set(task.steps.map((step) => STEP_GROUP_PREFIX + step.id));
  return Object.fromEntries(
    Object.entries(contentStamps).filter(
      ([group]) => !group.startsWith(STEP_GROUP_PREFIX) || stepGroups.has(group),
    ),
  );
}

function findNextDueDate(task: Task, repeat: Repeat, today: DayString): DayString {
  const dueDate = task.dueDate ?? today;
  if (repeat.afterCompletion || repeat.unit === 'day') return nextDueDate(repeat, dueDate, today);
  // A calendar rule counts from the scheduled day, so moving one occurrence does not move the series.
  return nextDueDate(repeat, task.originalDueDate ?? dueDate, getLaterDay(dueDate, today));
}

/** Moves `task` to its next occurrence, with its reminder and with its steps unticked. */
function advanceOccurrence(task: Task, today: DayString): Task {
  if (task.repeat === null) return task;

  const dueDate = findNextDueDate(task, task.repeat, today);
  return {
    ...task,
    dueDate,
    reminderAt: shiftReminder(task.reminderAt, task.dueDate ?? today, dueDate),
    originalDueDate: null,
    movedFrom: null,
    movedAt: null,
    moveCount: 0,
    movePromptAnswered: false,
    steps: task.steps.map((step) => ({ ...step, done: false })),
  };
}

/** Counts from the due date when that is ahead, so a skip always moves the task later. */
export function skipOccurrence(task: Task, today: DayString): Task {
  return advanceOccurrence(task, getLaterDay(task.dueDate ?? today, today));
}

/**
 * The successor inherits the stamps, so that when two devices each create it, the one with the
 * newer edit of a group wins the merge.
 */
function createSuccessor(task: Task, completedOn: DayString, now: Timestamp): Task {
  return {
    ...advanceOccurrence(task, completedOn),
    id: getSuccessorId(task),
    seriesId: getSeriesId(task),
    seriesIndex: task.seriesIndex + 1,
    createdAt: now,
    updatedAt: now,
    stamps: pickInheritedStamps(task),
  };
}

/**
 * The records that completing `task` changes. The successor comes first, so that a kill between
 * the two writes leaves a hidden successor instead of ending the series.
 */
export function completeOccurrence(
  task: Task,
  findTask: FindTask,
  completedAt: Timestamp,
  now: Timestamp,
): Task[] {
  const completedTask = { ...task, completedAt };
  if (task.repeat === null) return [completedTask];

  const successor = createSuccessor(task, toDayString(completedAt), now);
  // A successor already exists if `task` was completed and reopened. Its edits are kept.
  const existing = findTask(successor.id);
  const hasEditedSuccessor =
    existing &&
    !existing.purged &&
    (existing.status !== 'open' || existing.updatedAt > existing.createdAt);
  return hasEditedSuccessor ? [completedTask] : [successor, completedTask];
}

/** Keeps only the lowest `seriesIndex` of each series. Later open occurrences stay hidden. */
export function keepFirstOccurrences(openTasks: readonly Task[]): readonly Task[] {
  const lowestIndexes = new Map<string, number>();
  for (const { seriesId, seriesIndex } of openTasks) {
    if (seriesId === null) continue;
    lowestIndexes.set(seriesId, Math.min(seriesIndex, lowestIndexes.get(seriesId) ?? Infinity));
  }
  if (lowestIndexes.size === 0) return openTasks;

  for (const { id } of openTasks) {
    if (lowestIndexes.has(id)) lowestIndexes.set(id, 0);
  }
  return openTasks.filter(
    (task) => task.seriesId === null || task.seriesIndex === lowestIndexes.get(task.seriesId),
  );
}

/**
 * Tombstones for the open occurrences hidden behind `task`. Save them when `task` is deleted or
 * stops repeating; otherwise the next hidden occurrence would appear in its position.
 */
export function discardHiddenSuccessors(task: Task, findTask: FindTask, now: Timestamp): Task[] {
  const tombstones: Task[] = [];
  let successor = findTask(getSuccessorId(task));
  while (successor?.status === 'open') {
    tombstones.push(createTombstone(successor, now));
    successor = findTask(getSuccessorId(successor));
  }
  return tombstones;
}
