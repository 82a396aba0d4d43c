import { DELETED_RETENTION_DAYS, EMPTY_TASK_CONTENT, type Task } from '../../domain/task';
import { DAY_MS, type Timestamp } from '../../domain/time';

/** Erases the content of `task`. The remaining record stops other devices from re-creating it. */
export function createTombstone(task: Task, now: Timestamp): Task {
  return {
    ...task,
    ...EMPTY_TASK_CONTENT,
    status: 'deleted',
    deletedAt: task.deletedAt ?? now,
    purged: true,
  };
}

/**
 * Tombstones for the tasks deleted more than DELETED_RETENTION_DAYS before `now`. A purge is not an
 * edit: it keeps the delete's stamp and drops the others, so a restore on another device wins.
 */
export function purgeExpiredTasks(tasks: Iterable<Task>, now: Timestamp): Task[] {
  const cutoff = now - DELETED_RETENTION_DAYS * DAY_MS;
  return [...tasks]
    .filter((task) => !task.purged && task.deletedAt !== null && task.deletedAt <= cutoff)
    .map((task): Task => ({
      ...createTombstone(task, now),
      stamps: task.stamps.deleted ? { deleted: task.stamps.deleted } : {},
      dirty: true,
    }));
}
