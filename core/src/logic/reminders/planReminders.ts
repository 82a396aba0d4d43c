import type { Task } from '../../domain/task';
import type { Timestamp, WallClockString } from '../../domain/time';
import type { Reminder } from '../../ports/notificationServices';
import { toWallClock } from '../days';
import { MAX_REMINDER_COUNT } from './notificationLimits';
import { resolveWallClock } from './resolveWallClock';

/** A snooze leaves the task unchanged, so the next occurrence of a repeat keeps its reminder time. */
export type Snooze = Pick<Reminder, 'taskId' | 'reminderAt' | 'fireAt'>;

type TaskWithReminder = Task & { reminderAt: WallClockString };

type ReminderInput = {
  openTasks: readonly Task[];
  snoozes: readonly Snooze[];
  now: Timestamp;
  formatBody: (task: Task, fireAt: Timestamp) => string;
};

/** Returns undefined once the task is no longer open or its reminder has changed. */
export function findRemindedTask(
  openTasks: readonly Task[],
  { taskId, reminderAt }: Pick<Reminder, 'taskId' | 'reminderAt'>,
): TaskWithReminder | undefined {
  return openTasks.find(
    (task): task is TaskWithReminder => task.id === taskId && task.reminderAt === reminderAt,
  );
}

/** Whether the time of `reminder` has come and its task is still open and not rescheduled. */
export function isReminderDue(
  reminder: Reminder,
  openTasks: readonly Task[],
  now: Timestamp,
): boolean {
  return (
    resolveWallClock(reminder.reminderAt) <= now &&
    findRemindedTask(openTasks, reminder) !== undefined
  );
}

/** Compares wall-clock strings, because resolving thousands of them to instants is slow. */
function listSoonestTasks(openTasks: readonly Task[], now: Timestamp): TaskWithReminder[] {
  const currentWallClock = toWallClock(now);
  return openTasks
    .filter((task): task is TaskWithReminder => (task.reminderAt ?? '') > currentWallClock)
    .sort(compareByReminderTime)
    .slice(0, MAX_REMINDER_COUNT);
}

function compareByReminderTime(first: TaskWithReminder, second: TaskWithReminder): number {
  if (first.reminderAt === second.reminderAt) return 0;
  return first.reminderAt < second.reminderAt ? -1 : 1;
}

/** The reminders that should be pending at `now`, soonest first. A task has at most one. */
export function planReminders({ openTasks, snoozes, now, formatBody }: ReminderInput): Reminder[] {
  function createReminder(task: TaskWithReminder, snooze?: Snooze): Reminder {
    const fireAt = snooze?.fireAt ?? resolveWallClock(task.reminderAt);
    return {
      kind: 'reminder',
      id: `reminder-${task.id}`,
      taskId: task.id,
      reminderAt: task.reminderAt,
      title: task.title,
      body: formatBody(task, fireAt),
      fireAt,
      keepsLocalTime: snooze === undefined,
    };
  }

  const remindersByTaskId = new Map(
    listSoonestTasks(openTasks, now).map((task) => [task.id, createReminder(task)]),
  );
  for (const snooze of snoozes) {
    const task = findRemindedTask(openTasks, snooze);
    if (task) remindersByTaskId.set(task.id, createReminder(task, snooze));
  }
  return [...remindersByTaskId.values()]
    .filter((reminder) => reminder.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
