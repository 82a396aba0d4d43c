import { LOOPBACK_HOST } from '@dayfern/dev/addresses';
import { createSigningIdentity, signTransaction } from '@dayfern/dev/testStore/signingIdentity';
import { TEST_PRODUCT, toTransaction } from '@dayfern/dev/testStore/subscription';
import { accountHandlers } from '@dayfern/functions/src/account/accountHandlers';
import { verifyAppStoreReceipt } from '@dayfern/functions/src/adapters/appStoreReceipts';
import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { createSmtpMailer } from '@dayfern/functions/src/adapters/smtpMailer';
import { runHandler } from '@dayfern/functions/src/callable/runHandler';
import { randomUUID } from 'node:crypto';
import { readLatestCode } from './mailbox';
import { ports } from './testAddresses';

const identity = await createSigningIdentity();

/** The App Store token of `subscription`, under the root that the server trusts. */
export function signReceipt(subscription, signedAt) {
  return signTransaction(identity, toTransaction(subscription, signedAt));
}

function createCaller(services, { uid = randomUUID(), sessionId = uid, ipAddress = randomUUID() }) {
  function callFunction(name, data = null) {
    const handler = accountHandlers.find(({ callable }) => callable.name === name);
    return runHandler(handler, services, {
      caller: { uid, sessionId },
      ipAddress,
      data,
      byteCount: 0,
    });
  }

  /** Resolves with the code from the delivered mail. */
  async function requestCode(email) {
    await callFunction('requestCode', { email });
    return readLatestCode(email);
  }

  return {
    uid,
    sessionId,
    callFunction,
    requestCode,
    readStatus: async () => (await callFunction('getStatus')).account,
    async signIn(email) {
      await callFunction('verifyCode', { email, code: await requestCode(email) });
      return callFunction('completeSignIn', { email });
    },
    async presentReceipt(
      subscription,
      { transfersOwnership = true, signedAt = services.getNow() } = {},
    ) {
      const receipt = { store: 'appStore', token: await signReceipt(subscription, signedAt) };
      return (await callFunction('verifyReceipt', { receipt, transfersOwnership })).account;
    },
  };
}

/** The account handlers in this process. Assign `now` to move their clock, and `smtpPort` to reroute mail. */
export function createAccountServer() {
  const server = {
    now: Date.now(),
    smtpPort: ports.smtp,
    createCaller: (options = {}) => createCaller(server.services, options),
    /** Resolves with a caller that uses the token of a new sign-in. */
    async signInDevice(email) {
      const guest = server.createCaller();
      const { reply } = await guest.signIn(email);
      return server.createCaller({ uid: reply.uid, sessionId: guest.uid });
    },
    services: {
      ...createServerServices(),
      getNow: () => server.now,
      dailyCodeLimitPerIp: 50,
      mailer: createSmtpMailer(() => ({
        url: `smtp://${LOOPBACK_HOST}:${server.smtpPort}`,
        from: 'hello@dayfern.test',
        requiresTls: false,
      })),
      receiptVerifiers: {
        appStore: (token) =>
          verifyAppStoreReceipt(token, {
            ...TEST_PRODUCT,
            rootFingerprint: identity.rootFingerprint,
          }),
      },
    },
  };
  return server;
}
