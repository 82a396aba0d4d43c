import type { KeyValueStorage } from '@dayfern/core/ports/keyValueStorage';

/** JSON values over KeyValueStorage. Every local write of the app goes through its one queue. */
export interface LocalDatabase {
  /** Yields undefined for a missing key. A failed read rejects; it is never treated as missing. */
  readValues<Value>(keys: readonly string[]): Promise<(Value | undefined)[]>;
  /** Queues the write and starts it at once. */
  writeValue(key: string, value: unknown): void;
  removeValues(keys: readonly string[]): void;
  /** Resolves once every write queued so far is stored, and rejects if one of them failed. */
  flush(): Promise<void>;
}

const KEY_PREFIX = 'dayfern/';
const FORMAT_VERSION = 1;

export function createLocalDatabase(storage: KeyValueStorage): LocalDatabase {
  let lastWrite = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): void {
    lastWrite = lastWrite.then(write, write);
  }

  return {
    async readValues(keys) {
      const entries = await storage.multiGet(keys.map((key) => KEY_PREFIX + key));
      return entries.map(([, text]) => (text === null ? undefined : JSON.parse(text).value));
    },
    writeValue(key, value) {
      enqueueWrite(() =>
        storage.setItem(KEY_PREFIX + key, JSON.stringify({ format: FORMAT_VERSION, value })),
      );
    },
    removeValues(keys) {
      enqueueWrite(() => storage.multiRemove(keys.map((key) => KEY_PREFIX + key)));
    },
    flush: () => lastWrite,
  };
}
