import { createNotificationSimulator } from '@dayfern/dev/app/notification/notificationSimulator';
import { addTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { onTestFinished, vi } from 'vitest';
import { createTestDevice, createTestRuntime } from './testRuntime';

export async function runReconciler() {
  await vi.advanceTimersByTimeAsync(1000);
}

/** A runtime in Toronto at Thursday 09:00, with fake timers and a simulated notification center. */
export async function createNotificationFixture({ permission = 'granted' } = {}) {
  vi.stubEnv('TZ', 'America/Toronto');
  const simulator = createNotificationSimulator({ permission });
  const device = createTestDevice();
  device.now = Date.parse('2027-01-07T09:00-05:00');
  const runtime = await createTestRuntime({ device, ...simulator.services });

  vi.useFakeTimers();
  const stopClock = runtime.clock.start();
  onTestFinished(() => {
    stopClock();
    vi.useRealTimers();
    vi.unstubAllEnvs();
  });

  return {
    runtime,
    simulator,
    addTask: (fields) => addTasks(runtime, [{ title: 'Call', source: 'typed', ...fields }])[0],
    listPending: () => simulator.state.getState().pending,
    /** Fires the notifications that are due at `isoTime`, then resumes the app. */
    async resumeAt(isoTime) {
      await runReconciler();
      device.now = Date.parse(isoTime);
      simulator.fireDueNotifications(device.now);
      device.resume();
      await runReconciler();
    },
  };
}
