import { createUnsavedRecord } from '@dayfern/core/domain/syncedRecord';
import type { TaskList } from '@dayfern/core/domain/taskList';
import { getNextOrder } from '@dayfern/core/logic/ordering';
import type { Undo } from '../records/recordStore';
import type { Runtime } from '../runtime';

export function addList(
  { records, services: { device } }: Runtime,
  fields: Pick<TaskList, 'name' | 'color'>,
): TaskList {
  const list = {
    ...createUnsavedRecord(device.createUuid(), device.getNow()),
    ...fields,
    order: getNextOrder(records.state.getState().lists.values()),
    deleted: false,
  };
  records.save({ lists: [list] });
  return list;
}

export function updateList({ records }: Runtime, id: string, changes: Partial<TaskList>): Undo {
  const list = records.state.getState().lists.get(id);
  return records.save({ lists: list ? [{ ...list, ...changes }] : [] });
}

/** Writes only the list. Views place the tasks of a deleted list in the Inbox. */
export function deleteList(runtime: Runtime, id: string): Undo {
  return updateList(runtime, id, { deleted: true });
}
