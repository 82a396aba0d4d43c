import { FirebaseError } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import { expect, test, vi } from 'vitest';
import { createBackend } from './backend';

vi.mock('firebase/auth', () => ({ signInAnonymously: vi.fn(async () => undefined) }));
vi.mock('firebase/functions', async (importOriginal) => ({
  ...(await importOriginal()),
  httpsCallable: vi.fn(),
}));

function createCaller(currentUser, invokeFunction = async () => ({ data: null })) {
  httpsCallable.mockReturnValue(invokeFunction);
  const backend = createBackend({ authStateReady: async () => undefined, currentUser }, {});
  return () => backend.callFunction('account-getStatus', null, 1000);
}

test('concurrent first calls create one guest', async () => {
  const callFunction = createCaller(null);
  await Promise.all([callFunction(), callFunction()]);
  expect(signInAnonymously).toHaveBeenCalledOnce();
});

test.each([
  ['auth/network-request-failed', 'offline'],
  ['auth/user-token-expired', 'accountDeleted'],
  ['auth/internal-error', 'internal'],
])('a token refresh that fails with %s rejects with %s', async (firebaseCode, code) => {
  const getIdToken = () => Promise.reject(new FirebaseError(firebaseCode, 'Failed'));
  await expect(createCaller({ getIdToken })()).rejects.toMatchObject({ code });
});

test.each([
  ['internal', undefined, { code: 'offline' }],
  ['internal', { code: 'internal' }, { code: 'internal' }],
  ['deadline-exceeded', undefined, { code: 'timeout' }],
  [
    'failed-precondition',
    { code: 'wrongCode', remainingAttempts: 2 },
    { code: 'wrongCode', details: { remainingAttempts: 2 } },
  ],
])('status %s with details %j rejects with %j', async (status, details, expected) => {
  const invokeFunction = () => Promise.reject(new FunctionsError(status, 'Failed', details));
  await expect(createCaller({ getIdToken: vi.fn() }, invokeFunction)()).rejects.toMatchObject(
    expected,
  );
});
