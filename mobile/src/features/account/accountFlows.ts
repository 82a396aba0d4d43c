import type { SignInStrategy } from '@dayfern/core/domain/accountSession';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Merge from 'lucide-react-native/icons/merge';
import {
  changeEmail,
  deleteAccount,
  signIn,
  signOut,
  verifyCode,
} from '../../store/account/accountActions';
import { getAccountSession } from '../../store/account/accountSession';
import type { Runtime } from '../../store/runtime';
import {
  changeEmailStrings,
  deleteAccountStrings,
  eraseDeviceStrings,
  signInStrings,
  signOutStrings,
} from '../../strings/account';
import { chooseOption } from '../../ui/sheet/chooseOption';
import { confirmAction } from '../../ui/sheet/confirmAction';
import { hideToast, showToast } from '../../ui/toast/toastStore';
import { navigationRef } from '../routes';
import { openEmailSheet } from './openEmailSheet';

/** Remounts every screen, so that no draft or Undo outlives the erased data. */
function resetToToday(): void {
  hideToast();
  navigationRef.reset({ routes: [{ name: 'Tabs' }] });
}

async function chooseSignInStrategy(): Promise<SignInStrategy | undefined> {
  const strategy = await chooseOption<SignInStrategy>({
    title: signInStrings.choiceTitle,
    options: [
      { ...signInStrings.merge, icon: Merge, result: 'merge' },
      { ...signInStrings.replace, icon: CloudDownload, result: 'replace' },
    ],
  });
  if (strategy !== 'replace') return strategy;

  const isConfirmed = await confirmAction({
    ...signInStrings.replaceConfirmation,
    isDestructive: true,
  });
  return isConfirmed ? strategy : chooseSignInStrategy();
}

export async function runSignInFlow(runtime: Runtime): Promise<void> {
  const verification = await openEmailSheet({
    title: signInStrings.title,
    introduction: signInStrings.introduction,
    submitCode: async (request) => ({
      email: request.email,
      ...(await verifyCode(runtime, request)),
    }),
  });
  if (!verification) return;

  const strategy = verification.needsChoice ? await chooseSignInStrategy() : 'merge';
  if (strategy && (await signIn(runtime, verification.email, strategy)))
    showToast(signInStrings.done);
}

export async function runChangeEmailFlow(runtime: Runtime): Promise<void> {
  const { title, introduction, done, unchanged } = changeEmailStrings;
  const isChanged = await openEmailSheet({
    title,
    introduction,
    submitCode: (request) => changeEmail(runtime, request),
  });
  if (isChanged !== undefined) showToast(isChanged ? done : unchanged);
}

export async function runSignOutFlow(runtime: Runtime, unsyncedCount: number): Promise<void> {
  const isConfirmed = await confirmAction({
    title: signOutStrings.title,
    message:
      unsyncedCount > 0
        ? signOutStrings.formatUnsyncedWarning(unsyncedCount)
        : signOutStrings.message,
    confirmLabel: signOutStrings.label,
    declineLabel: signOutStrings.decline,
    isDestructive: true,
  });
  if (!isConfirmed) return;

  resetToToday();
  if (await signOut(runtime)) showToast(signOutStrings.done);
}

async function confirmAndDelete(
  runtime: Runtime,
  { confirmation, done }: typeof eraseDeviceStrings,
): Promise<void> {
  if (!(await confirmAction({ ...confirmation, isDestructive: true }))) return;

  resetToToday();
  if (await deleteAccount(runtime)) showToast(done);
}

export function runEraseDeviceFlow(runtime: Runtime): Promise<void> {
  return confirmAndDelete(runtime, eraseDeviceStrings);
}

export async function runDeleteAccountFlow(runtime: Runtime): Promise<void> {
  const session = await getAccountSession(runtime).read();
  // After a forced sign-out the device has no credential for the account that holds its records.
  const isSignedOut = session.phase === 'guest' && session.previousUid !== undefined;
  await confirmAndDelete(runtime, isSignedOut ? eraseDeviceStrings : deleteAccountStrings);
}
