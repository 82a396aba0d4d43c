import type { RecordBatch, RecordMaps } from '../../domain/collections';
import type { DayString } from '../../domain/time';
import { isOverdue } from '../tasks/views';
import type { ImportResult } from './importResult';

export const CHANGE_KINDS = [
  'openTasks',
  'doneTasks',
  'deletedTasks',
  'updatedTasks',
  'steps',
  'lists',
  'reviews',
  'memoryItems',
  'settings',
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export type ImportSummary = {
  changeCounts: Record<ChangeKind, number>;
  /** Added and updated tasks together. */
  taskCount: number;
  unchangedTaskCount: number;
  /** The tasks that the choice about past dates applies to. */
  overdueTaskCount: number;
};

/** `plan` is the result of `planImport` with past dates kept. */
export function summarizeImport(
  result: ImportResult,
  plan: Required<RecordBatch>,
  stored: RecordMaps,
  today: DayString,
): ImportSummary {
  const addedTasks = plan.tasks.filter((task) => stored.tasks.get(task.id)?.purged ?? true);
  return {
    changeCounts: {
      openTasks: addedTasks.filter((task) => task.status === 'open').length,
      doneTasks: addedTasks.filter((task) => task.status === 'done').length,
      deletedTasks: addedTasks.filter((task) => task.status === 'deleted').length,
      updatedTasks: plan.tasks.length - addedTasks.length,
      steps: addedTasks.reduce((count, task) => count + task.steps.length, 0),
      lists: plan.lists.filter((list) => !list.deleted || stored.lists.has(list.id)).length,
      reviews: plan.reviews.length,
      memoryItems: plan.memory.filter((item) => !item.deleted || stored.memory.has(item.id)).length,
      settings: plan.settings.length,
    },
    taskCount: plan.tasks.length,
    unchangedTaskCount: result.tasks.length - plan.tasks.length,
    overdueTaskCount: result.backup
      ? 0
      : addedTasks.filter((task) => isOverdue(task, today)).length,
  };
}
