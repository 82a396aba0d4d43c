import { permuteOrderValues } from '@dayfern/core/logic/order/suggestedOrder';
import { resolveSharedIds, toSharedTasks } from '@dayfern/core/logic/sharedTasks';
import { suggestOrderCallable } from '@dayfern/core/ports/companion';
import { askCompanion } from '../companion/askCompanion';
import type { Undo } from '../records/recordStore';
import type { Runtime } from '../runtime';
import { listTodayTasks } from '../tasks/taskActions';

type OrderSuggestion = { taskIds: string[]; reason: string };

export async function fetchOrderSuggestion(
  runtime: Runtime,
  signal: AbortSignal,
): Promise<OrderSuggestion> {
  const tasks = listTodayTasks(runtime);
  const reply = await askCompanion(
    runtime,
    suggestOrderCallable,
    { tasks: toSharedTasks(tasks) },
    signal,
  );
  return { taskIds: resolveSharedIds(tasks, reply.taskIds), reason: reply.reason };
}

/** Reorders the tasks that are on Today now, which may differ from those that Lisa saw. */
export function applySuggestedOrder(runtime: Runtime, taskIds: readonly string[]): Undo {
  return runtime.records.save({ tasks: permuteOrderValues(listTodayTasks(runtime), taskIds) });
}
