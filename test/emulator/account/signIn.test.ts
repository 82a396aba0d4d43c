import { DAY_MS } from '@dayfern/core/domain/time';
import { decodeJwt } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createAccountServer } from '../../support/accountServer';
import { createUniqueEmail } from '../../support/mailbox';

let server, owner, guest, email;

beforeEach(async () => {
  server = createAccountServer();
  guest = server.createCaller();
  email = createUniqueEmail();
  owner = await server.signInDevice(email);
});

test('a second device gets a token of its own session for the uid that bound the address', async () => {
  const { reply } = await guest.signIn(email);
  expect(decodeJwt(reply.customToken)).toMatchObject({
    uid: owner.uid,
    claims: { sessionId: guest.uid },
  });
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
