import type { NotificationServices } from '@dayfern/core/ports/notificationServices';
import { createNotificationCenter } from './notificationCenter';

export function createNotificationServices(): NotificationServices {
  return { notificationCenter: createNotificationCenter(), pushService: null };
}
