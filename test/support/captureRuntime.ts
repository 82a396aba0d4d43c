import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { DAY_MS } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import { getServerStateCache } from '@dayfern/mobile/src/store/account/serverClient';
import { addCaptureJob } from '@dayfern/mobile/src/store/capture/captureActions';
import { getCompanionConsent } from '@dayfern/mobile/src/store/companion/consent';
import { vi } from 'vitest';
import { createTestRuntime, TEST_NOW } from './testRuntime';

export const PLUS_ACCOUNT = {
  ...GUEST_ACCOUNT_STATUS,
  plusActive: true,
  plusExpiresAt: TEST_NOW + 30 * DAY_MS,
};

export function setVoiceCount(account, voiceCount) {
  return { ...account, aiUsage: { ...account.aiUsage, date: '2027-01-07', voiceCount } };
}

export const VOICE_LIMIT_ACCOUNT = setVoiceCount(GUEST_ACCOUNT_STATUS, 3);

export function createCandidate(title, fields = {}) {
  return { title, dueDate: null, dueTime: null, repeat: null, sourceText: title, ...fields };
}

/** `handleRequest(request, functionName)` supplies the reply of every callable but the refund. */
function createFakeBackend(account) {
  const backend = {
    account,
    isOnline: true,
    handleRequest: vi.fn(async () => ({ candidates: [createCandidate('Buy milk')] })),
    handleRefund: vi.fn(),
    checkConnection: async () => backend.isOnline,
    async callFunction(functionName, request) {
      if (!backend.isOnline) throw new CallError('offline', 'isOnline is false');
      let reply = null;
      if (functionName.endsWith('refundAbandonedRequests'))
        backend.handleRefund(request.requestIds);
      else reply = await backend.handleRequest(request, functionName);
      return { reply, account: backend.account, serverTime: TEST_NOW };
    },
  };
  return backend;
}

/** `files` maps each file name to its content, which is the temporary URI it was stored from. */
function createMemoryFileStore(files) {
  return {
    storeFile: async (temporaryUri, fileName) => void files.set(fileName, temporaryUri),
    async readBase64(fileName) {
      if (!files.has(fileName)) throw new Error(`File "${fileName}" does not exist`);
      return files.get(fileName);
    },
    listFileNames: async () => [...files.keys()],
    deleteFile: async (fileName) => void files.delete(fileName),
    deleteTemporaryFile: vi.fn(),
  };
}

export function cacheAccount(runtime, account) {
  return getServerStateCache(runtime).update(() => ({ account, serverTime: TEST_NOW }));
}

export async function createCaptureRuntime({
  account = GUEST_ACCOUNT_STATUS,
  hasConsent = true,
} = {}) {
  const backend = createFakeBackend(account);
  const files = new Map();
  const runtime = await createTestRuntime({
    loadServer: async () => ({ backend }),
    captureFiles: createMemoryFileStore(files),
    imageLibrary: { convertToJpeg: vi.fn(async (uri) => `${uri}.jpg`) },
  });
  await cacheAccount(runtime, account);
  await getCompanionConsent(runtime).update(() => hasConsent);
  return { runtime, backend, files };
}

export function addVoiceJob(runtime, fields = {}) {
  return addCaptureJob(runtime, { kind: 'voice', ...fields }, 'recording');
}
