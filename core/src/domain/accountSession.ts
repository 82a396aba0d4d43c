import { COLLECTION_NAMES } from './collections';

/** Settings alone are no reason to ask whether to merge or replace. */
export const CONTENT_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'settings');

/** `replace` discards the records of the device, never those of the account. */
export type SignInStrategy = 'merge' | 'replace';

export type PendingSignIn = {
  phase: 'signingIn';
  email: string;
  strategy: SignInStrategy;
  /** Null until the server has named the account of `email`. */
  uid: string | null;
};

/** A sign-out that the user did not ask for. The device keeps its records. */
type ForcedSignOut = {
  /** Removed when the user dismisses the notice. */
  signOutReason: 'accountDeleted' | 'sessionRevoked' | 'credentialLost' | 'signInFailed';
  /** The account that the records were synced with, unless it is known to be deleted. */
  previousUid?: string;
};

/**
 * The relation of this device to an account. It is stored before each step, and each step is
 * idempotent, so an interrupted change resumes. Only `guest` and `bound` are at rest.
 */
export type AccountSession =
  | ({ phase: 'guest' } & Partial<ForcedSignOut>)
  | PendingSignIn
  | { phase: 'bound'; uid: string }
  | { phase: 'erasing'; next: AccountSession }
  | { phase: 'deleting' }
  | ({ phase: 'signingOut' } & Partial<ForcedSignOut>);

export function forceSignOut(
  session: AccountSession,
  signOutReason: ForcedSignOut['signOutReason'],
): AccountSession {
  // The refusal can be about the guest, which is deleted a day after an interrupted sign-in.
  if (session.phase === 'signingIn') return { phase: 'signingOut', signOutReason: 'signInFailed' };

  const previousUid =
    session.phase === 'bound' && signOutReason !== 'accountDeleted' ? session.uid : undefined;
  return { phase: 'signingOut', signOutReason, previousUid };
}

/** While true, the stored credential belongs to an account that the user has left. */
export function isLeavingAccount({ phase }: AccountSession): boolean {
  return phase === 'erasing' || phase === 'deleting' || phase === 'signingOut';
}
