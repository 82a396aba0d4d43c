import { SyncError } from '@dayfern/core/ports/syncRemote';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { definePerRuntime, type Runtime } from '../runtime';
import { listAllDirtyRecords } from './dirtyRecords';
import { assignRecordsToAccount, replaceRecordsFromAccount } from './recordOwner';
import { getSyncCheckpoint } from './syncCheckpoint';
import type { SyncContext } from './syncContext';
import { startSyncSession, type SyncSession } from './syncSession';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

/** `prepareMerge`, `replaceFromAccount` and `forgetAccount` stop the engine and are idempotent. */
interface SyncEngine {
  state: StoreApi<SyncState>;
  /** Keeps the device in sync with the account until `stop`. */
  start(uid: string): void;
  /** After it returns, sync changes nothing more on the device. */
  stop(): void;
  /** Resolves when the attempt ends, also if it failed. */
  pushNow(): Promise<void>;
  countUnsyncedRecords(): Promise<number>;
  /** Makes the next `start(uid)` upload every local record. It needs no network. */
  prepareMerge(uid: string): Promise<void>;
  /** Discards the local records for the account's. A failed download rejects and keeps them. */
  replaceFromAccount(uid: string): Promise<void>;
  /** Keeps the local records, as those of a guest. */
  forgetAccount(): Promise<void>;
}

function createSyncEngine(runtime: Runtime): SyncEngine {
  const state = createStore(() => INITIAL_SYNC_STATE);
  let currentContext: SyncContext | undefined;
  let session: SyncSession | undefined;

  function stopEngine(): void {
    session?.stop();
    session = undefined;
    currentContext = undefined;
    state.setState(INITIAL_SYNC_STATE);
  }

  function openContext(uid: string): SyncContext {
    stopEngine();
    const context: SyncContext = {
      runtime,
      uid,
      assertRunning() {
        if (context !== currentContext) throw new SyncError('stopped', 'The sync engine stopped');
      },
      setState(changes) {
        if (context === currentContext) state.setState(changes);
      },
    };
    currentContext = context;
    return context;
  }

  runtime.database.subscribeToErase(stopEngine);

  return {
    state,
    stop: stopEngine,
    start(uid) {
      if (session && currentContext?.uid === uid) return;
      session = startSyncSession(openContext(uid));
      state.setState({ status: 'syncing' });
    },
    pushNow: async () => session?.syncNow(),
    async countUnsyncedRecords() {
      await runtime.records.loadUnsyncedHistory();
      return listAllDirtyRecords(runtime.records).length;
    },
    prepareMerge: (uid) => assignRecordsToAccount(openContext(uid)),
    replaceFromAccount(uid) {
      const context = openContext(uid);
      return replaceRecordsFromAccount(context).finally(() => context.setState(INITIAL_SYNC_STATE));
    },
    async forgetAccount() {
      stopEngine();
      await getSyncCheckpoint(runtime).reset();
      await runtime.database.flush();
    },
  };
}

export const getSyncEngine = definePerRuntime(createSyncEngine);
