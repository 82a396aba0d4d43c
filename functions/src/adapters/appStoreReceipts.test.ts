import {
  CA_EXTENSION,
  createSigningIdentity,
  INTERMEDIATE_EXTENSION,
  signTransaction,
} from '@dayfern/dev/testStore/signingIdentity';
import {
  createSubscription,
  TEST_PRODUCT,
  toTransaction,
} from '@dayfern/dev/testStore/subscription';
import { expect, test } from 'vitest';
import { verifyAppStoreReceipt } from './appStoreReceipts';

const NOW = Date.UTC(2027, 0, 7);
const transaction = toTransaction(createSubscription(NOW), NOW);
const trusted = await createSigningIdentity();
const untrusted = await createSigningIdentity();

function verifyToken(token, settings = {}) {
  const { rootFingerprint } = trusted;
  return verifyAppStoreReceipt(token, { ...TEST_PRODUCT, rootFingerprint, ...settings });
}

function expectRefusal(verification, messagePart) {
  return expect(verification).rejects.toMatchObject({
    code: 'invalidReceipt',
    message: expect.stringContaining(messagePart),
  });
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

test('a valid receipt yields its original transaction id and expiry', async () => {
  expect(await verifyToken(await signTransaction(trusted, transaction))).toEqual({
    storeId: transaction.originalTransactionId,
    expiresAt: transaction.expiresDate,
    effectiveAt: transaction.purchaseDate,
    attestedAt: NOW,
  });
});

test.each([
  ['bundleId', 'com.example.other'],
  ['productId', 'other.monthly'],
  ['signedDate', Date.UTC(2019, 0, 1)],
  ['signedDate', Date.UTC(2121, 0, 1)],
])('a receipt with %s %s is refused', async (field, value) => {
  const token = await signTransaction(trusted, { ...transaction, [field]: value });
  await expectRefusal(verifyToken(token), field);
});

test('a sandbox receipt is refused unless the settings accept it', async () => {
  const token = await signTransaction(trusted, transaction);
  await expectRefusal(verifyToken(token, { acceptsSandbox: false }), 'environment');
});

test('an altered payload is refused', async () => {
  const [header, , signature] = (await signTransaction(trusted, transaction)).split('.');
  const payload = encodeSegment({ ...transaction, expiresDate: Date.UTC(2099, 0, 1) });
  await expectRefusal(verifyToken([header, payload, signature].join('.')), 'signature');
});

test('an unsigned receipt is refused', async () => {
  const header = encodeSegment({ alg: 'none', x5c: trusted.certificateChain });
  await expectRefusal(verifyToken(`${header}.${encodeSegment(transaction)}.`), 'signature');
});

test.each([
  ['leaf', 1],
  ['intermediate', 2],
  ['root', 3],
])('a chain that is self-signed up to its %s is refused', async (name, untrustedCount) => {
  const certificateChain = [
    ...untrusted.certificateChain.slice(0, untrustedCount),
    ...trusted.certificateChain.slice(untrustedCount),
  ];
  const token = await signTransaction({ ...untrusted, certificateChain }, transaction);
  await expectRefusal(verifyToken(token), name);
});

test.each([2, 4])('a chain of %i certificates is refused', async (length) => {
  const certificateChain = [...trusted.certificateChain, ...trusted.certificateChain].slice(
    0,
    length,
  );
  const token = await signTransaction({ ...trusted, certificateChain }, transaction);
  await expectRefusal(verifyToken(token), 'malformed');
});

test.each([
  ['leaf', 'its OID', { leafExtensions: [] }],
  ['intermediate', 'its OID', { intermediateExtensions: [CA_EXTENSION] }],
  ['intermediate', 'the CA flag', { intermediateExtensions: [INTERMEDIATE_EXTENSION] }],
])('a chain whose %s lacks %s is refused', async (name, _missingPart, extensions) => {
  const identity = await createSigningIdentity(extensions);
  const token = await signTransaction(identity, transaction);
  await expectRefusal(verifyToken(token, { rootFingerprint: identity.rootFingerprint }), name);
});
