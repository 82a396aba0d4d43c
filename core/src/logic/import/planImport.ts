import { buildRecordBatch, type RecordBatch, type RecordMaps } from '../../domain/collections';
import type { TaskList } from '../../domain/taskList';
import type { DayString, Timestamp } from '../../domain/time';
import { planRestore } from '../backup/planRestore';
import { getNextOrder } from '../ordering';
import { stampRecord } from '../records/stampRecord';
import { listActiveLists } from '../tasks/views';
import type { ImportResult } from './importResult';
import { mapItems, type Job } from './job';
import { clearPastDate } from './pastDates';
import { hasUndoStamp } from './planUndo';

type PlanOptions = { now: Timestamp; today: DayString; keepsPastDates: boolean };

/** Maps the id of an imported list to the active list with the same id, or else the same name. */
function matchExistingLists(
  lists: readonly TaskList[],
  stored: RecordMaps,
): Map<string | null, string> {
  const activeLists = listActiveLists(stored.lists);
  const idsByName = new Map(activeLists.map(({ id, name }) => [name.toLowerCase(), id]));
  const matches = new Map<string | null, string>();
  for (const { id, name } of lists) {
    const existingId =
      stored.lists.get(id)?.deleted === false ? id : idsByName.get(name.toLowerCase());
    if (existingId !== undefined) matches.set(id, existingId);
  }
  return matches;
}

/**
 * The stamped records that importing `result` adds to or changes in `stored`. A task from another
 * app that is already stored stays as it is. A backup keeps its dates, whatever `keepsPastDates`.
 */
export function* planImport(
  result: ImportResult,
  stored: RecordMaps,
  { now, today, keepsPastDates }: PlanOptions,
): Job<Required<RecordBatch>> {
  if (result.backup) return yield* planRestore(result.backup, stored, now);

  const existingListIds = matchExistingLists(result.lists, stored);
  const taskOrderOffset = getNextOrder(stored.tasks.values());
  const tasks = yield* mapItems(result.tasks, (task) => {
    const storedTask = stored.tasks.get(task.id);
    if (storedTask && !storedTask.purged) return null;
    const added = {
      ...(keepsPastDates ? task : clearPastDate(task, today)),
      listId: existingListIds.get(task.listId) ?? task.listId,
      order: task.order + taskOrderOffset,
    };
    return stampRecord('tasks', storedTask, added, now);
  });

  const usedListIds = new Set(tasks.map((task) => task.listId));
  const listOrderOffset = getNextOrder(stored.lists.values());
  const lists = result.lists.flatMap((list) => {
    const storedList = stored.lists.get(list.id);
    const staysDeleted = storedList && !hasUndoStamp(storedList) && !usedListIds.has(list.id);
    if (existingListIds.has(list.id) || staysDeleted) return [];
    return (
      stampRecord('lists', storedList, { ...list, order: list.order + listOrderOffset }, now) ?? []
    );
  });
  return { ...buildRecordBatch(() => []), lists, tasks };
}
