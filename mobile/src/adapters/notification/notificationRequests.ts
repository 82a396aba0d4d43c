import type { PlannedNotification } from '@dayfern/core/ports/notificationServices';
import {
  SchedulableTriggerInputTypes,
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

/**
 * Only a calendar trigger without a zone keeps its local time while the app is closed, and only iOS
 * has one. Android keeps the instant until the app next opens and reschedules it.
 */
function createTrigger(
  { fireAt, keepsLocalTime }: PlannedNotification,
  channelId: string,
): NotificationTriggerInput {
  if (Platform.OS !== 'ios' || !keepsLocalTime)
    return { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId };

  const date = new Date(fireAt);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** The category, which selects the action buttons, is the notification's `kind`. */
export function createNotificationRequest(
  notification: PlannedNotification,
  channelId: string,
): NotificationRequestInput {
  const { id, kind, title, body } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      categoryIdentifier: kind,
      data: { plannedNotification: JSON.stringify(notification) },
    },
    trigger: createTrigger(notification, channelId),
  };
}

/** Returns undefined for a request that createNotificationRequest did not build. */
export function readNotificationRequest({
  content,
}: NotificationRequest): PlannedNotification | undefined {
  const json = content.data?.plannedNotification;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}
