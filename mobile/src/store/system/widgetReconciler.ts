import { isPressSuperseded } from '@dayfern/core/logic/system/donePresses';
import { planWidgetTimeline } from '@dayfern/core/logic/system/widgetTimeline';
import type { DonePress, Widget, WidgetEntry } from '@dayfern/core/ports/systemServices';
import isEqual from 'fast-deep-equal';
import { selectOpenTasks } from '../records/selectors';
import type { Runtime } from '../runtime';
import { completeTask, findTask } from '../tasks/taskActions';
import { summarizeTask } from './summarizeTask';

function applyDonePress(runtime: Runtime, press: DonePress): void {
  const task = findTask(runtime, press.taskId);
  if (task && !isPressSuperseded(press, task, runtime.services.device.getNow()))
    completeTask(runtime, task.id, press.pressedAt);
}

/** Reads again after each flush, because Done can be pressed while the write is under way. */
async function storeDonePresses(runtime: Runtime, widget: Widget): Promise<number> {
  let storedCount = 0;
  let presses = await widget.readDonePresses();
  while (presses.length > storedCount) {
    for (const press of presses) applyDonePress(runtime, press);
    await runtime.database.flush();
    storedCount = presses.length;
    presses = await widget.readDonePresses();
  }
  return storedCount;
}

/** The reconciler stores the presses of Done, and only then replaces the timeline that has them. */
export function createWidgetReconciler(runtime: Runtime): () => Promise<void> {
  const { widget } = runtime.services;
  let publishedTimeline: WidgetEntry[] | undefined;

  return async () => {
    if (!widget) return;

    const pressCount = await storeDonePresses(runtime, widget);
    const timeline = planWidgetTimeline(
      selectOpenTasks(runtime.records.state.getState()),
      runtime.clock.state.getState().today,
      (task, day) => summarizeTask(runtime, task, day),
    );
    if (pressCount === 0 && isEqual(timeline, publishedTimeline)) return;

    widget.replaceTimeline(timeline);
    publishedTimeline = timeline;
  };
}
