import type { ReviewKind } from '../domain/review';
import type { DayString, Timestamp, WallClockString } from '../domain/time';
import type { Unsubscribe } from './device';

/** `requestable` means not granted, while the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

type NotificationFields = {
  id: string;
  title: string;
  body: string;
  fireAt: Timestamp;
  /** Whether the local time of `fireAt`, instead of the instant, holds after a change of zone. */
  keepsLocalTime: boolean;
};

export type Reminder = NotificationFields & {
  kind: 'reminder';
  taskId: string;
  /** The task's `reminderAt` when the reminder was planned. */
  reminderAt: WallClockString;
};

export type Nudge = NotificationFields & {
  kind: 'nudge';
  /** The review that the nudge opens. With null it opens Today. */
  review: { kind: ReviewKind; periodStart: DayString } | null;
};

export type PlannedNotification = Reminder | Nudge;

export type NotificationResponse = {
  notification: PlannedNotification;
  action: 'open' | 'done' | 'snooze';
};

/** The device's notification center, which delivers the user's own task reminders. */
export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt. Resolves once the user has answered. */
  requestPermission(): Promise<void>;
  listPendingReminders(): Promise<Reminder[]>;
  /** Replaces a pending reminder with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  listDeliveredReminders(): Promise<Reminder[]>;
  /** Removes a delivered notification. A pending one with the same id stays. */
  dismissNotification(id: string): Promise<void>;
  /** Also reports the response that launched the app. A response can be reported twice. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}

/** Delivers Lisa's nudges. */
export interface PushService {
  /** Prepares this device to receive nudges, and resolves with those that are still pending. */
  register(): Promise<Nudge[]>;
  /** Replaces a pending nudge with the same id. */
  schedule(nudge: Nudge): Promise<void>;
  /** Does nothing if no nudge with `id` is pending. */
  cancel(id: string): Promise<void>;
}

export interface NotificationServices {
  notificationCenter: NotificationCenter;
  /** With null, Lisa's prompts appear only in the app. */
  pushService: PushService | null;
}
