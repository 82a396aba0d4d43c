import { selectTask } from '@dayfern/mobile/src/store/records/selectors';
import { expect } from 'vitest';

const GROUP_READERS = {
  title: (task) => task.title,
  notes: (task) => task.notes,
  when: (task) => task.dueDate,
  done: (task) => task.completedAt,
  deleted: (task) => task.deletedAt,
  step_first: (task) => task.steps.find((step) => step.id === 'first'),
  step_second: (task) => task.steps.find((step) => step.id === 'second'),
};

// No two edits of a simulation have the same time, so a stamp identifies the edit that made it.
function getEditKey(task, group) {
  return `${task.id} ${group} ${task.stamps[group]?.updatedAt ?? 'created'}`;
}

/**
 * The oracle, which knows nothing of the merge rule. A stored edit supersedes the edit whose value
 * it replaced, and all before that one. Each final value must come from an edit that is not
 * superseded: several qualify after a conflict, and otherwise only the last edit does.
 */
export function createEditLog() {
  const edits = new Map();
  const storedTaskIds = new Set();

  function markSuperseded(key) {
    for (let edit = edits.get(key); edit; edit = edits.get(edit.replacedKey)) {
      edit.isSuperseded = true;
    }
  }

  return {
    /** Runs `applyEdit` and logs what it changes in the task. */
    recordEdit({ records, database }, taskId, applyEdit) {
      const before = selectTask(records.state.getState(), taskId);
      applyEdit();
      const after = selectTask(records.state.getState(), taskId);
      // Several devices can create the same successor, so it has no single first value.
      if (after.seriesId !== null) return;

      const replacedKeys = [];
      for (const [group, readValue] of Object.entries(GROUP_READERS)) {
        const replacedKey = before && getEditKey(before, group);
        if (replacedKey === getEditKey(after, group)) continue;
        edits.set(getEditKey(after, group), {
          value: readValue(after),
          replacedKey,
          isSuperseded: false,
        });
        replacedKeys.push(replacedKey);
      }
      void database.flush().then(() => {
        storedTaskIds.add(taskId);
        replacedKeys.forEach(markSuperseded);
      });
    },
    /** A purge erases content, so only the `deleted` group of `purgedIds` is checked. */
    expectNoLostEdit(finalTasks, purgedIds) {
      expect(finalTasks.map((task) => task.id)).toEqual(expect.arrayContaining([...storedTaskIds]));
      for (const task of finalTasks.filter(({ seriesId }) => seriesId === null)) {
        for (const group of purgedIds.has(task.id) ? ['deleted'] : Object.keys(GROUP_READERS)) {
          const { value, isSuperseded } = edits.get(getEditKey(task, group));
          expect(
            { value: GROUP_READERS[group](task), isSuperseded },
            `Lost edit: ${task.id} ${group}`,
          ).toEqual({
            value,
            isSuperseded: false,
          });
        }
      }
    },
  };
}
