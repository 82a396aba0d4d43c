import { DAY_MS } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import {
  applyRenewals,
  createSubscription,
  STORE_ACTIONS,
  toTransaction,
} from '@dayfern/dev/testStore/subscription';
import { createAppStoreNotificationFunction } from '@dayfern/functions/src/billing/appStoreNotifications';
import { recheckVoidedPurchases } from '@dayfern/functions/src/billing/recheckVoidedPurchases';
import { UnsecuredJWT } from 'jose';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createAccountServer, signReceipt } from '../../support/accountServer';

let server, buyer;

beforeEach(() => {
  server = createAccountServer();
  buyer = server.createCaller();
});

async function readPlusActive() {
  return (await buyer.readStatus()).plusActive;
}

describe('App Store notifications', () => {
  let subscription;

  beforeEach(async () => {
    subscription = createSubscription(server.now);
    await buyer.presentReceipt(subscription);
    server.now += DAY_MS;
  });

  /** Resolves with the status of the response. */
  async function postBody(body) {
    const sendStatus = vi.fn();
    const handleRequest = createAppStoreNotificationFunction(() => server.services);
    await handleRequest({ headers: {}, body }, { sendStatus });
    return sendStatus.mock.lastCall[0];
  }

  function postNotification(signedTransactionInfo) {
    return postBody({
      signedPayload: new UnsecuredJWT({ data: { signedTransactionInfo } }).encode(),
    });
  }

  async function postRefund(refundedSubscription) {
    return postNotification(
      await signReceipt(STORE_ACTIONS.refund(refundedSubscription, server.now), server.now),
    );
  }

  test('a refund ends Plus without a call from the app', async () => {
    expect(await postRefund(subscription)).toBe(200);
    expect(await readPlusActive()).toBe(false);
  });

  test('a notification that arrives after a later refund does not bring Plus back', async () => {
    const lateTransaction = await signReceipt(subscription, server.now - 1);
    await postRefund(subscription);
    expect(await postNotification(lateTransaction)).toBe(200);
    expect(await readPlusActive()).toBe(false);
  });

  test('a refund that is repeated after its reversal does not end Plus', async () => {
    const refund = await signReceipt(STORE_ACTIONS.refund(subscription, server.now), server.now);
    const reversal = await signReceipt(subscription, server.now + 1);
    for (const transaction of [refund, reversal, refund]) await postNotification(transaction);
    expect(await readPlusActive()).toBe(true);
  });

  test('a receipt that is first presented after its refund gives no Plus', async () => {
    const signedAt = server.now;
    const unseenSubscription = createSubscription(signedAt);
    server.now += DAY_MS;
    await postRefund(unseenSubscription);
    const account = await server.createCaller().presentReceipt(unseenSubscription, { signedAt });
    expect(account.plusActive).toBe(false);
  });

  test('the refund of an earlier billing period leaves the current one', async () => {
    server.now = subscription.expiresDate;
    await buyer.presentReceipt(applyRenewals(subscription, server.now));
    server.now += DAY_MS;
    await postRefund(subscription);
    expect(await readPlusActive()).toBe(true);
  });

  test('an unsigned transaction is refused and changes nothing', async () => {
    const refund = toTransaction(STORE_ACTIONS.refund(subscription, server.now), server.now);
    expect(await postNotification(new UnsecuredJWT(refund).encode())).toBe(400);
    expect(await readPlusActive()).toBe(true);
  });

  test('a notification without a transaction is acknowledged', async () => {
    expect(await postNotification(undefined)).toBe(200);
  });

  test('a malformed body is refused', async () => {
    expect(await postBody({ signedPayload: 'text' })).toBe(400);
  });

  test('a failed write is answered with an error status', async () => {
    vi.spyOn(server.services.firestore, 'runTransaction').mockRejectedValueOnce(
      new Error('Unavailable'),
    );
    expect(await postRefund(subscription)).toBe(500);
  });
});

describe('voided Google Play purchases', () => {
  let token, expiresAt;

  beforeEach(async () => {
    token = randomUUID();
    expiresAt = server.now + 30 * DAY_MS;
    server.services.listVoidedTokens = async () => [token];
    server.services.receiptVerifiers.googlePlay = async (storeId, now) => {
      if (storeId !== token) throw new CallError('invalidReceipt', 'Unknown token');
      return { storeId, expiresAt, effectiveAt: now, attestedAt: now };
    };
    await buyer.callFunction('verifyReceipt', {
      receipt: { store: 'googlePlay', token },
      transfersOwnership: true,
    });
    server.now += DAY_MS;
  });

  test('a refund ends Plus without a call from the app', async () => {
    expiresAt = server.now;
    await recheckVoidedPurchases(server.services);
    expect(await readPlusActive()).toBe(false);
  });

  test('the refund of an earlier order leaves the current one', async () => {
    await recheckVoidedPurchases(server.services);
    expect(await readPlusActive()).toBe(true);
  });

  test('an invalid token does not block the next one', async () => {
    expiresAt = server.now;
    server.services.listVoidedTokens = async () => ['invalid', token];
    await recheckVoidedPurchases(server.services);
    expect(await readPlusActive()).toBe(false);
  });
});
