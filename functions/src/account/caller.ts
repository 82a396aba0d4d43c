import { CallError } from '@dayfern/core/ports/callable';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { DocumentData } from 'firebase-admin/firestore';

/** `sessionId` tells the devices of one account apart. It is the uid that the device had as a guest. */
export type Caller = { uid: string; sessionId: string };

/** Undefined for a token that is neither anonymous nor issued by `completeSignIn`. */
export function toCaller(token: DecodedIdToken): Caller | undefined {
  const sessionId = token.firebase.sign_in_provider === 'anonymous' ? token.uid : token.sessionId;
  return typeof sessionId === 'string' ? { uid: token.uid, sessionId } : undefined;
}

/** An account has `sessionIds` from the moment that it has an email. */
export function assertSessionActive(
  accountData: DocumentData | undefined,
  { sessionId }: Caller,
): void {
  const sessionIds: string[] | undefined = accountData?.sessionIds;
  if (sessionIds && !sessionIds.includes(sessionId))
    throw new CallError('sessionRevoked', 'The sessionId of this token is revoked');
}
