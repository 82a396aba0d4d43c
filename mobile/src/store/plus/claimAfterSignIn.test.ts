import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import {
  createAccountDevice,
  rejectAsOffline,
  TEST_EMAIL,
} from '@dayfern/test/support/accountDevice';
import { waitUntilIdle } from '@dayfern/test/support/syncedDevice';
import { TEST_NOW } from '@dayfern/test/support/testRuntime';
import { expect, onTestFinished, test, vi } from 'vitest';
import { cancelSignIn, signIn } from '../account/accountActions';
import { getServerStateCache } from '../account/serverClient';
import { refreshBoundAccount } from '../account/sessionWorker';
import { startReceiptChecks } from './purchases';

const RECEIPT = { store: 'appStore', token: 'token' };
const CLAIM = { receipt: RECEIPT, transfersOwnership: true };
const billing = { getReceipt: async () => RECEIPT, subscribeToReceiptChanges: () => vi.fn() };

vi.spyOn(console, 'warn').mockImplementation(() => undefined);

async function createSigningInDevice({ plusActive }) {
  const device = await createAccountDevice();
  await getServerStateCache(device.runtime).update(() => ({
    account: { ...GUEST_ACCOUNT_STATUS, plusActive },
    serverTime: TEST_NOW,
  }));
  device.interceptNetwork = rejectAsOffline;
  await signIn(device.runtime, TEST_EMAIL, 'merge');
  await waitUntilIdle();
  return device;
}

/** Resolves with the receipt requests from the start of the checks until `action` has settled. */
async function collectReceiptRequests({ runtime }, action) {
  const server = await runtime.services.loadServer();
  const callFunction = vi.fn(server.backend.callFunction).mockClear();
  server.backend = { callFunction };
  onTestFinished(startReceiptChecks(runtime, billing));
  await waitUntilIdle();
  await action?.(runtime);
  await waitUntilIdle();
  return callFunction.mock.calls
    .filter(([functionName]) => functionName === 'account-verifyReceipt')
    .map(([, request]) => request);
}

test('the guest that follows a cancelled sign-in claims Plus', async () => {
  const device = await createSigningInDevice({ plusActive: true });
  expect(await collectReceiptRequests(device, cancelSignIn)).toEqual([CLAIM]);
});

test('the guest that follows an expired sign-in claims Plus', async () => {
  const device = await createSigningInDevice({ plusActive: true });
  device.isEmailVerified = false;
  device.interceptNetwork = () => undefined;
  await device.restart();
  expect(await collectReceiptRequests(device)).toEqual([CLAIM]);
});

test('Plus is not claimed while the sign-in is pending', async () => {
  const device = await createSigningInDevice({ plusActive: true });
  expect(await collectReceiptRequests(device)).toEqual([]);
});

test('a device that is revoked right after its sign-in leaves Plus with the account', async () => {
  const device = await createSigningInDevice({ plusActive: true });
  device.interceptNetwork = () => undefined;
  await collectReceiptRequests(device, refreshBoundAccount);
  device.revokeSession();
  expect(await collectReceiptRequests(device, refreshBoundAccount)).toEqual([]);
});

test('a guest without Plus does not take it from the account by cancelling', async () => {
  const device = await createSigningInDevice({ plusActive: false });
  expect(await collectReceiptRequests(device, cancelSignIn)).toEqual([]);
});
