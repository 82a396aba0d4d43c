import { createContext, use } from 'react';
import { createClock, type Clock } from './clock';
import { createRecordStore, type RecordStore } from './records/recordStore';
import type { Services } from './services';
import { createLocalDatabase, type LocalDatabase } from './storage/localDatabase';

/** One running instance of the app. Tests create several to simulate several devices. */
export interface Runtime {
  services: Services;
  clock: Clock;
  database: LocalDatabase;
  records: RecordStore;
}

export function createRuntime(services: Services): Runtime {
  const database = createLocalDatabase(services.storage);
  return {
    services,
    clock: createClock(services.device),
    database,
    records: createRecordStore(database, services.device),
  };
}

/**
 * Returns a getter that calls `createInstance` once per runtime, on first use. A feature's store therefore
 * costs nothing at start-up.
 */
export function definePerRuntime<Instance>(
  createInstance: (runtime: Runtime) => Instance,
): (runtime: Runtime) => Instance {
  const instances = new WeakMap<Runtime, Instance>();
  return (runtime) => {
    const instance = instances.get(runtime) ?? createInstance(runtime);
    instances.set(runtime, instance);
    return instance;
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}
