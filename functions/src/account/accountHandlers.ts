import { CONTENT_COLLECTION_NAMES } from '@dayfern/core/domain/accountSession';
import {
  changeEmailCallable,
  completeSignInCallable,
  deleteAccountCallable,
  getAccountStatusCallable,
  requestCodeCallable,
  verifyCodeCallable,
} from '@dayfern/core/ports/accountCallables';
import type { Firestore } from 'firebase-admin/firestore';
import { verifyReceiptHandler } from '../billing/verifyReceiptHandler';
import { defineHandler, type Handler } from '../callable/runHandler';
import { deleteAccount } from './accountDeletion';
import { getAccountReference, readOrCreateAccount } from './accountDocument';
import { buildEmailChangedMail } from './accountMails';
import type { AccountCallContext, AccountServerServices } from './accountServerServices';
import { assertEmailVerified, consumeCode, sendCode } from './emailCodes';
import { bindEmail, getEmailOwnerReference, replaceEmail } from './emailOwnership';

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
    return { reply: { hasData: owner.exists && (await hasContent(firestore, owner.get('uid'))) } };
  },
);

const completeSignInHandler = defineHandler(
  completeSignInCallable,
  async ({ email }, context: AccountCallContext) => {
    const { services } = context;
    await assertEmailVerified(context, email);
    const uid = await bindEmail(services, context.uid, email);
    const [customToken, hasData, account] = await Promise.all([
      services.auth.createCustomToken(uid, { bound: true }),
      hasContent(services.firestore, uid),
      readOrCreateAccount(services.firestore, uid),
    ]);
    return { reply: { uid, customToken, hasData }, account };
  },
);

const changeEmailHandler = defineHandler(
  changeEmailCallable,
  async ({ email, code }, context: AccountCallContext) => {
    const { uid, account, services } = context;
    await consumeCode(context, { email, code });
    const previousEmail = await replaceEmail(services.firestore, uid, email);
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

export const accountHandlers: Handler<AccountServerServices>[] = [
  getStatusHandler,
  requestCodeHandler,
  verifyCodeHandler,
  completeSignInHandler,
  changeEmailHandler,
  deleteAccountHandler,
  verifyReceiptHandler,
];
