import type { TextStorage } from './textStorage';

/**
 * `inOrder` stores a value only after everything queued before it. `anyOrder` may instead replace
 * a waiting write of the same key, and so overtake the writes queued since that one.
 */
export type WriteOrder = 'inOrder' | 'anyOrder';

interface WriteQueue {
  /** `getText` runs when the write starts, so a replaced write is never serialized. */
  enqueueWrite(key: string, getText: () => string, order: WriteOrder): void;
  enqueueRemoval(keys: readonly string[]): void;
  cancelWrites(keys: ReadonlySet<string>): void;
  /** The text that `key` will hold: null after a removal, undefined if nothing is queued for it. */
  getQueuedText(key: string): string | null | undefined;
  flush(): Promise<void>;
}

type Operation =
  | { type: 'write'; key: string; getText: () => string }
  | { type: 'remove'; keys: readonly string[] }
  | { type: 'flush'; resolve: () => void; reject: (error: unknown) => void };

const RETRY_DELAY_MS = 5000;

/** Runs one operation at a time. A failed operation stays first in the queue until it succeeds. */
export function createWriteQueue(
  storage: TextStorage,
  setHasFailed: (hasFailed: boolean) => void,
): WriteQueue {
  // A Set iterates in insertion order, and its iterator sees additions and deletions.
  const operations = new Set<Operation>();
  const lastOperationByKey = new Map<string, Operation>();
  let lastOperation: Operation | undefined;
  let runningOperation: Operation | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runOperation(operation: Operation): Promise<void> {
    if (operation.type === 'flush') return operation.resolve();

    if (operation.type === 'write') await storage.writeText(operation.key, operation.getText());
    else await storage.removeTexts(operation.keys);
    for (const key of operation.type === 'write' ? [operation.key] : operation.keys) {
      if (lastOperationByKey.get(key) === operation) lastOperationByKey.delete(key);
    }
    setHasFailed(false);
  }

  function handleFailure(error: unknown): void {
    retryTimer = setTimeout(drainQueue, RETRY_DELAY_MS);
    for (const operation of operations) {
      if (operation.type !== 'flush') continue;
      operations.delete(operation);
      operation.reject(error);
    }
    setHasFailed(true);
  }

  async function drainQueue(): Promise<void> {
    if (runningOperation) return;
    clearTimeout(retryTimer);
    try {
      for (const operation of operations) {
        runningOperation = operation;
        await runOperation(operation);
        operations.delete(operation);
      }
    } catch (error) {
      handleFailure(error);
    } finally {
      runningOperation = undefined;
    }
  }

  function enqueueOperation(operation: Operation, keys: readonly string[]): void {
    operations.add(operation);
    lastOperation = operation;
    for (const key of keys) lastOperationByKey.set(key, operation);
    void drainQueue();
  }

  return {
    enqueueWrite(key, getText, order) {
      const queued = lastOperationByKey.get(key);
      const isReplaceable =
        queued?.type === 'write' &&
        queued !== runningOperation &&
        (order === 'anyOrder' || queued === lastOperation);
      if (isReplaceable) {
        queued.getText = getText;
        void drainQueue();
      } else {
        enqueueOperation({ type: 'write', key, getText }, [key]);
      }
    },
    enqueueRemoval: (keys) => enqueueOperation({ type: 'remove', keys }, keys),
    cancelWrites(keys) {
      for (const operation of operations) {
        if (operation.type !== 'write' || !keys.has(operation.key)) continue;
        operations.delete(operation);
        lastOperationByKey.delete(operation.key);
      }
    },
    getQueuedText(key) {
      const operation = lastOperationByKey.get(key);
      if (!operation) return undefined;
      return operation.type === 'write' ? operation.getText() : null;
    },
    flush: () =>
      new Promise((resolve, reject) => enqueueOperation({ type: 'flush', resolve, reject }, [])),
  };
}
