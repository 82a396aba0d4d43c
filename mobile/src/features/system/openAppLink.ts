import type { AppLink } from '@dayfern/core/logic/system/appLinks';
import type { Runtime } from '../../store/runtime';
import { redeemDoneToken } from '../../store/system/doneToken';
import { completeTask, findTask } from '../../store/tasks/taskActions';
import { systemStrings } from '../../strings/system';
import { showToast, showUndoToast } from '../../ui/toast/toastStore';
import { openCaptureSheet } from '../capture/openCaptureSheet';
import { openTab } from '../routes';
import { openTaskDetail } from '../taskDetail/openTaskDetail';

async function openTaskLink(
  runtime: Runtime,
  { taskId, doneToken }: Extract<AppLink, { kind: 'task' }>,
): Promise<void> {
  if (doneToken !== null && (await redeemDoneToken(runtime, doneToken))) {
    openTab('Today');
    showUndoToast(systemStrings.completedFromActivity, completeTask(runtime, taskId));
    return;
  }
  if (!findTask(runtime, taskId)) await runtime.records.loadHistory();
  await openTaskDetail(taskId);
}

/** Resolves once the sheet that `link` opened, if any, has closed. */
export async function openAppLink(runtime: Runtime, link: AppLink): Promise<void> {
  switch (link.kind) {
    case 'app':
      return;
    case 'tab':
      return openTab(link.tab);
    case 'share':
      // Today shows the capture jobs that are waiting.
      return openTab('Today');
    case 'task':
      return openTaskLink(runtime, link);
    case 'capture': {
      const { text, source } = link;
      const dueDate = source === 'widget' ? runtime.clock.state.getState().today : null;
      openTab(dueDate === null ? 'Inbox' : 'Today');
      return openCaptureSheet({ initialText: text, defaults: { source, dueDate } });
    }
    case 'malformed':
      return showToast(systemStrings.malformedLink);
  }
}
