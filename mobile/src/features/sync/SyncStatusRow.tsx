import { toWallClock } from '@dayfern/core/logic/days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDateFormatter } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { getSyncEngine } from '../../store/sync/syncEngine';
import type { SyncState } from '../../store/sync/syncState';
import { syncStrings } from '../../strings/sync';
import { FormRow, type RowContentProps } from '../../ui/FormCard';
import { describeSyncProblem } from './describeSyncProblem';

/** A sentence needs the full width of the row, so `syncTime` goes above it instead of beside it. */
function getRowDetails(state: SyncState, syncTime: string): Partial<RowContentProps> {
  const problem = describeSyncProblem(state);
  if (problem !== undefined) return { warning: `${syncTime}\n${problem}` };
  if (state.progress) return { hint: `${syncTime}\n${syncStrings.syncing}` };
  if (state.status === 'offline') return { hint: `${syncTime}\n${syncStrings.offline}` };
  return { value: syncTime };
}

export function SyncStatusRow(): ReactNode {
  const state = useStore(getSyncEngine(useRuntime()).state);
  const dates = useDateFormatter();
  const { lastSyncedAt } = state;
  const syncTime =
    lastSyncedAt === null ? syncStrings.notYet : dates.formatWallClock(toWallClock(lastSyncedAt));

  return (
    <FormRow icon={RefreshCw} label={syncStrings.lastSynced} {...getRowDetails(state, syncTime)} />
  );
}
