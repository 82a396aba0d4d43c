import type { CollectionName } from '@dayfern/core/domain/collections';
import type { SyncRemote } from '@dayfern/core/ports/syncRemote';
import type { Runtime } from '../runtime';
import { getSyncCheckpoint, type SyncCheckpoint } from './syncCheckpoint';
import type { SyncState } from './syncState';

/** The scope of sync work for one account, from its start until the engine stops. */
export type SyncContext = {
  runtime: Runtime;
  uid: string;
  /** Throws once the engine has stopped. Call it before each request and each local change. */
  assertRunning(): void;
  /** Does nothing once the engine has stopped. */
  setState(changes: Partial<SyncState>): void;
};

export async function loadRemote({ runtime, assertRunning }: SyncContext): Promise<SyncRemote> {
  const { syncRemote } = await runtime.services.loadServer();
  assertRunning();
  return syncRemote;
}

export function getCheckpoint({ runtime }: SyncContext): SyncCheckpoint {
  return getSyncCheckpoint(runtime).state.getState().value;
}

export function getCursor(context: SyncContext, name: CollectionName): number {
  return getCheckpoint(context).cursors[name];
}

export function updateCheckpoint(
  { runtime, assertRunning }: SyncContext,
  changes: Partial<SyncCheckpoint>,
): Promise<void> {
  return getSyncCheckpoint(runtime).update((checkpoint) => {
    assertRunning();
    return { ...checkpoint, ...changes };
  });
}
