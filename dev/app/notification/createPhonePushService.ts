import type { PushService } from '@dayfern/core/ports/notificationServices';
import {
  createNotificationRequest,
  readNotificationRequest,
} from '@dayfern/mobile/src/adapters/notification/notificationRequests';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'nudges';

/** Delivers nudges as on-device scheduled notifications. */
export function createPhonePushService(): PushService {
  return {
    async register() {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Lisa',
          importance: Notifications.AndroidImportance.DEFAULT,
          showBadge: false,
        });
      }
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .map(readNotificationRequest)
        .filter((notification) => notification?.kind === 'nudge');
    },
    async schedule(nudge) {
      await Notifications.scheduleNotificationAsync(createNotificationRequest(nudge, CHANNEL_ID));
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
