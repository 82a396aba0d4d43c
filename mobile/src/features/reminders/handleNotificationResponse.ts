import { toTimeString } from '@dayfern/core/logic/days';
import { findRemindedTask } from '@dayfern/core/logic/reminders/planReminders';
import type {
  NotificationResponse,
  Nudge,
  Reminder,
} from '@dayfern/core/ports/notificationServices';
import { getRuntimeDateFormatter } from '../../store/dateFormatter';
import { snoozeReminder } from '../../store/notifications/reminderResponses';
import { selectOpenTasks } from '../../store/records/selectors';
import type { Runtime } from '../../store/runtime';
import { completeTask } from '../../store/tasks/taskActions';
import { reminderStrings } from '../../strings/notifications';
import { showToast, showUndoToast } from '../../ui/toast/toastStore';
import { navigationRef, openTab } from '../routes';
import { openTaskDetail } from '../taskDetail/openTaskDetail';

function openNudge({ review }: Nudge): void {
  if (review) navigationRef.navigate('Review', review);
  else openTab('Today');
}

async function respondToReminder(
  runtime: Runtime,
  reminder: Reminder,
  action: NotificationResponse['action'],
): Promise<void> {
  // A button of an outdated reminder only opens the task, which may now be a later occurrence.
  const task = findRemindedTask(selectOpenTasks(runtime.records.state.getState()), reminder);
  if (!task || action === 'open') {
    void openTaskDetail(reminder.taskId);
  } else if (action === 'done') {
    showUndoToast(reminderStrings.completed, completeTask(runtime, task.id));
  } else {
    const time = toTimeString(await snoozeReminder(runtime, reminder));
    showToast(reminderStrings.formatSnoozed(getRuntimeDateFormatter(runtime).formatTime(time)));
  }
}

export async function handleNotificationResponse(
  runtime: Runtime,
  { notification, action }: NotificationResponse,
): Promise<void> {
  if (notification.kind === 'nudge') openNudge(notification);
  else await respondToReminder(runtime, notification, action);

  // Android leaves a notification on screen after one of its buttons is pressed.
  await runtime.services.notificationCenter.dismissNotification(notification.id);
}
