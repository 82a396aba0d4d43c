import { getAccountStatusCallable } from '@dayfern/core/ports/accountCallables';
import {
  createAccountDevice,
  createBoundDevice,
  readOutcome,
  rejectAsOffline,
  TEST_EMAIL,
} from '@dayfern/test/support/accountDevice';
import { TEST_UID, waitUntilIdle } from '@dayfern/test/support/syncedDevice';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { describe, expect, test, vi } from 'vitest';
import { addTasks } from '../tasks/taskActions';
import { cancelSignIn, deleteAccount, pushBeforeSignOut, signIn, signOut } from './accountActions';
import { callServer, getServerStateCache } from './serverClient';
import { startSessionWorker } from './sessionWorker';

const GUEST = { phase: 'guest', signOutReason: undefined };
const BOUND = { phase: 'bound', uid: TEST_UID };

vi.spyOn(console, 'warn').mockImplementation(() => undefined);

describe.each([
  {
    name: 'merge',
    createDevice: createAccountDevice,
    startChange: (runtime) => signIn(runtime, TEST_EMAIL, 'merge'),
    expected: { session: BOUND, titles: ['Local', 'Remote'], accountTaskCount: 2 },
  },
  {
    name: 'replace',
    createDevice: createAccountDevice,
    startChange: (runtime) => signIn(runtime, TEST_EMAIL, 'replace'),
    expected: { session: BOUND, titles: ['Remote'], accountTaskCount: 1 },
  },
  {
    name: 'sign-out',
    createDevice: createBoundDevice,
    startChange: signOut,
    expected: { session: GUEST, titles: [], user: null, isAccountDeleted: false },
  },
  {
    name: 'deletion',
    createDevice: createBoundDevice,
    startChange: deleteAccount,
    expected: { session: GUEST, titles: [], user: null, isAccountDeleted: true },
  },
])('$name', ({ createDevice, startChange, expected }) => {
  test('resumes after a kill at any step that follows its first write', async () => {
    for (let stepIndex = 1, wasKilled = true; wasKilled; stepIndex += 1) {
      const device = await createDevice();
      await getServerStateCache(device.runtime).read();
      device.killAtStep(stepIndex);
      void startChange(device.runtime);
      await waitUntilIdle();
      wasKilled = device.isKilled();

      await device.restart();
      expect(await readOutcome(device), `stepIndex ${stepIndex}`).toMatchObject(expected);
    }
  });

  test('finishes on resume after any request or reply is lost', async () => {
    for (let stepIndex = 0, wasLost = true; wasLost; stepIndex += 1) {
      const device = await createDevice();
      let stepCount = 0;
      device.interceptNetwork = () => (stepCount++ >= stepIndex ? rejectAsOffline() : undefined);
      await startChange(device.runtime);
      await waitUntilIdle();
      wasLost = stepCount > stepIndex;

      device.interceptNetwork = () => undefined;
      device.runtime.services.device.resume();
      expect(await readOutcome(device), `stepIndex ${stepIndex}`).toMatchObject(expected);
    }
  });
});

test('a guest who never called the server loads no Firebase, even to delete the account', async () => {
  const loadServer = vi.fn();
  const runtime = await createTestRuntime({ loadServer });
  startSessionWorker(runtime);
  expect(await deleteAccount(runtime)).toBe(true);
  expect(loadServer).not.toHaveBeenCalled();
});

test('a cancelled Replace keeps the tasks of the device', async () => {
  const device = await createAccountDevice();
  device.interceptNetwork = rejectAsOffline;
  await signIn(device.runtime, TEST_EMAIL, 'replace');
  await cancelSignIn(device.runtime);
  expect(await readOutcome(device)).toMatchObject({ session: GUEST, titles: ['Local'] });
});

test('a Replace that is cancelled while the credential loads keeps the tasks of the device', async () => {
  const device = await createAccountDevice();
  const server = await device.runtime.services.loadServer();
  const { signIn: signInWithToken, signOut: discardCredential } = server.session;
  async function getUser() {
    void cancelSignIn(device.runtime);
    return device.user;
  }
  server.session = { getUser, signIn: signInWithToken, signOut: discardCredential };
  await signIn(device.runtime, TEST_EMAIL, 'replace');
  expect(await readOutcome(device)).toMatchObject({ session: GUEST, titles: ['Local'] });
});

test('Replace keeps the tasks of the device if the account no longer has data', async () => {
  const device = await createAccountDevice();
  device.accountHasData = false;
  await signIn(device.runtime, TEST_EMAIL, 'replace');
  expect((await readOutcome(device)).titles).toContain('Local');
});

test.each([
  ['sign-out', signOut],
  ['deletion', deleteAccount],
])('%s deletes the temporary files', async (_name, leaveAccount) => {
  const { runtime } = await createBoundDevice();
  const deleteTemporaryFiles = vi.spyOn(runtime.services, 'deleteTemporaryFiles');
  await leaveAccount(runtime);
  expect(deleteTemporaryFiles).toHaveBeenCalledOnce();
});

test('sign-out counts the records that could not be pushed', async () => {
  const device = await createBoundDevice();
  device.interceptNetwork = rejectAsOffline;
  addTasks(device.runtime, [{ title: 'Unsynced', source: 'typed' }]);
  expect(await pushBeforeSignOut(device.runtime)).toBe(1);
});

test('a task added while a deletion is pending is kept', async () => {
  const device = await createBoundDevice();
  device.interceptNetwork = rejectAsOffline;
  await deleteAccount(device.runtime);
  addTasks(device.runtime, [{ title: 'New', source: 'typed' }]);
  await waitUntilIdle();

  device.interceptNetwork = () => undefined;
  await device.restart();
  expect(await readOutcome(device)).toMatchObject({ titles: ['New'], isAccountDeleted: true });
});

test('a response that arrives after sign-out is not cached', async () => {
  const device = await createBoundDevice();
  let deliverResponse;
  const delay = new Promise((resolve) => (deliverResponse = resolve));
  device.interceptNetwork = vi.fn().mockReturnValueOnce(undefined).mockReturnValueOnce(delay);
  const call = callServer(device.runtime, getAccountStatusCallable, null);
  await waitUntilIdle();

  await signOut(device.runtime);
  deliverResponse();
  await call;
  expect((await getServerStateCache(device.runtime).read()).account.email).toBeNull();
});
