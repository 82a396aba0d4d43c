import type { Unsubscribe } from '@dayfern/core/ports/device';
import { deduplicateResponses } from '../../store/notifications/reminderResponses';
import { startReconciler } from '../../store/notifications/startReconciler';
import type { Runtime } from '../../store/runtime';
import { handleNotificationResponse } from './handleNotificationResponse';

export function startNotifications(runtime: Runtime): Unsubscribe {
  const unsubscribeFromResponses = runtime.services.notificationCenter.subscribeToResponses(
    deduplicateResponses(runtime, (response) => handleNotificationResponse(runtime, response)),
  );
  const stopReconciler = startReconciler(runtime);
  return () => {
    unsubscribeFromResponses();
    stopReconciler();
  };
}
