import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '@dayfern/core/domain/emailCode';
import { MINUTE_MS, type Timestamp } from '@dayfern/core/domain/time';
import type { AccountErrorCode, CodeRequest } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { timingSafeEqual } from 'node:crypto';
import type { AccountCallContext } from './accountServerServices';
import {
  getCodeReference,
  hashCode,
  VERIFICATION_LIFETIME_MS,
  type CodeDocument,
} from './codeDocument';

function requireUsableCode(snapshot: DocumentSnapshot, now: Timestamp): CodeDocument {
  const stored = snapshot.data() as CodeDocument | undefined;
  if (!stored || now >= stored.sentAt + CODE_LIFETIME_MINUTES * MINUTE_MS)
    throw new CallError<AccountErrorCode>('codeExpired', 'No unexpired code exists for email');
  if (stored.verifiedAt !== null || stored.attemptCount >= MAX_CODE_ATTEMPTS)
    throw new CallError<AccountErrorCode>('codeUsedUp', 'The code is used or has no attempt left');
  return stored;
}

/**
 * An optimistic transaction: the write commits only if the document is unchanged since the read.
 * Under `runTransaction`, concurrent attempts hold read locks that time each other out.
 */
async function recordAttempt(
  reference: DocumentReference,
  attemptHash: Buffer,
  now: Timestamp,
): Promise<Pick<CodeDocument, 'attemptCount' | 'verifiedAt'>> {
  const snapshot = await reference.get();
  const { attemptCount, codeHash } = requireUsableCode(snapshot, now);
  const changes = {
    attemptCount: attemptCount + 1,
    verifiedAt: timingSafeEqual(attemptHash, codeHash) ? now : null,
  };
  try {
    await reference.update(changes, { lastUpdateTime: snapshot.updateTime });
    return changes;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    return recordAttempt(reference, attemptHash, now);
  }
}

/** Counts one attempt. The right code is invalidated, and marks `email` as verified for the caller. */
export async function consumeCode(
  { uid, services }: AccountCallContext,
  { email, code }: CodeRequest,
): Promise<void> {
  const reference = getCodeReference(services.firestore, uid, email);
  const now = services.getNow();
  const { salt } = requireUsableCode(await reference.get(), now);
  const attempt = await recordAttempt(reference, await hashCode(code, salt), now);
  if (attempt.verifiedAt === null) {
    throw new CallError<AccountErrorCode>('wrongCode', 'The code does not match', {
      remainingAttempts: MAX_CODE_ATTEMPTS - attempt.attemptCount,
    });
  }
}

export async function assertEmailVerified(
  { uid, services }: AccountCallContext,
  email: string,
): Promise<void> {
  const stored = (await getCodeReference(services.firestore, uid, email).get()).data() as
    CodeDocument | undefined;
  const verifiedAt = stored?.verifiedAt ?? null;
  if (verifiedAt === null || services.getNow() >= verifiedAt + VERIFICATION_LIFETIME_MS)
    throw new CallError<AccountErrorCode>(
      'codeExpired',
      'The caller has no current verification of email',
    );
}
