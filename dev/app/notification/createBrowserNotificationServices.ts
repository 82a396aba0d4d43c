import type { NotificationServices } from '@dayfern/core/ports/notificationServices';
import { createNotificationSimulator } from './notificationSimulator';

const STORAGE_KEY = 'dayfern-dev/notifications';
const POLL_INTERVAL_MS = 1000;

export const browserNotifications = createNotificationSimulator(
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
);

/** The simulator's state outlives a reload, as a phone's notification center outlives the app. */
export function createBrowserNotificationServices(): NotificationServices {
  browserNotifications.state.subscribe((state) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  );
  setInterval(() => browserNotifications.fireDueNotifications(Date.now()), POLL_INTERVAL_MS);
  return browserNotifications.services;
}
