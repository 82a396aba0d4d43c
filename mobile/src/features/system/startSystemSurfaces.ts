import { parseAppLink } from '@dayfern/core/logic/system/appLinks';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { Runtime } from '../../store/runtime';
import { createDelayedCall, createSerialJob } from '../../store/scheduling';
import { createLiveActivityReconciler } from '../../store/system/liveActivityReconciler';
import { takeSharedItems } from '../../store/system/takeSharedItems';
import { takeShortcutCommands } from '../../store/system/takeShortcutCommands';
import { createWidgetReconciler } from '../../store/system/widgetReconciler';
import { systemStrings } from '../../strings/system';
import { showToast } from '../../ui/toast/toastStore';
import { openAppLink } from './openAppLink';

// Lets an edit paint first, and batches a run of edits into one update.
const RECONCILE_DELAY_MS = 300;

/** Takes what the system left for the app, and keeps the widget and the live activity current. */
export function startSystemSurfaces(runtime: Runtime): Unsubscribe {
  const { services, records, clock } = runtime;
  const openUrls = new Set<string>();

  const updateWidget = createSerialJob('widget', createWidgetReconciler(runtime));
  const updateLiveActivity = createSerialJob('liveActivity', createLiveActivityReconciler(runtime));
  const takeShare = createSerialJob('share', async () => {
    if ((await takeSharedItems(runtime)) > 0) showToast(systemStrings.unreadableShare);
  });
  const takeCommands = createSerialJob('shortcuts', async () => {
    const { addedCount, malformedCount } = await takeShortcutCommands(runtime);
    if (malformedCount > 0) showToast(systemStrings.malformedCommand);
    else if (addedCount > 0) showToast(systemStrings.formatAddedFromShortcuts(addedCount));
  });

  function runAllJobs(): void {
    for (const runJob of [takeShare, takeCommands, updateWidget, updateLiveActivity]) runJob();
  }

  const delayedReconcile = createDelayedCall(() => {
    updateWidget();
    updateLiveActivity();
  }, RECONCILE_DELAY_MS);

  function handleUrl(url: string): void {
    const link = parseAppLink(url);
    if (link.kind === 'share') takeShare();

    // A second tap on a widget must not stack a second copy of the same sheet.
    if (openUrls.has(url)) return;
    openUrls.add(url);
    openAppLink(runtime, link)
      .catch((error: unknown) =>
        console.warn(`Failed to open a link of kind "${link.kind}"`, error),
      )
      .finally(() => openUrls.delete(url));
  }

  const unsubscribeCallbacks = [
    services.links.subscribe(handleUrl),
    services.device.subscribeToResume(runAllJobs),
    records.state.subscribe(delayedReconcile.schedule),
    clock.state.subscribe(delayedReconcile.schedule),
  ];
  runAllJobs();

  return () => {
    delayedReconcile.cancel();
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
