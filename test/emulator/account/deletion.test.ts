import { COLLECTION_NAMES } from '@dayfern/core/domain/collections';
import { purgeClosedAccounts } from '@dayfern/functions/src/account/accountDeletion';
import { getCodeReference } from '@dayfern/functions/src/account/codeDocument';
import { getEmailOwnerReference } from '@dayfern/functions/src/account/emailOwnership';
import { beforeEach, expect, test, vi } from 'vitest';
import { createAccountServer } from '../../support/accountServer';
import { createUniqueEmail } from '../../support/mailbox';

let server, owner, email, ownerDocument;

beforeEach(async () => {
  server = createAccountServer();
  email = createUniqueEmail();
  owner = await server.signInDevice(email);
  ownerDocument = server.services.firestore.doc(`users/${owner.uid}`);
  await Promise.all([
    server.services.auth.createUser({ uid: owner.uid }),
    ...COLLECTION_NAMES.map((name) => ownerDocument.collection(name).add({ version: 1 })),
  ]);
});

test('removes the document, every collection and the Auth user', async () => {
  await owner.callFunction('deleteAccount');
  expect((await ownerDocument.get()).exists).toBe(false);
  expect(await ownerDocument.listCollections()).toEqual([]);
  await expect(server.services.auth.getUser(owner.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('removes the documents that are keyed by the address', async () => {
  const { firestore } = server.services;
  const references = [
    getEmailOwnerReference(firestore, email),
    getCodeReference(firestore, owner.uid, email),
  ];
  const countDocuments = async () =>
    (await firestore.getAll(...references)).filter((snapshot) => snapshot.exists).length;
  expect(await countDocuments()).toBe(2);
  await owner.callFunction('deleteAccount');
  expect(await countDocuments()).toBe(0);
});

test('an earlier token cannot re-create the account', async () => {
  await owner.callFunction('deleteAccount');
  await expect(owner.callFunction('completeSignIn', { email })).rejects.toMatchObject({
    code: 'accountDeleted',
  });
  expect((await ownerDocument.get()).exists).toBe(false);
});

test('the address can start a new, empty account', async () => {
  await owner.callFunction('deleteAccount');
  const guest = server.createCaller();
  expect((await guest.signIn(email)).reply).toMatchObject({ uid: guest.uid, hasData: false });
});

test('the scheduled purge finishes a deletion that failed halfway', async () => {
  vi.spyOn(server.services.firestore, 'recursiveDelete').mockRejectedValueOnce(
    new Error('Unavailable'),
  );
  await expect(owner.callFunction('deleteAccount')).rejects.toThrow('Unavailable');
  await purgeClosedAccounts(server.services);
  expect(await ownerDocument.listCollections()).toEqual([]);
});
