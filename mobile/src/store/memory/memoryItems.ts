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

/** Erases the text at once. The empty record remains so that the deletion syncs. */
function toDeletedItem(item: MemoryItem): MemoryItem {
  return { ...item, text: '', deleted: true };
}

/** Replaces any item with the same `text`. Saves nothing while memory is off, or if `id` exists. */
export function addMemoryItem(
  { records, services: { device } }: Runtime,
  { id, text, source }: Pick<MemoryItem, 'id' | 'text' | 'source'>,
): void {
  const state = records.state.getState();
  if (!selectSettings(state).memoryOn || state.memory.has(id)) return;
  const newItem = { ...createUnsavedRecord(id, device.getNow()), text, source, deleted: false };
  const duplicates = selectMemoryItems(state).filter((item) => item.text === text);
  records.save({ memory: [newItem, ...duplicates.map(toDeletedItem)] });
}

export function deleteMemoryItem({ records }: Runtime, id: string): Undo {
  const item = records.state.getState().memory.get(id);
  return records.save({ memory: item ? [toDeletedItem(item)] : [] });
}
