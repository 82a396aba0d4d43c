import { joinWallClock, toDayString, toTimeString } from '@dayfern/core/logic/days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDateFormatter } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { getSyncEngine } from '../../store/sync/syncEngine';
import type { SyncState } from '../../store/sync/syncState';
import { syncStrings } from '../../strings/sync';
import { FormRow } from '../../ui/FormCard';
import { describeSyncProblem } from './describeSyncProblem';

function describeActivity({ status, progress }: SyncState): string | undefined {
  if (progress) return syncStrings.syncing;
  return status === 'offline' ? syncStrings.offline : undefined;
}

export function SyncStatusRow(): ReactNode {
  const state = useStore(getSyncEngine(useRuntime()).state);
  const dates = useDateFormatter();
  const { lastSyncedAt } = state;

  return (
    <FormRow
      icon={RefreshCw}
      label={syncStrings.lastSynced}
      value={
        lastSyncedAt === null
          ? syncStrings.notYet
          : dates.formatWallClock(
              joinWallClock(toDayString(lastSyncedAt), toTimeString(lastSyncedAt)),
            )
      }
      hint={describeActivity(state)}
      warning={describeSyncProblem(state)}
    />
  );
}
