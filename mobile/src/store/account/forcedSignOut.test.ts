import {
  createAccountDevice,
  createBoundDevice,
  readOutcome,
  rejectAsOffline,
  TEST_EMAIL,
} from '@dayfern/test/support/accountDevice';
import { TEST_UID, waitUntilIdle } from '@dayfern/test/support/syncedDevice';
import { expect, test, vi } from 'vitest';
import { addTasks } from '../tasks/taskActions';
import { deleteAccount, dismissSignOutNotice, signIn, verifyCode } from './accountActions';

const CODE_REQUEST = { email: TEST_EMAIL, code: '123456' };

vi.spyOn(console, 'warn').mockImplementation(() => undefined);

async function createRevokedDevice() {
  const device = await createBoundDevice();
  device.revokeSession();
  addTasks(device.runtime, [{ title: 'Unsynced', source: 'typed' }]);
  await waitUntilIdle();
  return device;
}

test.each([
  ['accountDeleted', (device) => device.syncServer.refusedUids.add(TEST_UID), undefined],
  ['sessionRevoked', (device) => device.revokeSession(), TEST_UID],
  ['credentialLost', (device) => (device.user = null), TEST_UID],
])(
  'after %s the device keeps its tasks as a guest',
  async (signOutReason, endAccess, previousUid) => {
    const device = await createBoundDevice();
    endAccess(device);
    await device.restart();
    expect(await readOutcome(device)).toMatchObject({
      session: { phase: 'guest', signOutReason, previousUid },
      titles: ['Local', 'Remote'],
      user: null,
    });
  },
);

test('a sign-in whose verification has expired returns to a guest with a notice', async () => {
  const device = await createAccountDevice();
  device.isEmailVerified = false;
  expect(await signIn(device.runtime, TEST_EMAIL, 'replace')).toBe(false);
  expect(await readOutcome(device)).toMatchObject({
    session: { phase: 'guest', signOutReason: 'signInFailed' },
    titles: ['Local'],
  });
});

test('a sign-in that resumes after its guest is deleted does not report a deleted account', async () => {
  const device = await createAccountDevice();
  device.syncServer.refusedUids.add(device.user.uid);
  await signIn(device.runtime, TEST_EMAIL, 'replace');
  expect(await readOutcome(device)).toMatchObject({
    session: { phase: 'guest', signOutReason: 'signInFailed' },
    titles: ['Local'],
  });
});

test('a Replace whose session is revoked before the download ends with a notice', async () => {
  const device = await createAccountDevice();
  device.interceptNetwork = () => (device.user.isAnonymous ? undefined : rejectAsOffline());
  await signIn(device.runtime, TEST_EMAIL, 'replace');
  await waitUntilIdle();
  device.revokeSession();
  device.interceptNetwork = () => undefined;
  await device.restart();
  expect(await readOutcome(device)).toMatchObject({
    session: { phase: 'guest', signOutReason: 'signInFailed' },
    titles: ['Local'],
  });
});

test('an unsynced task reaches the account after the next sign-in', async () => {
  const device = await createRevokedDevice();
  expect((await readOutcome(device)).accountTaskCount).toBe(2);
  await signIn(device.runtime, TEST_EMAIL, 'merge');
  expect((await readOutcome(device)).accountTaskCount).toBe(3);
});

test('a return to the same account offers no Replace, also after the notice is dismissed', async () => {
  const { runtime } = await createRevokedDevice();
  await dismissSignOutNotice(runtime);
  expect(await verifyCode(runtime, CODE_REQUEST)).toEqual({ needsChoice: false });
});

test('a sign-in to another account asks before it merges', async () => {
  const device = await createRevokedDevice();
  device.emailOwnerUid = 'other';
  expect(await verifyCode(device.runtime, CODE_REQUEST)).toEqual({ needsChoice: true });
});

test('a deletion by a revoked session ends, and is not reported as done', async () => {
  const device = await createBoundDevice();
  device.revokeSession();
  expect(await deleteAccount(device.runtime)).toBe(false);
  expect(await readOutcome(device)).toMatchObject({
    session: { phase: 'guest', signOutReason: 'sessionRevoked' },
    isAccountDeleted: false,
  });
});
