import type { ReactNode } from 'react';
import { deleteAccount, dismissSignOutNotice } from '../../store/account/accountActions';
import { useAccountSession } from '../../store/account/accountSession';
import { useRuntime } from '../../store/runtime';
import { accountGoneStrings, accountStrings, sessionRevokedStrings } from '../../strings/account';
import { DismissibleCard } from '../../ui/DismissibleCard';
import { Pill } from '../../ui/Pill';
import { confirmAction } from '../../ui/sheet/confirmAction';
import { Text } from '../../ui/Text';
import { runSignInFlow } from './accountFlows';
import { UnfinishedChangeNotice } from './UnfinishedChangeNotice';

function AccountGoneCard(): ReactNode {
  const runtime = useRuntime();
  const { title, message, keep, erase, eraseConfirmation } = accountGoneStrings;

  function dismissCard(): void {
    void dismissSignOutNotice(runtime);
  }

  async function eraseIfConfirmed(): Promise<void> {
    if (await confirmAction({ ...eraseConfirmation, isDestructive: true }))
      await deleteAccount(runtime);
  }

  return (
    <DismissibleCard
      title={title}
      dismissLabel={accountStrings.dismissNotice}
      onDismiss={dismissCard}
      actions={
        <>
          <Pill isFilled label={keep} onPress={dismissCard} />
          <Pill label={erase} onPress={eraseIfConfirmed} />
        </>
      }
    >
      <Text>{message}</Text>
    </DismissibleCard>
  );
}

function SessionRevokedCard(): ReactNode {
  const runtime = useRuntime();
  const { title, message, signIn } = sessionRevokedStrings;
  return (
    <DismissibleCard
      title={title}
      dismissLabel={accountStrings.dismissNotice}
      onDismiss={() => void dismissSignOutNotice(runtime)}
      actions={<Pill isFilled label={signIn} onPress={() => runSignInFlow(runtime)} />}
    >
      <Text>{message}</Text>
    </DismissibleCard>
  );
}

export function AccountNotice(): ReactNode {
  const session = useAccountSession();
  if (session.phase !== 'guest' || !session.signOutReason) return <UnfinishedChangeNotice />;
  return session.signOutReason === 'sessionRevoked' ? <SessionRevokedCard /> : <AccountGoneCard />;
}
