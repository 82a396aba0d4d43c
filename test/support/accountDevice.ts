import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { CallError } from '@dayfern/core/ports/callable';
import { signIn } from '@dayfern/mobile/src/store/account/accountActions';
import { getAccountSession } from '@dayfern/mobile/src/store/account/accountSession';
import { startSessionWorker } from '@dayfern/mobile/src/store/account/sessionWorker';
import { addTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { onTestFinished } from 'vitest';
import { createMemorySyncServer } from './memorySyncServer';
import { startSyncDevice, TEST_UID, waitUntilIdle } from './syncedDevice';
import { createMemoryStorage, createTestRuntime, TEST_NOW } from './testRuntime';

export const TEST_EMAIL = 'jo@example.com';
const GUEST_USER = { uid: 'guest', isAnonymous: true };

/** Awaits `interceptStep` before and after each method of `port`. */
function interceptMethods(port, interceptStep) {
  return new Proxy(port, {
    get:
      (target, name) =>
      async (...parameters) => {
        await interceptStep();
        const result = await target[name](...parameters);
        await interceptStep();
        return result;
      },
  });
}

function createMemoryBackend(device) {
  const { refusedUids: deletedUids } = device.syncServer;
  return {
    async callFunction(functionName) {
      device.user ??= GUEST_USER;
      const { uid, isAnonymous } = device.user;
      if (device.isSessionRevoked && !isAnonymous) throw new CallError('sessionRevoked', 'Revoked');
      if (deletedUids.has(uid)) throw new CallError('accountDeleted', 'The account is deleted');

      const account = { ...GUEST_ACCOUNT_STATUS, email: TEST_EMAIL };
      const response = { reply: null, account, serverTime: TEST_NOW };
      if (functionName === 'account-deleteAccount') deletedUids.add(uid);
      if (functionName === 'account-verifyCode')
        return {
          ...response,
          reply: { ownerUid: device.emailOwnerUid, hasData: device.accountHasData },
        };
      if (functionName !== 'account-completeSignIn') return response;

      if (!isAnonymous || !device.isEmailVerified)
        throw new CallError('codeExpired', 'Not verified');
      return {
        ...response,
        reply: { uid: TEST_UID, customToken: TEST_UID, hasData: device.accountHasData },
      };
    },
  };
}

/**
 * A guest with the task "Local", and an in-memory account with the task "Remote". Replace
 * `interceptNetwork` to fail requests, or call `killAtStep` to freeze the app at one step.
 */
export async function createAccountDevice() {
  const storage = createMemoryStorage();
  let app;

  const device = {
    syncServer: createMemorySyncServer(),
    user: GUEST_USER,
    emailOwnerUid: TEST_UID,
    isEmailVerified: true,
    accountHasData: true,
    interceptNetwork: async () => undefined,
    isSessionRevoked: false,
    revokeSession() {
      device.isSessionRevoked = true;
      device.syncServer.refusedUids.add(TEST_UID);
    },
    killAtStep: (stepIndex) => void (app.remainingStepCount = stepIndex),
    isKilled: () => app.remainingStepCount < 0,
    listTitles: () =>
      [...device.runtime.records.state.getState().tasks.values()].map((task) => task.title).sort(),
    async restart() {
      if (app) app.remainingStepCount = -1;
      const currentApp = (app = { remainingStepCount: Infinity });

      async function countStep() {
        currentApp.remainingStepCount -= 1;
        if (currentApp.remainingStepCount < 0) await new Promise(() => undefined);
      }
      const countNetworkStep = () => countStep().then(() => device.interceptNetwork());

      const server = {
        backend: interceptMethods(createMemoryBackend(device), countNetworkStep),
        session: interceptMethods(session, countStep),
        syncRemote: Object.assign(device.syncServer.createRemote(), {
          waitForNetwork: countNetworkStep,
        }),
      };
      device.runtime = await createTestRuntime({
        storage: interceptMethods(storage, countStep),
        loadServer: async () => server,
      });
      onTestFinished(startSessionWorker(device.runtime));
      await waitUntilIdle();
    },
  };
  const session = {
    getUser: () => device.user,
    signIn: (customToken) => void (device.user = { uid: customToken, isAnonymous: false }),
    signOut() {
      if (device.isSessionRevoked) device.syncServer.refusedUids.delete(TEST_UID);
      Object.assign(device, { user: null, isSessionRevoked: false });
    },
  };

  addTasks((await startSyncDevice(device.syncServer)).runtime, [
    { title: 'Remote', source: 'typed' },
  ]);
  await device.restart();
  addTasks(device.runtime, [{ title: 'Local', source: 'typed' }]);
  await waitUntilIdle();
  return device;
}

export async function createBoundDevice() {
  const device = await createAccountDevice();
  await signIn(device.runtime, TEST_EMAIL, 'merge');
  await waitUntilIdle();
  return device;
}

export function rejectAsOffline() {
  return Promise.reject(new CallError('offline', 'No connection'));
}

export async function readOutcome(device) {
  await waitUntilIdle();
  return {
    session: { signOutReason: undefined, ...(await getAccountSession(device.runtime).read()) },
    titles: device.listTitles(),
    user: device.user,
    accountTaskCount: device.syncServer.getAccount(TEST_UID).collections.tasks.size,
    isAccountDeleted: device.syncServer.refusedUids.has(TEST_UID),
  };
}
