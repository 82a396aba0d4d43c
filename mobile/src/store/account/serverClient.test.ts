import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { getAccountStatusCallable } from '@dayfern/core/ports/accountCallables';
import { createTestRuntime, TEST_NOW } from '@dayfern/test/support/testRuntime';
import { expect, test, vi } from 'vitest';
import { callServer, getServerStateCache } from './serverClient';

test('a late response does not overwrite a newer account status', async () => {
  const newerState = {
    account: { ...GUEST_ACCOUNT_STATUS, plusActive: true },
    serverTime: TEST_NOW,
  };
  const olderState = { account: GUEST_ACCOUNT_STATUS, serverTime: TEST_NOW - 1 };
  const callFunction = vi.fn();
  const runtime = await createTestRuntime({
    loadServer: async () => ({ backend: { callFunction } }),
  });

  for (const state of [newerState, olderState]) {
    callFunction.mockResolvedValueOnce({ reply: null, ...state });
    await callServer(runtime, getAccountStatusCallable, null);
  }

  expect(await getServerStateCache(runtime).read()).toEqual(newerState);
});
