import type { ReactNode } from 'react';
import { dismissSignOutNotice } from '../../store/account/accountActions';
import { useAccountSession } from '../../store/account/accountSession';
import { useRuntime } from '../../store/runtime';
import {
  accountGoneStrings,
  accountStrings,
  sessionRevokedStrings,
  signInFailedStrings,
} from '../../strings/account';
import { DismissibleCard } from '../../ui/DismissibleCard';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { runEraseDeviceFlow, runSignInFlow } from './accountFlows';
import { UnfinishedChangeNotice } from './UnfinishedChangeNotice';

function AccountGoneCard(): ReactNode {
  const runtime = useRuntime();
  const { title, message, keep, erase } = accountGoneStrings;

  function dismissCard(): void {
    void dismissSignOutNotice(runtime);
  }

  return (
    <DismissibleCard
      title={title}
      dismissLabel={accountStrings.dismissNotice}
      onDismiss={dismissCard}
      actions={
        <>
          <Pill isFilled label={keep} onPress={dismissCard} />
          <Pill label={erase} onPress={() => runEraseDeviceFlow(runtime)} />
        </>
      }
    >
      <Text>{message}</Text>
    </DismissibleCard>
  );
}

function SignInAgainCard({ title, message }: { title: string; message: string }): ReactNode {
  const runtime = useRuntime();
  return (
    <DismissibleCard
      title={title}
      dismissLabel={accountStrings.dismissNotice}
      onDismiss={() => void dismissSignOutNotice(runtime)}
      actions={
        <Pill isFilled label={accountStrings.signInAgain} onPress={() => runSignInFlow(runtime)} />
      }
    >
      <Text>{message}</Text>
    </DismissibleCard>
  );
}

export function AccountNotice(): ReactNode {
  const session = useAccountSession();
  if (session.phase !== 'guest' || !session.signOutReason) return <UnfinishedChangeNotice />;
  switch (session.signOutReason) {
    case 'sessionRevoked':
      return <SignInAgainCard {...sessionRevokedStrings} />;
    case 'signInFailed':
      return <SignInAgainCard {...signInFailedStrings} />;
    case 'accountDeleted':
    case 'credentialLost':
      return <AccountGoneCard />;
  }
}
