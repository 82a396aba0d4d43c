import type { MemoryItem } from './memoryItem';
import type { Review } from './review';
import type { CompanionSettings } from './settings';
import type { Task } from './task';
import type { TaskList } from './taskList';

export type RecordTypes = {
  tasks: Task;
  lists: TaskList;
  reviews: Review;
  memory: MemoryItem;
  settings: CompanionSettings;
};

export const COLLECTION_NAMES = ['settings', 'lists', 'tasks', 'memory', 'reviews'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** Whole records, grouped by collection. */
export type RecordBatch = { [Name in CollectionName]?: readonly RecordTypes[Name][] };

/** Records by id, grouped by collection. */
export type RecordMaps = { [Name in CollectionName]: ReadonlyMap<string, RecordTypes[Name]> };

/** Builds a batch by calling `getRecords` once for each collection. */
export function buildRecordBatch(
  getRecords: <Name extends CollectionName>(name: Name) => readonly RecordTypes[Name][],
): Required<RecordBatch> {
  return {
    settings: getRecords('settings'),
    lists: getRecords('lists'),
    tasks: getRecords('tasks'),
    memory: getRecords('memory'),
    reviews: getRecords('reviews'),
  };
}

export function getBatchRecords<Name extends CollectionName>(
  batch: RecordBatch,
  name: Name,
): readonly RecordTypes[Name][] {
  return batch[name] ?? [];
}
