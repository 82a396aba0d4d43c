import type { Task } from '../../domain/task';
import { HOUR_MS, type DayString, type Timestamp } from '../../domain/time';
import { toDayString, toLocalDate } from '../days';

const MAX_DURATION_MS = HOUR_MS;

type TaskInProgress = { task: Task; day: DayString; endsAt: Timestamp };

/** A timed task is in progress for an hour from its time. Of several, the latest to start wins. */
export function findTaskInProgress(
  openTasks: readonly Task[],
  now: Timestamp,
): TaskInProgress | null {
  const possibleDays = [toDayString(now - MAX_DURATION_MS), toDayString(now)];
  let latest: TaskInProgress | null = null;

  for (const task of openTasks) {
    const { dueDate, dueTime } = task;
    if (dueDate === null || dueTime === null || !possibleDays.includes(dueDate)) continue;

    const startsAt = toLocalDate(dueDate, dueTime).getTime();
    const endsAt = startsAt + MAX_DURATION_MS;
    if (startsAt <= now && endsAt > (latest?.endsAt ?? now))
      latest = { task, day: dueDate, endsAt };
  }
  return latest;
}
