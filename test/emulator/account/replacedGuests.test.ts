import { DAY_MS } from '@dayfern/core/domain/time';
import { createSubscription } from '@dayfern/dev/testStore/subscription';
import { deleteReplacedGuests } from '@dayfern/functions/src/account/accountDeletion';
import { beforeEach, expect, test } from 'vitest';
import { createAccountServer } from '../../support/accountServer';
import { createUniqueEmail } from '../../support/mailbox';

let server, owner, guest, email;

beforeEach(async () => {
  server = createAccountServer();
  // In the past, so that the guests of other test files are not due for deletion.
  server.now = Date.UTC(2021, 0, 7);
  guest = server.createCaller();
  email = createUniqueEmail();
  owner = await server.signInDevice(email);
});

function deleteGuestsAfter(elapsedMs) {
  server.now += elapsedMs;
  return deleteReplacedGuests(server.services);
}

test('the document and Auth user of a guest are deleted a day after its sign-in', async () => {
  const { auth, firestore } = server.services;
  await auth.createUser({ uid: guest.uid });
  await guest.signIn(email);
  await deleteGuestsAfter(DAY_MS);
  expect((await firestore.doc(`users/${guest.uid}`).get()).exists).toBe(false);
  await expect(auth.getUser(guest.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('until then an interrupted sign-in can be completed', async () => {
  await guest.signIn(email);
  await deleteGuestsAfter(DAY_MS - 1);
  expect((await guest.callFunction('completeSignIn', { email })).reply.uid).toBe(owner.uid);
});

test('the account keeps the Plus of the deleted guest', async () => {
  await guest.presentReceipt(createSubscription(server.now));
  await guest.signIn(email);
  await deleteGuestsAfter(DAY_MS);
  expect((await owner.readStatus()).plusActive).toBe(true);
});

test('a guest that cancels after verifying its code is kept, with its Plus', async () => {
  await guest.presentReceipt(createSubscription(server.now));
  await guest.callFunction('verifyCode', { email, code: await guest.requestCode(email) });
  await deleteGuestsAfter(DAY_MS);
  expect((await guest.readStatus()).plusActive).toBe(true);
});

test('a guest is kept if its repeated sign-in binds the address to it', async () => {
  await guest.signIn(email);
  await owner.callFunction('deleteAccount');
  await guest.callFunction('completeSignIn', { email });
  await deleteGuestsAfter(DAY_MS);
  expect((await guest.readStatus()).email).toBe(email);
});
