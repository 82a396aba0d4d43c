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

type ShareTrigger = 'link' | 'foreground';

/**
 * Every share opens a link, but its items may be taken earlier, on entering the foreground. For a
 * text file on Android, expo-sharing opens the link and reports no item.
 */
function createShareHandler(runtime: Runtime): (trigger: ShareTrigger) => Promise<void> {
  let hasItemsSinceLastLink = false;
  return async (trigger) => {
    hasItemsSinceLastLink ||= runtime.services.shareInbox.readItems().length > 0;
    const isEmptyShare = trigger === 'link' && !hasItemsSinceLastLink;
    if (trigger === 'link') hasItemsSinceLastLink = false;

    const unsupportedCount = await takeSharedItems(runtime);
    if (isEmptyShare || unsupportedCount > 0) showToast(systemStrings.unreadableShare);
  };
}

/** Takes what the system left for the app, and keeps the widget and the live activity current. */
export function startSystemSurfaces(runtime: Runtime): Unsubscribe {
  const { services, records, clock } = runtime;
  const openUrls = new Set<string>();

  const updateWidget = createSerialJob('widget', createWidgetReconciler(runtime));
  const updateLiveActivity = createSerialJob('liveActivity', createLiveActivityReconciler(runtime));
  const takeShare = createSerialJob('share', createShareHandler(runtime));
  const takeCommands = createSerialJob('shortcuts', async () => {
    const { addedCount, malformedCount } = await takeShortcutCommands(runtime);
    if (malformedCount > 0) showToast(systemStrings.malformedCommand);
    else if (addedCount > 0) showToast(systemStrings.formatAddedFromShortcuts(addedCount));
  });

  function runAllJobs(): void {
    takeShare('foreground');
    for (const runJob of [takeCommands, updateWidget, updateLiveActivity]) runJob();
  }

  const delayedReconcile = createDelayedCall(() => {
    updateWidget();
    updateLiveActivity();
  }, RECONCILE_DELAY_MS);

  function handleUrl(url: string): void {
    const link = parseAppLink(url);
    if (link.kind === 'share') takeShare('link');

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
