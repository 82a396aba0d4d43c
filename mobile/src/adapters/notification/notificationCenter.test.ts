import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { createNotificationCenter } from './notificationCenter';
import { createNotificationRequest } from './notificationRequests';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: vi.fn(),
  setNotificationCategoryAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  getNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  getAllScheduledNotificationsAsync: vi.fn(),
  getPresentedNotificationsAsync: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
}));

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const REMINDER = {
  kind: 'reminder',
  id: 'reminder-task',
  taskId: 'task',
  reminderAt: '2027-01-07T12:30',
  title: 'Call',
  body: 'Today',
  fireAt: new Date(2027, 0, 7, 12, 30).getTime(),
  keepsLocalTime: true,
};
const REMINDER_REQUEST = createNotificationRequest(REMINDER, 'reminders');

let center;

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = 'ios';
  center = createNotificationCenter();
});

async function scheduleAndGetRequest(reminder = REMINDER) {
  await center.scheduleReminder(reminder);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('iOS gets a calendar trigger with a 1-based month and no time zone', async () => {
  const { trigger } = await scheduleAndGetRequest();
  expect(trigger).toEqual({ type: 'calendar', year: 2027, month: 1, day: 7, hour: 12, minute: 30 });
});

test('iOS gets a date trigger for a fixed instant', async () => {
  const { trigger } = await scheduleAndGetRequest({ ...REMINDER, keepsLocalTime: false });
  expect(trigger).toMatchObject({ type: 'date', date: REMINDER.fireAt });
});

test('Android gets a date trigger on the channel that the adapter created', async () => {
  Platform.OS = 'android';
  const { trigger } = await scheduleAndGetRequest();
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', date: REMINDER.fireAt, channelId });
});

test('a reminder has Done and Snooze buttons that open the app', async () => {
  const { content } = await scheduleAndGetRequest();
  const options = { opensAppToForeground: true };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'snooze', buttonTitle: 'Snooze', options },
    ],
  );
});

test('a reminder is shown while the app is in the foreground', async () => {
  await center.scheduleReminder(REMINDER);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('Android has a channel before the permission prompt', async () => {
  Platform.OS = 'android';
  await center.requestPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    Notifications.requestPermissionsAsync,
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j means %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await center.getPermission()).toBe(expectedPermission);
});

test('a blocked Android channel means denied', async () => {
  Platform.OS = 'android';
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await center.getPermission()).toBe('denied');
});

test('the pending reminders exclude nudges and unknown notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'unknown', content: {} },
    createNotificationRequest({ ...REMINDER, kind: 'nudge' }, 'nudges'),
    REMINDER_REQUEST,
  ]);
  expect(await center.listPendingReminders()).toEqual([REMINDER]);
});

test('the delivered reminders are read from the presented notifications', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request: REMINDER_REQUEST }]);
  expect(await center.listDeliveredReminders()).toEqual([REMINDER]);
});

test.each([
  [DEFAULT_ACTION_IDENTIFIER, 'open'],
  ['done', 'done'],
  ['snooze', 'snooze'],
])('the action identifier %s is reported as %s', (actionIdentifier, action) => {
  const listener = vi.fn();
  center.subscribeToResponses(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ actionIdentifier, notification: { request: REMINDER_REQUEST } });
  expect(listener.mock.calls).toEqual([[{ notification: REMINDER, action }]]);
});

test('the response that launched the app is reported, then cleared', () => {
  const listener = vi.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'done',
    notification: { request: REMINDER_REQUEST },
  });
  center.subscribeToResponses(listener);
  expect(listener.mock.calls).toEqual([[{ notification: REMINDER, action: 'done' }]]);
  expect(listener).toHaveBeenCalledBefore(Notifications.clearLastNotificationResponse);
});
