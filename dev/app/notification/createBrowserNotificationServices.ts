// TODO: scaffold, replaced by the feature's implementation.
import type { NotificationServices } from '@dayfern/core/ports/notificationServices';

export function createBrowserNotificationServices(): NotificationServices {
  return {};
}
