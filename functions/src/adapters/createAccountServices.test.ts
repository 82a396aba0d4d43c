import { startSmtpServer } from '@dayfern/dev/mailbox/startSmtpServer';
import { createSigningIdentity, signTransaction } from '@dayfern/dev/testStore/signingIdentity';
import {
  createSubscription,
  TEST_PRODUCT,
  toTransaction,
} from '@dayfern/dev/testStore/subscription';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createAccountServices } from './createAccountServices';

vi.mock('./firebaseAdmin', () => ({ createServerServices: () => ({}) }));
vi.mock('google-auth-library', () => ({ GoogleAuth: vi.fn() }));
vi.mock('firebase-functions/logger', () => ({ error: vi.fn() }));

/** The public certificate "Apple Root CA - G3", as base64 DER. */
const APPLE_ROOT =
  'MIICQzCCAcmgAwIBAgIILcX8iNLFS5UwCgYIKoZIzj0EAwMwZzEbMBkGA1UEAwwSQXBwbGUgUm9vdCBDQSAtIEczMSYwJAYDVQQLDB1BcHBsZSBDZXJ0aWZpY2F0aW9uIEF1dGhvcml0eTETMBEGA1UECgwKQXBwbGUgSW5jLjELMAkGA1UEBhMCVVMwHhcNMTQwNDMwMTgxOTA2WhcNMzkwNDMwMTgxOTA2WjBnMRswGQYDVQQDDBJBcHBsZSBSb290IENBIC0gRzMxJjAkBgNVBAsMHUFwcGxlIENlcnRpZmljYXRpb24gQXV0aG9yaXR5MRMwEQYDVQQKDApBcHBsZSBJbmMuMQswCQYDVQQGEwJVUzB2MBAGByqGSM49AgEGBSuBBAAiA2IABJjpLz1AcqTtkyJygRMc3RCV8cWjTnHcFBbZDuWmBSp3ZHtfTjjTuxxEtX/1H7YyYl3J6YRbTzBPEVoA/VhYDKX1DyxNB0cTddqXl5dvMVztK517IDvYuVTZXpmkOlEKMaNCMEAwHQYDVR0OBBYEFLuw3qFYM4iapIqZ3r6966/ayySrMA8GA1UdEwEB/wQFMAMBAf8wDgYDVR0PAQH/BAQDAgEGMAoGCCqGSM49BAMDA2gAMGUCMQCD6cHEFl4aXTQY2e3v9GwOAEZLuN+yRhHFD/3meoyhpmvOwgPUnPWTxnS4at+qIxUCMG1mihDK1A3UT82NQz60imOlM27jbdoXt2QfyFMm+YhidDkLF1vLUagM6BgD56KyKA==';

const NOW = Date.UTC(2027, 0, 7);
const MAIL = { to: 'jo@example.com', subject: 'Subject', text: 'Text' };
const { mailer, receiptVerifiers, listVoidedTokens } = createAccountServices();
const identity = await createSigningIdentity();
const smtpServer = await startSmtpServer(0);

async function verifyReceiptWithChain(certificateChain) {
  const transaction = toTransaction(createSubscription(NOW), NOW);
  const token = await signTransaction({ ...identity, certificateChain }, transaction);
  return receiptVerifiers.appStore(token, NOW);
}

beforeEach(() => {
  vi.stubEnv('APP_STORE_BUNDLE_ID', TEST_PRODUCT.applicationId);
  vi.stubEnv('PLUS_PRODUCT_ID', TEST_PRODUCT.productId);
  vi.stubEnv('ACCEPT_SANDBOX_PURCHASES', 'true');
  vi.stubEnv('SMTP_URL', `smtp://127.0.0.1:${smtpServer.port}`);
  vi.stubEnv('MAIL_FROM', 'hello@example.com');
});
afterAll(() => smtpServer.stop());

test('the release refuses a receipt of the test store', async () => {
  await expect(verifyReceiptWithChain(identity.certificateChain)).rejects.toThrow('trusted root');
});

test('with Apple’s root appended, a foreign chain fails at its intermediate', async () => {
  const certificateChain = [...identity.certificateChain.slice(0, 2), APPLE_ROOT];
  await expect(verifyReceiptWithChain(certificateChain)).rejects.toThrow('invalid intermediate');
});

test('the release sends no mail to a server without TLS', async () => {
  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'mailFailed' });
  expect(smtpServer.mails).toEqual([]);
});

test('a missing setting is named when it is needed', async () => {
  vi.stubEnv('MAIL_FROM', '');
  await expect(mailer.sendMail(MAIL)).rejects.toThrow('Setting MAIL_FROM is missing');
});

test('without a Google Play package name, no token is voided', async () => {
  vi.stubEnv('GOOGLE_PLAY_PACKAGE_NAME', '');
  expect(await listVoidedTokens(NOW)).toEqual([]);
});
