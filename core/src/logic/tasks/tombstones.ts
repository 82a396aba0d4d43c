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

export function isRetentionOver(deletedAt: Timestamp, now: Timestamp): boolean {
  return now - deletedAt >= DELETED_RETENTION_DAYS * DAY_MS;
}

/**
 * A purge is not an edit: it keeps the delete's stamp and drops the others, so a restore on another
 * device wins.
 */
export function purgeTask(task: Task, now: Timestamp): Task {
  return {
    ...createTombstone(task, now),
    stamps: task.stamps.deleted ? { deleted: task.stamps.deleted } : {},
    dirty: true,
  };
}
