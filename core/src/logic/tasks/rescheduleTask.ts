import isEqual from 'fast-deep-equal';
import type { Task } from '../../domain/task';
import type { DayString, Timestamp, TimeString, WallClockString } from '../../domain/time';
import {
  countDaysBetween,
  countMinutesBetween,
  joinWallClock,
  shiftDay,
  shiftWallClock,
  splitWallClock,
} from '../days';

export type Schedule = Pick<Task, 'dueDate' | 'dueTime' | 'reminderAt' | 'repeat'>;

/** Keeps the reminder's wall-clock time and its distance in days from the due date. */
export function shiftReminder(
  reminderAt: WallClockString | null,
  fromDay: DayString,
  toDay: DayString,
): WallClockString | null {
  if (reminderAt === null) return null;
  const { day, time } = splitWallClock(reminderAt);
  return joinWallClock(shiftDay(day, countDaysBetween(fromDay, toDay)), time);
}

/** A time and a repeat need a day, so clearing `dueDate` clears them, and the reminder with them. */
export function changeDueDate(schedule: Schedule, dueDate: DayString | null): Schedule {
  const { dueTime, reminderAt, repeat } = schedule;
  if (schedule.dueDate === null) return { dueDate, dueTime, reminderAt, repeat };
  if (dueDate === null) return { dueDate, dueTime: null, reminderAt: null, repeat: null };
  return {
    dueDate,
    dueTime,
    reminderAt: shiftReminder(reminderAt, schedule.dueDate, dueDate),
    repeat,
  };
}

/** A time needs a day, so an undated task becomes due `today`. The reminder keeps its lead time. */
export function changeDueTime(
  schedule: Schedule,
  dueTime: TimeString | null,
  today: DayString,
): Schedule {
  if (dueTime === null) return { ...schedule, dueTime };

  const dueDate = schedule.dueDate ?? today;
  if (schedule.dueTime === null || schedule.reminderAt === null)
    return { ...schedule, dueDate, dueTime };

  const minuteCount = countMinutesBetween(
    joinWallClock(dueDate, schedule.dueTime),
    joinWallClock(dueDate, dueTime),
  );
  return {
    ...schedule,
    dueDate,
    dueTime,
    reminderAt: shiftWallClock(schedule.reminderAt, minuteCount),
  };
}

function describeMove(task: Task, now: Timestamp): Partial<Task> {
  return {
    originalDueDate: task.originalDueDate ?? task.dueDate,
    movedFrom: task.dueDate,
    movedAt: now,
    moveCount: task.moveCount + 1,
  };
}

/** Applies `changes` and, if the task left a day, records that day and `now` for reviews. */
export function applyTaskChanges(task: Task, changes: Partial<Task>, now: Timestamp): Task {
  const edited = { ...task, ...changes };
  const hasMoved = task.dueDate !== null && edited.dueDate !== task.dueDate;
  const hasNewRule = !isEqual(edited.repeat, task.repeat);
  return {
    ...edited,
    ...(hasMoved && describeMove(task, now)),
    ...(hasNewRule && { originalDueDate: null }),
  };
}

export function rescheduleTask(task: Task, dueDate: DayString | null, now: Timestamp): Task {
  return applyTaskChanges(task, changeDueDate(task, dueDate), now);
}
