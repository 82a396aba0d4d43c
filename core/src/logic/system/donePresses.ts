import * as v from 'valibot';
import type { Task } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import type { DonePress } from '../../ports/systemServices';

const donePressSchema = v.object({
  taskId: v.string(),
  pressedAt: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});

/** The valid presses among `values`, earliest first. */
export function parseDonePresses(values: readonly unknown[]): DonePress[] {
  return values
    .filter((value) => v.is(donePressSchema, value))
    .sort((first, second) => first.pressedAt - second.pressedAt);
}

/**
 * True if the task was ticked or reopened after the press. A press that is read a second time
 * therefore never completes a task that the user has reopened. A stamp later than `now` comes from
 * a device with a wrong clock and is ignored.
 */
export function isPressSuperseded({ pressedAt }: DonePress, task: Task, now: Timestamp): boolean {
  const changedAt = task.stamps.done?.updatedAt;
  return changedAt !== undefined && changedAt >= pressedAt && changedAt <= now;
}
