import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { getCompanionConsent } from '@dayfern/mobile/src/store/companion/consent';
import { vi } from 'vitest';
import { createTestRuntime, TEST_NOW } from './testRuntime';

/** A runtime with consent given. `getReply` is a mock that receives each request to Lisa. */
export async function createCompanionRuntime(reply) {
  const getReply = vi.fn(async (_request) => reply);
  const backend = {
    callFunction: async (_functionName, request) => ({
      account: GUEST_ACCOUNT_STATUS,
      serverTime: TEST_NOW,
      reply: 'context' in request ? await getReply(request) : null,
    }),
  };
  const runtime = await createTestRuntime({ loadServer: async () => ({ backend }) });
  await getCompanionConsent(runtime).update(() => true);
  return { runtime, getReply };
}
