// TODO: scaffold, replaced by the feature's implementation.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { definePerRuntime } from '../runtime';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

interface SyncEngine {
  state: StoreApi<SyncState>;
  start(uid: string): void;
  stop(): void;
  pushNow(): Promise<void>;
  countUnsyncedRecords(): Promise<number>;
  prepareMerge(uid: string): Promise<void>;
  replaceFromAccount(uid: string): Promise<void>;
  forgetAccount(): Promise<void>;
}

export const getSyncEngine = definePerRuntime((): SyncEngine => ({
  state: createStore(() => INITIAL_SYNC_STATE),
  start: () => undefined,
  stop: () => undefined,
  pushNow: async () => undefined,
  countUnsyncedRecords: async () => 0,
  prepareMerge: async () => undefined,
  replaceFromAccount: async () => undefined,
  forgetAccount: async () => undefined,
}));
