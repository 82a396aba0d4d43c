import { hashText } from '@dayfern/core/logic/storage/hashText';
import {
  decodeRows,
  decodeValue,
  encodeRows,
  encodeValue,
  hasNewerFormat,
  type DecodedRows,
  type RowDecoder,
} from '@dayfern/core/logic/storage/storedValue';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { KeyValueStorage } from '@dayfern/core/ports/keyValueStorage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTextStorage } from './textStorage';
import { createWriteQueue, type WriteOrder } from './writeQueue';

type StorageHealth = { hasFailedWrite: boolean; hasDamagedValue: boolean; hasNewerFormat: boolean };

/** JSON values over KeyValueStorage. Every local write of the app goes through its one queue. */
export interface LocalDatabase {
  health: StoreApi<StorageHealth>;
  /**
   * Yields undefined for a missing key, and for a damaged value, which is copied aside. A failed
   * read or a newer format rejects; neither is treated as missing. Reads see queued writes.
   */
  readValues<Value>(keys: readonly string[]): Promise<(Value | undefined)[]>;
  /** Queues the write and starts it at once. It is stored after everything queued before it. */
  writeValue(key: string, value: unknown): void;
  /** Like `readValues`, for keys written by `writeRows`. A damaged value keeps its readable rows. */
  readRows<Item>(
    keys: readonly string[],
    decodeRow: RowDecoder<Item>,
  ): Promise<(DecodedRows<Item> | undefined)[]>;
  writeRows(key: string, getRows: () => readonly unknown[], order: WriteOrder): void;
  removeValues(keys: readonly string[]): void;
  /** Resolves once every write queued so far is stored. Rejects if one fails; it stays queued. */
  flush(): Promise<void>;
  /** Removes every value except `keptKeys`, and resets the records and every PersistedValue. */
  eraseAll(keptKeys?: readonly string[]): Promise<void>;
  /** Aborts at the next `eraseAll`. Work that started before an erase must leave nothing after it. */
  getEraseSignal(): AbortSignal;
  /** `listener` runs during `eraseAll`, to drop what its owner holds in memory or in files. */
  subscribeToErase(listener: (keptKeys: readonly string[]) => unknown): Unsubscribe;
}

export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

export function createLocalDatabase(keyValueStorage: KeyValueStorage): LocalDatabase {
  const health = createStore<StorageHealth>(() => ({
    hasFailedWrite: false,
    hasDamagedValue: false,
    hasNewerFormat: false,
  }));
  const storage = createTextStorage(keyValueStorage);
  const queue = createWriteQueue(storage, (hasFailedWrite) => health.setState({ hasFailedWrite }));
  const writtenKeys = new Set<string>();
  const eraseListeners = new Set<(keptKeys: readonly string[]) => unknown>();
  let eraseController = new AbortController();

  function writeText(key: string, getText: () => string, order: WriteOrder): void {
    writtenKeys.add(key);
    queue.enqueueWrite(key, getText, order);
  }

  async function readTexts(keys: readonly string[]): Promise<(string | null | undefined)[]> {
    const eraseSignal = eraseController.signal;
    const queuedTexts = keys.map(queue.getQueuedText);
    const storedTexts = await storage.readTexts(keys);
    if (eraseSignal.aborted) return readTexts(keys);
    return queuedTexts.map((text, index) => (text === undefined ? storedTexts[index] : text));
  }

  async function readDecoded<Decoded extends { isDamaged: boolean }>(
    keys: readonly string[],
    decodeText: (text: string) => Decoded,
  ): Promise<(Decoded | undefined)[]> {
    const texts = await readTexts(keys);
    const newerKey = keys.find((_, index) => hasNewerFormat(texts[index] ?? ''));
    if (newerKey !== undefined) {
      health.setState({ hasNewerFormat: true });
      throw new NewerFormatError(`Key "${newerKey}" has a newer format than this release reads`);
    }

    return texts.map((text, index) => {
      if (typeof text !== 'string') return undefined;
      const decoded = decodeText(text);
      if (decoded.isDamaged) {
        writeText(`damaged/${keys[index]}/${hashText(text)}`, () => text, 'inOrder');
        health.setState({ hasDamagedValue: true });
      }
      return decoded;
    });
  }

  return {
    health,
    async readValues<Value>(keys: readonly string[]) {
      const results = await readDecoded(keys, decodeValue);
      // Left in storage, a damaged value would be reported again at every start.
      const damagedKeys = keys.filter(
        (key, index) => results[index]?.isDamaged && !writtenKeys.has(key),
      );
      if (damagedKeys.length > 0) queue.enqueueRemoval(damagedKeys);
      return results.map((result) => result?.value as Value | undefined);
    },
    writeValue(key, value) {
      if (value === undefined) return queue.enqueueRemoval([key]);
      const text = encodeValue(value);
      writeText(key, () => text, 'inOrder');
    },
    readRows: (keys, decodeRow) => readDecoded(keys, (text) => decodeRows(text, decodeRow)),
    writeRows: (key, getRows, order) => writeText(key, () => encodeRows(getRows()), order),
    removeValues: queue.enqueueRemoval,
    flush: queue.flush,
    async eraseAll(keptKeys = []) {
      const keys = new Set([...(await storage.listKeys()), ...writtenKeys]);
      for (const key of keptKeys) keys.delete(key);

      eraseController.abort();
      eraseController = new AbortController();
      // With storage full, a waiting write would block the removal that frees the space.
      queue.cancelWrites(keys);
      queue.enqueueRemoval([...keys]);
      health.setState({ hasDamagedValue: false, hasNewerFormat: false });
      await Promise.all([...eraseListeners].map((listener) => listener(keptKeys)));
      await queue.flush();
    },
    getEraseSignal: () => eraseController.signal,
    subscribeToErase(listener) {
      eraseListeners.add(listener);
      return () => eraseListeners.delete(listener);
    },
  };
}
