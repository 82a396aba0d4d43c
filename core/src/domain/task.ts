import type { Repeat } from './repeat';
import { createUnsavedRecord, type SyncedRecord } from './syncedRecord';
import type { DayString, Timestamp, TimeString, WallClockString } from './time';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_STEP_COUNT = 100;
export const DELETED_RETENTION_DAYS = 30;

export const PRIORITIES = ['none', 'low', 'high'] as const;
export const TASK_STATUSES = ['open', 'done', 'deleted'] as const;
export const TASK_SOURCES = ['typed', 'voice', 'image', 'chat', 'shortcut', 'widget'] as const;

export type Priority = (typeof PRIORITIES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type TaskSource = (typeof TASK_SOURCES)[number];

export type Step = { id: string; title: string; done: boolean; order: number };

export type Task = SyncedRecord & {
  title: string;
  notes: string;
  listId: string | null;
  dueDate: DayString | null;
  dueTime: TimeString | null;
  reminderAt: WallClockString | null;
  /** The due date that the task last left, and when. Reviews derive "moved" from these. */
  movedFrom: DayString | null;
  movedAt: Timestamp | null;
  moveCount: number;
  /** The due date before the first move. A repeat counts from it. */
  originalDueDate: DayString | null;
  /** True once the evening review has asked about this frequently moved task. */
  movePromptAnswered: boolean;
  priority: Priority;
  /** Derived from `deletedAt` and `completedAt` on every save and merge. */
  status: TaskStatus;
  order: number;
  source: TaskSource;
  completedAt: Timestamp | null;
  deletedAt: Timestamp | null;
  /** A purged task is a tombstone: its content is erased and no screen shows it. */
  purged: boolean;
  repeat: Repeat | null;
  /** The id of the first occurrence of a repeating task; null on the first occurrence itself. */
  seriesId: string | null;
  seriesIndex: number;
  /** Sorted by `order`, then `id`. */
  steps: Step[];
};

/** What a caller supplies to create a task. */
export type TaskInput = Pick<Task, 'title' | 'source'> &
  Partial<
    Pick<
      Task,
      | 'id'
      | 'notes'
      | 'listId'
      | 'dueDate'
      | 'dueTime'
      | 'reminderAt'
      | 'priority'
      | 'repeat'
      | 'steps'
    >
  >;

export const EMPTY_TASK_CONTENT = {
  title: '',
  notes: '',
  listId: null,
  dueDate: null,
  dueTime: null,
  reminderAt: null,
  movedFrom: null,
  movedAt: null,
  moveCount: 0,
  originalDueDate: null,
  movePromptAnswered: false,
  priority: 'none',
  order: 0,
  completedAt: null,
  repeat: null,
  steps: [],
} satisfies Partial<Task>;

export function createTask(
  fields: Pick<Task, 'id' | 'title' | 'source'> & Partial<Task>,
  now: Timestamp,
): Task {
  return {
    ...createUnsavedRecord(fields.id, now),
    ...EMPTY_TASK_CONTENT,
    status: 'open',
    deletedAt: null,
    purged: false,
    seriesId: null,
    seriesIndex: 0,
    ...fields,
  };
}

export function deriveTaskStatus(task: Pick<Task, 'completedAt' | 'deletedAt'>): TaskStatus {
  if (task.deletedAt !== null) return 'deleted';
  return task.completedAt === null ? 'open' : 'done';
}
