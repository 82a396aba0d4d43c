import type { NotificationPermission } from '@dayfern/core/ports/notificationServices';
import { useStore } from 'zustand';
import { getNotificationStatus, requestPermission } from '../../store/notifications/permission';
import { useRuntime } from '../../store/runtime';
import { permissionStrings } from '../../strings/notifications';

export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  /** Set while a reminder could not be delivered. */
  warning: string | undefined;
  requestPermission: () => Promise<void>;
} {
  const runtime = useRuntime();
  const permission = useStore(getNotificationStatus(runtime), (status) => status.permission);
  const isBlocked = permission === 'denied' || permission === 'requestable';
  return {
    permission,
    warning: isBlocked ? permissionStrings.reminderWarning : undefined,
    requestPermission: () => requestPermission(runtime),
  };
}
