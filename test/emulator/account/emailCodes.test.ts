import { MINUTE_MS } from '@dayfern/core/domain/time';
import { LOOPBACK_HOST } from '@dayfern/dev/addresses';
import { hashIdentifier } from '@dayfern/functions/src/hashIdentifier';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createAccountServer } from '../../support/accountServer';
import { getOutcome } from '../../support/getOutcome';
import {
  createUniqueEmail,
  createWrongCode,
  listMails,
  readLatestCode,
} from '../../support/mailbox';
import { ports } from '../../support/testAddresses';

let server, guest, email;

beforeEach(() => {
  server = createAccountServer();
  guest = server.createCaller();
  email = createUniqueEmail();
});

function verifyCode(code, caller = guest) {
  return getOutcome(caller.callFunction('verifyCode', { email, code }));
}

test('a delivered code is accepted once', async () => {
  const code = await guest.requestCode(email);
  expect([await verifyCode(code), await verifyCode(code)]).toEqual(['granted', 'codeUsedUp']);
});

test.each([
  [10 * MINUTE_MS - 1, 'granted'],
  [10 * MINUTE_MS, 'codeExpired'],
])('a code entered after %i ms is %s', async (elapsedMs, expected) => {
  const code = await guest.requestCode(email);
  server.now += elapsedMs;
  expect(await verifyCode(code)).toBe(expected);
});

test('a code works only for the caller that requested it', async () => {
  const code = await guest.requestCode(email);
  expect(await verifyCode(code, server.createCaller())).toBe('codeExpired');
});

test('the fifth attempt can still succeed', async () => {
  const code = await guest.requestCode(email);
  for (let attempt = 1; attempt <= 4; attempt += 1) await verifyCode(createWrongCode(code));
  expect(await verifyCode(code)).toBe('granted');
});

test('20 wrong codes sent at once use only 5 attempts', async () => {
  const code = await guest.requestCode(email);
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, () => verifyCode(createWrongCode(code))),
  );
  expect(outcomes.filter((outcome) => outcome === 'wrongCode')).toHaveLength(5);
  expect(await verifyCode(code)).toBe('codeUsedUp');
});

test('the stored document holds neither the code nor the address', async () => {
  const code = await guest.requestCode(email);
  const stored = await server.services.firestore
    .doc(`emailCodes/${hashIdentifier(guest.uid, email)}`)
    .get();
  const storedTexts = Object.values(stored.data()).map(String);
  expect(storedTexts).not.toContain(code);
  expect(storedTexts).not.toContain(email);
});

test('a resend within 60 seconds is refused with the remaining delay', async () => {
  await guest.requestCode(email);
  server.now += 45_000;
  await expect(guest.requestCode(email)).rejects.toMatchObject({
    code: 'resendTooSoon',
    details: { retryAfterSeconds: 15 },
  });
  expect(await listMails(email)).toHaveLength(1);
});

test('a code that was accepted does not delay the next one', async () => {
  await verifyCode(await guest.requestCode(email));
  expect(await verifyCode(await guest.requestCode(email))).toBe('granted');
});

test('a resend replaces the previous code', async () => {
  const previousCode = await guest.requestCode(email);
  server.now += MINUTE_MS;
  const newCode = await guest.requestCode(email);
  expect([await verifyCode(previousCode), await verifyCode(newCode)]).toEqual([
    'wrongCode',
    'granted',
  ]);
});

test.each([
  ['address', 20, () => server.createCaller().callFunction('requestCode', { email })],
  [
    'uid',
    10,
    () =>
      server
        .createCaller({ uid: guest.uid })
        .callFunction('requestCode', { email: createUniqueEmail() }),
  ],
  [
    'IP address',
    3,
    () =>
      server
        .createCaller({ ipAddress: guest.uid })
        .callFunction('requestCode', { email: createUniqueEmail() }),
  ],
])('one %s gets at most %i codes', async (_name, maxCount, requestCode) => {
  server.services.dailyCodeLimitPerIp = 3;
  server.services.mailer = { sendMail: async () => undefined };
  for (let count = 0; count < maxCount; count += 1) await requestCode();
  expect(await getOutcome(requestCode())).toBe('rateLimited');
});

test('strangers on one network cannot use up the codes of an address', async () => {
  const { mailer } = server.services;
  server.services.mailer = { sendMail: async () => undefined };
  const outcomes = [];
  for (let host = 1; host <= 10; host += 1) {
    const stranger = server.createCaller({ ipAddress: `203.0.113.${host}` });
    outcomes.push(await getOutcome(stranger.callFunction('requestCode', { email })));
  }
  expect(outcomes).toEqual([...Array(9).fill('granted'), 'rateLimited']);

  server.services.mailer = mailer;
  expect(await verifyCode(await guest.requestCode(email))).toBe('granted');
});

test('known and unknown addresses get the same responses', async () => {
  async function collectResponses(address) {
    const caller = server.createCaller();
    const request = await caller.callFunction('requestCode', { email: address });
    const code = createWrongCode(await readLatestCode(address));
    const refusal = await caller
      .callFunction('verifyCode', { email: address, code })
      .catch((error) => error);
    return { request, refusal };
  }
  await guest.signIn(email);
  expect(await collectResponses(email)).toEqual(await collectResponses(createUniqueEmail()));
});

test('an address with a line break is refused', async () => {
  const request = guest.callFunction('requestCode', {
    email: `${email}\r\nBcc: other@example.com`,
  });
  expect(await getOutcome(request)).toBe('invalidRequest');
  expect(await listMails(email)).toEqual([]);
});

test('with SMTP down the request fails, and can be repeated without delay', async () => {
  const failingServer = createServer((socket) => socket.end('421 Service not available\r\n'));
  await once(failingServer.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void failingServer.close());

  server.smtpPort = failingServer.address().port;
  expect(await getOutcome(guest.requestCode(email))).toBe('mailFailed');
  server.smtpPort = ports.smtp;
  expect(await verifyCode(await guest.requestCode(email))).toBe('granted');
});
