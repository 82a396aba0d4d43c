import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { CallError } from '@dayfern/core/ports/callable';
import { createTestRuntime, TEST_NOW } from '@dayfern/test/support/testRuntime';
import { expect, test } from 'vitest';
import { changeEmail } from './accountActions';
import { getServerStateCache } from './serverClient';

const CACHED_EMAIL = 'old@example.com';
const NEW_EMAIL = 'new@example.com';

function createServerState(email) {
  return { account: { ...GUEST_ACCOUNT_STATUS, email }, serverTime: TEST_NOW };
}

async function submitUsedCode({ email, serverEmail }) {
  const refusal = new CallError('codeUsedUp', 'Used', createServerState(serverEmail));
  const runtime = await createTestRuntime({
    loadServer: async () => ({ backend: { callFunction: () => Promise.reject(refusal) } }),
  });
  await getServerStateCache(runtime).update(() => createServerState(CACHED_EMAIL));
  return changeEmail(runtime, { email, code: '123456' });
}

test('a change that is repeated after a lost reply succeeds', async () => {
  expect(await submitUsedCode({ email: NEW_EMAIL, serverEmail: NEW_EMAIL })).toBe(true);
});

test.each([NEW_EMAIL, CACHED_EMAIL])(
  'a used code for %s is refused while the server has the cached address',
  async (email) => {
    await expect(submitUsedCode({ email, serverEmail: CACHED_EMAIL })).rejects.toMatchObject({
      code: 'codeUsedUp',
    });
  },
);
