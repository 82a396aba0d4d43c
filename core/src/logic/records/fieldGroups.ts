import type { CollectionName, RecordTypes } from '../../domain/collections';

/**
 * A field group is the unit of conflict: its fields are stamped and merged together. A field in no
 * group is either immutable or derived.
 */
const FIELD_GROUPS: {
  [Name in CollectionName]: Record<string, readonly (keyof RecordTypes[Name])[]>;
} = {
  tasks: {
    title: ['title'],
    notes: ['notes'],
    list: ['listId'],
    when: ['dueDate', 'dueTime', 'reminderAt', 'movedFrom', 'movedAt', 'moveCount'],
    movePrompt: ['movePromptAnswered'],
    priority: ['priority'],
    done: ['completedAt'],
    deleted: ['deletedAt', 'purged'],
    order: ['order'],
    repeat: ['repeat'],
  },
  lists: { name: ['name'], color: ['color'], order: ['order'], deleted: ['deleted'] },
  reviews: { note: ['noteText', 'generatedAt', 'edited'] },
  memory: { text: ['text', 'deleted'] },
  settings: {
    tone: ['tone'],
    memory: ['memoryOn'],
    proactive: ['proactiveOn'],
    quietTime: ['quietStart', 'quietEnd'],
    morningCard: ['morningCardDismissedOn'],
  },
};

/** Each step of a task is a group of its own, named by this prefix and the step id. */
export const STEP_GROUP_PREFIX = 'step_';

/** Group name to the group's fields. A removed step has no entry. */
export function splitIntoGroups<Name extends CollectionName>(
  name: Name,
  record: RecordTypes[Name],
): Map<string, object> {
  const groups = new Map<string, object>();
  for (const [groupName, fields] of Object.entries(FIELD_GROUPS[name])) {
    groups.set(groupName, Object.fromEntries(fields.map((field) => [field, record[field]])));
  }
  if ('steps' in record) {
    for (const step of record.steps) groups.set(STEP_GROUP_PREFIX + step.id, step);
  }
  return groups;
}
