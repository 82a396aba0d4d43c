import type { DayString } from '@dayfern/core/domain/time';
import {
  applyFreshStartMove,
  type FreshStartMove,
} from '@dayfern/core/logic/freshStart/freshStart';
import type { Undo } from '../records/recordStore';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';
import { editTasks } from '../tasks/taskActions';

/** The day on which the user last dismissed the offer on this device. */
export const getFreshStartDismissalDay = definePerRuntime(({ database }) =>
  createPersistedValue<DayString | null>(database, 'freshStartDismissedOn', null),
);

export function applyFreshStart(runtime: Runtime, moves: readonly FreshStartMove[]): Undo {
  const { today } = runtime.clock.state.getState();
  const dueDatesById = new Map(moves.map(({ task, dueDate }) => [task.id, dueDate]));
  return editTasks(runtime, [...dueDatesById.keys()], (task, now) =>
    applyFreshStartMove(task, dueDatesById.get(task.id) ?? null, today, now),
  );
}
