import { memoizeAsync } from '@dayfern/core/logic/memoize';
import type {
  NotificationCenter,
  NotificationPermission,
  NotificationResponse,
  Reminder,
} from '@dayfern/core/ports/notificationServices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { reminderStrings } from '../../strings/notifications';
import { createNotificationRequest, readNotificationRequest } from './notificationRequests';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID: Reminder['kind'] = 'reminder';
const BUTTON_ACTIONS = ['done', 'snooze'] as const;

async function configureNotifications(): Promise<void> {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // A button that does not open the app reaches no listener while the app is not running.
  await Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    BUTTON_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: reminderStrings[action],
      options: { opensAppToForeground: true },
    })),
  );
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: reminderStrings.channelName,
      importance: Notifications.AndroidImportance.HIGH,
      showBadge: false,
    });
  }
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `canAskAgain` instead of `status`, which Android 13 reports as denied before any prompt. */
async function readPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'requestable' : 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

function readReminders(requests: Notifications.NotificationRequest[]): Reminder[] {
  return requests
    .map(readNotificationRequest)
    .filter((notification) => notification?.kind === 'reminder');
}

function readResponse(
  response: Notifications.NotificationResponse,
): NotificationResponse | undefined {
  const notification = readNotificationRequest(response.notification.request);
  const action = BUTTON_ACTIONS.find((name) => name === response.actionIdentifier) ?? 'open';
  return notification && { notification, action };
}

export function createNotificationCenter(): NotificationCenter {
  const ensureConfigured = memoizeAsync(configureNotifications);

  return {
    async getPermission() {
      await ensureConfigured();
      return readPermission();
    },
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await ensureConfigured();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async listPendingReminders() {
      return readReminders(await Notifications.getAllScheduledNotificationsAsync());
    },
    async scheduleReminder(reminder) {
      await ensureConfigured();
      await Notifications.scheduleNotificationAsync(
        createNotificationRequest(reminder, CHANNEL_ID),
      );
    },
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listDeliveredReminders() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return readReminders(notifications.map(({ request }) => request));
    },
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    subscribeToResponses(listener) {
      function reportResponse(nativeResponse: Notifications.NotificationResponse): void {
        const response = readResponse(nativeResponse);
        if (!response) return;
        listener(response);
        Notifications.clearLastNotificationResponse();
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
