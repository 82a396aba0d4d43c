import type { SyncState } from '../../store/sync/syncState';
import { syncStrings } from '../../strings/sync';

/** Undefined while sync works or is only waiting for a connection. */
export function describeSyncProblem({ status, rejectedCount }: SyncState): string | undefined {
  if (status === 'refused') return syncStrings.refused;
  return rejectedCount > 0 ? syncStrings.formatRejected(rejectedCount) : undefined;
}
