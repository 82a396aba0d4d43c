import type { CollectionName, RecordTypes } from '../../domain/collections';
import type { Step } from '../../domain/task';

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
    when: [
      'dueDate',
      'dueTime',
      'reminderAt',
      'movedFrom',
      'movedAt',
      'moveCount',
      'originalDueDate',
    ],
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

export function listFieldGroups<Name extends CollectionName>(
  name: Name,
): [groupName: string, fields: readonly (keyof RecordTypes[Name])[]][] {
  return Object.entries(FIELD_GROUPS[name]);
}

/** Group name to step. A removed step has no entry. */
export function getStepGroups(steps: readonly Step[]): Map<string, Step> {
  return new Map(steps.map((step) => [STEP_GROUP_PREFIX + step.id, step]));
}
