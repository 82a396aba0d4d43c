import type { AccountSession } from '@dayfern/core/domain/accountSession';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountSession } from '../../store/account/accountSession';
import { getSessionWorker } from '../../store/account/sessionWorker';
import { useRuntime } from '../../store/runtime';
import { deleteAccountStrings, signInStrings } from '../../strings/account';
import { commonStrings } from '../../strings/common';
import { Notice } from '../../ui/Notice';

function describeUnfinishedChange(session: AccountSession): string | undefined {
  if (session.phase === 'signingIn') return signInStrings.unfinished[session.strategy];
  return session.phase === 'deleting' ? deleteAccountStrings.unfinished : undefined;
}

export function UnfinishedChangeNotice(): ReactNode {
  const worker = getSessionWorker(useRuntime());
  const hasFailed = useStore(worker.state, (state) => state.hasFailed);
  const message = describeUnfinishedChange(useAccountSession());
  if (!hasFailed || message === undefined) return null;
  return (
    <Notice
      icon={CloudOff}
      message={message}
      action={{ label: commonStrings.retry, onPress: worker.advanceSession }}
    />
  );
}
