import {
  forceSignOut,
  type AccountSession,
  type PendingSignIn,
} from '@dayfern/core/domain/accountSession';
import {
  completeSignInCallable,
  deleteAccountCallable,
} from '@dayfern/core/ports/accountCallables';
import type { Runtime } from '../runtime';
import { getSyncEngine } from '../sync/syncEngine';
import { ACCOUNT_SESSION_KEY, getAccountSession, replaceAccountSession } from './accountSession';
import { hasErrorCode } from './hasErrorCode';
import { callServer, getServerStateCache, invokeCallable } from './serverClient';

async function isBoundTo({ services }: Runtime, uid: string): Promise<boolean> {
  const user = await (await services.loadServer()).session.getUser();
  return user?.uid === uid && !user.isAnonymous;
}

async function exchangeCredential(
  runtime: Runtime,
  signIn: PendingSignIn,
): Promise<AccountSession> {
  const { email } = signIn;
  const { uid, customToken, hasData } = await callServer(runtime, completeSignInCallable, {
    email,
  });

  // The account can be deleted after the user chose Replace, which would then discard the only copy.
  const next: PendingSignIn = { ...signIn, uid, strategy: hasData ? signIn.strategy : 'merge' };
  // Stored first: once the guest's credential is replaced, the call above cannot be repeated.
  await replaceAccountSession(runtime, signIn, next);
  await runtime.database.flush();

  await (await runtime.services.loadServer()).session.signIn(customToken);
  return next;
}

async function continueSignIn(runtime: Runtime, signIn: PendingSignIn): Promise<AccountSession> {
  const { uid, strategy } = signIn;
  if (uid === null || !(await isBoundTo(runtime, uid))) {
    return exchangeCredential(runtime, signIn).catch((error: unknown) => {
      if (!hasErrorCode(error, 'codeExpired')) throw error;
      return forceSignOut(signIn, 'signInFailed');
    });
  }

  // The user can cancel while the credential loads.
  if ((await getAccountSession(runtime).read()) !== signIn) return signIn;

  const engine = getSyncEngine(runtime);
  await (strategy === 'merge' ? engine.prepareMerge(uid) : engine.replaceFromAccount(uid));
  return { phase: 'bound', uid };
}

async function deleteServerAccount(runtime: Runtime): Promise<AccountSession> {
  const { session } = await runtime.services.loadServer();
  try {
    if (await session.getUser()) await invokeCallable(runtime, deleteAccountCallable, null);
  } catch (error) {
    if (hasErrorCode(error, 'sessionRevoked'))
      return { phase: 'signingOut', signOutReason: 'sessionRevoked' };
    // `accountDeleted` means that an earlier attempt succeeded, and its reply was lost.
    if (!hasErrorCode(error, 'accountDeleted')) throw error;
  }
  return { phase: 'signingOut' };
}

async function discardCredential(runtime: Runtime): Promise<void> {
  await getSyncEngine(runtime).forgetAccount();
  await (await runtime.services.loadServer()).session.signOut();
  await getServerStateCache(runtime).reset();
}

/** Does the work of one phase. Resolves with the next state, or with `session` if it is at rest. */
export async function runSessionStep(
  runtime: Runtime,
  session: AccountSession,
): Promise<AccountSession> {
  switch (session.phase) {
    case 'guest':
      return session;
    case 'signingIn':
      return continueSignIn(runtime, session);
    case 'bound':
      if (!(await isBoundTo(runtime, session.uid))) return forceSignOut(session, 'credentialLost');
      getSyncEngine(runtime).start(session.uid);
      return session;
    case 'erasing':
      await runtime.database.eraseAll([ACCOUNT_SESSION_KEY]);
      runtime.services.deleteTemporaryFiles();
      return session.next;
    case 'deleting':
      return deleteServerAccount(runtime);
    case 'signingOut':
      await discardCredential(runtime);
      return { ...session, phase: 'guest' };
  }
}
