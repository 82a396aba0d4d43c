import type { Timestamp } from '@dayfern/core/domain/time';
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationServices,
  PlannedNotification,
} from '@dayfern/core/ports/notificationServices';
import { createStore, type StoreApi } from 'zustand/vanilla';

const MAX_FIRED_COUNT = 20;

export type FiredNotification = { notification: PlannedNotification; isDismissed: boolean };

type SimulatorState = {
  permission: NotificationPermission;
  /** Soonest first. */
  pending: PlannedNotification[];
  /** Latest first. */
  fired: FiredNotification[];
};

/** Simulates a phone's notification center. Its permission prompt is always accepted. */
export interface NotificationSimulator {
  state: StoreApi<SimulatorState>;
  services: NotificationServices;
  fireDueNotifications(now: Timestamp): void;
  /** Without a subscriber the response waits for one, as it does when it launches the app. */
  sendResponse(response: NotificationResponse): void;
}

export function createNotificationSimulator(
  initialState?: Partial<SimulatorState>,
): NotificationSimulator {
  const state = createStore<SimulatorState>(() => ({
    permission: 'requestable',
    pending: [],
    fired: [],
    ...initialState,
  }));
  let responseListener: ((response: NotificationResponse) => void) | undefined;
  let launchResponse: NotificationResponse | undefined;

  function listPendingExcept(id: string): PlannedNotification[] {
    return state.getState().pending.filter((notification) => notification.id !== id);
  }

  async function scheduleNotification(notification: PlannedNotification): Promise<void> {
    const pending = [...listPendingExcept(notification.id), notification];
    state.setState({ pending: pending.sort((first, second) => first.fireAt - second.fireAt) });
  }

  async function cancelNotification(id: string): Promise<void> {
    state.setState({ pending: listPendingExcept(id) });
  }

  const services: NotificationServices = {
    notificationCenter: {
      getPermission: async () => state.getState().permission,
      requestPermission: async () => state.setState({ permission: 'granted' }),
      listPendingReminders: async () =>
        state.getState().pending.filter((notification) => notification.kind === 'reminder'),
      scheduleReminder: scheduleNotification,
      cancelReminder: cancelNotification,
      listDeliveredReminders: async () =>
        state
          .getState()
          .fired.flatMap(({ notification, isDismissed }) =>
            notification.kind === 'reminder' && !isDismissed ? [notification] : [],
          ),
      dismissNotification: async (id) =>
        state.setState(({ fired }) => ({
          fired: fired.map((entry) =>
            entry.notification.id === id ? { ...entry, isDismissed: true } : entry,
          ),
        })),
      subscribeToResponses(listener) {
        responseListener = listener;
        if (launchResponse) listener(launchResponse);
        launchResponse = undefined;
        return () => {
          responseListener = undefined;
        };
      },
    },
    pushService: {
      register: async () =>
        state.getState().pending.filter((notification) => notification.kind === 'nudge'),
      schedule: scheduleNotification,
      cancel: cancelNotification,
    },
  };

  return {
    state,
    services,
    fireDueNotifications(now) {
      const { permission, pending, fired } = state.getState();
      const due = pending.filter(({ fireAt }) => fireAt <= now);
      if (due.length === 0) return;

      const delivered = permission === 'granted' ? due : [];
      const entries = delivered.map((notification) => ({ notification, isDismissed: false }));
      state.setState({
        pending: pending.slice(due.length),
        fired: [...entries.reverse(), ...fired].slice(0, MAX_FIRED_COUNT),
      });
    },
    sendResponse(response) {
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
  };
}
