import type { ReactNode } from 'react';
import { useAccountSession } from '../../store/account/accountSession';
import { useRuntime } from '../../store/runtime';
import { deleteAccountStrings } from '../../strings/account';
import { Button } from '../../ui/Button';
import { runDeleteAccountFlow } from './accountFlows';

export function DeleteAccountButton(): ReactNode {
  const runtime = useRuntime();
  // During a sign-in the credential may belong to the guest or already to the account.
  const isSigningIn = useAccountSession().phase === 'signingIn';
  return (
    <Button
      variant="destructive"
      label={deleteAccountStrings.label}
      onPress={() => runDeleteAccountFlow(runtime)}
      isDisabled={isSigningIn}
    />
  );
}
