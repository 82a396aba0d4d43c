import type { NotificationPermission } from '@dayfern/core/ports/notificationServices';
import { createStore } from 'zustand/vanilla';
import { definePerRuntime, type Runtime } from '../runtime';

type NotificationStatus = {
  /** Undefined until the first read. */
  permission?: NotificationPermission;
  hasUpcomingReminders: boolean;
};

export const getNotificationStatus = definePerRuntime(() =>
  createStore<NotificationStatus>(() => ({ hasUpcomingReminders: false })),
);

export async function refreshPermission(runtime: Runtime): Promise<NotificationPermission> {
  const permission = await runtime.services.notificationCenter.getPermission();
  getNotificationStatus(runtime).setState({ permission });
  return permission;
}

/** Shows the system prompt if it can still be shown. Never rejects: a failure leaves the warnings up. */
export async function requestPermission(runtime: Runtime): Promise<void> {
  try {
    if ((await refreshPermission(runtime)) !== 'requestable') return;
    await runtime.services.notificationCenter.requestPermission();
    await refreshPermission(runtime);
  } catch (error) {
    console.warn('Failed to request the notification permission', error);
  }
}

/** Once the system prompt is no longer available, only the system settings change the permission. */
export function changePermission(runtime: Runtime): void {
  const { permission } = getNotificationStatus(runtime).getState();
  if (permission === 'requestable') void requestPermission(runtime);
  else runtime.services.device.openSystemSettings();
}
