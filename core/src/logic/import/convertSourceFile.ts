import { v5 as createNameBasedUuid } from 'uuid';
import { createUnsavedRecord } from '../../domain/syncedRecord';
import { createTask, deriveTaskStatus } from '../../domain/task';
import { LIST_COLORS, MAX_LIST_NAME_LENGTH, type TaskList } from '../../domain/taskList';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import { ORDER_GAP } from '../ordering';
import { truncateText } from '../textLength';
import { fitTaskText } from './fitTaskText';
import type { ImportResult, SkippedItem } from './importResult';
import { mapItems, type Job } from './job';
import type { SourceFile, SourceTask } from './sourceTask';

// Ids derive from content, so that importing a file again adds nothing. Changing this namespace or
// a key would duplicate every task that was imported before the change.
const ID_NAMESPACE = '6f1d0c0e-52b7-4c59-9d43-8a1f3e7b2c64';

/** A spreadsheet drops seconds, so the creation time counts only to the minute. */
function getTaskKey({ listName, title, fields }: SourceTask): string {
  return JSON.stringify([listName, title, Math.floor((fields.createdAt ?? 0) / MINUTE_MS)]);
}

function createList(name: string, index: number, now: Timestamp): TaskList {
  return {
    ...createUnsavedRecord(createNameBasedUuid(JSON.stringify(name), ID_NAMESPACE), now),
    name: truncateText(name, MAX_LIST_NAME_LENGTH).trimEnd(),
    color: LIST_COLORS[index % LIST_COLORS.length] ?? 'green',
    order: (index + 1) * ORDER_GAP,
    deleted: false,
  };
}

/** Converts what was read from another app's file into unsaved records. */
export function* convertSourceFile(file: SourceFile, now: Timestamp): Job<ImportResult> {
  const listNames = [...new Set(file.listNames)].filter((name) => !/^(?:inbox)?$/i.test(name));
  const listsByName = new Map(listNames.map((name, index) => [name, createList(name, index, now)]));
  const skipped: SkippedItem[] = [...file.skipped];
  for (const [name, list] of listsByName) {
    if (list.name !== name) skipped.push({ reason: 'longListName', name });
  }

  const emptyTask = createTask({ id: '', title: '', source: 'typed' }, now);
  const keyCounts = new Map<string, number>();
  const tasks = yield* mapItems(file.tasks, (source, index) => {
    const key = getTaskKey(source);
    const duplicateIndex = keyCounts.get(key) ?? 0;
    keyCounts.set(key, duplicateIndex + 1);

    const { isTruncated, ...text } = fitTaskText(source);
    if (isTruncated) skipped.push({ reason: 'longNotes', name: text.title });
    const task = {
      ...emptyTask,
      ...text,
      ...source.fields,
      id: createNameBasedUuid(`${key}${duplicateIndex}`, ID_NAMESPACE),
      listId: listsByName.get(source.listName)?.id ?? null,
      order: (index + 1) * ORDER_GAP,
    };
    task.status = deriveTaskStatus(task);
    return task;
  });
  return { tasks, lists: [...listsByName.values()], skipped };
}
