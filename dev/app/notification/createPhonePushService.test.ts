import * as Notifications from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import { createPhonePushService } from './createPhonePushService';

const pendingRequests = vi.hoisted(() => new Map());

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: vi.fn(),
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
  scheduleNotificationAsync: async (request) => pendingRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => pendingRequests.delete(identifier),
}));

const NUDGE = { kind: 'nudge', id: 'nudge', title: 'Lisa', body: 'Hello', fireAt: 1, review: null };
const pushService = createPhonePushService();

beforeEach(async () => {
  pendingRequests.clear();
  await pushService.register();
  await pushService.schedule(NUDGE);
});

test('a scheduled nudge is pending at the next registration', async () => {
  expect(await pushService.register()).toEqual([NUDGE]);
});

test('a cancelled nudge is no longer pending', async () => {
  await pushService.cancel(NUDGE.id);
  expect(await pushService.register()).toEqual([]);
});

test('a nudge uses the Android channel that registration created', () => {
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(pendingRequests.get(NUDGE.id).trigger.channelId).toBe(channelId);
});
