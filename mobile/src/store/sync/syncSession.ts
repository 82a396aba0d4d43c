import { COLLECTION_NAMES } from '@dayfern/core/domain/collections';
import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import {
  INITIAL_SEQUENCES,
  isSyncError,
  type SyncCounter,
  type SyncError,
} from '@dayfern/core/ports/syncRemote';
import { createBackoffRetry } from '../scheduling';
import { listAllDirtyRecords } from './dirtyRecords';
import { exchangeChanges } from './exchangeChanges';
import { verifyRecordOwner } from './recordOwner';
import { getCursor, loadRemote, updateCheckpoint, type SyncContext } from './syncContext';

export interface SyncSession {
  /** Also retries rejected records. Resolves when the attempt ends, whatever its outcome. */
  syncNow(): Promise<void>;
  stop(): void;
}

const MAX_RETRY_DELAY_MS = 60_000;

/** Syncs after each local change, counter change and resume, one attempt at a time. */
export function startSyncSession(context: SyncContext): SyncSession {
  const { records, services } = context.runtime;
  // Keyed by object identity, so an edit makes a rejected record eligible again.
  let rejectedRecords = new WeakSet<SyncedRecord>();
  /** Undefined while the listener is not connected. */
  let counter: SyncCounter | undefined;
  let unsubscribeFromCounter: Unsubscribe | undefined;
  let runningAttempts: Promise<void> | undefined;
  let isSyncRequested = false;
  let isStopped = false;
  const retry = createBackoffRetry(requestSync, MAX_RETRY_DELAY_MS);

  function handleFailure(error: unknown): void {
    if (isStopped) return;
    if (!isSyncError(error, 'offline')) console.warn('Sync failed', error);
    retry.schedule();
    context.setState({
      status: isSyncError(error, 'refused') ? 'refused' : 'offline',
      progress: null,
    });
  }

  function handleCounter(nextCounter: SyncCounter): void {
    counter = nextCounter;
    void requestSync();
  }

  function handleCounterError(error: SyncError): void {
    counter = undefined;
    if (error.code !== 'offline') unsubscribeFromCounter = undefined;
    handleFailure(error);
  }

  async function reportSynced({ sequences, pushedAt }: SyncCounter): Promise<void> {
    retry.cancel();
    const lastSyncedAt = services.device.getNow();
    const isCurrent = COLLECTION_NAMES.every(
      (name) => sequences[name] === getCursor(context, name),
    );
    context.setState({
      status: 'synced',
      lastSyncedAt,
      rejectedCount: listAllDirtyRecords(records).length,
      serverTime: isCurrent ? pushedAt : null,
    });
    await updateCheckpoint(context, { lastSyncedAt });
  }

  async function attemptSync(): Promise<void> {
    await verifyRecordOwner(context);
    if (!unsubscribeFromCounter) {
      const remote = await loadRemote(context);
      context.assertRunning();
      unsubscribeFromCounter = remote.subscribeToCounter(
        context.uid,
        handleCounter,
        handleCounterError,
      );
    }
    // A push does not wait for the listener, which can be slow to reconnect.
    await exchangeChanges(context, counter?.sequences ?? INITIAL_SEQUENCES, rejectedRecords);
    context.setState({ progress: null });
    if (counter && !isSyncRequested) await reportSynced(counter);
  }

  async function runAttempts(): Promise<void> {
    while (isSyncRequested && !isStopped) {
      isSyncRequested = false;
      await attemptSync().catch(handleFailure);
    }
    runningAttempts = undefined;
  }

  function requestSync(): Promise<void> {
    isSyncRequested = true;
    runningAttempts ??= runAttempts();
    return runningAttempts;
  }

  function syncNow(): Promise<void> {
    rejectedRecords = new WeakSet();
    return requestSync();
  }

  const unsubscribeFromRecords = records.state.subscribe(requestSync);
  const unsubscribeFromResume = services.device.subscribeToResume(syncNow);
  void requestSync();

  return {
    syncNow,
    stop() {
      isStopped = true;
      retry.cancel();
      unsubscribeFromRecords();
      unsubscribeFromResume();
      unsubscribeFromCounter?.();
    },
  };
}
