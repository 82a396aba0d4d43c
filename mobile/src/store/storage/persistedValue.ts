import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from './localDatabase';

/** A small device-local value under one key. It is not synced. */
export interface PersistedValue<Value> {
  /** Holds the initial value until `isLoaded`. Loading starts on creation. */
  state: StoreApi<{ value: Value; isLoaded: boolean }>;
  /** Resolves with the current value once the stored one is loaded. */
  read(): Promise<Value>;
  /** Resolves once memory is updated and the write is queued. Await `database.flush()` for durability. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
  reset(): Promise<void>;
}

export function createPersistedValue<Value>(
  database: LocalDatabase,
  key: string,
  initialValue: Value,
): PersistedValue<Value> {
  const state = createStore(() => ({ value: initialValue, isLoaded: false }));

  const loadValue = memoizeAsync(async () => {
    const [value = initialValue] = await database.readValues<Value>([key]);
    // An erase during the read has already set the state.
    if (!state.getState().isLoaded) state.setState({ value, isLoaded: true });
  });

  async function updateValue(getNextValue: (value: Value) => Value): Promise<void> {
    if (!state.getState().isLoaded) await loadValue();
    const value = getNextValue(state.getState().value);
    if (value === state.getState().value) return;
    database.writeValue(key, value);
    state.setState({ value });
  }

  database.subscribeToErase((keptKeys) => {
    if (!keptKeys.includes(key)) state.setState({ value: initialValue, isLoaded: true });
  });
  loadValue().catch((error: unknown) => console.warn(`Failed to load key "${key}"`, error));

  return {
    state,
    async read() {
      await loadValue();
      return state.getState().value;
    },
    update: updateValue,
    reset: () => updateValue(() => initialValue),
  };
}
