import {
  CONTENT_COLLECTION_NAMES,
  type AccountSession,
  type SignInStrategy,
} from '@dayfern/core/domain/accountSession';
import { RESEND_DELAY_SECONDS } from '@dayfern/core/domain/emailCode';
import type { Timestamp } from '@dayfern/core/domain/time';
import {
  changeEmailCallable,
  requestCodeCallable,
  verifyCodeCallable,
  type CodeRequest,
} from '@dayfern/core/ports/accountCallables';
import { claimPlusAfterSignIn } from '../plus/purchases';
import type { Runtime } from '../runtime';
import { getSyncEngine } from '../sync/syncEngine';
import { getAccountSession } from './accountSession';
import { hasErrorCode } from './hasErrorCode';
import { callServer, getServerStateCache } from './serverClient';
import { getSessionWorker } from './sessionWorker';

/** Resolves with false if the change is unfinished. The session worker then completes it later. */
async function changeSession(runtime: Runtime, next: AccountSession): Promise<boolean> {
  getSyncEngine(runtime).stop();
  await getAccountSession(runtime).update(() => next);
  return getSessionWorker(runtime).advanceSession();
}

/** Resolves with the time from which another code can be requested. */
export async function requestCode(runtime: Runtime, email: string): Promise<Timestamp> {
  let delaySeconds = RESEND_DELAY_SECONDS;
  try {
    await callServer(runtime, requestCodeCallable, { email });
  } catch (error) {
    // The previous code is still valid, so the user can go on to enter it.
    if (!hasErrorCode(error, 'resendTooSoon')) throw error;
    delaySeconds = error.details.retryAfterSeconds ?? delaySeconds;
  }
  return runtime.services.device.getNow() + delaySeconds * 1000;
}

export async function hasLocalContent({ records }: Runtime): Promise<boolean> {
  await records.loadHistory();
  const state = records.state.getState();
  return (
    state.historyTasks.size > 0 || CONTENT_COLLECTION_NAMES.some((name) => state[name].size > 0)
  );
}

/** Resolves with whether the user has to choose between Merge and Replace. */
export async function verifyCode(
  runtime: Runtime,
  request: CodeRequest,
): Promise<{ needsChoice: boolean }> {
  const session = await getAccountSession(runtime).read();
  const hasDeviceData = await hasLocalContent(runtime);
  const { ownerUid, hasData } = await callServer(runtime, verifyCodeCallable, request);
  // For a device that returns to its own account, Replace could only discard unsynced edits.
  const isReturning = session.phase === 'guest' && session.previousUid === ownerUid;
  return { needsChoice: hasData && hasDeviceData && !isReturning };
}

/** Follows a successful `verifyCode` for `email`. Resolves with whether the device is now bound. */
export async function signIn(
  runtime: Runtime,
  email: string,
  strategy: SignInStrategy,
): Promise<boolean> {
  await claimPlusAfterSignIn(runtime);
  await changeSession(runtime, { phase: 'signingIn', email, strategy, uid: null });
  return (await getAccountSession(runtime).read()).phase === 'bound';
}

export function cancelSignIn(runtime: Runtime): Promise<boolean> {
  return changeSession(runtime, { phase: 'signingOut' });
}

/** Resolves with false if `request.email` was already the address, which only revokes sessions. */
export async function changeEmail(runtime: Runtime, request: CodeRequest): Promise<boolean> {
  const { account } = await getServerStateCache(runtime).read();
  const isNewEmail = account.email !== request.email;
  try {
    await callServer(runtime, changeEmailCallable, request);
  } catch (error) {
    // An earlier attempt succeeded, and its reply was lost.
    const isRepeated =
      isNewEmail &&
      hasErrorCode(error, 'codeUsedUp') &&
      error.details.account?.email === request.email;
    if (!isRepeated) throw error;
  }
  return isNewEmail;
}

/** Pushes what it can, and resolves with the number of records that signing out would lose. */
export async function pushBeforeSignOut(runtime: Runtime): Promise<number> {
  const engine = getSyncEngine(runtime);
  await engine.pushNow();
  return engine.countUnsyncedRecords();
}

export function signOut(runtime: Runtime): Promise<boolean> {
  return changeSession(runtime, { phase: 'erasing', next: { phase: 'signingOut' } });
}

/**
 * Erases the device first, so that tasks added while the server part is pending are kept.
 * Resolves with whether the account is now deleted.
 */
export async function deleteAccount(runtime: Runtime): Promise<boolean> {
  const { phase } = await getAccountSession(runtime).read();
  const { serverTime } = await getServerStateCache(runtime).read();
  const hasServerAccount = phase !== 'guest' || serverTime !== null;
  await changeSession(runtime, {
    phase: 'erasing',
    next: hasServerAccount ? { phase: 'deleting' } : { phase: 'guest' },
  });
  const session = await getAccountSession(runtime).read();
  return session.phase === 'guest' && session.signOutReason === undefined;
}

export function dismissSignOutNotice(runtime: Runtime): Promise<void> {
  return getAccountSession(runtime).update((session) =>
    session.phase === 'guest' ? { ...session, signOutReason: undefined } : session,
  );
}
