import { buildDoneLink } from '@dayfern/core/logic/system/appLinks';
import { findTaskInProgress } from '@dayfern/core/logic/system/taskInProgress';
import type { LiveActivityContent } from '@dayfern/core/ports/systemServices';
import isEqual from 'fast-deep-equal';
import { selectOpenTasks } from '../records/selectors';
import type { Runtime } from '../runtime';
import { issueDoneToken } from './doneToken';
import { summarizeTask } from './summarizeTask';

async function buildContent(runtime: Runtime): Promise<LiveActivityContent | null> {
  const openTasks = selectOpenTasks(runtime.records.state.getState());
  const inProgress = findTaskInProgress(openTasks, runtime.services.device.getNow());
  if (!inProgress) return null;

  const { task, day, endsAt } = inProgress;
  const doneLink = buildDoneLink(task.id, await issueDoneToken(runtime));
  return { task: summarizeTask(runtime, task, day), doneLink, endsAt };
}

/** Unchanged content is not shown again, so an activity that the user dismissed stays dismissed. */
export function createLiveActivityReconciler(runtime: Runtime): () => Promise<void> {
  const { liveActivity } = runtime.services;
  let publishedContent: LiveActivityContent | null | undefined;

  return async () => {
    if (!liveActivity) return;

    const content = await buildContent(runtime);
    if (isEqual(content, publishedContent)) return;

    await (content ? liveActivity.show(content) : liveActivity.end());
    publishedContent = content;
  };
}
