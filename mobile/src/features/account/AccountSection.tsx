import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { cancelSignIn, pushBeforeSignOut } from '../../store/account/accountActions';
import { useAccountSession } from '../../store/account/accountSession';
import { refreshBoundAccount } from '../../store/account/sessionWorker';
import { useRuntime } from '../../store/runtime';
import {
  accountStrings,
  changeEmailStrings,
  describeAccountError,
  signInStrings,
  signOutStrings,
} from '../../strings/account';
import { FormCard, FormRow } from '../../ui/FormCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { showToast } from '../../ui/toast/toastStore';
import { PlusStatusRow, RestorePurchasesRow } from '../plus/PlusRows';
import { SyncStatusRow } from '../sync/SyncStatusRow';
import { runChangeEmailFlow, runSignInFlow, runSignOutFlow } from './accountFlows';
import { UnfinishedChangeNotice } from './UnfinishedChangeNotice';

function SignOutRow(): ReactNode {
  const runtime = useRuntime();
  const [isPushing, setIsPushing] = useState(false);

  async function pushAndConfirm(): Promise<void> {
    if (isPushing) return;
    setIsPushing(true);
    try {
      const unsyncedCount = await pushBeforeSignOut(runtime).finally(() => setIsPushing(false));
      await runSignOutFlow(runtime, unsyncedCount);
    } catch (error) {
      showToast(describeAccountError(error));
    }
  }

  return (
    <FormRow
      icon={LogOut}
      label={signOutStrings.label}
      value={isPushing ? signOutStrings.pushing : undefined}
      onPress={pushAndConfirm}
    />
  );
}

export function AccountSection(): ReactNode {
  const runtime = useRuntime();
  const session = useAccountSession();
  const { phase } = session;

  useEffect(() => void refreshBoundAccount(runtime), [runtime]);

  return (
    <>
      <SectionHeader title={accountStrings.sectionTitle} />
      <UnfinishedChangeNotice />
      <FormCard>
        {phase === 'guest' && (
          <FormRow
            icon={Mail}
            label={signInStrings.row}
            hint={signInStrings.rowHint}
            onPress={() => runSignInFlow(runtime)}
          />
        )}
        {phase === 'signingIn' && (
          <FormRow icon={Mail} label={signInStrings.inProgress} hint={session.email} />
        )}
        {phase === 'signingIn' && (
          <FormRow icon={X} label={signInStrings.cancel} onPress={() => cancelSignIn(runtime)} />
        )}
        {phase === 'bound' && <SyncStatusRow />}
        {phase === 'bound' && (
          <FormRow
            icon={Mail}
            label={changeEmailStrings.title}
            onPress={() => runChangeEmailFlow(runtime)}
          />
        )}
        <PlusStatusRow />
        <RestorePurchasesRow />
        {phase === 'bound' && <SignOutRow />}
      </FormCard>
    </>
  );
}
