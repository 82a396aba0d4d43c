import isEqual from 'fast-deep-equal';
import type { PlannedNotification } from '../../ports/notificationServices';

/** A changed notification is only in `toSchedule`, because scheduling replaces the same id. */
export function diffNotifications<Notification extends PlannedNotification>(
  planned: readonly Notification[],
  pending: readonly Notification[],
): { toCancel: Notification[]; toSchedule: Notification[] } {
  const plannedIds = new Set(planned.map(({ id }) => id));
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  return {
    toCancel: pending.filter(({ id }) => !plannedIds.has(id)),
    toSchedule: planned.filter(
      (notification) => !isEqual(notification, pendingById.get(notification.id)),
    ),
  };
}
