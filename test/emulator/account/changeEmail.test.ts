import { replaceEmail } from '@dayfern/functions/src/account/emailOwnership';
import { beforeEach, expect, test } from 'vitest';
import { createAccountServer } from '../../support/accountServer';
import { getOutcome } from '../../support/getOutcome';
import { createUniqueEmail, createWrongCode, listMails } from '../../support/mailbox';

let server, owner, guest, email;

beforeEach(async () => {
  server = createAccountServer();
  guest = server.createCaller();
  email = createUniqueEmail();
  owner = await server.signInDevice(email);
});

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
  await expect(owner.callFunction('changeEmail', { email: newEmail, code })).rejects.toMatchObject({
    code: 'wrongCode',
  });
  expect((await owner.readStatus()).email).toBe(email);
});

test('a repeated change is refused with the status that has the new address', async () => {
  const newEmail = createUniqueEmail();
  const request = { email: newEmail, code: await owner.requestCode(newEmail) };
  await owner.callFunction('changeEmail', request);
  await expect(owner.callFunction('changeEmail', request)).rejects.toMatchObject({
    code: 'codeUsedUp',
    details: { account: { email: newEmail } },
  });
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

test.each([
  ['a new address', createUniqueEmail],
  ['the current address', () => email],
])('a change to %s revokes only the other sessions', async (_name, getNewEmail) => {
  const otherDevice = await server.signInDevice(email);
  await changeEmail(getNewEmail());
  expect(await getOutcome(owner.readStatus())).toBe('granted');
  expect(await getOutcome(otherDevice.readStatus())).toBe('sessionRevoked');
});

test('a revoked session is not told the new address', async () => {
  const otherDevice = await server.signInDevice(email);
  await changeEmail();
  const { details } = await otherDevice.readStatus().catch((error) => error);
  expect(details).toEqual({});
});

test('a revoked session gets no token from the verification of the new address', async () => {
  const otherDevice = await server.signInDevice(email);
  const request = { email: await changeEmail() };
  expect(await getOutcome(otherDevice.callFunction('completeSignIn', request))).toBe(
    'sessionRevoked',
  );
});

test('a repeated sign-in does not bring back a revoked session', async () => {
  await guest.signIn(email);
  await changeEmail(email);
  await guest.callFunction('completeSignIn', { email });
  const otherDevice = server.createCaller({ uid: owner.uid, sessionId: guest.uid });
  expect(await getOutcome(otherDevice.readStatus())).toBe('sessionRevoked');
});

test('a session that is revoked during its own change cannot finish it', async () => {
  const otherDevice = await server.signInDevice(email);
  await changeEmail();
  const change = replaceEmail(server.services.firestore, otherDevice, createUniqueEmail());
  expect(await getOutcome(change)).toBe('sessionRevoked');
});
