import type { ReactNode } from 'react';
import { deleteAccount, dismissAccountGoneNotice } from '../../store/account/accountActions';
import { useAccountSession } from '../../store/account/accountSession';
import { useRuntime } from '../../store/runtime';
import { accountGoneStrings } from '../../strings/account';
import { DismissibleCard } from '../../ui/DismissibleCard';
import { Pill } from '../../ui/Pill';
import { confirmAction } from '../../ui/sheet/confirmAction';
import { Text } from '../../ui/Text';
import { UnfinishedChangeNotice } from './UnfinishedChangeNotice';

function AccountGoneCard(): ReactNode {
  const runtime = useRuntime();
  const { title, message, dismiss, keep, erase, eraseConfirmation } = accountGoneStrings;

  function dismissCard(): void {
    void dismissAccountGoneNotice(runtime);
  }

  async function eraseIfConfirmed(): Promise<void> {
    if (await confirmAction({ ...eraseConfirmation, isDestructive: true }))
      await deleteAccount(runtime);
  }

  return (
    <DismissibleCard
      title={title}
      dismissLabel={dismiss}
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

export function AccountNotice(): ReactNode {
  const session = useAccountSession();
  const isAccountGone = session.phase === 'guest' && session.isAccountGone;
  return isAccountGone ? <AccountGoneCard /> : <UnfinishedChangeNotice />;
}
