import type { MemoryItem } from '@dayfern/core/domain/memoryItem';
import { createUnsavedRecord } from '@dayfern/core/domain/syncedRecord';
import { memoizeLatest } from '@dayfern/core/logic/memoize';
import type { RecordState } from '../records/recordState';
import type { Undo } from '../records/recordStore';
import { selectSettings } from '../records/selectors';
import type { Runtime } from '../runtime';

const getActiveItems = memoizeLatest((items: RecordState['memory']) =>
  [...items.values()]
    .filter((item) => !item.deleted)
    .sort((first, second) => second.createdAt - first.createdAt),
);

/** Newest first, without deleted items. */
export function selectMemoryItems(state: RecordState): readonly MemoryItem[] {
  return getActiveItems(state.memory);
}

/** Saves nothing while memory is off, or if `id` or `text` already exists. */
export function addMemoryItem(
  { records, services: { device } }: Runtime,
  { id, text, source }: Pick<MemoryItem, 'id' | 'text' | 'source'>,
): void {
  const state = records.state.getState();
  const isDuplicate =
    state.memory.has(id) || selectMemoryItems(state).some((item) => item.text === text);
  if (!selectSettings(state).memoryOn || isDuplicate) return;
  records.save({
    memory: [{ ...createUnsavedRecord(id, device.getNow()), text, source, deleted: false }],
  });
}

/** Erases the text at once. The empty record remains so that the deletion syncs. */
export function deleteMemoryItem({ records }: Runtime, id: string): Undo {
  const item = records.state.getState().memory.get(id);
  return records.save({ memory: item ? [{ ...item, text: '', deleted: true }] : [] });
}
