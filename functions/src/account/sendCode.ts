import { CODE_LENGTH, RESEND_DELAY_SECONDS } from '@dayfern/core/domain/emailCode';
import { DAY_MS, HOUR_MS } from '@dayfern/core/domain/time';
import type { AccountErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import { randomBytes, randomInt } from 'node:crypto';
import { toNetworkPrefix } from '../callable/callerAddress';
import { readWithRateLimits, type RateLimit } from '../usage/rateLimit';
import { buildCodeMail } from './accountMails';
import type { AccountCallContext } from './accountServerServices';
import {
  getCodeReference,
  hashCode,
  VERIFICATION_LIFETIME_MS,
  type CodeDocument,
} from './codeDocument';

const SALT_BYTES = 16;

// Together these bound the mails to an address, and the guesses at its codes. Anyone can request a
// shared code. A network gets only one reserved code, so a stranger cannot easily use them up.
const DAILY_SHARED_CODE_COUNT = 8;
const DAILY_RESERVED_CODE_COUNT = 12;

function listSharedLimits(email: string): RateLimit[] {
  return [{ key: `code/shared/${email}`, maxCount: DAILY_SHARED_CODE_COUNT, windowMs: DAY_MS }];
}

function listReservedLimits(email: string, ipAddress: string): RateLimit[] {
  return [
    { key: `code/reserved/${email}`, maxCount: DAILY_RESERVED_CODE_COUNT, windowMs: DAY_MS },
    { key: `code/network/${toNetworkPrefix(ipAddress)}/${email}`, maxCount: 1, windowMs: DAY_MS },
  ];
}

function listCallerLimits({ uid, ipAddress, services }: AccountCallContext): RateLimit[] {
  return [
    { key: `code/uid/${uid}`, maxCount: 10, windowMs: HOUR_MS },
    { key: `code/ip/${ipAddress}`, maxCount: services.dailyCodeLimitPerIp, windowMs: DAY_MS },
  ];
}

async function storeCode(
  context: AccountCallContext,
  email: string,
  hashedCode: Pick<CodeDocument, 'salt' | 'codeHash'>,
  emailLimits: RateLimit[],
): Promise<void> {
  const { firestore, getNow } = context.services;
  const reference = getCodeReference(firestore, context.uid, email);

  await firestore.runTransaction(async (transaction) => {
    const { data, incrementCounters } = await readWithRateLimits(
      firestore,
      transaction,
      [...emailLimits, ...listCallerLimits(context)],
      reference,
    );
    const now = getNow();
    const previous = data as CodeDocument | undefined;
    // The app answers `resendTooSoon` by asking for the previous code, so that must be unused.
    const elapsedSeconds =
      previous?.verifiedAt === null ? (now - previous.sentAt) / 1000 : Infinity;
    if (elapsedSeconds < RESEND_DELAY_SECONDS) {
      throw new CallError<AccountErrorCode>(
        'resendTooSoon',
        `The previous code was sent less than ${RESEND_DELAY_SECONDS} seconds ago`,
        { retryAfterSeconds: Math.ceil(RESEND_DELAY_SECONDS - elapsedSeconds) },
      );
    }

    incrementCounters(now);
    const stored: CodeDocument = { ...hashedCode, sentAt: now, attemptCount: 0, verifiedAt: null };
    // `expiresAt` is the field of the collection's TTL policy.
    transaction.set(reference, { ...stored, expiresAt: new Date(now + VERIFICATION_LIFETIME_MS) });
  });
}

/** Never reads who owns `email`, so neither the reply nor its timing reveals an account. */
export async function sendCode(context: AccountCallContext, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTES);
  const hashedCode = { salt, codeHash: await hashCode(code, salt) };
  try {
    await storeCode(context, email, hashedCode, listSharedLimits(email));
  } catch (error) {
    if (!(error instanceof CallError && error.code === 'rateLimited')) throw error;
    await storeCode(context, email, hashedCode, listReservedLimits(email, context.ipAddress));
  }

  try {
    await context.services.mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    // An undelivered code must neither be accepted nor delay the next request.
    await getCodeReference(context.services.firestore, context.uid, email).delete();
    throw error;
  }
}
