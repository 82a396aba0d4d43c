import type { Task } from '@dayfern/core/domain/task';
import type { Timestamp } from '@dayfern/core/domain/time';
import { toDayString } from '@dayfern/core/logic/days';
import { diffNotifications } from '@dayfern/core/logic/reminders/diffNotifications';
import { isReminderDue, planReminders } from '@dayfern/core/logic/reminders/planReminders';
import type { Reminder } from '@dayfern/core/ports/notificationServices';
import { commonStrings } from '../../strings/common';
import type { DateFormatter } from '../../strings/dates';
import { reminderStrings } from '../../strings/notifications';
import { getRuntimeDateFormatter } from '../dateFormatter';
import { selectOpenTasks } from '../records/selectors';
import type { Runtime } from '../runtime';
import { getNotificationStatus } from './permission';
import { getSnoozes } from './reminderResponses';

/** The text is read at `fireAt`, so "Today" means that day and not the day of planning. */
function formatDueText(
  { dueDate, dueTime }: Task,
  fireAt: Timestamp,
  dates: DateFormatter,
): string {
  if (dueDate === null) return reminderStrings.undatedBody;
  const day =
    dueDate === toDayString(fireAt) ? commonStrings.tabs.Today : dates.formatDay(dueDate, 'full');
  return dueTime === null ? day : `${day}, ${dates.formatTime(dueTime)}`;
}

export function createReminderReconciler(
  runtime: Runtime,
): (isPermissionGranted: boolean) => Promise<void> {
  const { notificationCenter, device } = runtime.services;
  // After a force stop, Android still lists reminders whose alarms it has removed. The first pass
  // therefore schedules every reminder instead of only the difference.
  let hasScheduledAll = false;

  return async (isPermissionGranted) => {
    const [pending, delivered, snoozes] = await Promise.all([
      notificationCenter.listPendingReminders(),
      notificationCenter.listDeliveredReminders(),
      getSnoozes(runtime).read(),
    ]);
    const now = device.getNow();
    const openTasks = selectOpenTasks(runtime.records.state.getState());
    const dates = getRuntimeDateFormatter(runtime);
    const planned = planReminders({
      openTasks,
      snoozes,
      now,
      formatBody: (task, fireAt) => formatDueText(task, fireAt, dates),
    });
    getNotificationStatus(runtime).setState({ hasUpcomingReminders: planned.length > 0 });

    // A due reminder has left the plan, but it is not cancelled: the system may deliver it late.
    const isObsolete = (reminder: Reminder): boolean => !isReminderDue(reminder, openTasks, now);
    const { toCancel, toSchedule } = diffNotifications(planned, pending);
    await Promise.all([
      ...toCancel.filter(isObsolete).map(({ id }) => notificationCenter.cancelReminder(id)),
      ...delivered.filter(isObsolete).map(({ id }) => notificationCenter.dismissNotification(id)),
    ]);
    if (!isPermissionGranted) return;

    const reminders = hasScheduledAll ? toSchedule : planned;
    await Promise.all(reminders.map((reminder) => notificationCenter.scheduleReminder(reminder)));
    hasScheduledAll = true;
  };
}
