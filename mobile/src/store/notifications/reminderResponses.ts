import { MINUTE_MS, type Timestamp } from '@dayfern/core/domain/time';
import type { Snooze } from '@dayfern/core/logic/reminders/planReminders';
import type { NotificationResponse, Reminder } from '@dayfern/core/ports/notificationServices';
import { definePerRuntime, type Runtime } from '../runtime';
import { createSerialJob } from '../scheduling';
import { createPersistedValue } from '../storage/persistedValue';

const SNOOZE_DURATION_MS = 10 * MINUTE_MS;
const MAX_HANDLED_RESPONSE_COUNT = 20;

export const getSnoozes = definePerRuntime(({ database }) =>
  createPersistedValue<Snooze[]>(database, 'reminderSnoozes', []),
);

const getHandledResponseKeys = definePerRuntime(({ database }) =>
  createPersistedValue<string[]>(database, 'handledNotificationResponses', []),
);

/** Resolves with the time at which the reminder fires again. */
export async function snoozeReminder(
  runtime: Runtime,
  { taskId, reminderAt }: Reminder,
): Promise<Timestamp> {
  const now = runtime.services.device.getNow();
  const fireAt = now + SNOOZE_DURATION_MS;
  await getSnoozes(runtime).update((snoozes) => [
    ...snoozes.filter((snooze) => snooze.taskId !== taskId && snooze.fireAt > now),
    { taskId, reminderAt, fireAt },
  ]);
  return fireAt;
}

/**
 * Wraps `handleResponse` so that it runs for one response at a time and skips duplicates. A response
 * is recorded after its effect is queued for storage, so a kill between the two cannot lose it.
 */
export function deduplicateResponses(
  runtime: Runtime,
  handleResponse: (response: NotificationResponse) => Promise<void>,
): (response: NotificationResponse) => void {
  return createSerialJob('notificationResponse', async (response: NotificationResponse) => {
    const handledKeys = getHandledResponseKeys(runtime);
    const key = `${response.notification.id}/${response.notification.fireAt}/${response.action}`;
    if ((await handledKeys.read()).includes(key)) return;

    await handleResponse(response);
    await handledKeys.update((keys) => [...keys, key].slice(-MAX_HANDLED_RESPONSE_COUNT));
  });
}
