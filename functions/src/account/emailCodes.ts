import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPTS,
  RESEND_DELAY_SECONDS,
} from '@dayfern/core/domain/emailCode';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '@dayfern/core/domain/time';
import type { AccountErrorCode, CodeRequest } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { readWithRateLimits, type RateLimit } from '../usage/rateLimit';
import { buildCodeMail } from './accountMails';
import type { AccountCallContext } from './accountServerServices';
import { hashIdentifier } from '../hashIdentifier';

const SALT_BYTES = 16;
const HASH_BYTES = 32;
/** How long after verification an interrupted sign-in can still complete. */
const VERIFICATION_LIFETIME_MS = DAY_MS;

type CodeDocument = {
  salt: Buffer;
  codeHash: Buffer;
  sentAt: Timestamp;
  attemptCount: number;
  verifiedAt: Timestamp | null;
};

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** A code is valid only for the uid that requested it, so no other caller can use up its attempts. */
export function getCodeReference(
  firestore: Firestore,
  uid: string,
  email: string,
): DocumentReference {
  return firestore.collection('emailCodes').doc(hashIdentifier(uid, email));
}

function listSendLimits(
  { uid, ipAddress, services }: AccountCallContext,
  email: string,
): RateLimit[] {
  return [
    { key: `code/email/hour/${email}`, maxCount: 10, windowMs: HOUR_MS },
    { key: `code/email/day/${email}`, maxCount: 20, windowMs: DAY_MS },
    { key: `code/uid/${uid}`, maxCount: 10, windowMs: HOUR_MS },
    { key: `code/ip/${ipAddress}`, maxCount: services.dailyCodeLimitPerIp, windowMs: DAY_MS },
  ];
}

async function storeCode(context: AccountCallContext, { email, code }: CodeRequest): Promise<void> {
  const { firestore, getNow } = context.services;
  const reference = getCodeReference(firestore, context.uid, email);
  const salt = randomBytes(SALT_BYTES);
  const codeHash = await deriveKey(code, salt, HASH_BYTES);

  await firestore.runTransaction(async (transaction) => {
    const { data, incrementCounters } = await readWithRateLimits(
      firestore,
      transaction,
      listSendLimits(context, email),
      reference,
    );
    const now = getNow();
    const previous = data as CodeDocument | undefined;
    const elapsedSeconds = previous ? (now - previous.sentAt) / 1000 : Infinity;
    if (elapsedSeconds < RESEND_DELAY_SECONDS) {
      throw new CallError<AccountErrorCode>(
        'resendTooSoon',
        `The previous code was sent less than ${RESEND_DELAY_SECONDS} seconds ago`,
        { retryAfterSeconds: Math.ceil(RESEND_DELAY_SECONDS - elapsedSeconds) },
      );
    }

    incrementCounters(now);
    const stored: CodeDocument = { salt, codeHash, sentAt: now, attemptCount: 0, verifiedAt: null };
    // `expiresAt` is the field of the collection's TTL policy.
    transaction.set(reference, { ...stored, expiresAt: new Date(now + VERIFICATION_LIFETIME_MS) });
  });
}

/** Never reads who owns `email`, so neither the reply nor its timing reveals an account. */
export async function sendCode(context: AccountCallContext, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await storeCode(context, { email, code });
  try {
    await context.services.mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    // An undelivered code must neither be accepted nor delay the next request.
    await getCodeReference(context.services.firestore, context.uid, email).delete();
    throw error;
  }
}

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
  const attempt = await recordAttempt(reference, await deriveKey(code, salt, HASH_BYTES), now);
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
