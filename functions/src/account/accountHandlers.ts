import { CONTENT_COLLECTION_NAMES } from '@dayfern/core/domain/accountSession';
import {
  changeEmailCallable,
  completeSignInCallable,
  deleteAccountCallable,
  getAccountStatusCallable,
  requestCodeCallable,
  verifyCodeCallable,
  verifyReceiptCallable,
} from '@dayfern/core/ports/accountCallables';
import type { Firestore } from 'firebase-admin/firestore';
import { applyReceipt } from '../billing/applyReceipt';
import { defineHandler, type Handler } from '../callable/runHandler';
import { deleteAccount } from './accountDeletion';
import { getAccountReference, readAccountStatus } from './accountDocument';
import { buildEmailChangedMail } from './accountMails';
import type { AccountCallContext, AccountServerServices } from './accountServerServices';
import { bindEmail, getEmailOwnerReference, replaceEmail } from './emailOwnership';
import { sendCode } from './sendCode';
import { assertEmailVerified, consumeCode } from './verifyCode';

async function hasContent(firestore: Firestore, uid: string): Promise<boolean> {
  const account = getAccountReference(firestore, uid);
  const samples = await Promise.all(
    CONTENT_COLLECTION_NAMES.map((name) => account.collection(name).limit(1).get()),
  );
  return samples.some((sample) => !sample.empty);
}

const getStatusHandler = defineHandler(getAccountStatusCallable, async () => ({ reply: null }));

const requestCodeHandler = defineHandler(
  requestCodeCallable,
  async ({ email }, context: AccountCallContext) => {
    await sendCode(context, email);
    return { reply: null };
  },
);

const verifyCodeHandler = defineHandler(
  verifyCodeCallable,
  async (request, context: AccountCallContext) => {
    const { firestore } = context.services;
    await consumeCode(context, request);
    const owner = await getEmailOwnerReference(firestore, request.email).get();
    const ownerUid: string | null = owner.get('uid') ?? null;
    const hasData = ownerUid !== null && (await hasContent(firestore, ownerUid));
    return { reply: { ownerUid, hasData } };
  },
);

const completeSignInHandler = defineHandler(
  completeSignInCallable,
  async ({ email }, context: AccountCallContext) => {
    const { services, sessionId } = context;
    await assertEmailVerified(context, email);
    const uid = await bindEmail(services, context, email);
    const [customToken, hasData, account] = await Promise.all([
      services.auth.createCustomToken(uid, { sessionId }),
      hasContent(services.firestore, uid),
      readAccountStatus(services.firestore, uid),
    ]);
    return { reply: { uid, customToken, hasData }, account };
  },
);

const changeEmailHandler = defineHandler(
  changeEmailCallable,
  async ({ email, code }, context: AccountCallContext) => {
    const { account, services } = context;
    await consumeCode(context, { email, code });
    const previousEmail = await replaceEmail(services.firestore, context, email);
    if (previousEmail !== email) {
      // The previous mailbox may no longer exist, which must not fail the change. The mailer logs it.
      await services.mailer
        .sendMail(buildEmailChangedMail(previousEmail, email))
        .catch(() => undefined);
    }
    return { reply: null, account: { ...account, email } };
  },
);

const deleteAccountHandler = defineHandler(
  deleteAccountCallable,
  async (_request, { uid, services }: AccountCallContext) => {
    await deleteAccount(services, uid);
    return { reply: null };
  },
);

const verifyReceiptHandler = defineHandler(
  verifyReceiptCallable,
  async ({ receipt, transfersOwnership }, { uid, services }: AccountCallContext) => {
    await applyReceipt(services, receipt, { uid, transfersOwnership });
    return { reply: null, account: await readAccountStatus(services.firestore, uid) };
  },
);

export const accountHandlers: Handler<AccountServerServices>[] = [
  getStatusHandler,
  requestCodeHandler,
  verifyCodeHandler,
  completeSignInHandler,
  changeEmailHandler,
  deleteAccountHandler,
  verifyReceiptHandler,
];
