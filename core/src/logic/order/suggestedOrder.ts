import type { Task } from '../../domain/task';

export type OrderPreviewRow = {
  task: Task;
  /** The suggested index minus the current index: negative when the task would move up. */
  indexChange: number;
};

/**
 * Arranges `sortedTasks` as `suggestedIds` lists them. An id that matches no task is ignored, and
 * tasks that are not listed keep their relative order at the end.
 */
export function previewSuggestedOrder(
  sortedTasks: readonly Task[],
  suggestedIds: readonly string[],
): OrderPreviewRow[] {
  const ranks = new Map(suggestedIds.map((id, rank) => [id, rank]));
  return sortedTasks
    .map((task, currentIndex) => ({
      task,
      currentIndex,
      rank: ranks.get(task.id) ?? suggestedIds.length,
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ task, currentIndex }, index) => ({ task, indexChange: index - currentIndex }));
}

/**
 * Permutes the `order` values that `sortedTasks` hold, and returns the tasks whose value changes.
 * Equal values are raised until they differ, because a tie would be sorted by id instead.
 */
export function permuteOrderValues(
  sortedTasks: readonly Task[],
  suggestedIds: readonly string[],
): Task[] {
  let order = -Infinity;
  return previewSuggestedOrder(sortedTasks, suggestedIds).flatMap(({ task }, index) => {
    order = Math.max(order + 1, (sortedTasks[index] ?? task).order);
    return order === task.order ? [] : [{ ...task, order }];
  });
}
