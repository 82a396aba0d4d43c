import * as v from 'valibot';
import { createCodeSchema, createEmailSchema } from '../domain/emailCode';
import { STORE_NAMES } from './billing';
import { defineCallable } from './callable';

const MAX_REQUEST_BYTES = 2 ** 10;
const MAX_RECEIPT_REQUEST_BYTES = 32 * 2 ** 10;

export type BillingErrorCode = 'invalidReceipt' | 'storeUnavailable';

export type AccountErrorCode =
  'resendTooSoon' | 'mailFailed' | 'wrongCode' | 'codeExpired' | 'codeUsedUp' | 'emailInUse';

const emailRequestSchema = v.strictObject({ email: createEmailSchema() });
const codeRequestSchema = v.strictObject({ email: createEmailSchema(), code: createCodeSchema() });
export type CodeRequest = v.InferOutput<typeof codeRequestSchema>;

/** Has no effect. The status is part of every response. */
export const getAccountStatusCallable = defineCallable({
  group: 'account',
  name: 'getStatus',
  requestSchema: v.null(),
  replySchema: v.null(),
  maxRequestBytes: MAX_REQUEST_BYTES,
});

export const requestCodeCallable = defineCallable({
  group: 'account',
  name: 'requestCode',
  requestSchema: emailRequestSchema,
  replySchema: v.null(),
  maxRequestBytes: MAX_REQUEST_BYTES,
});

/** Changes no account, so the user can still cancel when asked to merge or replace. */
export const verifyCodeCallable = defineCallable({
  group: 'account',
  name: 'verifyCode',
  requestSchema: codeRequestSchema,
  replySchema: v.object({ ownerUid: v.nullable(v.string()), hasData: v.boolean() }),
  maxRequestBytes: MAX_REQUEST_BYTES,
});

/** Follows `verifyCode`. It is idempotent, so the app can repeat it after a lost reply or a kill. */
export const completeSignInCallable = defineCallable({
  group: 'account',
  name: 'completeSignIn',
  requestSchema: emailRequestSchema,
  replySchema: v.object({ uid: v.string(), customToken: v.string(), hasData: v.boolean() }),
  maxRequestBytes: MAX_REQUEST_BYTES,
});

export const changeEmailCallable = defineCallable({
  group: 'account',
  name: 'changeEmail',
  requestSchema: codeRequestSchema,
  replySchema: v.null(),
  maxRequestBytes: MAX_REQUEST_BYTES,
});

export const deleteAccountCallable = defineCallable({
  group: 'account',
  name: 'deleteAccount',
  requestSchema: v.null(),
  replySchema: v.null(),
  maxRequestBytes: MAX_REQUEST_BYTES,
});

export const verifyReceiptCallable = defineCallable({
  group: 'account',
  name: 'verifyReceipt',
  requestSchema: v.strictObject({
    receipt: v.strictObject({
      store: v.picklist(STORE_NAMES),
      token: v.pipe(v.string(), v.nonEmpty()),
    }),
    /** True for Buy and Restore, which take the purchase from its current owner. */
    transfersOwnership: v.boolean(),
  }),
  replySchema: v.null(),
  maxRequestBytes: MAX_RECEIPT_REQUEST_BYTES,
});
