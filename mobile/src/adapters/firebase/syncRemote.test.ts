import { INITIAL_SEQUENCES } from '@dayfern/core/ports/syncRemote';
import { FirebaseError } from 'firebase/app';
import { runTransaction, setLogLevel } from 'firebase/firestore';
import { afterEach, expect, test, vi } from 'vitest';
import { createSyncRemote } from './syncRemote';

// These cases depend on timing that the emulator tests cannot control.
vi.mock('firebase/firestore', () => ({
  doc: vi.fn(),
  runTransaction: vi.fn(),
  setLogLevel: vi.fn(),
}));

const remote = createSyncRemote(() => ({}));

function readTaskSequence() {
  return remote.runTransaction('user-1', async ({ sequences }) => sequences.tasks);
}

function mockNextTransaction({ taskSequence, isCommitDenied }) {
  const counter = { sequences: { ...INITIAL_SEQUENCES, tasks: taskSequence } };
  vi.mocked(runTransaction).mockImplementationOnce(async (_firestore, update) => {
    const result = await update({ get: async () => ({ data: () => counter }) });
    if (isCommitDenied) throw new FirebaseError('permission-denied', 'Denied by the rules');
    return result;
  });
}

afterEach(() => vi.useRealTimers());

test('a denied commit is retried when another device has moved the counter', async () => {
  mockNextTransaction({ taskSequence: 1, isCommitDenied: true });
  mockNextTransaction({ taskSequence: 2, isCommitDenied: false });

  expect(await readTaskSequence()).toBe(2);
});

test('a denied commit is a rejected write when the counter has not moved', async () => {
  mockNextTransaction({ taskSequence: 1, isCommitDenied: true });
  mockNextTransaction({ taskSequence: 1, isCommitDenied: true });

  await expect(readTaskSequence()).rejects.toMatchObject({ code: 'writeRejected' });
});

test('the SDK warnings that hold task text are off before a request', async () => {
  mockNextTransaction({ taskSequence: 1, isCommitDenied: false });
  await readTaskSequence();

  expect(setLogLevel).toHaveBeenCalledWith('error');
  expect(setLogLevel).toHaveBeenCalledBefore(runTransaction);
});

test('a stalled request fails as offline', async () => {
  vi.useFakeTimers();
  vi.mocked(runTransaction).mockReturnValueOnce(new Promise(() => {}));

  const request = readTaskSequence();
  vi.runAllTimers();

  await expect(request).rejects.toMatchObject({ code: 'offline' });
});
