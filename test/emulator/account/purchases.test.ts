import { DAY_MS } from '@dayfern/core/domain/time';
import {
  applyRenewals,
  createSubscription,
  STORE_ACTIONS,
} from '@dayfern/dev/testStore/subscription';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createAccountServer } from '../../support/accountServer';
import { createUniqueEmail } from '../../support/mailbox';

const DAILY_CHECK = { transfersOwnership: false };

let server, buyer, other, subscription;

beforeEach(async () => {
  server = createAccountServer();
  buyer = server.createCaller();
  other = server.createCaller();
  subscription = createSubscription(server.now);
  await buyer.presentReceipt(subscription);
});

function readPlusActive(...callers) {
  return Promise.all(callers.map(async (caller) => (await caller.readStatus()).plusActive));
}

test('a valid receipt sets plusActive and plusExpiresAt', async () => {
  expect(await buyer.readStatus()).toMatchObject({
    plusActive: true,
    plusExpiresAt: subscription.expiresDate,
  });
});

test('a receipt that fails verification gives no Plus', async () => {
  const request = { receipt: { store: 'appStore', token: 'a.b.c' }, transfersOwnership: true };
  await expect(other.callFunction('verifyReceipt', request)).rejects.toMatchObject({
    code: 'invalidReceipt',
  });
  expect(await readPlusActive(other)).toEqual([false]);
});

test('an expired receipt gives no Plus', async () => {
  server.now = subscription.expiresDate;
  expect((await buyer.presentReceipt(subscription)).plusActive).toBe(false);
});

test('a renewal extends Plus', async () => {
  server.now = subscription.expiresDate;
  expect(
    await buyer.presentReceipt(applyRenewals(subscription, server.now), DAILY_CHECK),
  ).toMatchObject({
    plusActive: true,
    plusExpiresAt: subscription.expiresDate + 30 * DAY_MS,
  });
});

test('a revoked receipt ends Plus', async () => {
  await buyer.presentReceipt(STORE_ACTIONS.refund(subscription, server.now), DAILY_CHECK);
  expect(await readPlusActive(buyer)).toEqual([false]);
});

test('a receipt signed before the refund does not bring Plus back', async () => {
  const signedAt = server.now;
  server.now += DAY_MS;
  await buyer.presentReceipt(STORE_ACTIONS.refund(subscription, server.now));
  await other.presentReceipt(subscription, { signedAt });
  expect(await readPlusActive(buyer, other)).toEqual([false, false]);
});

test('Restore moves the purchase to the caller', async () => {
  await other.presentReceipt(subscription);
  expect(await readPlusActive(buyer, other)).toEqual([false, true]);
});

test('the daily check of another account does not move the purchase', async () => {
  await other.presentReceipt(subscription, DAILY_CHECK);
  expect(await readPlusActive(buyer, other)).toEqual([true, false]);
});

test('a second, expired purchase does not end an active one', async () => {
  await buyer.presentReceipt(STORE_ACTIONS.expire(createSubscription(server.now), server.now));
  expect(await readPlusActive(buyer)).toEqual([true]);
});

test('a guest’s Plus carries over to the account they sign in to', async () => {
  const email = createUniqueEmail();
  await other.signIn(email);
  await buyer.signIn(email);
  expect(await readPlusActive(buyer, other)).toEqual([false, true]);
});

test('the purchase of a deleted account can be restored', async () => {
  await buyer.callFunction('deleteAccount');
  expect((await other.presentReceipt(subscription)).plusActive).toBe(true);
});

test('a Google Play token gives no Plus once another has replaced it', async () => {
  const [oldToken, newToken] = [randomUUID(), randomUUID()];
  const successor = server.createCaller();
  server.services.receiptVerifiers.googlePlay = async (storeId, now) => ({
    storeId,
    expiresAt: now + DAY_MS,
    effectiveAt: now,
    attestedAt: now,
    replacedStoreId: storeId === newToken ? oldToken : undefined,
  });
  const presentToken = (caller, token) =>
    caller.callFunction('verifyReceipt', {
      receipt: { store: 'googlePlay', token },
      transfersOwnership: true,
    });

  await presentToken(other, oldToken);
  await presentToken(successor, newToken);
  await presentToken(other, oldToken);
  expect(await readPlusActive(other, successor)).toEqual([false, true]);
});
