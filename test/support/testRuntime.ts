import type { Device } from '@dayfern/core/ports/device';
import type { KeyValueStorage } from '@dayfern/core/ports/keyValueStorage';
import type { Services } from '@dayfern/mobile/src/store/services';
import { randomUUID } from 'node:crypto';
import { createRuntime, type Runtime } from '@dayfern/mobile/src/store/runtime';

/** Thursday 2027-01-07 09:00 in the zone of the test process. */
export const TEST_NOW = new Date(2027, 0, 7, 9).getTime();

type MemoryStorage = KeyValueStorage & { values: Map<string, string> };
type TestDevice = Device & { now: number; resume(): void };

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Assign `now` to move its clock, and call `resume()` to bring the app to the foreground. */
export function createTestDevice(): TestDevice {
  const resumeListeners = new Set<() => void>();
  const device: TestDevice = {
    now: TEST_NOW,
    resume: () => resumeListeners.forEach((listener) => listener()),
    getNow: () => device.now,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getLocale: () => 'en-US',
    getUses24HourClock: () => null,
    createUuid: () => randomUUID(),
    subscribeToResume(listener) {
      resumeListeners.add(listener);
      return () => resumeListeners.delete(listener);
    },
    playLightHaptic() {},
    openSystemSettings() {},
  };
  return device;
}

/** A runtime as it is at the first paint: its reviews are not loaded yet. */
export async function createStartUpRuntime(services: Partial<Services> = {}): Promise<Runtime> {
  // A test supplies only the services that it uses.
  const runtime = createRuntime({
    storage: createMemoryStorage(),
    device: createTestDevice(),
    deleteTemporaryFiles() {},
    ...services,
  } as Services);
  await runtime.records.load();
  return runtime;
}

/** A loaded runtime. To simulate a kill, pass the `services` of an earlier one. */
export async function createTestRuntime(services: Partial<Services> = {}): Promise<Runtime> {
  const runtime = await createStartUpRuntime(services);
  await runtime.records.loadReviews();
  return runtime;
}

export async function restartRuntime(runtime: Runtime): Promise<Runtime> {
  await runtime.database.flush();
  return createTestRuntime(runtime.services);
}
