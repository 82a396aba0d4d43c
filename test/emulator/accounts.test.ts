import { COLLECTION_NAMES } from '@dayfern/core/domain/collections';
import { DAY_MS } from '@dayfern/core/domain/time';
import { purgeClosedAccounts } from '@dayfern/functions/src/account/accountDeletion';
import { getCodeReference } from '@dayfern/functions/src/account/emailCodes';
import { getEmailOwnerReference } from '@dayfern/functions/src/account/emailOwnership';
import { decodeJwt } from 'jose';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createAccountServer } from '../support/accountServer';
import { createUniqueEmail, createWrongCode, listMails } from '../support/mailbox';

let server, owner, guest, email, ownerDocument;

beforeEach(async () => {
  server = createAccountServer();
  owner = server.createCaller();
  guest = server.createCaller();
  email = createUniqueEmail();
  ownerDocument = server.services.firestore.doc(`users/${owner.uid}`);
  await owner.signIn(email);
});

describe('sign-in', () => {
  test('a second device gets a bound token for the uid that bound the address', async () => {
    const { reply } = await guest.signIn(email);
    expect(decodeJwt(reply.customToken)).toMatchObject({ uid: owner.uid, claims: { bound: true } });
  });

  test('no token is issued before the code is verified', async () => {
    await guest.requestCode(email);
    await expect(guest.callFunction('completeSignIn', { email })).rejects.toMatchObject({
      code: 'codeExpired',
    });
  });

  test('a verification of another address gives no token for this one', async () => {
    const otherEmail = createUniqueEmail();
    await guest.callFunction('verifyCode', {
      email: otherEmail,
      code: await guest.requestCode(otherEmail),
    });
    await expect(guest.callFunction('completeSignIn', { email })).rejects.toMatchObject({
      code: 'codeExpired',
    });
  });

  test('no token is issued a day after verification', async () => {
    await guest.signIn(email);
    server.now += DAY_MS;
    await expect(guest.callFunction('completeSignIn', { email })).rejects.toMatchObject({
      code: 'codeExpired',
    });
  });

  test('a bound caller cannot bind a second address', async () => {
    await expect(owner.signIn(createUniqueEmail())).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });
});

describe('change of email', () => {
  async function changeEmail(newEmail = createUniqueEmail()) {
    await owner.callFunction('changeEmail', {
      email: newEmail,
      code: await owner.requestCode(newEmail),
    });
    return newEmail;
  }

  test('the new address signs in to the account', async () => {
    expect((await guest.signIn(await changeEmail())).reply.uid).toBe(owner.uid);
  });

  test('the previous address no longer signs in to the account', async () => {
    await changeEmail();
    expect((await guest.signIn(email)).reply.uid).toBe(guest.uid);
  });

  test('an earlier verification of the previous address no longer reaches the account', async () => {
    await guest.signIn(email);
    await changeEmail();
    expect((await guest.callFunction('completeSignIn', { email })).reply.uid).toBe(guest.uid);
  });

  test('a wrong code leaves the address unchanged', async () => {
    const newEmail = createUniqueEmail();
    const code = createWrongCode(await owner.requestCode(newEmail));
    await expect(
      owner.callFunction('changeEmail', { email: newEmail, code }),
    ).rejects.toMatchObject({
      code: 'wrongCode',
    });
    expect((await owner.readStatus()).email).toBe(email);
  });

  test('the previous address is told', async () => {
    const newEmail = await changeEmail();
    expect((await listMails(email))[0].text).toContain(`now uses ${newEmail}`);
  });

  test('the address of another account is refused', async () => {
    const takenEmail = createUniqueEmail();
    await guest.signIn(takenEmail);
    await expect(changeEmail(takenEmail)).rejects.toMatchObject({ code: 'emailInUse' });
    expect((await owner.readStatus()).email).toBe(email);
  });
});

describe('deletion', () => {
  beforeEach(() =>
    Promise.all([
      server.services.auth.createUser({ uid: owner.uid }),
      ...COLLECTION_NAMES.map((name) => ownerDocument.collection(name).add({ version: 1 })),
    ]),
  );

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
});
